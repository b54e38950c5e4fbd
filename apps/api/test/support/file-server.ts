import { afterAll, afterEach, inject } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server.ts';

/** Starts a server for the calling test file. Its clock returns to the system time after each test. */
export async function startServerForFile(options: TestServerOptions = {}) {
  const server = await startTestServer({ templateDatabaseName: inject('templateDatabaseName'), ...options });
  afterEach(() => server.clock.setNow(null));
  afterAll(() => server.close());
  return server;
}
