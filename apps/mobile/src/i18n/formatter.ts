import { addDays, formatTimestamp, getLocalDate } from '@pourpace/shared/rules/time';
import { VOLUME_UNIT_SYMBOLS, type VolumeUnit } from '@pourpace/shared/schemas/company';
import { Decimal } from 'decimal.js';
import { t } from 'i18next';

/** Shown instead of a figure that has no data. */
export const NO_VALUE = '–';

export interface Formatter {
  timezone: string;
  /** "m³" or "yd³". */
  volumeUnit: string;
  /** The company's current date, as YYYY-MM-DD. */
  getToday(): string;
  /** "09:20" */
  formatTime(timestamp: string): string;
  /** "Today", "Tomorrow", "Yesterday", "Fri 8 Jan" or, in another year, "8 Jan 2026". */
  formatDate(localDate: string): string;
  /** `formatDate` of the timestamp's local date. */
  formatDay(timestamp: string): string;
  /** "Today, 09:20" */
  formatDateTime(timestamp: string): string;
  /** "1,108.00 m³" */
  formatVolume(volume: Decimal.Value): string;
}

/** Rounds half-up to `fractionDigits` and groups the thousands. */
export function formatNumber(value: Decimal.Value, fractionDigits = 0): string {
  const [integerDigits = '', fraction] = new Decimal(value).toFixed(fractionDigits).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${groupedDigits}.${fraction}` : groupedDigits;
}

/** "64 min" or, from 100 minutes, "2 h" or "2 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const minutes = Math.round(totalMinutes);
  if (minutes < 100) return t('format.minutes', { minutes });
  if (minutes % 60 === 0) return t('format.hours', { hours: minutes / 60 });
  return t('format.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** "450 m" or "1.8 km". */
export function formatDistance(meters: number): string {
  if (meters < 1000) return t('format.meters', { value: formatNumber(meters) });
  return t('format.kilometers', { value: formatNumber(meters / 1000, 1) });
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createFormatter(timezone: string, unit: VolumeUnit): Formatter {
  const volumeUnit = VOLUME_UNIT_SYMBOLS[unit];
  const getToday = (): string => getLocalDate(new Date().toISOString(), timezone);
  const formatTime = (timestamp: string): string => formatTimestamp(timestamp, timezone, 'HH:mm');
  const formatDay = (timestamp: string): string => formatDate(getLocalDate(timestamp, timezone));

  function formatDate(localDate: string): string {
    const today = getToday();
    if (localDate === today) return t('format.today');
    if (localDate === addDays(today, 1)) return t('format.tomorrow');
    if (localDate === addDays(today, -1)) return t('format.yesterday');
    const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
    return formatTimestamp(localDate, 'utc', isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
  }

  return {
    timezone,
    volumeUnit,
    getToday,
    formatTime,
    formatDate,
    formatDay,
    formatDateTime: (timestamp) => `${formatDay(timestamp)}, ${formatTime(timestamp)}`,
    formatVolume: (volume) => `${formatNumber(volume, 2)} ${volumeUnit}`,
  };
}
