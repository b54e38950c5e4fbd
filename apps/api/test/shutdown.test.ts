import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';
import { createCompanyFixture } from './support/company-fixture.ts';
import { runDuringOutage, startBlockingTransaction, WAIT_OPTIONS } from './support/database-faults.ts';
import { createDatabaseForTest, startProcessForTest } from './support/per-test-servers.ts';
import { connectSocket } from './support/sockets.ts';
import { startTestServer } from './support/test-server.ts';

describe('after SIGTERM, the server', () => {
  it('finishes a running request and exits with 0 despite an open socket and a keep-alive connection', async () => {
    const database = await createDatabaseForTest();
    const server = await startProcessForTest(database);
    const { admin, plant } = await createCompanyFixture(server);
    const { socket } = await connectSocket(admin);
    const transaction = await startBlockingTransaction(database, 'select from plants for update');
    const request = admin.patch(`/plants/${plant.id}`, { name: 'South' }).agent(new http.Agent({ keepAlive: true }));
    const status = request.then((response) => response.status);
    await transaction.waitForBlockedStatements();

    const exitCode = server.stop('SIGTERM');
    await vi.waitUntil(() => socket.disconnected, WAIT_OPTIONS);
    await transaction.commit();

    expect(await status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('exits with 0 while the database is unavailable', async () => {
    const database = await createDatabaseForTest();
    const server = await startProcessForTest(database);

    const exitCode = await runDuringOutage(database, () => server.stop('SIGTERM'));

    expect(exitCode).toBe(0);
  });
});

it('closes a connection that has not completed its request when the shutdown timeout ends', async () => {
  const server = await startTestServer({ templateDatabaseName: inject('templateDatabaseName') });
  const connection = net.connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void connection.destroy());
  const headers = ['Host: localhost', 'Content-Type: application/json', 'Content-Length: 100', 'Expect: 100-continue'];
  connection.write(`POST /auth/login HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
  await once(connection, 'data');

  await server.close({ timeoutMs: 0 });

  await expect.poll(() => connection.closed, WAIT_OPTIONS).toBe(true);
});
