import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { postMessage } from './support/message-builders.ts';
import { createAssignedLoad } from './support/order-builders.ts';
import { connectSocket, waitForPublishedEvents } from './support/sockets.ts';
import { postCancellation } from './support/trip-builders.ts';

const server = await startServerForFile();

async function createLoadOfFormerDriver() {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  const { customer } = await createCustomerFixture(fixture.admin);
  await getBody(fixture.admin.patch(`/users/${fixture.driver.id}`, { role: 'customer', customer_id: customer.id }));
  await waitForPublishedEvents(server);
  return { fixture, load };
}

describe('a driver who has become a user of another customer', () => {
  it("cannot write to the thread of their load's order", async () => {
    const { fixture, load } = await createLoadOfFormerDriver();

    await postMessage(fixture.driver, load.order_id, 'Hello').expect(404);
  });

  it('receives no event or notification about that order', async () => {
    const { fixture, load } = await createLoadOfFormerDriver();
    const subscriber = await connectSocket(fixture.driver);

    await getBody(postMessage(fixture.customerUser, load.order_id, 'The gate code is 4711'));
    await getBody(fixture.dispatcher.post(`/orders/${load.order_id}/reschedule`, { type: 'hold' }));
    await getBody(postCancellation(fixture, load));

    expect(await subscriber.flushEvents(server)).toEqual([]);
  });
});
