import { DateTime } from 'luxon';
import type { ReportGrouping } from '../schemas/reports.ts';
import { addDays } from './time.ts';

const MAX_DAYS_GROUPED_BY_DAY = 31;
const MAX_DAYS_GROUPED_BY_WEEK = 26 * 7;

/** Every local date from `from` to `to`, inclusive. */
export function listDates(from: string, to: string): string[] {
  const dates: string[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function selectGrouping(dayCount: number): ReportGrouping {
  if (dayCount <= MAX_DAYS_GROUPED_BY_DAY) return 'day';
  return dayCount <= MAX_DAYS_GROUPED_BY_WEEK ? 'week' : 'month';
}

/** Splits consecutive `days` at the start of each day, week (Monday) or month. */
export function groupDays<Day extends { date: string }>(days: Day[], grouping: ReportGrouping): Day[][] {
  const daysByPeriodStart = new Map<number, Day[]>();
  for (const day of days) {
    const periodStart = DateTime.fromISO(day.date, { zone: 'utc' }).startOf(grouping).toMillis();
    daysByPeriodStart.set(periodStart, [...(daysByPeriodStart.get(periodStart) ?? []), day]);
  }
  return [...daysByPeriodStart.values()];
}
