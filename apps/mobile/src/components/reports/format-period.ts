import { formatTimestamp } from '@pourpace/shared/rules/time';
import type { PeriodTotal, ReportGrouping } from '@pourpace/shared/schemas/reports';
import { t } from 'i18next';
import { formatDuration, formatNumber, NO_VALUE } from '../../i18n/formatter';

const NAME_PATTERNS: Record<ReportGrouping, string> = { day: 'EEE d MMM', week: 'd MMM', month: 'MMM yyyy' };
const AXIS_PATTERNS: Record<ReportGrouping, string> = { day: 'd', week: 'd MMM', month: 'MMM' };

export function formatPeriodName({ date }: PeriodTotal, grouping: ReportGrouping): string {
  return formatTimestamp(date, 'utc', NAME_PATTERNS[grouping]);
}

export function formatAxisLabels(periods: PeriodTotal[], grouping: ReportGrouping): string[] {
  const pattern = grouping === 'day' && periods.length <= 7 ? 'EEE' : AXIS_PATTERNS[grouping];
  return periods.map(({ date }) => formatTimestamp(date, 'utc', pattern));
}

export function formatAverageMinutes(minutes: number | null): string {
  return minutes === null ? NO_VALUE : formatDuration(minutes);
}

export function formatRate(percentage: number | null): string {
  return percentage === null ? NO_VALUE : t('reports.percentage', { value: formatNumber(percentage) });
}
