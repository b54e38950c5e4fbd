import { hash } from '@node-rs/argon2';
import type { InvitationAcceptance, TokenPair } from '@pourpace/shared/schemas/auth';
import type { InvitedUser, UserInvitation } from '@pourpace/shared/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeAccountCode, createAccountCode, verifyAccountCode } from '../auth/account-codes.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { startSession } from '../auth/sessions.service.ts';
import { resolveCustomerId } from './customer-link.ts';
import { USER_COLUMNS } from './users.queries.ts';

/** Creates an admin without a company and returns an invitation code. Until it is accepted, a repeat returns a new code. */
export async function inviteFirstAdmin(db: Database, email: string, now: string): Promise<string> {
  await db
    .insertInto('users')
    .values({ email, name: email, role: 'admin' })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('company_id', 'is', null)
    .where('joined_at', 'is', null)
    .executeTakeFirstOrThrow(() => new ApiError('duplicate_record', `A user with email ${email} already exists`));
  return createAccountCode(db, admin.id, 'invitation', now);
}

export function inviteUser(
  context: ServerContext,
  admin: CurrentUser,
  invitation: UserInvitation,
): Promise<InvitedUser> {
  const { email, role, name = email } = invitation;
  const customer_id = resolveCustomerId(role, invitation.customer_id);
  return runTransaction(context, async ({ db, now }) => {
    const user = await db
      .insertInto('users')
      .values({ company_id: admin.company_id, email, name, role, customer_id })
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    return { ...user, invitation_code: await createAccountCode(db, user.id, 'invitation', now) };
  });
}

export async function acceptInvitation(
  context: ServerContext,
  { code, name, password }: InvitationAcceptance,
  clientAddress: string,
): Promise<TokenPair> {
  const userId = await verifyAccountCode(context, { code, purpose: 'invitation', clientAddress });
  const password_hash = await hash(password);
  return runTransaction(context, async ({ db, now }) => {
    await consumeAccountCode(db, userId, code);
    const user = await db
      .updateTable('users')
      .set({ name, password_hash, joined_at: now })
      .where('id', '=', userId)
      .returning(['id', 'active', 'token_version'])
      .executeTakeFirstOrThrow();
    return startSession(context, db, user);
  });
}
