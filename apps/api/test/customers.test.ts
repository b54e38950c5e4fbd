import { expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';

const server = await startServerForFile();

async function fetchNames(user, url) {
  return (await getBody(user.get(url))).items.map((item) => item.name);
}

it.each(['müller', 'de 8812', '@MB.EXAMPLE'])('finds a customer by the search %j', async (search) => {
  const { dispatcher } = await createCompanyFixture(server);
  await dispatcher.post('/customers', { name: 'Bau Müller', tax_id: 'DE 88123', email: 'info@mb.example.test' });

  expect(await fetchNames(dispatcher, `/customers?search=${encodeURIComponent(search)}`)).toEqual(['Bau Müller']);
});

it('takes a percent sign in a search literally', async () => {
  const { dispatcher } = await createCompanyFixture(server);
  await dispatcher.post('/customers', { name: '100% Floors' });

  expect(await fetchNames(dispatcher, '/customers?search=%25')).toEqual(['100% Floors']);
});

it('pages customers with equal names without a gap or repeat', async () => {
  const { dispatcher, customer } = await createCompanyFixture(server);
  const namesake = await getBody(dispatcher.post('/customers', { name: customer.name }));

  const firstPage = await getBody(dispatcher.get('/customers?limit=1'));
  const secondPage = await getBody(dispatcher.get(`/customers?limit=1&cursor=${firstPage.next_cursor}`));

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([customer.id, namesake.id].sort());
});

it('leaves out deactivated customers when asked for active ones', async () => {
  const { dispatcher, customer } = await createCompanyFixture(server);
  await dispatcher.post('/customers', { name: 'Former Customer', active: false });

  expect(await fetchNames(dispatcher, '/customers?active=true')).toEqual([customer.name]);
});

it("lists only the given customer's sites", async () => {
  const { admin, customer, site } = await createCompanyFixture(server);
  await createCustomerFixture(admin, { name: 'Elm Homes', siteName: 'Elm School' });

  expect(await fetchNames(admin, `/sites?customer_id=${customer.id}`)).toEqual([site.name]);
});

it('does not move a site to another customer', async () => {
  const { admin, customer, site } = await createCompanyFixture(server);
  const otherCustomer = await getBody(admin.post('/customers', { name: 'Elm Homes' }));

  const response = await admin.patch(`/sites/${site.id}`, { customer_id: otherCustomer.id });

  expect(response.body.customer_id).toBe(customer.id);
});
