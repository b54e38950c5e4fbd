import { hash, verify } from '@node-rs/argon2';
import type { Login, TokenPair } from '@pourpace/shared/schemas/auth';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { generateSecret } from './secrets.ts';
import { startSession, type SessionUser } from './sessions.service.ts';

/** Verified when the email is unknown, so that the response time does not reveal which emails exist. */
const RANDOM_PASSWORD_HASH = await hash(generateSecret());

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'No account matches email and password');
}

/** A wrong password counts against the failure limit of this email at this client address. */
export function findUserByLogin(
  context: ServerContext,
  { email, password }: Login,
  clientAddress: string,
): Promise<SessionUser | undefined> {
  return context.failureLimiter.runAttempt(`login:${clientAddress}:${email}`, async () => {
    const candidate = await context.db
      .selectFrom('users')
      .select(['id', 'active', 'token_version', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const isPasswordCorrect = await verify(candidate?.password_hash ?? RANDOM_PASSWORD_HASH, password);
    return isPasswordCorrect ? candidate : undefined;
  });
}

export async function signInWithPassword(
  context: ServerContext,
  login: Login,
  clientAddress: string,
): Promise<TokenPair> {
  const user = await findUserByLogin(context, login, clientAddress);
  if (!user) throw createInvalidCredentialsError();
  return runTransaction(context, async ({ db }) => {
    // Without this lock, a session could outlive a password reset that ran while the old password was being verified.
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('token_version', '=', user.token_version)
      .forShare()
      .executeTakeFirstOrThrow(() => createInvalidCredentialsError());
    return startSession(context, db, user);
  });
}
