import type { Availability, BoardLoad, Driver, SkipReason, SuggestionList } from '../schemas/dispatch.ts';
import type { Truck } from '../schemas/trucks.ts';
import { doWindowsOverlap, type LoadWindow } from './conflicts.ts';
import { canCarryLoad, sortTrucksByPreference } from './truck-choice.ts';

interface LoadCandidates {
  load: BoardLoad;
  /** The trucks that can carry the load, in order of preference. */
  trucks: Truck[];
}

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

/**
 * A load that fits fewer trucks comes first, so that a small load does not take the only drum that a large one fits.
 * Otherwise the window that ends first does: with equal windows, that order assigns the most loads.
 */
function comparePriority(a: LoadCandidates, b: LoadCandidates): number {
  return a.trucks.length - b.trucks.length || Date.parse(a.load.window_ends_at) - Date.parse(b.load.window_ends_at);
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

/** Proposes a truck and its default driver for each of the planned `loads`. Both lists are by scheduled time. */
export function suggestTrucks(
  loads: BoardLoad[],
  { trucks, drivers, bookings }: Availability,
): Pick<SuggestionList, 'items' | 'skipped'> {
  const driversById = new Map(drivers.map((driver) => [driver.id, driver]));
  const windows: LoadWindow[] = [...bookings];
  const items: SuggestionList['items'] = [];
  const skipped: SuggestionList['skipped'] = [];

  for (const candidates of findCandidates(loads, trucks).sort(comparePriority)) {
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
