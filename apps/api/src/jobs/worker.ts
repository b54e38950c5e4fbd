import { run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../context.ts';
import { deleteExpiredPositions } from './delete-expired-positions.ts';
import type { JobName } from './enqueue-job.ts';
import { createJobLogger } from './job-logger.ts';
import { renderCertificate } from './render-certificate.ts';
import { sendAccountMail } from './send-account-mail.ts';
import { sendPush } from './send-push.ts';

const CONCURRENT_JOB_COUNT = 3;
const CRONTAB = '17 * * * * delete_expired_positions';

export function startJobWorker(context: ServerContext): Promise<Runner> {
  const taskList: Record<JobName, Task> = {
    send_account_mail: (payload) => sendAccountMail(context, payload),
    send_push: (payload) => sendPush(context, payload),
    render_certificate: (payload) => renderCertificate(context, payload),
    delete_expired_positions: () => deleteExpiredPositions(context),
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
