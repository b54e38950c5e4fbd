import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../context.ts';
import { deleteExpiredPositions } from './delete-expired-positions.ts';
import type { JobName } from './enqueue-job.ts';
import { createJobLogger } from './job-logger.ts';
import { renderCertificate } from './render-certificate.ts';
import { sendAccountMail } from './send-account-mail.ts';
import { sendPush } from './send-push.ts';
import { unlockAbandonedJobs } from './unlock-abandoned-jobs.ts';

const CONCURRENT_JOB_COUNT = 3;
const RESTART_DELAY_MS = 1000;
const CRONTAB = `
17 * * * * delete_expired_positions
* * * * * unlock_abandoned_jobs
`;

interface JobWorker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

function startRunner(context: ServerContext): Promise<Runner> {
  const taskList: Record<JobName, Task> = {
    send_account_mail: (payload) => sendAccountMail(context, payload),
    send_push: (payload) => sendPush(context, payload),
    render_certificate: (payload) => renderCertificate(context, payload),
    delete_expired_positions: () => deleteExpiredPositions(context),
    unlock_abandoned_jobs: () => unlockAbandonedJobs(context),
  };
  return run({
    pgPool: context.pool,
    logger: createJobLogger(context.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList,
    // Only with batching does `stop` wait until the outcome of each finished job is stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** A runner stops by itself when it cannot store a job's outcome, so this starts a new one until `signal` aborts. */
async function superviseRunner(context: ServerContext, signal: AbortSignal): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context);
      await Promise.race([runner.promise, aborted]);
      // Rejects if the runner has stopped by itself.
      await runner.stop();
    } catch (error) {
      context.logger.warn(`Job worker failed, restarting in ${RESTART_DELAY_MS} ms: ${error}`);
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}

export function startJobWorker(context: ServerContext): JobWorker {
  const controller = new AbortController();
  const stopped = superviseRunner(context, controller.signal);
  return {
    stop() {
      controller.abort();
      return stopped;
    },
  };
}
