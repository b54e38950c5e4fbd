import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerContext, ServerDependencies } from './context.ts';
import { createDatabase } from './db/database.ts';
import { createApp } from './http/app.ts';
import { createFailureLimiter } from './http/rate-limit.ts';
import { startJobWorker } from './jobs/worker.ts';
import { importAccessTokenKey } from './modules/auth/access-tokens.ts';
import { createRealtimeServer } from './realtime/realtime-server.ts';

/** Longer than the 15 s between position uploads, so that a phone reuses its connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Below the 10 s after which Docker kills a stopping container. */
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Finishes running jobs, and requests for up to `timeoutMs`, then stops. The caller still owns the pool. */
  close(options?: { timeoutMs: number }): Promise<void>;
}

/** Starts HTTP, Socket.IO and the job worker on a migrated database. */
export async function createServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { config, pool, logger } = dependencies;
  const db = createDatabase(pool);
  const accessTokenKey = await importAccessTokenKey(config.JWT_SECRET);
  const realtime = createRealtimeServer({ pool, logger, db, accessTokenKey });
  const context: ServerContext = {
    ...dependencies,
    db,
    accessTokenKey,
    realtime,
    failureLimiter: createFailureLimiter(pool),
  };

  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  realtime.attachTo(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const jobWorker = startJobWorker(context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async close({ timeoutMs } = { timeoutMs: SHUTDOWN_TIMEOUT_MS }) {
      // Node closes only the connections that are idle now; one with a running request would stay open afterwards.
      const idleCheckTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
      await Promise.all([realtime.close(), jobWorker.stop()]);
      clearInterval(idleCheckTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
