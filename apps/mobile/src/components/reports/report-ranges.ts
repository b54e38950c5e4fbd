import { addDays, formatTimestamp } from '@pourpace/shared/rules/time';
import type { ReportQuery } from '@pourpace/shared/schemas/reports';

export type DateRange = Pick<ReportQuery, 'from' | 'to'>;

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last90Days',
  'thisYear',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

function getMonthStart(localDate: string): string {
  return `${localDate.slice(0, 7)}-01`;
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const ranges: Record<RangePreset, DateRange> = {
    today: { from: today, to: today },
    yesterday: { from: addDays(today, -1), to: addDays(today, -1) },
    last7Days: { from: addDays(today, -6), to: today },
    last30Days: { from: addDays(today, -29), to: today },
    thisMonth: { from: getMonthStart(today), to: today },
    lastMonth: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    last90Days: { from: addDays(today, -89), to: today },
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  };
  return ranges[preset];
}

/** "8 Jan 2027", "2 – 8 Jan 2027" or "28 Dec 2026 – 8 Jan 2027". */
export function formatRange({ from, to }: DateRange): string {
  const end = formatTimestamp(to, 'utc', 'd MMM yyyy');
  if (from === to) return end;
  const sameYearPattern = getMonthStart(from) === getMonthStart(to) ? 'd' : 'd MMM';
  const startPattern = from.slice(0, 4) === to.slice(0, 4) ? sameYearPattern : 'd MMM yyyy';
  return `${formatTimestamp(from, 'utc', startPattern)} – ${end}`;
}
