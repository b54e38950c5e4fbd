import type pg from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from '../modules/auth/secrets.ts';
import { ApiError } from './api-error.ts';

const MAX_FAILURE_COUNT = 10;
const WINDOW_SECONDS = 15 * 60;

export interface FailureLimiter {
  /**
   * Runs `verifySecret`, which has no side effects and resolves to undefined for a wrong secret.
   * Once `key` has reached the failure limit, every attempt is `rate_limited`, a correct one included.
   */
  runAttempt<Result>(key: string, verifySecret: () => Promise<Result | undefined>): Promise<Result | undefined>;
  /** Counts an attempt whatever its outcome, for an action that has no secret to verify. */
  countAttempt(key: string): Promise<void>;
}

function assertBelowLimit(failures: RateLimiterRes | null): void {
  if (!failures || failures.consumedPoints < MAX_FAILURE_COUNT) return;
  const retry_after_s = Math.ceil(failures.msBeforeNext / 1000);
  throw new ApiError('rate_limited', `Limit of ${MAX_FAILURE_COUNT} attempts reached; retry in ${retry_after_s} s`, {
    retry_after_s,
  });
}

export function createFailureLimiter(pool: pg.Pool): FailureLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    points: MAX_FAILURE_COUNT,
    duration: WINDOW_SECONDS,
  });
  return {
    async runAttempt(key, verifySecret) {
      const keyHash = hashSecret(key);
      assertBelowLimit(await limiter.get(keyHash));
      const result = await verifySecret();
      // Checked again because concurrent attempts all pass the first check.
      assertBelowLimit(result === undefined ? await limiter.penalty(keyHash) : await limiter.get(keyHash));
      return result;
    },
    async countAttempt(key) {
      assertBelowLimit(await limiter.penalty(hashSecret(key)));
    },
  };
}
