import { inject, onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { inviteFirstAdmin } from '../../src/modules/users/invitations.service.ts';
import { createApiClient } from './api-client.ts';
import type { TestUser } from './company-fixture.ts';
import { createTemporaryDatabase, type TemporaryDatabase } from './databases.ts';
import { startProductionProcess } from './production-process.ts';
import { startTestServer, type TestServerOptions } from './test-server.ts';

/** A database that is dropped when the test ends. By default it is migrated. */
export async function createDatabaseForTest(templateName = inject('templateDatabaseName')) {
  const database = await createTemporaryDatabase(templateName);
  onTestFinished(database.drop);
  return database;
}

/** Starts a server in the test's own process. It is closed when the test ends. */
export async function startServerForTest(options: TestServerOptions) {
  const server = await startTestServer({ templateDatabaseName: inject('templateDatabaseName'), ...options });
  onTestFinished(() => server.close());
  return server;
}

/** Starts the production entry point as a target for fixtures. It is killed when the test ends. */
export async function startProcessForTest(database: TemporaryDatabase, environment = {}) {
  const serverProcess = await startProductionProcess({ DATABASE_URL: database.url, ...environment });
  const db = createDatabase(createPool(database.url, createLogger('silent')));
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
    await db.destroy();
  });
  return {
    ...serverProcess,
    inviteFirstAdmin: (email: string) => inviteFirstAdmin(db, email, new Date().toISOString()),
  };
}

/** `user` as a client of another server on the same database. */
export function switchServer(user: TestUser, server: { url: string }): TestUser {
  return { ...user, ...createApiClient(server.url, user.access_token) };
}
