import { expect } from '@playwright/test';
import { createCompanyFixture, createCustomerFixture } from '../../apps/api/test/support/company-fixture.ts';
import { createLoadAtStatus, postStep } from '../../apps/api/test/support/order-builders.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test("the driver's day", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.driver);
  await saveScreenshot(page, 'driver-home');
  await tapButton(page, 'Open menu');
  await saveScreenshot(page, 'driver-drawer');
  await page.getByRole('menuitem', { name: 'History' }).tap();
  await saveScreenshot(page, 'driver-history');
  await page
    .getByRole('button', { name: /Started/ })
    .first()
    .tap();
  await saveScreenshot(page, 'driver-past-load');
});

test('a driver without loads', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).driver);
  await saveScreenshot(page, 'driver-home-empty');
  await page.context().setOffline(true);
  await openMenuItem(page, 'History');
  await saveScreenshot(page, 'driver-history-offline');
});

test('a trip without signal', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Loading');
  const page = await openApp(fixture.driver);
  await expect(page.getByText('Harbor Tower')).toBeVisible();
  await page.context().setOffline(true);
  await tapButton(page, 'Departure');
  await expect(page.getByText('Pending sync (1)')).toBeVisible();
  await saveScreenshot(page, 'driver-home-pending');
  await tapButton(page, 'Reject load');
  await saveScreenshot(page, 'driver-reject');
  await tapButton(page, 'Close');
  await tapButton(page, /Pending sync/);
  await saveScreenshot(page, 'pending-sync');
});

test('a trip that ends without signal', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Pouring');
  const page = await openApp(fixture.driver);
  await tapButton(page, 'Delivered');
  await page.context().setOffline(true);
  await tapButton(page, 'Finish trip');
  await expect(page.getByText('Pending sync (1)')).toBeVisible();
  await saveScreenshot(page, 'driver-home-unsent');
});

test('a step that waits for the dispatcher, with long names', async ({ openApp, server }) => {
  const company = await createCompanyFixture(server);
  const siteName = 'Greater Manchester Combined Authority Interchange, Phase 2 Basement';
  const fixture = { ...company, ...(await createCustomerFixture(company.admin, { siteName })) };
  const load = await createLoadAtStatus(fixture, 'Departure');
  await postStep(fixture, load, 'On site', { lat: fixture.plant.lat, lng: fixture.plant.lng });
  await postStep(fixture, load, 'Pouring');
  const page = await openApp(fixture.driver);
  await saveScreenshot(page, 'driver-home-waiting');
  await tapButton(page, 'Delivered');
  await saveScreenshot(page, 'driver-finish');
});
