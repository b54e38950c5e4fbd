import { randomUUID } from 'node:crypto';
import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createCustomerFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { fetchNotifications, postMessage } from './support/message-builders.ts';
import {
  createAssignedLoad,
  createDraftOrder,
  createLoadAtStatus,
  createPlannedLoad,
} from './support/order-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

async function createThread() {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  return { ...fixture, load, orderId: load.order_id };
}

async function fetchBodies(user, orderId, query = '') {
  const { items, next_cursor } = await getBody(user.get(`/orders/${orderId}/messages?${query}`));
  return { bodies: items.map((message) => message.body), next_cursor };
}

describe('sending', () => {
  it('shows the message with its sender to the other participants', async () => {
    const { driver, customerUser, orderId } = await createThread();

    await postMessage(driver, orderId, "<b>Şişli</b> '; --");

    const { items } = await getBody(customerUser.get(`/orders/${orderId}/messages`));
    expect(items).toMatchObject([{ body: "<b>Şişli</b> '; --", sender_name: driver.name, sender_role: 'driver' }]);
  });

  it.each(['dispatcher', 'driver', 'customerUser'])('emits message:new to the %s', async (participant) => {
    const thread = await createThread();
    const socket = await connectSocket(thread[participant]);

    await postMessage(thread.admin, thread.orderId, 'Pump is ready');

    expect(await socket.waitForEvent('message:new')).toMatchObject({ body: 'Pump is ready' });
  });

  it('stores concurrent requests with one id once', async () => {
    const { driver, orderId } = await createThread();
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => getBody(postMessage(driver, orderId, 'At the gate', { id }))));

    expect((await fetchBodies(driver, orderId)).bodies).toEqual(['At the gate']);
  });

  it.each([
    [2000, 201],
    [2001, 400],
    [0, 400],
  ])('answers a body of %i characters with %i', async (length, status) => {
    const { driver, orderId } = await createThread();

    expect((await postMessage(driver, orderId, 'x'.repeat(length))).status).toBe(status);
  });

  it('keeps the time at which a queued message was written', async () => {
    const { driver, orderId } = await createThread();
    const written_at = addMinutes(server.clock.getNow(), -40);

    expect(await getBody(postMessage(driver, orderId, 'Held up', { written_at }))).toMatchObject({ written_at });
  });

  it('accepts a queued message from a driver who has since lost the load', async () => {
    const { dispatcher, driver, load, orderId } = await createThread();
    await dispatcher.delete(`/loads/${load.id}/assignment`);

    await postMessage(driver, orderId, 'Flat tyre');

    expect((await fetchBodies(dispatcher, orderId)).bodies).toEqual(['Flat tyre']);
  });

  it('pages from the newest message to the oldest', async () => {
    const { dispatcher, orderId } = await createThread();
    for (const body of ['1', '2', '3']) await postMessage(dispatcher, orderId, body);

    const firstPage = await fetchBodies(dispatcher, orderId, 'limit=2');
    const secondPage = await fetchBodies(dispatcher, orderId, `limit=2&cursor=${firstPage.next_cursor}`);

    expect([firstPage.bodies, secondPage.bodies]).toEqual([['3', '2'], ['1']]);
  });
});

describe.each([
  ['another customer', async (admin) => (await createCustomerFixture(admin)).customerUser],
  ['a driver without a load on the order', (admin) => createUser(admin, 'driver')],
])('%s', (_name, createOutsider) => {
  it('cannot read the thread', async () => {
    const { admin, orderId } = await createThread();
    const outsider = await createOutsider(admin);

    expect((await outsider.get(`/orders/${orderId}/messages`)).status).toBe(404);
  });

  it('cannot write to the thread', async () => {
    const { admin, orderId } = await createThread();

    expect((await postMessage(await createOutsider(admin), orderId, 'Hello')).status).toBe(404);
  });

  it('receives no socket event', async () => {
    const { admin, orderId } = await createThread();
    const socket = await connectSocket(await createOutsider(admin));

    await postMessage(admin, orderId, 'Pump is ready');

    expect(await socket.flushEvents(server)).toEqual([]);
  });
});

it("sends a draft's customer nothing about its messages", async () => {
  const fixture = await createCompanyFixture(server);
  const draft = await createDraftOrder(fixture);
  const socket = await connectSocket(fixture.customerUser);

  await getBody(postMessage(fixture.dispatcher, draft.id, 'Check their credit first'));

  expect(await socket.flushEvents(server)).toEqual([]);
});

it('stops notifying a driver an hour after their trip', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Delivered');
  server.clock.setNow(addMinutes(load.finished_at, 61));

  await postMessage(fixture.dispatcher, load.order_id, 'Last truck is loading');

  expect(await fetchNotifications(fixture.driver, 'message_received')).toEqual([]);
});

describe('inbox', () => {
  it('lists the thread with the latest message first', async () => {
    const thread = await createThread();
    const otherLoad = await createPlannedLoad(thread);
    await postMessage(thread.admin, otherLoad.order_id, 'Earlier');
    await postMessage(thread.admin, thread.orderId, 'Later');

    const { items } = await getBody(thread.dispatcher.get('/threads'));

    expect(items.map((item) => item.last_body)).toEqual(['Later', 'Earlier']);
  });

  it("counts only other users' messages as unread", async () => {
    const { dispatcher, driver, orderId } = await createThread();
    await postMessage(driver, orderId, 'At the gate');
    await postMessage(dispatcher, orderId, 'Thanks');

    expect((await getBody(dispatcher.get('/threads'))).items).toMatchObject([{ unread_count: 1 }]);
  });

  it('leaves a message unread that arrived after the last one read', async () => {
    const { dispatcher, driver, orderId } = await createThread();
    const { sent_at } = await getBody(postMessage(driver, orderId, 'At the gate'));
    await postMessage(driver, orderId, 'Site not ready');

    await dispatcher.post('/notifications/read', { thread_id: orderId, until: sent_at });

    expect(await getBody(dispatcher.get('/notifications/unread-counts'))).toMatchObject({ message_count: 1 });
  });
});
