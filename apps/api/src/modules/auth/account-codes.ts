import { randomInt } from 'node:crypto';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { AccountCodePurpose } from '@pourpace/shared/schemas/auth';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Transaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { encryptSecret, hashSecret } from './secrets.ts';

/** Omits characters that are misread when copied by eye: 0, 1, I, L, O and U. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const LIFETIME_MINUTES: Record<AccountCodePurpose, number> = { invitation: 7 * 24 * 60, password_reset: 60 };

function generateCodeGroup(): string {
  return Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Ignores case, spaces and hyphens, so that a typed code matches. */
function hashCode(code: string): string {
  return hashSecret(code.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_token', 'code is unknown, used or expired', { reason: 'code_invalid' });
}

/** Stores the hash of a new code, such as "7KQ2-M9XD-4TWB", and returns the code. */
export async function createAccountCode(
  db: Database,
  userId: string,
  purpose: AccountCodePurpose,
  now: string,
): Promise<string> {
  const code = Array.from({ length: 3 }, generateCodeGroup).join('-');
  await db
    .insertInto('account_codes')
    .values({
      code_hash: hashCode(code),
      user_id: userId,
      purpose,
      expires_at: addMinutes(now, LIFETIME_MINUTES[purpose]),
    })
    .execute();
  return code;
}

/** Creates a code and, if the server has a mailer, enqueues the mail that carries it. */
export async function issueAccountCode(
  { config, mailer }: ServerContext,
  { db, now }: Transaction,
  userId: string,
  purpose: AccountCodePurpose,
): Promise<string> {
  const code = await createAccountCode(db, userId, purpose, now);
  if (mailer) {
    // A job's payload is stored in the database, where no code may be readable.
    const encrypted_code = await encryptSecret(config.JWT_SECRET, code);
    await enqueueJob(db, 'send_account_mail', { code_hash: hashCode(code), encrypted_code });
  }
  return code;
}

export async function revokeAccountCodes(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('account_codes').where('user_id', '=', userId).execute();
}

interface CodeAttempt {
  code: string;
  purpose: AccountCodePurpose;
  clientAddress: string;
}

/** Returns the id of the code's user. A wrong code counts against the client address's failure limit. */
export async function verifyAccountCode(
  context: ServerContext,
  { code, purpose, clientAddress }: CodeAttempt,
): Promise<string> {
  const storedCode = await context.failureLimiter.runAttempt(`code:${clientAddress}`, () =>
    context.db
      .selectFrom('account_codes')
      .select('user_id')
      .where('code_hash', '=', hashCode(code))
      .where('purpose', '=', purpose)
      .where('expires_at', '>', context.clock.getNow())
      .executeTakeFirst(),
  );
  if (!storedCode) throw createInvalidCodeError();
  return storedCode.user_id;
}

/** Deletes all of the user's codes. Fails if a concurrent request has used `code` since it was verified. */
export async function consumeAccountCode(db: Database, userId: string, code: string): Promise<void> {
  await db
    .deleteFrom('account_codes')
    .where('code_hash', '=', hashCode(code))
    .returning('code_hash')
    .executeTakeFirstOrThrow(() => createInvalidCodeError());
  await revokeAccountCodes(db, userId);
}
