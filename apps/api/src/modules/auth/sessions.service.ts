import { randomUUID } from 'node:crypto';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { TokenPair } from '@pourpace/shared/schemas/auth';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createNoCompanyAccessError } from '../../http/api-error.ts';
import { signAccessToken } from './access-tokens.ts';
import { generateSecret, hashSecret } from './secrets.ts';

const REFRESH_TOKEN_LIFETIME_MINUTES = 60 * 24 * 60;

export interface SessionUser {
  id: string;
  active: boolean;
  token_version: number;
}

interface TokenOrigin {
  session_id: string;
  parent_hash: string | null;
}

async function issueTokens(
  context: ServerContext,
  db: Database,
  user: SessionUser,
  origin: TokenOrigin,
): Promise<TokenPair> {
  if (!user.active) throw createNoCompanyAccessError();
  const refresh_token = generateSecret();
  const expires_at = addMinutes(context.clock.getNow(), REFRESH_TOKEN_LIFETIME_MINUTES);
  await db
    .insertInto('refresh_tokens')
    .values({ ...origin, token_hash: hashSecret(refresh_token), user_id: user.id, expires_at })
    .execute();
  const access_token = await signAccessToken(context.accessTokenKey, {
    sub: user.id,
    token_version: user.token_version,
  });
  return { access_token, refresh_token };
}

/** Serializes the changes to one user's refresh tokens. */
function lockTokenOwner(db: Database, tokenHash: string): Promise<SessionUser | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'active', 'token_version'])
    .where('id', '=', db.selectFrom('refresh_tokens').select('user_id').where('token_hash', '=', tokenHash))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function startSession(context: ServerContext, db: Database, user: SessionUser): Promise<TokenPair> {
  return issueTokens(context, db, user, { session_id: randomUUID(), parent_hash: null });
}

/**
 * Issues a successor of `refreshToken` and revokes its parent and siblings.
 * The token itself stays valid until a successor is used, so a lost response signs nobody out.
 */
export function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenPair> {
  const tokenHash = hashSecret(refreshToken);
  return runTransaction(context, async ({ db, now }) => {
    const user = await lockTokenOwner(db, tokenHash);
    const token = await db
      .selectFrom('refresh_tokens')
      .select('session_id')
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', now)
      .executeTakeFirst();
    if (!user || !token) throw new ApiError('invalid_token', 'refresh_token is unknown, revoked or expired');

    await db
      .deleteFrom('refresh_tokens')
      .where('session_id', '=', token.session_id)
      .where('token_hash', '!=', tokenHash)
      .where('parent_hash', 'is distinct from', tokenHash)
      .execute();
    return issueTokens(context, db, user, { session_id: token.session_id, parent_hash: tokenHash });
  });
}

/** Revokes every refresh token of the session and clears the user's push token. An unknown token is ignored. */
export function endSession(context: ServerContext, refreshToken: string): Promise<void> {
  const tokenHash = hashSecret(refreshToken);
  return runTransaction(context, async ({ db }) => {
    const user = await lockTokenOwner(db, tokenHash);
    if (!user) return;
    const sessionId = db.selectFrom('refresh_tokens').select('session_id').where('token_hash', '=', tokenHash);
    await db.deleteFrom('refresh_tokens').where('session_id', '=', sessionId).execute();
    await db.updateTable('users').set({ push_token: null }).where('id', '=', user.id).execute();
  });
}

/** Revokes the user's refresh tokens, except those in the session of `retainedToken`. */
export async function revokeRefreshTokens(db: Database, userId: string, retainedToken?: string): Promise<void> {
  let query = db.deleteFrom('refresh_tokens').where('user_id', '=', userId);
  if (retainedToken) {
    const sessionId = db
      .selectFrom('refresh_tokens')
      .select('session_id')
      .where('token_hash', '=', hashSecret(retainedToken));
    query = query.where('session_id', 'is distinct from', sessionId);
  }
  await query.execute();
}
