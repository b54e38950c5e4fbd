import { findConflict, type Booking, type Conflict, type LoadWindow } from '@pourpace/shared/rules/conflicts';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';

type TruckAndDriver = Pick<LoadWindow, 'truck_id' | 'driver_id'>;

/** Serializes conflict checks for these trucks and drivers. Call it once per transaction, after locking the orders. */
export async function lockTrucksAndDrivers(db: Database, companyId: string, pairs: TruckAndDriver[]): Promise<void> {
  if (pairs.length === 0) return;
  const truckIds = pairs.map((pair) => pair.truck_id);
  const driverIds = pairs.map((pair) => pair.driver_id);
  await db
    .selectFrom('trucks')
    .select('id')
    .where('company_id', '=', companyId)
    .where('id', 'in', truckIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await db
    .selectFrom('users')
    .select('id')
    .where('company_id', '=', companyId)
    .where('id', 'in', driverIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * The condition that a load's window overlaps the half-open period. As two comparisons, the planner would treat the
 * window's ends as independent, expect a single load and join with nested scans.
 */
export function matchOverlappingWindow(start: string, end: string): Expression<SqlBool> {
  return sql`(loads.scheduled_at, loads.window_ends_at) overlaps (${start}::timestamptz, ${end}::timestamptz)`;
}

/** The company's assigned and active loads, at every plant, whose windows overlap the period from `start` to `end`. */
export function listBookings(db: Database, companyId: string, start: string, end: string): Promise<Booking[]> {
  return db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('trucks', 'trucks.id', 'loads.truck_id')
    .innerJoin('users', 'users.id', 'loads.driver_id')
    .select(['loads.id as load_id', 'orders.number as order_number', 'scheduled_at', 'window_ends_at'])
    .select([
      'trucks.id as truck_id',
      'trucks.plate as truck_plate',
      'users.id as driver_id',
      'users.name as driver_name',
    ])
    .where('loads.company_id', '=', companyId)
    .where('loads.state', 'in', ['assigned', 'active'])
    .where('scheduled_at', '<', end)
    .where(matchOverlappingWindow(start, end))
    .orderBy('scheduled_at')
    .execute();
}

/** The first stored booking that `window` overlaps. The caller holds the truck's and the driver's locks. */
export async function findStoredConflict(
  db: Database,
  companyId: string,
  window: LoadWindow,
): Promise<Conflict | null> {
  return findConflict(window, await listBookings(db, companyId, window.scheduled_at, window.window_ends_at));
}

export function createConflictError({ code, booking }: Conflict): ApiError {
  const subject = code === 'truck_conflict' ? `Truck ${booking.truck_plate}` : `Driver ${booking.driver_id}`;
  const message = `${subject} has load ${booking.load_id} from ${booking.scheduled_at} to ${booking.window_ends_at}`;
  return new ApiError(code, message, { ...booking });
}
