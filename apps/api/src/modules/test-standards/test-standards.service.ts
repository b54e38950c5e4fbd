import type { TestStandard, TestStandardInput, NewTestStandard } from '@pourpace/shared/schemas/test-standards';
import type { ServerContext } from '../../context.ts';
import {
  deleteCompanyRecord,
  getCompanyRecord,
  insertCompanyRecord,
  updateCompanyRecord,
} from '../../db/company-records.ts';
import type { CurrentUser } from '../auth/accounts.ts';

export function listTestStandards({ db }: ServerContext, { company_id }: CurrentUser): Promise<TestStandard[]> {
  return db.selectFrom('test_standards').selectAll().where('company_id', '=', company_id).orderBy('code').execute();
}

export function getTestStandard({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<TestStandard> {
  return getCompanyRecord(db, 'test_standards', { company_id, id });
}

export function createTestStandard(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  input: NewTestStandard,
): Promise<TestStandard> {
  return insertCompanyRecord(db, 'test_standards', { ...input, company_id });
}

export function updateTestStandard(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: Partial<TestStandardInput>,
): Promise<TestStandard> {
  return updateCompanyRecord(db, 'test_standards', { company_id, id }, changes);
}

export function deleteTestStandard({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  return deleteCompanyRecord(db, 'test_standards', { company_id, id });
}
