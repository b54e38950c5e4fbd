import type { PasswordChange, PasswordReset, TokenPair } from '@pourpace/shared/schemas/auth';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createFieldError, createInvalidStateError } from '../../http/api-error.ts';
import {
  consumeAccountCode,
  createAccountCode,
  issueAccountCode,
  revokeAccountCodes,
  verifyAccountCode,
} from './account-codes.ts';
import type { Account } from './accounts.ts';
import { findUserByLogin } from './login.service.ts';
import { revokeRefreshTokens, startSession, type SessionUser } from './sessions.service.ts';

/** Also revokes the user's access tokens, and the push token, which may belong to a revoked session. */
function storePasswordHash(db: Database, userId: string, password_hash: string): Promise<SessionUser> {
  return db
    .updateTable('users')
    .set((eb) => ({ password_hash, push_token: null, token_version: eb('token_version', '+', 1) }))
    .where('id', '=', userId)
    .returning(['id', 'active', 'token_version'])
    .executeTakeFirstOrThrow();
}

/** Mails a reset code. The result is the same for an unknown `email`, so it does not reveal which emails exist. */
export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  if (!context.mailer) throw createInvalidStateError('mail_not_configured', 'SMTP_URL is not set');
  await context.failureLimiter.countAttempt(`password-reset:${email}`);
  await runTransaction(context, async (transaction) => {
    const user = await transaction.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('active', '=', true)
      .where('joined_at', 'is not', null)
      .executeTakeFirst();
    if (user) await issueAccountCode(context, transaction, user.id, 'password_reset');
  });
}

/** The operator's way to restore access when a company's only admin has lost their password and mail is not set up. */
export async function createAdminResetCode(db: Database, email: string, now: string): Promise<string> {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ email, role: 'admin', active: true }))
    .where('joined_at', 'is not', null)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No active admin has joined with email ${email}`));
  return createAccountCode(db, admin.id, 'password_reset', now);
}

/** Revokes every session of the code's user and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  { code, password }: PasswordReset,
  clientAddress: string,
): Promise<TokenPair> {
  const userId = await verifyAccountCode(context, { code, purpose: 'password_reset', clientAddress });
  const passwordHash = await context.passwordHasher.hashPassword(password);
  const tokens = await runTransaction(context, async ({ db }) => {
    const user = await storePasswordHash(db, userId, passwordHash);
    await consumeAccountCode(db, userId, code);
    await revokeRefreshTokens(db, userId);
    return startSession(context, db, user);
  });
  context.realtime.disconnectUser(userId);
  return tokens;
}

/** Revokes every session except that of `refresh_token`, which continues after its next refresh. */
export async function changePassword(
  context: ServerContext,
  { id, email }: Account,
  { current_password, new_password, refresh_token }: PasswordChange,
  clientAddress: string,
): Promise<void> {
  if (!(await findUserByLogin(context, { email, password: current_password }, clientAddress)))
    throw createFieldError('current_password', 'password_incorrect', 'does not match the stored password');
  const passwordHash = await context.passwordHasher.hashPassword(new_password);
  await runTransaction(context, async ({ db }) => {
    await storePasswordHash(db, id, passwordHash);
    await revokeAccountCodes(db, id);
    await revokeRefreshTokens(db, id, refresh_token);
  });
  context.realtime.disconnectUser(id);
}
