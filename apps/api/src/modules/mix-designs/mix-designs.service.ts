import type { MixDesign, MixDesignInput, NewMixDesign } from '@pourpace/shared/schemas/mix-designs';
import type { ServerContext } from '../../context.ts';
import {
  deleteCompanyRecord,
  getCompanyRecord,
  insertCompanyRecord,
  updateCompanyRecord,
} from '../../db/company-records.ts';
import type { CurrentUser } from '../auth/accounts.ts';

export function listMixDesigns({ db }: ServerContext, { company_id }: CurrentUser): Promise<MixDesign[]> {
  return db.selectFrom('mix_designs').selectAll().where('company_id', '=', company_id).orderBy('code').execute();
}

export function getMixDesign({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<MixDesign> {
  return getCompanyRecord(db, 'mix_designs', { company_id, id });
}

export function createMixDesign(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  input: NewMixDesign,
): Promise<MixDesign> {
  return insertCompanyRecord(db, 'mix_designs', { ...input, company_id });
}

export function updateMixDesign(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: Partial<MixDesignInput>,
): Promise<MixDesign> {
  return updateCompanyRecord(db, 'mix_designs', { company_id, id }, changes);
}

export function deleteMixDesign({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  return deleteCompanyRecord(db, 'mix_designs', { company_id, id });
}
