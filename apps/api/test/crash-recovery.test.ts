import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { enqueueJob } from '../src/jobs/enqueue-job.ts';
import { getBody } from './support/api-client.ts';
import { createFirstAdmin } from './support/company-fixture.ts';
import { startBlockingTransaction, WAIT_OPTIONS } from './support/database-faults.ts';
import { addTruckAndDriver } from './support/fleet-builders.ts';
import { startMailServerForFile } from './support/mail-server.ts';
import { postMessage } from './support/message-builders.ts';
import { createAssignedLoad, postStep } from './support/order-builders.ts';
import { readPdfPages } from './support/pdf.ts';
import { postPositions } from './support/position-builders.ts';
import {
  createDatabaseForTest,
  startProcessForTest,
  startServerForTest,
  switchServer,
} from './support/per-test-servers.ts';
import {
  createIssuedCertificate,
  createQualityFixture,
  createSample,
  getLastAgeSpecimens,
  putResult,
} from './support/quality-builders.ts';

const DRIVER_COUNT = 4;
const WRITE_COUNT_BEFORE_KILL = 24;

const mailServer = await startMailServerForFile();

function startNextServer(database) {
  return startServerForTest({ database, mailer: mailServer.mailer });
}

async function startUnresponsiveServer() {
  const server = net.createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return { address: `127.0.0.1:${server.address().port}`, connected: once(server, 'connection') };
}

/** Runs the scheduled job that would run once the locks of the killed process have timed out. */
async function expireJobLocks({ clock, context }) {
  clock.setNow(addMinutes(clock.getNow(), 3));
  await enqueueJob(context.db, 'unlock_abandoned_jobs', {});
}

/** A phone's queue for one whole trip. `key` identifies a write's row. */
function buildDriverQueue(fixture, load) {
  const writes = fixture.statuses.flatMap(({ name }, index) => {
    const [eventId, messageId] = [randomUUID(), randomUUID()];
    const at = addMinutes(load.scheduled_at, index - 60);
    return [
      { key: eventId, send: (driver) => postStep({ ...fixture, driver }, load, name, { id: eventId, at }) },
      { key: load.id + at, send: (driver) => postPositions(driver, load, [{ at }]) },
      { key: messageId, send: (driver) => postMessage(driver, load.order_id, name, { id: messageId }) },
    ];
  });
  return { user: fixture.driver, writes };
}

/** The results that issue one order's certificate. */
async function createResultQueue(fixture, load) {
  const sample = await createSample(fixture, { load_id: load.id, specimen_count: 6 });
  const writes = getLastAgeSpecimens(sample).map((specimen) => ({
    key: specimen.id,
    send: (technician) => putResult({ ...fixture, technician }, specimen, 34),
  }));
  return { user: fixture.technician, writes };
}

/** Sends the queues concurrently, each in order and up to its first failure. */
function sendQueues(server, queues, onAcknowledged = () => undefined) {
  return Promise.allSettled(
    queues.map(async ({ user, writes }) => {
      for (const { key, send } of writes) {
        await getBody(send(switchServer(user, server)));
        onAcknowledged(key);
      }
    }),
  );
}

async function killServerDuringSync() {
  const database = await createDatabaseForTest();
  const killedServer = await startProcessForTest(database);
  const fixture = await createQualityFixture(killedServer);
  const queues = [];
  for (let index = 0; index < DRIVER_COUNT; index++) {
    const driverFixture = await addTruckAndDriver(fixture, `MX-${index}`);
    const load = await createAssignedLoad(driverFixture);
    queues.push(buildDriverQueue(driverFixture, load), await createResultQueue(fixture, load));
  }
  const acknowledgedKeys = [];
  await sendQueues(killedServer, queues, (key) => {
    acknowledgedKeys.push(key);
    if (acknowledgedKeys.length === WRITE_COUNT_BEFORE_KILL) void killedServer.stop('SIGKILL');
  });
  return { server: await startNextServer(database), queues, acknowledgedKeys };
}

async function listStoredKeys({ context: { pool } }) {
  const { rows } = await pool.query(`
    select load_id as id, at from positions
    union all select id, null from status_events
    union all select id, null from messages
    union all select id, null from specimens where tested_at is not null
    union all select specimen_id, null from result_corrections`);
  return rows.map(({ id, at }) => id + (at ?? '')).sort();
}

async function listRenderedCertificateNumbers({ context: { pool } }) {
  const { rows } = await pool.query('select number from certificates join certificate_files on certificate_id = id');
  return rows.map(({ number }) => Number(number.split('-')[1])).sort();
}

/** Kills the process while its job is about to store the PDF of a new certificate. */
async function killServerDuringRendering() {
  const database = await createDatabaseForTest();
  const killedServer = await startProcessForTest(database);
  const fixture = await createQualityFixture(killedServer);
  const transaction = await startBlockingTransaction(database, 'lock table certificate_files');
  const { certificate } = await createIssuedCertificate(fixture);
  await transaction.waitForBlockedStatements();
  await killedServer.stop('SIGKILL');
  await transaction.commit();
  return { server: await startNextServer(database), fixture, certificate };
}

describe('after SIGKILL while drivers sync and results are saved', () => {
  it('every acknowledged write is stored', async () => {
    const { server, acknowledgedKeys } = await killServerDuringSync();

    expect(await listStoredKeys(server)).toEqual(expect.arrayContaining(acknowledgedKeys));
  });

  it('sending every write again stores each once and issues each certificate once, with its PDF', async () => {
    const { server, queues } = await killServerDuringSync();
    const expectedKeys = queues.flatMap(({ writes }) => writes.map(({ key }) => key));

    await sendQueues(server, queues);
    await expireJobLocks(server);

    expect(await listStoredKeys(server)).toEqual(expectedKeys.sort());
    await expect.poll(() => listRenderedCertificateNumbers(server), WAIT_OPTIONS).toEqual([1, 2, 3, 4]);
  });
});

describe('after SIGKILL during a job', () => {
  it("a certificate's PDF can be downloaded while its job is still locked", async () => {
    const { server, fixture, certificate } = await killServerDuringRendering();

    const [firstPage] = await readPdfPages(switchServer(fixture.customerUser, server).get(certificate.pdf_path));

    expect(firstPage).toContain(certificate.number);
  });

  it('a mail is sent when the lock of its job has timed out', async () => {
    const database = await createDatabaseForTest();
    const unresponsiveMailServer = await startUnresponsiveServer();
    const killedServer = await startProcessForTest(database, { SMTP_URL: `smtp://${unresponsiveMailServer.address}` });
    const admin = await createFirstAdmin(killedServer);
    await getBody(admin.post('/auth/forgot-password', { email: admin.email }));
    await unresponsiveMailServer.connected;
    await killedServer.stop('SIGKILL');

    await expireJobLocks(await startNextServer(database));

    expect(await mailServer.waitForMail(admin.email)).toMatchObject({ code: expect.any(String) });
  });
});
