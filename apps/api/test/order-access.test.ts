import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createCustomerFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { buildOrderInput, createDraftOrder } from './support/order-builders.ts';
import { createPour, patchOrder } from './support/pour-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

const WRITE_REQUESTS = [
  { method: 'patch', path: '/orders/:id', body: { volume: '24' } },
  { method: 'post', path: '/orders/:id/confirm' },
  { method: 'post', path: '/orders/:id/cancel' },
  { method: 'post', path: '/orders/:id/repeat' },
  { method: 'post', path: '/orders/:id/reschedule', body: { type: 'hold' } },
];
const READ_REQUESTS = [
  { method: 'get', path: '/orders/:id' },
  { method: 'get', path: '/orders/:id/loads' },
];
const REFERENCE_FIELDS = ['customer_id', 'site_id', 'plant_id', 'mix_id'];

function sendRequest(user, order, { method, path, body }) {
  return user[method](path.replace(':id', order.id), body);
}

describe('a customer', () => {
  it('lists neither a draft nor a cancelled draft', async () => {
    const pour = await createPour(server);
    await createDraftOrder(pour);
    await pour.dispatcher.post(`/orders/${(await createDraftOrder(pour)).id}/cancel`);

    const response = await pour.customerUser.get('/orders');

    expect(response.body.items.map((order) => order.id)).toEqual([pour.order.id]);
  });

  it.each(READ_REQUESTS)('gets 404 from $path for a draft', async (request) => {
    const fixture = await createCompanyFixture(server);

    const response = await sendRequest(fixture.customerUser, await createDraftOrder(fixture), request);

    expect(response.status).toBe(404);
  });

  it('receives no event or notification about a draft', async () => {
    const fixture = await createCompanyFixture(server);
    const socket = await connectSocket(fixture.customerUser);

    const order = await createDraftOrder(fixture);
    await patchOrder({ ...fixture, order }, { volume: '24' });
    await fixture.dispatcher.post(`/orders/${order.id}/cancel`);

    expect(await socket.flushEvents(server)).toEqual([]);
  });

  it.each(['/orders', '/orders/:id'])('gets no internal notes from %s', async (path) => {
    const { customerUser, order } = await createPour(server, { notes: 'Pays late' });

    const response = await sendRequest(customerUser, order, { method: 'get', path });

    expect(response.text).toContain(order.number);
    expect(response.text).not.toContain('Pays late');
  });

  it("does not find another customer's order", async () => {
    const { admin, order } = await createPour(server);
    const { customerUser } = await createCustomerFixture(admin, { name: 'Pennine Civils' });

    const response = await customerUser.get(`/orders?search=${order.number}`);

    expect(response.body.items).toEqual([]);
  });
});

describe('read-only roles', async () => {
  const pour = await createPour(server);
  const users = {
    manager: await createUser(pour.admin, 'manager'),
    quality: await createUser(pour.admin, 'quality'),
    driver: pour.driver,
    customer: pour.customerUser,
  };

  describe.each(Object.keys(users))('%s', (role) => {
    it.each([{ method: 'post', path: '/orders' }, ...WRITE_REQUESTS])(
      'gets 403 from $method $path',
      async (request) => {
        expect((await sendRequest(users[role], pour.order, request)).status).toBe(403);
      },
    );
  });
});

describe("another company's id", async () => {
  const [pour, otherPour] = await Promise.all([createPour(server), createPour(server)]);

  it.each([...READ_REQUESTS, ...WRITE_REQUESTS])('is a 404 in $method $path', async (request) => {
    expect((await sendRequest(pour.dispatcher, otherPour.order, request)).status).toBe(404);
  });

  it.each(REFERENCE_FIELDS)('is a 404 as the %s of a new order', async (field) => {
    const response = await pour.dispatcher.post('/orders', buildOrderInput(pour, { [field]: otherPour.order[field] }));

    expect(response.status).toBe(404);
  });

  it.each(REFERENCE_FIELDS)('is a 404 as the %s of an edit', async (field) => {
    const response = await patchOrder(pour, { [field]: otherPour.order[field] });

    expect(response.status).toBe(404);
  });

  it('matches no order as the site_id filter', async () => {
    const response = await pour.dispatcher.get(`/orders?site_id=${otherPour.site.id}`);

    expect(response.body.items).toEqual([]);
  });
});
