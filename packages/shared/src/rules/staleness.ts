import { getMinutesBetween } from './time.ts';

export const STALE_AFTER_MINUTES = 2;

export function isPositionStale(at: string, now: string): boolean {
  return getMinutesBetween(at, now) >= STALE_AFTER_MINUTES;
}
