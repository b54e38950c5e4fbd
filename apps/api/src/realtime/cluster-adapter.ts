import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { ServerContext } from '../context.ts';

/**
 * The Socket.IO adapter that passes events between server processes. It calls `onListenerConnected` for each new
 * listening connection; what other processes published while there was none is lost.
 */
export function createClusterAdapter(
  { pool, logger }: Pick<ServerContext, 'pool' | 'logger'>,
  onListenerConnected: () => void,
): ReturnType<typeof createAdapter> {
  const logError = (error: Error): void => logger.warn(`Socket.IO adapter failed: ${error.message}`);

  // The adapter never releases a terminated connection, so one from the pool would permanently reduce the pool's size.
  async function connectListener(): Promise<pg.PoolClient> {
    const client = new pg.Client(pool.options).on('error', logError);
    await client.connect();
    onListenerConnected();
    return Object.assign(client, { release: () => client.end() });
  }

  const adapterPool = { query: pool.query.bind(pool), connect: connectListener };
  return createAdapter(adapterPool as pg.Pool, { errorHandler: logError });
}
