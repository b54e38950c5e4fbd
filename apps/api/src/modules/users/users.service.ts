import type { User, UserChanges } from '@pourpace/shared/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createInvalidStateError, createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { lockCompany } from '../company/company.queries.ts';
import { resolveCustomerId } from './customer-link.ts';
import { USER_COLUMNS } from './users.queries.ts';

export function listUsers({ db }: ServerContext, { company_id }: CurrentUser): Promise<User[]> {
  return db.selectFrom('users').select(USER_COLUMNS).where('company_id', '=', company_id).orderBy('name').execute();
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
      createInvalidStateError('last_admin', 'The last active admin cannot be deactivated or demoted'),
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
    const storedUser = await db
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('company_id', '=', company_id)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => createNotFoundError('users', id));
    const { role, customer_id } = { ...storedUser, ...changes };
    const user = await db
      .updateTable('users')
      .set({ ...changes, customer_id: resolveCustomerId(role, customer_id) })
      .where('company_id', '=', company_id)
      .where('id', '=', id)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    await assertActiveAdminExists(db, company_id);
    return user;
  });
  context.realtime.disconnectUser(id);
  return updatedUser;
}
