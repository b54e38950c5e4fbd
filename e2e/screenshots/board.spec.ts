import {
  createCompanyFixture,
  createCustomerFixture,
  createTruck,
  createUser,
} from '../../apps/api/test/support/company-fixture.ts';
import { getMinutesAgo } from '../../apps/api/test/support/fleet-builders.ts';
import {
  createAssignedLoad,
  createConfirmedOrder,
  createLoadAtStatus,
  createPlannedLoad,
  getTomorrowAt,
  postStep,
  putAssignment,
} from '../../apps/api/test/support/order-builders.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { dragToRow, getBlock, openTomorrowsBoard } from '../support/board.ts';
import { test } from '../support/fixtures.ts';

const LONG_SITE_NAME = 'Greater Manchester Combined Authority Interchange, Phase 2 Basement';

test("the dispatcher's day", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.dispatcher);
  await saveScreenshot(page, 'board');
  await tapButton(page, 'All plants');
  await saveScreenshot(page, 'board-plants');
  await tapButton(page, 'North Plant');
  await tapButton(page, /^To assign/);
  await saveScreenshot(page, 'board-unassigned');
  await tapButton(page, /· Elm School/);
  await saveScreenshot(page, 'board-assignment');
  await tapButton(page, 'Truck');
  await saveScreenshot(page, 'board-assignment-trucks');
  await tapButton(page, /^MX-204/);
  await saveScreenshot(page, 'board-assignment-conflict');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');
  await tapButton(page, /^Suggest trucks/);
  await saveScreenshot(page, 'board-suggestions');
});

test("the manager's board", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.manager);
  await openMenuItem(page, 'Board');
  await saveScreenshot(page, 'board-read-only');
});

test('an overbooked day with long names', async ({ openApp, server }) => {
  const company = await createCompanyFixture(server);
  const { admin, plant } = company;
  const fixture = { ...company, ...(await createCustomerFixture(admin, { siteName: LONG_SITE_NAME })) };
  const driver = await createUser(admin, 'driver', { name: 'Maximilian Featherstonehaugh-Cholmondeley' });
  await createTruck(admin, { plate: 'WW 1234 WWW 56789 MX', capacity: '7.5', default_driver_id: driver.id });
  await admin.patch(`/plants/${plant.id}`, { name: 'Trafford Park Industrial Estate Batching Plant' });
  await createAssignedLoad(fixture, { requested_at: getTomorrowAt('09:00'), volume: '7.5' });
  await createConfirmedOrder(fixture, { requested_at: getTomorrowAt('09:20'), volume: '30' });
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);
  await tapButton(page, 'All plants');
  await tapButton(page, /^Trafford/);
  const touch = await dragToRow(page, getBlock(page, /09:20/), 'MX-204');
  await saveScreenshot(page, 'board-drag-conflict');
  await touch.releaseFinger();
  await tapButton(page, 'Close');
  await tapButton(page, /09:00.*Assigned/);
  await tapButton(page, 'Truck');
  await tapButton(page, /^WW/);
  await saveScreenshot(page, 'board-assignment-long');
  await tapButton(page, 'Close');
  await tapButton(page, /^Suggest trucks/);
  await saveScreenshot(page, 'board-suggestions-left-out');
});

test('a day with problems', async ({ openApp, server }) => {
  const company = await createCompanyFixture(server);
  const fixture = { ...company, ...(await createCustomerFixture(company.admin, { siteName: LONG_SITE_NAME })) };
  const rejectedLoad = await createLoadAtStatus(company, 'On site');
  await company.driver.post(`/loads/${rejectedLoad.id}/reject`, { reason: 'Slump too high' });
  const load = await createPlannedLoad(fixture);
  await putAssignment(fixture, load, { scheduled_at: getMinutesAgo(35) });
  await postStep(fixture, load, 'Arrival at plant', { at: getMinutesAgo(90) });
  await postStep(fixture, load, 'Loading', { at: getMinutesAgo(82) });
  await postStep(fixture, load, 'Departure', { at: getMinutesAgo(70) });
  await postStep(fixture, load, 'On site', { lat: fixture.plant.lat, lng: fixture.plant.lng });
  const page = await openApp(fixture.dispatcher);
  await saveScreenshot(page, 'board-attention-row');
  await tapButton(page, /need attention/);
  await saveScreenshot(page, 'board-attention');
});

test('a day without loads, then without a connection', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).dispatcher);
  await saveScreenshot(page, 'board-empty');
  await page.context().setOffline(true);
  await tapButton(page, 'Next day');
  await saveScreenshot(page, 'board-offline');
});
