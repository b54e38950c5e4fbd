import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.ts';
import type { GeocoderService } from './adapters/geocoder.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { PasswordHasher } from './adapters/password-hasher.ts';
import type { PushSender } from './adapters/push-sender.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { FailureLimiter } from './http/rate-limit.ts';
import type { AccessTokenKey } from './modules/auth/access-tokens.ts';
import type { RealtimeServer } from './realtime/realtime-server.ts';

/** What an entry point passes to `createServer`. An adapter is null when the operator has not configured it. */
export interface ServerDependencies {
  config: Config;
  pool: pg.Pool;
  logger: Logger;
  clock: Clock;
  passwordHasher: PasswordHasher;
  mailer: Mailer | null;
  geocoder: GeocoderService | null;
  pushSender: PushSender | null;
}

/** What routes, services and jobs receive. */
export interface ServerContext extends ServerDependencies {
  db: Database;
  accessTokenKey: AccessTokenKey;
  realtime: RealtimeServer;
  failureLimiter: FailureLimiter;
}
