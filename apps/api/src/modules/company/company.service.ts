import type { Company, CompanyInput } from '@pourpace/shared/schemas/company';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createInvalidStateError } from '../../http/api-error.ts';
import type { Account, CurrentUser } from '../auth/accounts.ts';
import { insertDefaultTestStandards } from '../test-standards/default-test-standards.ts';
import { insertDefaultTripStatuses } from '../trip-statuses/default-trip-statuses.ts';
import { lockCompany } from './company.queries.ts';
import { getSetupSummary } from './setup-summary.ts';

export async function createCompany(context: ServerContext, account: Account, input: CompanyInput): Promise<Company> {
  if (account.role !== 'admin') throw new ApiError('forbidden', `Role ${account.role} cannot create a company`);
  const createdCompany = await runTransaction(context, async ({ db, now }) => {
    const company = await db
      .insertInto('companies')
      .values({ ...input, created_at: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .updateTable('users')
      .set({ company_id: company.id })
      .where('id', '=', account.id)
      .where('company_id', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => createInvalidStateError('company_exists', 'The account already has a company'));
    await insertDefaultTripStatuses(db, company);
    await insertDefaultTestStandards(db, company.id);
    return company;
  });
  // A socket joins its company's rooms when it connects.
  context.realtime.disconnectUser(account.id);
  return createdCompany;
}

async function assertNoStoredVolumes(db: Database, companyId: string): Promise<void> {
  const { volume_unit_fixed } = await getSetupSummary(db, companyId);
  if (volume_unit_fixed)
    throw createInvalidStateError('volume_unit_fixed', 'volume_unit cannot change once a truck or an order exists');
}

export function updateCompany(
  context: ServerContext,
  user: CurrentUser,
  changes: Partial<CompanyInput>,
): Promise<Company> {
  return runTransaction(context, async ({ db }) => {
    const company = await lockCompany(db, user.company_id);
    const updatedCompany = { ...company, ...changes };
    if (updatedCompany.volume_unit !== company.volume_unit) await assertNoStoredVolumes(db, company.id);
    await db.updateTable('companies').set(updatedCompany).where('id', '=', company.id).execute();
    return updatedCompany;
  });
}
