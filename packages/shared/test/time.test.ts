import { expect, it } from 'vitest';
import { getDayEnd, getDayStart, getLocalDate, getMinutesBetween } from '../src/rules/time.ts';

it('takes the date from the given time zone', () => {
  expect(getLocalDate('2026-12-31T23:30:00.000Z', 'Europe/Berlin')).toBe('2027-01-01');
});

it('gives the first day of daylight-saving time 23 hours', () => {
  const start = getDayStart('2027-03-28', 'Europe/Berlin');
  const end = getDayEnd('2027-03-28', 'Europe/Berlin');

  expect(getMinutesBetween(start, end)).toBe(23 * 60);
});
