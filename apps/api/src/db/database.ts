import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { AccountTables } from './tables/accounts.ts';
import type { MasterDataTables } from './tables/master-data.ts';
import type { MessagingTables } from './tables/messaging.ts';
import type { OrderTables } from './tables/orders.ts';
import type { QualityTables } from './tables/quality.ts';
import type { TicketTables } from './tables/tickets.ts';
import type { TrackingTables } from './tables/tracking.ts';
import type { TripTables } from './tables/trips.ts';

export interface Tables
  extends
    AccountTables,
    MasterDataTables,
    OrderTables,
    TripTables,
    TrackingTables,
    MessagingTables,
    TicketTables,
    QualityTables {}

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
/** TCP keep-alive detects a listening connection that a firewall or a failover has dropped silently. */
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Reads dates as YYYY-MM-DD and timestamps as ISO 8601 strings, so that a row is already its JSON form. */
function createTypeParsers(): pg.CustomTypesConfig {
  const typeParsers = new pg.TypeOverrides();
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
  typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
  typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return typeParsers;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
  });
  // Without these listeners, a terminated connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (error: Error): void => logger.warn(`Database connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
