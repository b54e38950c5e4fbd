import type { Availability, Driver, PeriodQuery } from '@pourpace/shared/schemas/dispatch';
import type { Truck } from '@pourpace/shared/schemas/trucks';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { listBookings } from '../loads/load-conflicts.ts';

/** All of the company's trucks, by plate. A default driver who is no longer an active driver is omitted. */
export function listDispatchTrucks(db: Database, companyId: string): Promise<Truck[]> {
  return db
    .selectFrom('trucks')
    .leftJoin('users as drivers', (join) =>
      join
        .onRef('drivers.id', '=', 'trucks.default_driver_id')
        .on('drivers.role', '=', 'driver')
        .on('drivers.active', '=', true),
    )
    .select(['trucks.id', 'plate', 'capacity', 'plant_id', 'trucks.active', 'drivers.id as default_driver_id'])
    .where('trucks.company_id', '=', companyId)
    .orderBy('plate')
    .execute();
}

function listActiveDrivers(db: Database, companyId: string): Promise<Driver[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('company_id', '=', companyId)
    .where('role', '=', 'driver')
    .where('active', '=', true)
    .orderBy('name')
    .execute();
}

export async function getAvailability(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  { from, to }: PeriodQuery,
): Promise<Availability> {
  const [trucks, drivers, bookings] = await Promise.all([
    listDispatchTrucks(db, company_id),
    listActiveDrivers(db, company_id),
    listBookings(db, company_id, from, to),
  ]);
  return { trucks: trucks.filter((truck) => truck.active), drivers, bookings };
}
