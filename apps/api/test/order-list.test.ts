import { beforeAll, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createConfirmedOrder, createDraftOrder } from './support/order-builders.ts';

const server = await startServerForFile();
const fixture = await createCompanyFixture(server, { timezone: 'Asia/Tokyo' });

beforeAll(async () => {
  const otherCustomer = await createCustomerFixture(fixture.admin, { name: 'Pennine Civils', siteName: 'Mill Bridge' });
  await createConfirmedOrder(fixture, { purchase_order: 'first', requested_at: '2150-03-01T23:59:00+09:00' });
  await createDraftOrder(
    { ...fixture, ...otherCustomer },
    { purchase_order: 'second', requested_at: '2150-03-02T00:00:00+09:00' },
  );
  const order = await createDraftOrder(fixture, { purchase_order: 'third', requested_at: '2150-03-03T00:00:00+09:00' });
  await fixture.dispatcher.post(`/orders/${order.id}/cancel`);
});

async function listPurchaseOrders(query) {
  const { items } = await getBody(fixture.dispatcher.get('/orders').query(query));
  return items.map((order) => order.purchase_order);
}

it('lists the latest requested time first', async () => {
  expect(await listPurchaseOrders({})).toEqual(['third', 'second', 'first']);
});

it('lists the earliest requested time first with sort=asc', async () => {
  expect(await listPurchaseOrders({ sort: 'asc' })).toEqual(['first', 'second', 'third']);
});

it.each([
  { sort: 'asc', expected: ['third'] },
  { sort: 'desc', expected: ['first'] },
])('continues after the cursor with sort=$sort', async ({ sort, expected }) => {
  const { next_cursor } = await getBody(fixture.dispatcher.get('/orders').query({ sort, limit: 2 }));

  expect(await listPurchaseOrders({ sort, cursor: next_cursor })).toEqual(expected);
});

it('filters by a comma-separated list of states', async () => {
  expect(await listPurchaseOrders({ state: 'confirmed,cancelled' })).toEqual(['third', 'first']);
});

it("filters by the company's local day", async () => {
  expect(await listPurchaseOrders({ from: '2150-03-02', to: '2150-03-02' })).toEqual(['second']);
});

it('filters by site', async () => {
  expect(await listPurchaseOrders({ site_id: fixture.site.id })).toEqual(['third', 'first']);
});

it.each([
  { subject: 'order number', search: '-0002' },
  { subject: 'purchase order', search: 'SECO' },
  { subject: 'customer name', search: 'pennine' },
  { subject: 'site name', search: 'bridge' },
])('finds an order by part of its $subject', async ({ search }) => {
  expect(await listPurchaseOrders({ search })).toEqual(['second']);
});

it('takes a wildcard character in the search literally', async () => {
  expect(await listPurchaseOrders({ search: '%' })).toEqual([]);
});

it.each(['state=draft,open', 'sort=up', 'from=yesterday', 'site_id=1', 'cursor=abc'])('refuses %s', async (query) => {
  const response = await fixture.dispatcher.get(`/orders?${query}`);

  expect(response.body.error.code).toBe('validation_failed');
});
