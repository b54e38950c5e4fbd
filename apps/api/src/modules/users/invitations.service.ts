import type { InvitationAcceptance, InvitationPreview, TokenPair } from '@pourpace/shared/schemas/auth';
import type { InvitedUser, UserInvitation } from '@pourpace/shared/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createInvalidStateError } from '../../http/api-error.ts';
import {
  consumeAccountCode,
  createAccountCode,
  issueAccountCode,
  revokeAccountCodes,
  verifyAccountCode,
} from '../auth/account-codes.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { startSession } from '../auth/sessions.service.ts';
import { resolveCustomerId } from './customer-link.ts';
import { getUser, lockUser } from './users.queries.ts';

function createEmailTakenError(email: string): ApiError {
  const message = `A user with email ${email} already exists`;
  return new ApiError('duplicate_record', message, { reason: 'email_taken', fields: [{ field: 'email', message }] });
}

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
    .executeTakeFirstOrThrow(() => createEmailTakenError(email));
  return createAccountCode(db, admin.id, 'invitation', now);
}

export function inviteUser(
  context: ServerContext,
  admin: CurrentUser,
  invitation: UserInvitation,
): Promise<InvitedUser> {
  const { email, role, name = email } = invitation;
  const customer_id = resolveCustomerId(role, invitation.customer_id);
  return runTransaction(context, async (transaction) => {
    const { id } = await transaction.db
      .insertInto('users')
      .values({ company_id: admin.company_id, email, name, role, customer_id })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createEmailTakenError(email));
    const user = await getUser(transaction.db, admin.company_id, id);
    return { ...user, invitation_code: await issueAccountCode(context, transaction, id, 'invitation') };
  });
}

/** Replaces the user's invitation code, because the stored hash of the earlier one cannot be shown or mailed. */
export function resendInvitation(context: ServerContext, admin: CurrentUser, id: string): Promise<InvitedUser> {
  return runTransaction(context, async (transaction) => {
    const user = await lockUser(transaction.db, admin.company_id, id);
    if (!user.active || user.joined_at)
      throw createInvalidStateError('user_not_invited', `User ${id} is deactivated or has accepted the invitation`);
    await revokeAccountCodes(transaction.db, id);
    return { ...user, invitation_code: await issueAccountCode(context, transaction, id, 'invitation') };
  });
}

export async function previewInvitation(
  context: ServerContext,
  code: string,
  clientAddress: string,
): Promise<InvitationPreview> {
  const userId = await verifyAccountCode(context, { code, purpose: 'invitation', clientAddress });
  return context.db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.company_id')
    .select(['email', 'users.name', 'role', 'companies.name as company_name'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function acceptInvitation(
  context: ServerContext,
  { code, name, password }: InvitationAcceptance,
  clientAddress: string,
): Promise<TokenPair> {
  const userId = await verifyAccountCode(context, { code, purpose: 'invitation', clientAddress });
  const password_hash = await context.passwordHasher.hashPassword(password);
  return runTransaction(context, async ({ db, now }) => {
    const user = await db
      .updateTable('users')
      .set({ name, password_hash, joined_at: now })
      .where('id', '=', userId)
      .returning(['id', 'active', 'token_version'])
      .executeTakeFirstOrThrow();
    await consumeAccountCode(db, userId, code);
    return startSession(context, db, user);
  });
}
