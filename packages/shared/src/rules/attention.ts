import type { AttentionKind, AttentionReason, BoardLoad } from '../schemas/dispatch.ts';
import { isLoadUnstarted } from './order-state.ts';
import { isPositionStale } from './staleness.ts';
import { addMinutes, getMinutesBetween } from './time.ts';

const LATE_AFTER_MINUTES = 10;
export const DISCHARGE_WARNING_MINUTES = 15;

const KINDS_BY_URGENCY: AttentionKind[] = [
  'override_requested',
  'discharge_limit',
  'order_short',
  'late_arrival',
  'late_start',
  'location_off',
  'position_stale',
];

type LoadSchedule = Pick<BoardLoad, 'state' | 'on_hold' | 'scheduled_at' | 'loading_due_at'>;

/** `load` is unfinished and has not reached the site. A load that waits because of a hold is not late. */
export function checkLateness(load: LoadSchedule, now: string): AttentionReason | null {
  const isUnstarted = isLoadUnstarted(load.state);
  const isOverdue = (dueAt: string): boolean => getMinutesBetween(dueAt, now) >= LATE_AFTER_MINUTES;
  if (isUnstarted && load.on_hold) return null;
  if (isOverdue(load.scheduled_at)) return { kind: 'late_arrival', at: load.scheduled_at };
  return isUnstarted && isOverdue(load.loading_due_at) ? { kind: 'late_start', at: load.loading_due_at } : null;
}

export interface ActiveTrip {
  loading_started_at: string | null;
  discharge_limit_minutes: number;
  location_off: boolean;
  /** The last position's time, else the trip's start. Null if the truck's positions belong to a later load. */
  last_seen_at: string | null;
}

export function checkDischargeLimit(trip: ActiveTrip, now: string): AttentionReason | null {
  if (!trip.loading_started_at) return null;
  const deadline = addMinutes(trip.loading_started_at, trip.discharge_limit_minutes);
  return getMinutesBetween(now, deadline) <= DISCHARGE_WARNING_MINUTES
    ? { kind: 'discharge_limit', at: deadline }
    : null;
}

export function checkLocationSharing({ location_off, last_seen_at }: ActiveTrip, now: string): AttentionReason | null {
  if (!last_seen_at) return null;
  if (location_off) return { kind: 'location_off', at: last_seen_at };
  return isPositionStale(last_seen_at, now) ? { kind: 'position_stale', at: last_seen_at } : null;
}

/** Sorts the most urgent kind first and, within a kind, the earliest time. */
export function compareUrgency(a: AttentionReason, b: AttentionReason): number {
  return KINDS_BY_URGENCY.indexOf(a.kind) - KINDS_BY_URGENCY.indexOf(b.kind) || Date.parse(a.at) - Date.parse(b.at);
}
