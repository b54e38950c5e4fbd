import { afterAll, describe, expect, it } from 'vitest';
import { createApiClient, getBody } from './support/api-client.ts';
import { createCompanyFixture } from './support/company-fixture.ts';
import { WAIT_OPTIONS } from './support/database-faults.ts';
import { startServerForFile } from './support/file-server.ts';
import { postMessage } from './support/message-builders.ts';
import { createAssignedLoad, postStep } from './support/order-builders.ts';
import { createDatabaseForTest, startProcessForTest, switchServer } from './support/per-test-servers.ts';
import { startProductionProcess } from './support/production-process.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();
const otherProcess = await startProductionProcess({ DATABASE_URL: server.database.url });
afterAll(() => otherProcess.stop());

describe('two server processes on one database', () => {
  it('pass an event that one receives to a subscriber of the other', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    const { socket } = await connectSocket(switchServer(fixture.dispatcher, otherProcess));
    const states = [];
    socket.on('load:status', ({ state }) => states.push(state));

    await getBody(postStep(fixture, load, 'Arrival at plant'));

    await expect.poll(() => states, WAIT_OPTIONS).toContain('active');
  });

  it('pass an event that exceeds the payload limit of NOTIFY', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    const subscriber = await connectSocket(fixture.customerUser);
    const body = '\u0001'.repeat(2000);

    await getBody(postMessage(switchServer(fixture.dispatcher, otherProcess), load.order_id, body));

    expect(await subscriber.waitForEvent('message:new')).toMatchObject({ body });
  });

  it("both disconnect a deactivated user's sockets", async () => {
    const { admin, dispatcher } = await createCompanyFixture(server);
    const connections = [await connectSocket(dispatcher), await connectSocket(switchServer(dispatcher, otherProcess))];

    await getBody(admin.patch(`/users/${dispatcher.id}`, { active: false }));

    await expect.poll(() => connections.map(({ socket }) => socket.connected), WAIT_OPTIONS).toEqual([false, false]);
  });

  it('both start at once on an empty database', async () => {
    const database = await createDatabaseForTest('template0');

    const processes = await Promise.all([startProcessForTest(database), startProcessForTest(database)]);

    for (const { url } of processes) await createApiClient(url).get('/health').expect(200);
  });
});
