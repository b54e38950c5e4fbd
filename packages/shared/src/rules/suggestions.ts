import type { Availability, BoardLoad, Driver, SkipReason, SuggestionList } from '../schemas/dispatch.ts';
import type { Truck } from '../schemas/trucks.ts';
import { doWindowsOverlap, type LoadWindow } from './conflicts.ts';
import { canCarryLoad, sortTrucksByPreference } from './truck-choice.ts';

interface LoadCandidates {
  load: BoardLoad;
  /** The trucks that can carry the load, in order of preference. */
  trucks: Truck[];
}

type Plan = Pick<SuggestionList, 'items' | 'skipped'>;
type TruckChoice = { truck: Truck; driver: Driver } | { reason: SkipReason };

/** Loads with the same plant and volume share one list of trucks. */
function findCandidates(loads: BoardLoad[], allTrucks: Truck[]): LoadCandidates[] {
  const trucksByKey: Record<string, Truck[]> = {};
  return loads.map((load) => {
    const key = `${load.plant_id} ${load.volume}`;
    trucksByKey[key] ??= sortTrucksByPreference(allTrucks, load.plant_id).filter((truck) => canCarryLoad(truck, load));
    return { load, trucks: trucksByKey[key] };
  });
}

function compareScheduledTimes(a: { load: BoardLoad }, b: { load: BoardLoad }): number {
  return Date.parse(a.load.scheduled_at) - Date.parse(b.load.scheduled_at);
}

function chooseTruck(
  { load, trucks }: LoadCandidates,
  driversById: Map<string | null, Driver>,
  windows: LoadWindow[],
): TruckChoice {
  if (load.on_hold) return { reason: 'order_on_hold' };
  if (trucks.length === 0) return { reason: 'no_truck_large_enough' };

  const overlappingWindows = windows.filter((window) => doWindowsOverlap(window, load));
  const busyTruckIds = new Set(overlappingWindows.map((window) => window.truck_id));
  const busyDriverIds = new Set(overlappingWindows.map((window) => window.driver_id));
  const freeTrucks = trucks.filter((truck) => !busyTruckIds.has(truck.id));
  for (const truck of freeTrucks) {
    const driver = driversById.get(truck.default_driver_id);
    if (driver && !busyDriverIds.has(driver.id)) return { truck, driver };
  }
  return { reason: freeTrucks.length === 0 ? 'no_truck_free' : 'no_driver_free' };
}

/** Gives each load, in the order of `queue`, its most preferred truck that is still free. */
function planInOrder(queue: LoadCandidates[], { drivers, bookings }: Availability): Plan {
  const driversById = new Map(drivers.map((driver) => [driver.id, driver]));
  const windows: LoadWindow[] = [...bookings];
  const items: Plan['items'] = [];
  const skipped: Plan['skipped'] = [];

  for (const candidates of queue) {
    const { load } = candidates;
    const choice = chooseTruck(candidates, driversById, windows);
    if ('reason' in choice) {
      skipped.push({ load_id: load.id, reason: choice.reason, load });
    } else {
      const item = { load_id: load.id, truck_id: choice.truck.id, driver_id: choice.driver.id };
      items.push({ ...item, truck_plate: choice.truck.plate, driver_name: choice.driver.name, load });
      windows.push({ scheduled_at: load.scheduled_at, window_ends_at: load.window_ends_at, ...item });
    }
  }
  return { items: items.sort(compareScheduledTimes), skipped: skipped.sort(compareScheduledTimes) };
}

/**
 * Proposes a truck and its default driver for each of the planned `loads`. Both lists are by scheduled time.
 * Taking loads by the end of their window assigns the most when every truck fits. In a mixed fleet a small load can
 * then take the only drum that a large one fits, so a second plan starts with the loads that fit the fewest trucks.
 */
export function suggestTrucks(loads: BoardLoad[], availability: Availability): Plan {
  const queueByTime = findCandidates(loads, availability.trucks).sort(
    (a, b) => Date.parse(a.load.window_ends_at) - Date.parse(b.load.window_ends_at),
  );
  const planByTime = planInOrder(queueByTime, availability);
  if (planByTime.skipped.length === 0) return planByTime;

  const queueBySize = [...queueByTime].sort((a, b) => a.trucks.length - b.trucks.length);
  const planBySize = planInOrder(queueBySize, availability);
  return planBySize.items.length > planByTime.items.length ? planBySize : planByTime;
}
