import type { Plant, PlantInput, NewPlant } from '@pourpace/shared/schemas/plants';
import type { ServerContext } from '../../context.ts';
import {
  deleteCompanyRecord,
  getCompanyRecord,
  insertCompanyRecord,
  updateCompanyRecord,
} from '../../db/company-records.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { publishMasterDataUpdate } from '../master-data/master-data-events.ts';

export function listPlants({ db }: ServerContext, { company_id }: CurrentUser): Promise<Plant[]> {
  return db.selectFrom('plants').selectAll().where('company_id', '=', company_id).orderBy('name').execute();
}

export function getPlant({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<Plant> {
  return getCompanyRecord(db, 'plants', { company_id, id });
}

export function createPlant({ db }: ServerContext, { company_id }: CurrentUser, input: NewPlant): Promise<Plant> {
  return insertCompanyRecord(db, 'plants', { ...input, company_id });
}

export function updatePlant(
  context: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: Partial<PlantInput>,
): Promise<Plant> {
  return runTransaction(context, async (transaction) => {
    const plant = await updateCompanyRecord(transaction.db, 'plants', { company_id, id }, changes);
    await publishMasterDataUpdate(transaction, company_id);
    return plant;
  });
}

export function deletePlant({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  return deleteCompanyRecord(db, 'plants', { company_id, id });
}
