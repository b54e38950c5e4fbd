import type { Formatter } from '../../i18n/formatter';

/** "09:20" on the local day of `reference`; on any other day, with the date. */
export function formatTimeNear(timestamp: string, reference: string, formatter: Formatter): string {
  const isSameDay = formatter.formatDay(timestamp) === formatter.formatDay(reference);
  return isSameDay ? formatter.formatTime(timestamp) : formatter.formatDateTime(timestamp);
}
