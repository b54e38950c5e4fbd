import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createFirstAdmin } from './support/company-fixture.ts';
import {
  runDuringOutage,
  startBlockingTransaction,
  terminateConnections,
  WAIT_OPTIONS,
} from './support/database-faults.ts';
import { queryMaintenanceDatabase } from './support/databases.ts';
import { postMessage } from './support/message-builders.ts';
import { createAssignedLoad, createLoadAtStatus, fetchTrip, postStep } from './support/order-builders.ts';
import { postPositions } from './support/position-builders.ts';
import {
  createDatabaseForTest,
  startProcessForTest,
  startServerForTest,
  switchServer,
} from './support/per-test-servers.ts';
import { connectSocket, LISTENING_CONNECTION_COUNT } from './support/sockets.ts';

const logger = createLogger('silent');

function waitForRealtimeListeners(database, expectedCount: number) {
  return vi.waitUntil(async () => {
    const { rowCount } = await queryMaintenanceDatabase(
      `select from pg_stat_activity where datname = $1 and state = 'idle' and query like 'LISTEN "socket.io%'`,
      [database.name],
    );
    return rowCount === expectedCount;
  }, WAIT_OPTIONS);
}

describe('while the database is unavailable', () => {
  it('requests get 503', async () => {
    const server = await startServerForTest({ logger });
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Arrival at plant');
    const { driver } = fixture;

    const responses = await runDuringOutage(server.database, () =>
      Promise.all([
        driver.get('/health'),
        driver.post('/auth/login', { email: driver.email, password: driver.password }),
        driver.post('/auth/refresh', { refresh_token: driver.refresh_token }),
        postStep(fixture, load, 'Loading'),
        postPositions(driver, load),
      ]),
    );

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503]);
  });

  it('a socket is refused as service_unavailable', async () => {
    const server = await startServerForTest({ logger });
    const admin = await createFirstAdmin(server);

    const connection = runDuringOutage(server.database, () => connectSocket(admin));

    await expect(connection).rejects.toThrow('service_unavailable');
  });
});

describe('when database connections are terminated', () => {
  it('a running write gets 503 and stores nothing, and the process serves the next request', async () => {
    const database = await createDatabaseForTest();
    const fixture = await createCompanyFixture(await startProcessForTest(database));
    const load = await createAssignedLoad(fixture);
    // The step's event is inserted before its load is updated.
    const transaction = await startBlockingTransaction(database, 'select from loads for no key update');
    const status = postStep(fixture, load, 'Arrival at plant').then((response) => response.status);
    await transaction.waitForBlockedStatements();

    await terminateConnections(database);

    expect(await status).toBe(503);
    expect(await fetchTrip(fixture, load)).toMatchObject({ state: 'assigned', events: [] });
  });

  it('a socket that may have missed events must reconnect, and then receives those of other servers', async () => {
    const server = await startServerForTest({ logger });
    const otherServer = await startServerForTest({ logger, database: server.database });
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    const { socket } = await connectSocket(fixture.dispatcher);

    await terminateConnections(server.database);
    await vi.waitUntil(() => socket.disconnected, WAIT_OPTIONS);
    await waitForRealtimeListeners(server.database, 2);
    const subscriber = await connectSocket(fixture.dispatcher);
    await getBody(postMessage(switchServer(fixture.driver, otherServer), load.order_id, 'On my way'));

    expect(await subscriber.waitForEvent('message:new')).toMatchObject({ body: 'On my way' });
  });

  it('the pool keeps no terminated connection', async () => {
    const server = await startServerForTest({ logger });
    const { pool } = server.context;
    await waitForRealtimeListeners(server.database, 1);

    await terminateConnections(server.database);
    await waitForRealtimeListeners(server.database, 1);

    await expect.poll(() => pool.totalCount - pool.idleCount, WAIT_OPTIONS).toBe(LISTENING_CONNECTION_COUNT);
  });

  it("the job worker continues after it could not store a job's outcome", async () => {
    const logLines = [];
    const sendMail = vi.fn();
    const server = await startServerForTest({
      mailer: { sendMail },
      logger: createLogger('warn', { write: (line) => logLines.push(line) }),
    });
    const admin = await createFirstAdmin(server);
    const requestMail = () => getBody(admin.post('/auth/forgot-password', { email: admin.email }));
    let finishMail;
    sendMail.mockImplementationOnce(() => new Promise((resolve) => (finishMail = resolve)));
    await requestMail();
    await vi.waitUntil(() => finishMail, WAIT_OPTIONS);

    await runDuringOutage(server.database, () => {
      finishMail();
      return vi.waitUntil(() => logLines.join().includes('Failed to complete jobs'), WAIT_OPTIONS);
    });
    await requestMail();

    await expect.poll(() => sendMail, WAIT_OPTIONS).toHaveBeenCalledTimes(2);
  });
});
