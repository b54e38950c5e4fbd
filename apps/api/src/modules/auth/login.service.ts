import { hash, verify } from '@node-rs/argon2';
import type { Login, TokenPair } from '@pourpace/shared/schemas/auth';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { generateSecret } from './secrets.ts';
import { startSession } from './sessions.service.ts';

/** Verified when the email is unknown, so that the response time does not reveal which emails exist. */
const RANDOM_PASSWORD_HASH = await hash(generateSecret());

export async function signInWithPassword(
  context: ServerContext,
  { email, password }: Login,
  clientAddress: string,
): Promise<TokenPair> {
  const user = await context.failureLimiter.runAttempt(`login:${clientAddress}:${email}`, async () => {
    const candidate = await context.db
      .selectFrom('users')
      .select(['id', 'active', 'token_version', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const isPasswordCorrect = await verify(candidate?.password_hash ?? RANDOM_PASSWORD_HASH, password);
    return isPasswordCorrect ? candidate : undefined;
  });
  if (!user) throw new ApiError('invalid_credentials', 'No account matches email and password');
  return startSession(context, context.db, user);
}
