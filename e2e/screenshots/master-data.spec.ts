import { expect } from '@playwright/test';
import {
  createCompanyFixture,
  createCustomerFixture,
  createFirstAdmin,
} from '../../apps/api/test/support/company-fixture.ts';
import { createAssignedLoad, createLoadAtStatus, getTomorrowAt } from '../../apps/api/test/support/order-builders.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const LISTS = [
  { name: 'plants', row: /^Plants/, seedRecord: /^North Plant/ },
  { name: 'trucks', row: /^Trucks/, seedRecord: /^MX-204/ },
  { name: 'mixes', row: /^Mixes/, seedRecord: /^C30/ },
  { name: 'test-standards', row: /^Test standards/, seedRecord: /^EN 12390/ },
  { name: 'customers', row: /^Customers/, seedRecord: /^Harbor Builders/ },
];

test('the lists and their records', async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.admin);
  await openMenuItem(page, 'Setup');
  for (const { name, row, seedRecord } of LISTS) {
    await tapButton(page, row);
    await saveScreenshot(page, `${name}-list`);
    await tapButton(page, seedRecord);
    await saveScreenshot(page, `${name}-record`);
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
  }
});

test("a new company's first plant and customer", async ({ openApp, server }) => {
  const admin = await createFirstAdmin(server);
  await admin.post('/company', { name: 'Northgate', country: 'GB', timezone: 'UTC', volume_unit: 'm3' });
  const page = await openApp(admin);
  await openMenuItem(page, 'Setup');
  await tapButton(page, /^Plants/);
  await saveScreenshot(page, 'plants-empty');
  await tapButton(page, 'Add plant');
  await tapButton(page, 'Save');
  await saveScreenshot(page, 'plant-editor-errors');
  await page.getByLabel('Plant name').fill('North Plant');
  await page.getByLabel('Address', { exact: true }).fill('2, Quarry Lane, Cheetham Hill, Manchester, M8 8AA');
  await tapButton(page, 'Find address');
  await saveScreenshot(page, 'plant-address-matches');
  await tapButton(page, /Quarry Lane/);
  await page.getByLabel('Geofence radius').fill('400');
  await saveScreenshot(page, 'plant-editor-pin');
  await tapButton(page, 'Save');
  await expect(page.getByLabel('Plant name')).toBeHidden();
  await tapButton(page, 'Back');
  await tapButton(page, /^Customers/);
  await tapButton(page, 'Add customer');
  await page.getByLabel('Customer name').fill('Elm Homes');
  await page.getByLabel('Email', { exact: true }).fill('office');
  await tapButton(page, 'Save');
  await saveScreenshot(page, 'customer-editor-errors');
  await page.getByLabel('Email', { exact: true }).clear();
  await tapButton(page, 'Save');
  await expect(page.getByText('No sites yet')).toBeVisible();
  await saveScreenshot(page, 'customer-without-sites');
});

test('deleting a truck that has loads', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Departure');
  await createAssignedLoad(fixture, { requested_at: getTomorrowAt('12:00') });
  const page = await openApp(fixture.admin);
  await openMenuItem(page, 'Setup');
  await tapButton(page, /^Trucks/);
  await tapButton(page, /^MX-204/);
  await tapButton(page, 'Delete');
  await expect(page.getByText('Delete MX-204?')).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(page.getByText('MX-204 cannot be deleted')).toBeVisible();
  await saveScreenshot(page, 'truck-in-use');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Deactivate');
  await expect(page.getByText('Deactivate MX-204?')).toBeVisible();
  await saveScreenshot(page, 'truck-deactivation');
});

test('a deactivated site with long names', async ({ openApp, server }) => {
  const { admin, dispatcher } = await createCompanyFixture(server);
  const { customer, site } = await createCustomerFixture(admin, {
    name: 'Northern Infrastructure and Civil Engineering Joint Venture Partners Limited',
    siteName: 'Greater Manchester Combined Authority Interchange, Phase 2 Basement',
  });
  await admin.patch(`/customers/${customer.id}`, { email: 'accounts.payable@northern-infrastructure.example.test' });
  await admin.patch(`/sites/${site.id}`, { active: false });
  const page = await openApp(dispatcher);
  await openMenuItem(page, 'Customers');
  await tapButton(page, /^Northern/);
  await saveScreenshot(page, 'customer-long-names');
  await tapButton(page, /^Greater/);
  await saveScreenshot(page, 'site-editor');
  await page.getByRole('button', { name: 'Reactivate' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'site-editor-end');
});

test('the customer and site pickers', async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.dispatcher);
  await openMenuItem(page, 'Orders');
  await tapButton(page, 'New order');
  await tapButton(page, 'Customer');
  await saveScreenshot(page, 'customer-picker');
  await tapButton(page, /^Harbor Builders/);
  await tapButton(page, 'Site');
  await saveScreenshot(page, 'site-picker');
});
