import { addMinutes } from '@pourpace/shared/rules/time';
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';

/** Well above the timeouts of mail and push. Only `delete_expired_positions` can legitimately run longer. */
const LOCK_TIMEOUT_MINUTES = 2;

/** Makes the jobs of a killed or disconnected worker runnable again. graphile-worker itself waits four hours. */
export async function unlockAbandonedJobs({ db, clock }: ServerContext): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < ${addMinutes(clock.getNow(), -LOCK_TIMEOUT_MINUTES)}
        and task_identifier <> 'delete_expired_positions'
    ))
  `.execute(db);
}
