import { addMinutes } from '@pourpace/shared/rules/time';
import type { SsoCodeExchange, TokenPair } from '@pourpace/shared/schemas/auth';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createNoCompanyAccessError } from '../../http/api-error.ts';
import { revokeAccountCodes } from '../auth/account-codes.ts';
import { generateSecret, hashSecret } from '../auth/secrets.ts';
import { startSession } from '../auth/sessions.service.ts';

const CODE_LIFETIME_MINUTES = 2;

interface VerifiedIdentity {
  email: string;
  subject: string;
}

/** A single-use code for `identity`, which only the holder of the challenge's verifier can exchange. */
export async function createSsoCode(
  { db, clock }: ServerContext,
  identity: VerifiedIdentity,
  app_code_challenge: string,
): Promise<string> {
  const code = generateSecret();
  const now = clock.getNow();
  await db.deleteFrom('sso_codes').where('expires_at', '<=', now).execute();
  await db
    .insertInto('sso_codes')
    .values({
      ...identity,
      app_code_challenge,
      code_hash: hashSecret(code),
      expires_at: addMinutes(now, CODE_LIFETIME_MINUTES),
    })
    .execute();
  return code;
}

/** A user's first sign-on also accepts their invitation. */
function signInWithIdentity(context: ServerContext, { email, subject }: VerifiedIdentity): Promise<TokenPair> {
  return runTransaction(context, async ({ db, now }) => {
    const user = await db
      .updateTable('users')
      .set((eb) => ({ auth_subject: subject, joined_at: eb.fn.coalesce('joined_at', eb.val(now)) }))
      .where('email', '=', email)
      .returning(['id', 'active', 'token_version'])
      .executeTakeFirstOrThrow(() => createNoCompanyAccessError());
    await revokeAccountCodes(db, user.id);
    return startSession(context, db, user);
  });
}

export async function exchangeSsoCode(
  context: ServerContext,
  { code, code_verifier }: SsoCodeExchange,
): Promise<TokenPair> {
  const identity = await context.db
    .deleteFrom('sso_codes')
    .where('code_hash', '=', hashSecret(code))
    .where('app_code_challenge', '=', hashSecret(code_verifier))
    .where('expires_at', '>', context.clock.getNow())
    .returning(['email', 'subject'])
    .executeTakeFirst();
  if (!identity) {
    throw new ApiError('invalid_token', 'code is unknown, used or expired, or code_verifier does not match it', {
      reason: 'sso_failed',
    });
  }
  return signInWithIdentity(context, identity);
}
