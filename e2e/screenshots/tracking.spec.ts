import { expect } from '@playwright/test';
import {
  createCompanyFixture,
  createCustomerFixture,
  createUser,
} from '../../apps/api/test/support/company-fixture.ts';
import { addTruckAndDriver, createTrackedLoad, getMinutesAgo } from '../../apps/api/test/support/fleet-builders.ts';
import { createIssuedCertificate, createQualityFixture } from '../../apps/api/test/support/quality-builders.ts';
import { seedPositions } from '../../dev/server/seed/seed-positions.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const LONG_SITE_NAME = 'Greater Manchester Combined Authority Interchange, Phase 2 Basement';

/** A company with long names and three trucks: one stale, one with its location off and one without a position. */
async function createFleetWithoutSignal(server) {
  const company = await createCompanyFixture(server);
  const driver = await createUser(company.admin, 'driver', { name: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const fixture = { ...company, ...(await createCustomerFixture(company.admin, { siteName: LONG_SITE_NAME })), driver };
  const positions = [
    { lat: fixture.plant.lat, lng: fixture.plant.lng, at: getMinutesAgo(12) },
    { lat: 53.505, lng: -2.231, at: getMinutesAgo(8) },
    { lat: 53.5, lng: -2.255, heading: 250, at: getMinutesAgo(4) },
  ];
  await createTrackedLoad(fixture, { positions, order: { volume: '1250.5', pour_rate: '120' } });
  const secondFixture = await addTruckAndDriver(company, 'MX-210');
  const load = await createTrackedLoad(secondFixture, { positions: [{ lat: 53.48, lng: -2.24 }] });
  await secondFixture.driver.put(`/loads/${load.id}/location-sharing`, { location_off: true });
  await createTrackedLoad(await addTruckAndDriver(company, 'HIRED-MIXER-00412'), {
    statusName: 'Arrival at plant',
    positions: [],
  });
  return fixture;
}

async function scrollToEnd(page) {
  await page.getByText('Pour rate').scrollIntoViewIfNeeded();
}

test('the live map', async ({ openApp, seedLogins, server }) => {
  await seedPositions(server);
  const page = await openApp(seedLogins.dispatcher);
  await openMenuItem(page, 'Map');
  await saveScreenshot(page, 'live-map');
  await tapButton(page, 'Show as a list');
  await saveScreenshot(page, 'live-map-list');
  await tapButton(page, /MX-212/);
  await saveScreenshot(page, 'live-map-truck');
  await tapButton(page, 'All plants');
  await saveScreenshot(page, 'live-map-plants');
});

test('the live map without trips', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).dispatcher);
  await page.route('**/fleet', (route) => route.abort());
  await openMenuItem(page, 'Map');
  await saveScreenshot(page, 'live-map-failed');
  await page.unroute('**/fleet');
  await tapButton(page, 'Retry');
  await expect(page.getByText('No trucks on a trip')).toBeVisible();
  await saveScreenshot(page, 'live-map-empty');
  await tapButton(page, 'Show as a list');
  await saveScreenshot(page, 'live-map-list-empty');
});

test('trucks without a signal, with long names', async ({ openApp, server }) => {
  const fixture = await createFleetWithoutSignal(server);
  const page = await openApp(fixture.admin);
  await openMenuItem(page, 'Map');
  await saveScreenshot(page, 'live-map-no-signal');
  await page.getByText(/^MX-204 · \d+ min ago/).tap();
  await saveScreenshot(page, 'live-map-stale-truck');
  await tapButton(page, 'No signal');
  await tapButton(page, 'Show as a list');
  await saveScreenshot(page, 'live-map-list-no-signal');

  const customerPage = await openApp(fixture.customerUser);
  await saveScreenshot(customerPage, 'customer-orders-stale');
  await tapButton(customerPage, /Greater Manchester/);
  await saveScreenshot(customerPage, 'customer-order-stale');
});

test("a customer's orders", async ({ openApp, seedLogins, server }) => {
  await seedPositions(server);
  const page = await openApp(seedLogins.customer);
  await saveScreenshot(page, 'customer-orders');
  await tapButton(page, /Harbor Tower/);
  await saveScreenshot(page, 'customer-order-running');
  await scrollToEnd(page);
  await saveScreenshot(page, 'customer-order-loads');
  await tapButton(page, 'Back');
  await tapButton(page, /Depot Yard/);
  await saveScreenshot(page, 'customer-order-upcoming');
  await tapButton(page, 'Back');
  await tapButton(page, 'Past');
  await saveScreenshot(page, 'customer-orders-past');
});

test('a past order with a certificate', async ({ openApp, server }) => {
  const fixture = await createQualityFixture(server);
  const { certificate } = await createIssuedCertificate(fixture);
  const page = await openApp(fixture.customerUser);
  await tapButton(page, 'Past');
  await tapButton(page, /Completed/);
  await expect(page.getByRole('button', { name: certificate.number }).last()).toBeVisible();
  await saveScreenshot(page, 'customer-order-past');
});

test('a customer without orders', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).customerUser);
  await saveScreenshot(page, 'customer-orders-empty');
  await page.context().setOffline(true);
  await tapButton(page, 'Past');
  await saveScreenshot(page, 'customer-orders-offline');
});
