import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards graphile-worker's log to pino. Its routine messages, one per job, are logged at debug level. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
