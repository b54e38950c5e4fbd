import { beforeEach, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { startServerForFile } from './support/file-server.ts';
import {
  createQualityFixture,
  createSample,
  getDaysAgo,
  putResult,
  type QualityFixture,
} from './support/quality-builders.ts';
import { listStoredNotifications } from './support/stored-notifications.ts';

const server = await startServerForFile();
let fixture: QualityFixture;

beforeEach(async () => {
  fixture = await createQualityFixture(server);
});

/** An untested 7-day specimen of a sample that was taken 28 days ago. */
async function createSpecimen() {
  return (await createSample(fixture)).specimens[0];
}

async function fetchCorrections({ sample_id }) {
  return (await getBody(fixture.technician.get(`/samples/${sample_id}`))).corrections;
}

function listWarnings() {
  return listStoredNotifications(server, fixture.technician, 'strength_warning');
}

it('calculates the strength from the break load and area', async () => {
  const { id } = await createSpecimen();

  const response = await fixture.technician.put(`/specimens/${id}/result`, { load_kn: '850', area_mm2: '17671.46' });

  expect(response.body).toMatchObject({ load_kn: '850.00', area_mm2: '17671.46', strength_mpa: '48.1' });
});

it.each([
  ['area_mm2', '0'],
  ['load_kn', '-530'],
  ['tested_at', '2020-01-01T00:00:00Z'],
  ['tested_at', '2100-01-01T00:00:00Z'],
])('refuses %s of %s', async (field, value) => {
  const response = await putResult(fixture, await createSpecimen(), 21, { [field]: value });

  expect(response.body.error.details.fields).toMatchObject([{ field }]);
});

it('records no correction when a result is sent twice', async () => {
  const specimen = await createSpecimen();
  await getBody(putResult(fixture, specimen, 21));

  await getBody(putResult(fixture, specimen, 21));

  expect(await fetchCorrections(specimen)).toEqual([]);
});

it('refuses a correction without a reason', async () => {
  const specimen = await createSpecimen();
  await getBody(putResult(fixture, specimen, 21));

  const response = await putResult(fixture, specimen, 24);

  expect(response.body.error.details.fields).toMatchObject([{ field: 'reason' }]);
});

it('keeps the earlier value, its author and the reason of a correction', async () => {
  const specimen = await createSpecimen();
  await getBody(putResult(fixture, specimen, 21));

  await getBody(putResult({ ...fixture, technician: fixture.admin }, specimen, 24, { reason: 'Typing error' }));

  expect(await fetchCorrections(specimen)).toMatchObject([
    { strength_mpa: '21.0', tested_by_name: 'Quinn Quality', corrected_by_name: 'Ada Admin', reason: 'Typing error' },
  ]);
});

it('keeps the time of the test in a correction', async () => {
  const specimen = await createSpecimen();
  const tested_at = getDaysAgo(21);
  await getBody(putResult(fixture, specimen, 21, { tested_at }));

  const response = await putResult(fixture, specimen, 24, { reason: 'Typing error' });

  expect(response.body.tested_at).toBe(tested_at);
});

it('refuses to void a tested specimen', async () => {
  const specimen = await createSpecimen();
  await getBody(putResult(fixture, specimen, 21));

  const response = await fixture.technician.post(`/specimens/${specimen.id}/void`, { reason: 'Too low' });

  expect(response.body.error.details.reason).toBe('specimen_tested');
});

it('refuses a result for a void specimen', async () => {
  const specimen = await createSpecimen();
  await getBody(fixture.technician.post(`/specimens/${specimen.id}/void`, { reason: 'Lost' }));

  expect((await putResult(fixture, specimen, 21)).body.error.details.reason).toBe('specimen_void');
});

it("refuses a result for another company's specimen", async () => {
  const otherCompany = await createQualityFixture(server);

  expect((await putResult(otherCompany, await createSpecimen(), 21)).status).toBe(404);
});

it('forbids a dispatcher to save a result', async () => {
  const response = await putResult({ ...fixture, technician: fixture.dispatcher }, await createSpecimen(), 21);

  expect(response.status).toBe(403);
});

it('warns the quality users of a 7-day result under half the target', async () => {
  const specimen = await createSpecimen();

  await getBody(putResult(fixture, specimen, 14.9));

  expect(await listWarnings()).toMatchObject([{ subject_type: 'sample', subject_id: specimen.sample_id }]);
});

it('does not warn of a 7-day result at half the target', async () => {
  await getBody(putResult(fixture, await createSpecimen(), 15));

  expect(await listWarnings()).toEqual([]);
});

it('pages due specimens by descending age, then by due date', async () => {
  await createSample(fixture, { taken_at: '2026-03-02T09:00:00Z', specimen_count: 2 });
  await createSample(fixture, { taken_at: '2026-03-01T09:00:00Z', specimen_count: 2 });

  const firstPage = await getBody(fixture.technician.get('/specimens?state=due&limit=1'));
  const secondPage = await getBody(fixture.technician.get(`/specimens?state=due&cursor=${firstPage.next_cursor}`));

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { age_days: 28, due_on: '2026-03-29' },
    { age_days: 28, due_on: '2026-03-30' },
    { age_days: 7, due_on: '2026-03-08' },
    { age_days: 7, due_on: '2026-03-09' },
  ]);
});

it.each([
  ['tested', ['A']],
  ['due', ['B']],
  ['upcoming', ['C', 'D']],
])('lists the %s specimens', async (state, expectedLetters) => {
  const { specimens } = await createSample(fixture, { taken_at: getDaysAgo(7), specimen_count: 4 });
  await getBody(putResult(fixture, specimens[0], 21));

  const { items } = await getBody(fixture.technician.get(`/specimens?state=${state}`));

  expect(items.map((specimen) => specimen.label.at(-1))).toEqual(expectedLetters);
});

it("counts due and overdue specimens on the company's local date", async () => {
  const istanbulFixture = await createQualityFixture(server, { timezone: 'Europe/Istanbul' });
  await createSample(istanbulFixture, { taken_at: '2026-03-02T09:00:00Z' });
  server.clock.setNow('2026-03-30T00:05:00+03:00');

  const response = await istanbulFixture.technician.get('/specimens/due-counts');

  expect(response.body).toEqual({ today_count: 2, overdue_count: 1 });
});
