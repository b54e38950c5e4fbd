import { once } from 'node:events';
import { addMinutes } from '@pourpace/shared/rules/time';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createRecordingPushSender } from '../../../dev/server/recording-push-sender.ts';
import { createWebhookPushSender } from '../src/adapters/push-sender.ts';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { fetchNotifications } from './support/message-builders.ts';
import { createAssignedLoad, createLoadAtStatus, putAssignment } from './support/order-builders.ts';
import { connectSocket } from './support/sockets.ts';

const pushSender = createRecordingPushSender();
const server = await startServerForFile({ pushSender });

describe('an assignment', () => {
  it("is stored in the driver's inbox with the load as its subject", async () => {
    const fixture = await createCompanyFixture(server);

    const load = await createAssignedLoad(fixture);

    expect(await fetchNotifications(fixture.driver, 'load_assigned')).toMatchObject([
      { subject_type: 'load', subject_id: load.id, body: expect.stringContaining('Harbor Tower, 8.00 m³') },
    ]);
  });

  it("is emitted to the driver's socket", async () => {
    const fixture = await createCompanyFixture(server);
    const socket = await connectSocket(fixture.driver);

    await createAssignedLoad(fixture);

    expect(await socket.waitForEvent('notification:new')).toMatchObject({ type: 'load_assigned' });
  });

  it('is passed to the push sender', async () => {
    const fixture = await createCompanyFixture(server);

    await createAssignedLoad(fixture);

    await expect
      .poll(() => pushSender.messages.filter(({ userId }) => userId === fixture.driver.id), { timeout: 20_000 })
      .toMatchObject([{ title: 'New load' }]);
  });

  it('to another driver notifies the former driver', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);

    await putAssignment({ ...fixture, driver: await createUser(fixture.admin, 'driver') }, load);

    expect(await fetchNotifications(fixture.driver, 'load_removed')).toHaveLength(1);
  });

  it('to another time notifies the driver of the change', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);

    await putAssignment(fixture, load, { scheduled_at: addMinutes(load.scheduled_at, 30) });

    expect(await fetchNotifications(fixture.driver, 'load_changed')).toHaveLength(1);
  });
});

it('notifies the customer once when a truck departs', async () => {
  const fixture = await createCompanyFixture(server);

  const load = await createLoadAtStatus(fixture, 'Delivered');

  expect(await fetchNotifications(fixture.customerUser, 'truck_departed')).toMatchObject([
    { subject_id: load.order_id },
  ]);
});

it('alerts the dispatcher when a rejection leaves an order short', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'On site');

  await fixture.driver.post(`/loads/${load.id}/reject`, { reason: 'Wrong mix' });

  expect(await fetchNotifications(fixture.dispatcher, 'order_short')).toMatchObject([
    { body: 'Harbor Tower is missing 8.00 m³ after a rejection.' },
  ]);
});

it("does not mark another user's notification as read", async () => {
  const fixture = await createCompanyFixture(server);
  await createAssignedLoad(fixture);
  const [{ id, created_at }] = await fetchNotifications(fixture.driver, 'load_assigned');

  await fixture.dispatcher.post('/notifications/read', { id, until: created_at });

  expect(await getBody(fixture.driver.get('/notifications/unread-counts'))).toMatchObject({ notification_count: 1 });
});

describe('the webhook push sender', () => {
  async function startGateway(status = 204) {
    const requestBodies = [];
    const gateway = express()
      .post('/', express.json(), (request, response) => {
        requestBodies.push(request.body);
        response.sendStatus(status);
      })
      .listen(0, '127.0.0.1');
    await once(gateway, 'listening');
    onTestFinished(() => void gateway.close());
    return {
      requestBodies,
      sender: createWebhookPushSender(`http://127.0.0.1:${gateway.address().port}`, server.context.db),
    };
  }

  it("posts the notification with the user's push token", async () => {
    const { driver } = await createCompanyFixture(server);
    const { sender, requestBodies } = await startGateway();
    await driver.put('/me/push-token', { push_token: 'token-1' });

    await sender.send(driver.id, 'New load', 'Harbor Tower', { type: 'load_assigned' });

    expect(requestBodies).toEqual([
      {
        user_id: driver.id,
        push_token: 'token-1',
        title: 'New load',
        body: 'Harbor Tower',
        data: { type: 'load_assigned' },
      },
    ]);
  });

  it('posts nothing for a user whose phone another user has taken over', async () => {
    const { driver, dispatcher } = await createCompanyFixture(server);
    const { sender, requestBodies } = await startGateway();
    await driver.put('/me/push-token', { push_token: 'token-2' });
    await dispatcher.put('/me/push-token', { push_token: 'token-2' });

    await sender.send(driver.id, 'New load', 'Harbor Tower', {});

    expect(requestBodies).toEqual([]);
  });

  it('rejects when the gateway fails, so that the job is retried', async () => {
    const { driver } = await createCompanyFixture(server);
    const { sender } = await startGateway(502);
    await driver.put('/me/push-token', { push_token: 'token-3' });

    await expect(sender.send(driver.id, 'New load', 'Harbor Tower', {})).rejects.toThrow('status 502');
  });
});
