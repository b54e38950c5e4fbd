import type { Truck, TruckInput } from '@pourpace/shared/schemas/trucks';
import type { ServerContext } from '../../context.ts';
import { deleteCompanyRecord, getCompanyRecord, updateCompanyRecord } from '../../db/company-records.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { assertActiveDriver } from '../users/drivers.ts';

export function listTrucks({ db }: ServerContext, { company_id }: CurrentUser): Promise<Truck[]> {
  return db.selectFrom('trucks').selectAll().where('company_id', '=', company_id).orderBy('plate').execute();
}

export function getTruck({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<Truck> {
  return getCompanyRecord(db, 'trucks', { company_id, id });
}

export async function createTruck(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  input: TruckInput,
): Promise<Truck> {
  if (input.default_driver_id) await assertActiveDriver(db, company_id, input.default_driver_id, 'default_driver_id');
  return db
    .insertInto('trucks')
    .values({ ...input, company_id })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateTruck(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: Partial<TruckInput>,
): Promise<Truck> {
  if (changes.default_driver_id)
    await assertActiveDriver(db, company_id, changes.default_driver_id, 'default_driver_id');
  return updateCompanyRecord(db, 'trucks', { company_id, id }, changes);
}

export function deleteTruck({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  return deleteCompanyRecord(db, 'trucks', { company_id, id });
}
