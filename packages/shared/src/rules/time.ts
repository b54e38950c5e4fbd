import { DateTime } from 'luxon';

const MILLISECONDS_PER_MINUTE = 60_000;

export function addMinutes(timestamp: string, minutes: number): string {
  return new Date(Date.parse(timestamp) + Math.round(minutes * MILLISECONDS_PER_MINUTE)).toISOString();
}

/** Fractional minutes from `start` to `end`; negative when `end` is earlier. */
export function getMinutesBetween(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_MINUTE;
}

/** The calendar date (YYYY-MM-DD) of `timestamp` in `timezone`. */
export function getLocalDate(timestamp: string, timezone: string): string {
  return formatTimestamp(timestamp, timezone, 'yyyy-MM-dd');
}

export function addDays(localDate: string, dayCount: number): string {
  return DateTime.fromISO(localDate, { zone: 'utc', locale: 'en-US' }).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

/** The first instant of `localDate` in `timezone`. */
export function getDayStart(localDate: string, timezone: string): string {
  return DateTime.fromISO(localDate, { zone: timezone }).toJSDate().toISOString();
}

/** The exclusive end of `localDate` in `timezone`; a daylight-saving day has 23 or 25 hours. */
export function getDayEnd(localDate: string, timezone: string): string {
  return getDayStart(addDays(localDate, 1), timezone);
}

/** Formats with a luxon `pattern`. The locale is fixed, so the device's calendar and digits do not alter the result. */
export function formatTimestamp(timestamp: string, timezone: string, pattern: string): string {
  return DateTime.fromISO(timestamp, { zone: timezone, locale: 'en-US' }).toFormat(pattern);
}
