import type { Truck, TruckInput, NewTruck } from '@pourpace/shared/schemas/trucks';
import type { ServerContext } from '../../context.ts';
import {
  assertRecordActive,
  deleteCompanyRecord,
  getCompanyRecord,
  insertCompanyRecord,
  updateCompanyRecord,
} from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { publishMasterDataUpdate } from '../master-data/master-data-events.ts';
import { assertActiveDriver } from '../users/drivers.ts';

/** A plant or driver that `currentTruck` already has is accepted even if it was deactivated since. */
async function assertReferencesActive(
  db: Database,
  company_id: string,
  { plant_id, default_driver_id }: Partial<TruckInput>,
  currentTruck?: Truck,
): Promise<void> {
  if (plant_id && plant_id !== currentTruck?.plant_id) {
    assertRecordActive(await getCompanyRecord(db, 'plants', { company_id, id: plant_id }), 'plant_id');
  }
  if (default_driver_id && default_driver_id !== currentTruck?.default_driver_id) {
    await assertActiveDriver(db, company_id, default_driver_id, 'default_driver_id');
  }
}

async function assertAssignedLoadsFit(db: Database, companyId: string, { id, capacity }: Truck): Promise<void> {
  const largestLoad = await db
    .selectFrom('loads')
    .select('volume')
    .where('company_id', '=', companyId)
    .where('truck_id', '=', id)
    .where('state', '=', 'assigned')
    .where('volume', '>', capacity)
    .orderBy('volume', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!largestLoad) return;
  const message = `${capacity} is below the volume ${largestLoad.volume} of an assigned load`;
  throw new ApiError('capacity_exceeded', `capacity: ${message}`, {
    reason: 'capacity_below_assigned_load',
    volume: largestLoad.volume,
    fields: [{ field: 'capacity', message }],
  });
}

export function listTrucks({ db }: ServerContext, { company_id }: CurrentUser): Promise<Truck[]> {
  return db.selectFrom('trucks').selectAll().where('company_id', '=', company_id).orderBy('plate').execute();
}

export function getTruck({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<Truck> {
  return getCompanyRecord(db, 'trucks', { company_id, id });
}

export async function createTruck({ db }: ServerContext, { company_id }: CurrentUser, input: NewTruck): Promise<Truck> {
  await assertReferencesActive(db, company_id, input);
  return insertCompanyRecord(db, 'trucks', { ...input, company_id });
}

export function updateTruck(
  context: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: Partial<TruckInput>,
): Promise<Truck> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await assertReferencesActive(db, company_id, changes, await getCompanyRecord(db, 'trucks', { company_id, id }));
    // The update locks the truck, so no load is assigned to it between the check and the commit.
    const truck = await updateCompanyRecord(db, 'trucks', { company_id, id }, changes);
    if (changes.capacity) await assertAssignedLoadsFit(db, company_id, truck);
    await publishMasterDataUpdate(transaction, company_id);
    return truck;
  });
}

export function deleteTruck({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  return deleteCompanyRecord(db, 'trucks', { company_id, id });
}
