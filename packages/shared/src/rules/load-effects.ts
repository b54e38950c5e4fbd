import type { Load } from '../schemas/loads.ts';
import type { ChangedLoad, LoadEffects, LoadPlan } from '../schemas/pour-changes.ts';
import type { Truck } from '../schemas/trucks.ts';
import type { Booking } from './conflicts.ts';
import type { PlannedLoad } from './load-split.ts';
import { listRemainingLoads } from './reschedule.ts';
import { addMinutes } from './time.ts';
import { findAssignmentError } from './truck-choice.ts';

type StoredLoad = LoadPlan & Pick<Load, 'id' | 'seq' | 'state'>;

interface LoadSettings {
  conflictWindowMinutes: number;
  /** Without it, each load keeps its own plant. */
  plantId?: string;
}

const LOAD_PLAN_FIELDS = ['volume', 'scheduled_at', 'window_ends_at', 'plant_id'] as const;

export function countAffectedLoads({ changed_loads, added_loads, cancelled_loads }: LoadEffects): number {
  return changed_loads.length + added_loads.length + cancelled_loads.length;
}

export function countUnassignedLoads({ changed_loads }: LoadEffects): number {
  return changed_loads.filter((load) => load.unassignment).length;
}

/** Returns null if `load` already matches `plannedLoad` and `settings`. */
function compareLoad(load: StoredLoad, plannedLoad: PlannedLoad, settings: LoadSettings): ChangedLoad | null {
  const { id, seq, volume, scheduled_at, window_ends_at, plant_id } = load;
  const previous = { volume, scheduled_at, window_ends_at, plant_id };
  const planned = {
    volume: plannedLoad.volume,
    scheduled_at: plannedLoad.scheduled_at,
    window_ends_at: addMinutes(plannedLoad.scheduled_at, settings.conflictWindowMinutes),
    plant_id: settings.plantId ?? plant_id,
  };
  const isUnchanged = LOAD_PLAN_FIELDS.every((field) => planned[field] === previous[field]);
  return isUnchanged ? null : { id, seq, previous, planned, unassignment: null };
}

/**
 * Pairs the loads that have not started with `plannedLoads` in order of arrival, so that they keep their ids, tickets
 * and trucks. Surplus loads are cancelled, and surplus plans become new loads.
 */
export function compareLoads(loads: StoredLoad[], plannedLoads: PlannedLoad[], settings: LoadSettings): LoadEffects {
  const remainingLoads = listRemainingLoads(loads);
  const lastSeq = Math.max(0, ...loads.map((load) => load.seq));
  return {
    changed_loads: remainingLoads.flatMap((load, index) => {
      const plannedLoad = plannedLoads[index];
      return (plannedLoad && compareLoad(load, plannedLoad, settings)) ?? [];
    }),
    added_loads: plannedLoads
      .slice(remainingLoads.length)
      .map((load, index) => ({ ...load, seq: lastSeq + index + 1 })),
    cancelled_loads: remainingLoads
      .slice(plannedLoads.length)
      .map(({ id, seq, volume, scheduled_at }) => ({ id, seq, volume, scheduled_at })),
  };
}

/**
 * Sets `unassignment` on each changed load that no longer fits its truck or would overlap another booking.
 * `bookings` are those before the change. If two changed loads overlap, the earlier one keeps the truck.
 */
export function markUnassignedLoads(effects: LoadEffects, bookings: Booking[], trucks: Truck[]): LoadEffects {
  const affectedIds = new Set([...effects.changed_loads, ...effects.cancelled_loads].map((load) => load.id));
  const keptBookings = bookings.filter((booking) => !affectedIds.has(booking.load_id));

  const changed_loads = effects.changed_loads.map((load) => {
    const booking = bookings.find(({ load_id }) => load_id === load.id);
    const truck = trucks.find(({ id }) => id === booking?.truck_id);
    if (!booking || !truck) return load;
    const { scheduled_at, window_ends_at } = load.planned;
    const unassignment = findAssignmentError({ ...load.planned, id: load.id }, truck, booking.driver_id, keptBookings);
    if (!unassignment) keptBookings.push({ ...booking, scheduled_at, window_ends_at });
    return { ...load, unassignment };
  });
  return { ...effects, changed_loads };
}
