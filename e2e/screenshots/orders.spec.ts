import { expect } from '@playwright/test';
import { getBody } from '../../apps/api/test/support/api-client.ts';
import {
  createCompanyFixture,
  createCustomerFixture,
  createFirstAdmin,
  createUser,
} from '../../apps/api/test/support/company-fixture.ts';
import {
  createAssignedLoad,
  createConfirmedOrder,
  getTomorrowAt,
  putAssignment,
} from '../../apps/api/test/support/order-builders.ts';
import { createPour, patchOrder, startAndRejectLoad } from '../../apps/api/test/support/pour-builders.ts';
import { fillField, openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

async function openOrders(openApp, user) {
  const page = await openApp(user);
  await openMenuItem(page, 'Orders');
  return page;
}

function scrollToButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().scrollIntoViewIfNeeded();
}

test("the dispatcher's orders", async ({ openApp, seedLogins }) => {
  const page = await openOrders(openApp, seedLogins.dispatcher);
  await saveScreenshot(page, 'orders');
  await tapButton(page, 'All states');
  await saveScreenshot(page, 'orders-state-filter');
  await tapButton(page, 'In progress');
  await tapButton(page, /Harbor Tower.*In progress/);
  await saveScreenshot(page, 'order-detail');
  await scrollToButton(page, 'Repeat order');
  await saveScreenshot(page, 'order-detail-end');
  await tapButton(page, 'Edit order');
  await saveScreenshot(page, 'order-editor-in-progress');
  await fillField(page, 'Volume', '36');
  await tapButton(page, 'Save changes');
  await saveScreenshot(page, 'order-editor-review');
});

test('a manager reads an order', async ({ openApp, seedLogins }) => {
  const page = await openOrders(openApp, seedLogins.manager);
  await fillField(page, 'Number, customer or site', 'no such order');
  await expect(page.getByText('No orders match')).toBeVisible();
  await saveScreenshot(page, 'orders-no-match');
  await fillField(page, 'Number, customer or site', 'PC-88214');
  await tapButton(page, /Mill Bridge.*In progress/);
  await saveScreenshot(page, 'order-detail-read-only');
});

test('a new order', async ({ openApp, server }) => {
  const page = await openOrders(openApp, (await createCompanyFixture(server)).dispatcher);
  await saveScreenshot(page, 'orders-empty');
  await tapButton(page, 'New order');
  await tapButton(page, 'Confirm');
  await saveScreenshot(page, 'order-editor-invalid');
  await tapButton(page, 'Customer');
  await tapButton(page, 'Harbor Builders');
  await tapButton(page, 'Date and time on site');
  await tapButton(page, 'Done');
  await fillField(page, 'Volume', '19');
  await saveScreenshot(page, 'order-editor');
  await scrollToButton(page, 'Cancel');
  await saveScreenshot(page, 'order-editor-end');
  await tapButton(page, 'Save draft');
  await saveScreenshot(page, 'order-detail-draft');
  await tapButton(page, 'Cancel order');
  await saveScreenshot(page, 'order-cancel');
});

test('a company without master data', async ({ openApp, server }) => {
  const admin = await createFirstAdmin(server);
  await getBody(admin.post('/company', { name: 'New Concrete', country: 'GB', timezone: 'UTC', volume_unit: 'm3' }));
  const page = await openOrders(openApp, await createUser(admin, 'dispatcher'));
  await tapButton(page, 'New order');
  await saveScreenshot(page, 'order-editor-missing-records');
  await tapButton(page, 'Back');
  await page.context().setOffline(true);
  await tapButton(page, 'Upcoming');
  await saveScreenshot(page, 'orders-offline');
});

test('changes during a pour', async ({ openApp, server }) => {
  const pour = await createPour(server);
  await startAndRejectLoad(pour, pour.loads[0]);
  await putAssignment(pour, pour.loads[1]);
  await createAssignedLoad(pour, { requested_at: getTomorrowAt('11:30') });
  const page = await openOrders(openApp, pour.dispatcher);
  await tapButton(page, /In progress/);
  await saveScreenshot(page, 'order-detail-short');
  for (const action of ['Move', 'Replace load', 'Finish early']) {
    await tapButton(page, action);
    await saveScreenshot(page, `order-${action.toLowerCase().replace(' ', '-')}`);
    await tapButton(page, 'Close');
  }
  await tapButton(page, 'Hold');
  await saveScreenshot(page, 'order-hold');
  await tapButton(page, 'Put on hold');
  await saveScreenshot(page, 'order-detail-on-hold');
  await tapButton(page, 'Resume');
  await saveScreenshot(page, 'order-resume');
  await page.context().setOffline(true);
  await tapButton(page, 'Resume pour');
  await saveScreenshot(page, 'order-resume-offline');
});

test('a large order with long names, edited by two dispatchers', async ({ openApp, server }) => {
  const company = await createCompanyFixture(server);
  const customer = await createCustomerFixture(company.admin, {
    name: 'Pennine Civil Engineering and Groundworks Partnership Limited',
    siteName: 'Greater Manchester Combined Authority Interchange, Phase 2 Basement',
  });
  await company.admin.patch(`/mix-designs/${company.mix.id}`, { code: 'C40/50 XC4 XD3 XF4 waterproof with fibre' });
  const fixture = { ...company, ...customer };
  const { order } = await createConfirmedOrder(fixture, { volume: '1250.5', pour_rate: '90' });
  const page = await openOrders(openApp, fixture.dispatcher);
  await saveScreenshot(page, 'orders-long-names');
  await tapButton(page, /Confirmed/);
  await saveScreenshot(page, 'order-detail-long-names');
  await tapButton(page, 'Edit order');
  await fillField(page, 'Volume', '1260');
  await saveScreenshot(page, 'order-editor-long-names');
  await patchOrder({ ...fixture, order }, { volume: '1300', notes: 'Two pumps. Use the north gate after 16:00.' });
  await tapButton(page, 'Save changes');
  await saveScreenshot(page, 'order-editor-conflict');
});
