import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

export type JobName =
  'send_account_mail' | 'send_push' | 'render_certificate' | 'delete_expired_positions' | 'unlock_abandoned_jobs';

/** Stores a job, which is retried with backoff until it succeeds. Pass the transaction that causes it as `db`. */
export async function enqueueJob(db: Database, name: JobName, payload: Record<string, string>): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(db);
}
