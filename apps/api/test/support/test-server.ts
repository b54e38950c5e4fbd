import { hash } from '@node-rs/argon2';
import { configSchema } from '../../src/config.ts';
import type { ServerContext, ServerDependencies } from '../../src/context.ts';
import { createPool } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { inviteFirstAdmin } from '../../src/modules/users/invitations.service.ts';
import { createServer, type RunningServer } from '../../src/server.ts';
import { createAdjustableClock, type AdjustableClock } from './adjustable-clock.ts';
import type { ApiTarget } from './api-client.ts';
import { createTemporaryDatabase, type TemporaryDatabase } from './databases.ts';
import { fakeGeocoder } from './fake-geocoder.ts';

/** At the production cost, hashing takes half of a company fixture's time. */
const minimumCostHasher = { hashPassword: (password: string) => hash(password, { memoryCost: 8, timeCost: 1 }) };

export interface TestServerOptions extends Partial<
  Pick<ServerDependencies, 'logger' | 'mailer' | 'geocoder' | 'pushSender'>
> {
  environment?: Record<string, string>;
  templateDatabaseName?: string;
  /** Used instead of a new database. `close` does not drop it. */
  database?: TemporaryDatabase;
}

export interface TestServer extends ApiTarget {
  context: ServerContext;
  clock: AdjustableClock;
  database: TemporaryDatabase;
  close: RunningServer['close'];
}

/** Starts the real server on a free loopback port and a temporary database. */
export async function startTestServer({
  environment,
  templateDatabaseName,
  database: existingDatabase,
  ...adapters
}: TestServerOptions = {}): Promise<TestServer> {
  const database = existingDatabase ?? (await createTemporaryDatabase(templateDatabaseName));
  const config = configSchema.parse({
    DATABASE_URL: database.url,
    JWT_SECRET: 'a-test-secret-of-at-least-32-characters',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const logger = adapters.logger ?? createLogger('error');
  const pool = createPool(database.url, logger);
  const clock = createAdjustableClock();
  await migrateDatabase(pool, logger);
  const server = await createServer({
    config,
    pool,
    logger,
    clock,
    passwordHasher: minimumCostHasher,
    mailer: null,
    geocoder: fakeGeocoder,
    pushSender: null,
    ...adapters,
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    context: server.context,
    clock,
    database,
    inviteFirstAdmin: (email) => inviteFirstAdmin(server.context.db, email, clock.getNow()),
    async close(options) {
      await server.close(options);
      await pool.end();
      if (!existingDatabase) await database.drop();
    },
  };
}
