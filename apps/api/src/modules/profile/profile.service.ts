import type { Profile } from '@pourpace/shared/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Account } from '../auth/accounts.ts';
import { getCompany } from '../company/company.queries.ts';

export async function getProfile({ db }: ServerContext, account: Account): Promise<Profile> {
  const { id, name, email, role, customer_id, company_id } = account;
  return { id, name, email, role, customer_id, company: company_id ? await getCompany(db, company_id) : null };
}
