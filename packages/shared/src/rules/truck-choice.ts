import type { AssignableLoad, Availability } from '../schemas/dispatch.ts';
import type { Truck } from '../schemas/trucks.ts';
import { findConflict, type Booking, type Conflict } from './conflicts.ts';

export type LoadDemand = Pick<AssignableLoad, 'id' | 'plant_id' | 'volume' | 'scheduled_at' | 'window_ends_at'>;

export type AssignmentError = Conflict | { code: 'capacity_exceeded'; truck: Truck };

export interface RankedTruck {
  truck: Truck;
  /** Why the truck and its default driver cannot take the load. */
  error: AssignmentError | null;
}

/** From the easiest to resolve to the hardest. */
const ERROR_RANKS: Record<AssignmentError['code'], number> = {
  driver_conflict: 2,
  truck_conflict: 3,
  capacity_exceeded: 4,
};

/** Two-place decimals keep their order as numbers, so a comparison needs no decimal arithmetic. */
export function canCarryLoad(truck: Pick<Truck, 'capacity'>, load: Pick<LoadDemand, 'volume'>): boolean {
  return Number(load.volume) <= Number(truck.capacity);
}

/** Trucks whose home is `plantId` first, then by ascending capacity. */
export function sortTrucksByPreference(trucks: Truck[], plantId: string): Truck[] {
  const getHomeRank = (truck: Truck): number => (truck.plant_id === plantId ? 0 : 1);
  return [...trucks].sort((a, b) => getHomeRank(a) - getHomeRank(b) || Number(a.capacity) - Number(b.capacity));
}

export function findAssignmentError(
  load: LoadDemand,
  truck: Truck,
  driverId: string | null,
  bookings: Booking[],
): AssignmentError | null {
  if (!canCarryLoad(truck, load)) return { code: 'capacity_exceeded', truck };
  return findConflict({ ...load, load_id: load.id, truck_id: truck.id, driver_id: driverId }, bookings);
}

function getAvailabilityRank({ truck, error }: RankedTruck): number {
  if (error) return ERROR_RANKS[error.code];
  return truck.default_driver_id ? 0 : 1;
}

/** Every truck, with those that are free for `load` first, in order of preference. */
export function rankTrucks(load: LoadDemand, { trucks, bookings }: Availability): RankedTruck[] {
  return sortTrucksByPreference(trucks, load.plant_id)
    .map((truck) => ({ truck, error: findAssignmentError(load, truck, truck.default_driver_id, bookings) }))
    .sort((a, b) => getAvailabilityRank(a) - getAvailabilityRank(b));
}
