import { expect, it } from 'vitest';
import { getActualAgeDays, planSpecimens } from '../src/rules/specimens.ts';

const SAMPLE = {
  id: '3fa85f64-5717-4562-b3fc-2c963f66afa6',
  ticket_no: '2027-00418',
  taken_at: '2027-01-08T23:30:00.000Z',
  specimen_count: 2,
};

it.each([
  [1, [7, 28], [28]],
  [3, [7, 28], [7, 28, 28]],
  [4, [7, 28], [7, 7, 28, 28]],
  [5, [3, 7, 28], [3, 7, 28, 28, 28]],
])('spreads %i specimens over the ages %j as %j', (specimen_count, agesDays, expectedAges) => {
  const specimens = planSpecimens({ ...SAMPLE, specimen_count }, agesDays, 'UTC');

  expect(specimens.map((specimen) => specimen.age_days)).toEqual(expectedAges);
});

it('labels a specimen with the ticket number, a prefix of the sample id and a letter', () => {
  const labels = planSpecimens(SAMPLE, [7, 28], 'UTC').map((specimen) => specimen.label);

  expect(labels).toEqual(['2027-00418-3FA-A', '2027-00418-3FA-B']);
});

it("counts due dates from the company's local date", () => {
  const dueDates = planSpecimens(SAMPLE, [7, 28], 'Europe/Istanbul').map((specimen) => specimen.due_on);

  expect(dueDates).toEqual(['2027-01-16', '2027-02-06']);
});

it('counts the actual age in calendar days across a daylight-saving change', () => {
  expect(getActualAgeDays('2027-03-10T16:00:00.000Z', '2027-04-07T07:00:00.000Z', 'Europe/London')).toBe(28);
});
