import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { buildOrderInput, createDraftOrder, getTomorrowAt } from './support/order-builders.ts';
import { createPour, fetchOrder, fetchSchedule, patchOrder } from './support/pour-builders.ts';

const server = await startServerForFile();

describe('creating an order', () => {
  it("defaults to the trucks' capacity and the company's conflict window", async () => {
    const fixture = await createCompanyFixture(server, { conflict_window_minutes: 80 });

    const order = await createDraftOrder(fixture);

    expect(order).toMatchObject({ state: 'draft', load_size: '8.00', conflict_window_minutes: 80 });
  });

  it('accepts the maximum volume of 2000', async () => {
    const order = await createDraftOrder(await createCompanyFixture(server), { volume: '2000' });

    expect(order.volume).toBe('2000.00');
  });

  it.each([
    { field: 'volume', value: '0' },
    { field: 'volume', value: '2000.01' },
    { field: 'volume', value: '7.125' },
    { field: 'volume', value: 'eight' },
    { field: 'pour_rate', value: '0' },
    { field: 'load_size', value: '0.01' },
    { field: 'requested_at', value: '2020-01-01T09:00:00Z' },
    { field: 'requested_at', value: 'tomorrow' },
    { field: 'site_id', value: '42' },
  ])('refuses $field $value and names the field', async ({ field, value }) => {
    const fixture = await createCompanyFixture(server);

    const response = await fixture.dispatcher.post('/orders', buildOrderInput(fixture, { [field]: value }));

    expect(response.body.error).toMatchObject({ code: 'validation_failed', details: { fields: [{ field }] } });
  });

  it("refuses another customer's site", async () => {
    const fixture = await createCompanyFixture(server);
    const { site } = await createCustomerFixture(fixture.admin, { name: 'Pennine Civils' });

    const response = await fixture.dispatcher.post('/orders', buildOrderInput({ ...fixture, site }));

    expect(response.body.error.details.reason).toBe('site_of_other_customer');
  });

  it('returns the first order when its id is sent again', async () => {
    const fixture = await createCompanyFixture(server);
    const order = await createDraftOrder(fixture, { id: randomUUID() });

    const repeatedOrder = await createDraftOrder(fixture, { id: order.id });

    expect(repeatedOrder).toEqual(order);
  });
});

describe('order numbers', () => {
  it('have no gap or duplicate under concurrent requests', async () => {
    const fixture = await createCompanyFixture(server);

    const orders = await Promise.all(Array.from({ length: 30 }, () => createDraftOrder(fixture)));

    const counters = orders.map((order) => Number(order.number.slice(5))).sort((a, b) => a - b);
    expect(counters).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
  });

  it('have no gap after an insert that was rolled back', async () => {
    const otherCompanyOrder = await createDraftOrder(await createCompanyFixture(server));
    const fixture = await createCompanyFixture(server);
    await fixture.dispatcher.post('/orders', buildOrderInput(fixture, { id: otherCompanyOrder.id })).expect(409);

    const order = await createDraftOrder(fixture);

    expect(order.number).toMatch(/-0001$/);
  });

  it("restart in the company's local new year", async () => {
    const fixture = await createCompanyFixture(server, { timezone: 'Europe/Istanbul' });
    server.clock.setNow('2024-12-31T20:59:00Z');
    const lastOrder = await createDraftOrder(fixture);
    server.clock.setNow('2024-12-31T21:00:00Z');

    const firstOrder = await createDraftOrder(fixture);

    expect([lastOrder.number, firstOrder.number]).toEqual(['2024-0001', '2025-0001']);
  });
});

describe('the split on confirming', () => {
  it.each([
    { volume: '19', load_size: '8', expected: ['8.00', '8.00', '3.00'] },
    { volume: '16', load_size: '8', expected: ['8.00', '8.00'] },
    { volume: '22.8', load_size: '7.6', expected: ['7.60', '7.60', '7.60'] },
  ])('divides $volume at a load size of $load_size into $expected', async ({ expected, ...values }) => {
    const { loads } = await createPour(server, values);

    expect(loads.map((load) => load.volume)).toEqual(expected);
  });

  it('starts at the requested time and spaces the loads by the pour rate', async () => {
    const pour = await createPour(server, { requested_at: getTomorrowAt('07:00'), pour_rate: '16' });

    expect(await fetchSchedule(pour)).toEqual(['07:00 8.00 planned', '07:30 8.00 planned', '08:00 3.00 planned']);
  });

  it('requires a load size while the company has no active truck', async () => {
    const fixture = await createCompanyFixture(server);
    await fixture.admin.patch(`/trucks/${fixture.truck.id}`, { active: false });
    const draft = await createDraftOrder(fixture);

    const response = await fixture.dispatcher.post(`/orders/${draft.id}/confirm`);

    expect(response.body.error.details.fields).toMatchObject([{ field: 'load_size' }]);
  });

  it('takes the load size of a truck that became active after the draft was saved', async () => {
    const fixture = await createCompanyFixture(server);
    await fixture.admin.patch(`/trucks/${fixture.truck.id}`, { active: false });
    const draft = await createDraftOrder(fixture);
    await fixture.admin.patch(`/trucks/${fixture.truck.id}`, { active: true });

    const response = await fixture.dispatcher.post(`/orders/${draft.id}/confirm`);

    expect(response.body).toMatchObject({ state: 'confirmed', load_size: '8.00' });
  });
});

describe('editing a draft', () => {
  it('stores the change without planning loads', async () => {
    const fixture = await createCompanyFixture(server);
    const draft = { ...fixture, order: await createDraftOrder(fixture) };

    const response = await patchOrder(draft, { volume: '24' });

    expect(response.body).toMatchObject({ state: 'draft', volume: '24.00', version: 2 });
    expect(await fetchSchedule(draft)).toEqual([]);
  });

  it('refuses the second of two edits of one version', async () => {
    const fixture = await createCompanyFixture(server);
    const draft = { ...fixture, order: await createDraftOrder(fixture) };
    await patchOrder(draft, { volume: '24', version: 1 });

    const response = await patchOrder(draft, { volume: '30', version: 1 });

    expect(response.body.error.code).toBe('version_conflict');
    expect((await fetchOrder(draft)).volume).toBe('24.00');
  });
});

describe('repeating an order', () => {
  it('makes a draft with the same values, the next number and no date', async () => {
    const { dispatcher, order } = await createPour(server, { purchase_order: 'HB-3021' });

    const response = await dispatcher.post(`/orders/${order.id}/repeat`);

    expect(response.body).toMatchObject({
      state: 'draft',
      number: expect.stringMatching(/-0002$/),
      requested_at: null,
      site_id: order.site_id,
      volume: '19.00',
      purchase_order: 'HB-3021',
    });
  });

  it('refuses to confirm the copy while its mix is deactivated', async () => {
    const { dispatcher, order, mix } = await createPour(server);
    await dispatcher.patch(`/mix-designs/${mix.id}`, { active: false });
    const { body: draft } = await dispatcher.post(`/orders/${order.id}/repeat`);

    const response = await dispatcher.post(`/orders/${draft.id}/confirm`);

    expect(response.body.error.details).toMatchObject({ reason: 'record_inactive', fields: [{ field: 'mix_id' }] });
  });
});
