import { describe, expect, it } from 'vitest';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createDraftOrder, putAssignment } from './support/order-builders.ts';
import {
  createPour,
  fetchOrder,
  fetchOrderLoads,
  patchOrder,
  startAndRejectLoad,
  startLoad,
} from './support/pour-builders.ts';

const server = await startServerForFile();

describe('a draft', () => {
  it.each(['admin', 'dispatcher'])('becomes confirmed when the %s confirms it', async (role) => {
    const fixture = await createCompanyFixture(server);
    const draft = await createDraftOrder(fixture);

    const response = await fixture[role].post(`/orders/${draft.id}/confirm`);

    expect(response.body.state).toBe('confirmed');
  });

  it('cannot be confirmed without a requested time', async () => {
    const fixture = await createCompanyFixture(server);
    const draft = await createDraftOrder(fixture, { requested_at: null });

    const response = await fixture.dispatcher.post(`/orders/${draft.id}/confirm`);

    expect(response.body.error.details.fields).toMatchObject([{ field: 'requested_at' }]);
  });

  it('cannot be confirmed at an outdated version', async () => {
    const fixture = await createCompanyFixture(server);
    const order = await createDraftOrder(fixture);
    await patchOrder({ ...fixture, order }, { volume: '80' });

    const response = await fixture.dispatcher.post(`/orders/${order.id}/confirm`, { version: order.version });

    expect(response.body.error.code).toBe('version_conflict');
  });

  it('is split once when it is confirmed concurrently', async () => {
    const fixture = await createCompanyFixture(server);
    const order = await createDraftOrder(fixture, { volume: '19' });

    await Promise.all(Array.from({ length: 10 }, () => fixture.dispatcher.post(`/orders/${order.id}/confirm`)));

    expect(await fetchOrderLoads({ ...fixture, order })).toHaveLength(3);
  });

  it('can be cancelled', async () => {
    const fixture = await createCompanyFixture(server);
    const draft = await createDraftOrder(fixture);

    const response = await fixture.dispatcher.post(`/orders/${draft.id}/cancel`);

    expect(response.body.state).toBe('cancelled');
  });
});

describe('a confirmed order', () => {
  it('stays confirmed when a load is assigned', async () => {
    const pour = await createPour(server);

    await putAssignment(pour, pour.loads[0]);

    expect((await fetchOrder(pour)).state).toBe('confirmed');
  });

  it('is in progress once its first load is active', async () => {
    const pour = await createPour(server);

    await startLoad(pour, pour.loads[0], 'Arrival at plant');

    expect((await fetchOrder(pour)).state).toBe('in_progress');
  });

  it('is cancelled together with its planned and assigned loads', async () => {
    const pour = await createPour(server);
    await putAssignment(pour, pour.loads[0]);

    const response = await pour.dispatcher.post(`/orders/${pour.order.id}/cancel`);

    expect(response.body.state).toBe('cancelled');
    expect((await fetchOrderLoads(pour)).map((load) => load.state)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });
});

describe('an order in progress', () => {
  it('stays in progress between loads', async () => {
    const pour = await createPour(server);

    await startLoad(pour, pour.loads[0], 'Delivered');

    expect((await fetchOrder(pour)).state).toBe('in_progress');
  });

  it('is completed once every load is delivered, rejected or cancelled', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0], 'Delivered');
    await startAndRejectLoad(pour, pour.loads[1]);

    await pour.dispatcher.post(`/loads/${pour.loads[2].id}/cancel`, { reason: 'Not needed' });

    expect(await fetchOrder(pour)).toMatchObject({ state: 'completed', delivered_volume: '8.00' });
  });

  it('cannot be cancelled', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0]);

    const response = await pour.dispatcher.post(`/orders/${pour.order.id}/cancel`);

    expect(response.body.error.code).toBe('invalid_state');
  });
});

describe('a completed order', () => {
  it('cannot be cancelled', async () => {
    const pour = await createPour(server, { volume: '8' });
    await startLoad(pour, pour.loads[0], 'Delivered');

    const response = await pour.dispatcher.post(`/orders/${pour.order.id}/cancel`);

    expect(response.body.error.code).toBe('invalid_state');
  });
});

describe('a cancelled order', () => {
  it('cannot be confirmed', async () => {
    const { dispatcher, order } = await createPour(server);
    await dispatcher.post(`/orders/${order.id}/cancel`);

    const response = await dispatcher.post(`/orders/${order.id}/confirm`);

    expect(response.body.error.code).toBe('invalid_state');
  });

  it('cannot be edited', async () => {
    const pour = await createPour(server);
    await pour.dispatcher.post(`/orders/${pour.order.id}/cancel`);

    const response = await patchOrder(pour, { volume: '24' });

    expect(response.body.error.code).toBe('invalid_state');
  });
});
