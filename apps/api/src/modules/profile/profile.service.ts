import type { Profile, ProfileChanges } from '@pourpace/shared/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Account } from '../auth/accounts.ts';
import { getCompany } from '../company/company.queries.ts';

export async function getProfile({ db }: ServerContext, { id, company_id }: Account): Promise<Profile> {
  const { password_hash, ...user } = await db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'role', 'customer_id', 'password_hash'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    has_password: password_hash !== null,
    company: company_id ? await getCompany(db, company_id) : null,
  };
}

export async function updateProfile(
  context: ServerContext,
  account: Account,
  changes: ProfileChanges,
): Promise<Profile> {
  await context.db.updateTable('users').set(changes).where('id', '=', account.id).execute();
  return getProfile(context, account);
}
