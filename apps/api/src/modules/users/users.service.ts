import type { ResetCode, User, UserChanges } from '@pourpace/shared/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createInvalidStateError } from '../../http/api-error.ts';
import { issueAccountCode } from '../auth/account-codes.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { lockCompany } from '../company/company.queries.ts';
import { resolveCustomerId } from './customer-link.ts';
import { getUser, lockUser, selectUsers } from './users.queries.ts';

export function listUsers({ db }: ServerContext, { company_id }: CurrentUser): Promise<User[]> {
  return selectUsers(db, company_id).orderBy('name').execute();
}

async function assertActiveAdminExists(db: Database, companyId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('company_id', '=', companyId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('joined_at', 'is not', null)
    .executeTakeFirstOrThrow(() =>
      createInvalidStateError('last_admin', 'The last active admin cannot be deactivated, demoted or deleted'),
    );
}

export async function updateUser(
  context: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: UserChanges,
): Promise<User> {
  const updatedUser = await runTransaction(context, async ({ db }) => {
    await lockCompany(db, company_id);
    const { role, customer_id } = { ...(await lockUser(db, company_id, id)), ...changes };
    await db
      .updateTable('users')
      .set({ ...changes, customer_id: resolveCustomerId(role, customer_id) })
      .where('company_id', '=', company_id)
      .where('id', '=', id)
      .execute();
    await assertActiveAdminExists(db, company_id);
    return getUser(db, company_id, id);
  });
  context.realtime.disconnectUser(id);
  return updatedUser;
}

/** A foreign key that references the user results in `record_in_use`. */
export async function deleteUser(context: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  await runTransaction(context, async ({ db }) => {
    await lockCompany(db, company_id);
    await lockUser(db, company_id, id);
    await db.deleteFrom('users').where('company_id', '=', company_id).where('id', '=', id).execute();
    await assertActiveAdminExists(db, company_id);
  });
  context.realtime.disconnectUser(id);
}

/** A reset code that the admin passes on to a user who cannot receive mail. */
export function issueResetCode(context: ServerContext, { company_id }: CurrentUser, id: string): Promise<ResetCode> {
  return runTransaction(context, async (transaction) => {
    const user = await lockUser(transaction.db, company_id, id);
    if (!user.active || !user.joined_at)
      throw createInvalidStateError('user_not_active', `User ${id} is deactivated or has not accepted the invitation`);
    return { reset_code: await issueAccountCode(context, transaction, id, 'password_reset') };
  });
}
