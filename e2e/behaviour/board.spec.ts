import { expect } from '@playwright/test';
import { addMinutes } from '@pourpace/shared/rules/time';
import { createCompanyFixture, createTruck, createUser } from '../../apps/api/test/support/company-fixture.ts';
import {
  createAssignedLoad,
  createLoadAtStatus,
  createPlannedLoad,
  fetchTrip,
  getTomorrowAt,
} from '../../apps/api/test/support/order-builders.ts';
import { openMenuItem, tapButton } from '../support/actions.ts';
import { dragToRow, getBlock, openTomorrowsBoard } from '../support/board.ts';
import { test } from '../support/fixtures.ts';
import { createTouchInput, getCenter } from '../support/touch.ts';

const AT_TEN = { requested_at: getTomorrowAt('10:00') };
/** Every query is refetched once within this time after the socket connects. */
const CONNECT_REFETCH_MS = 2000;

/** More trucks than fit on the screen, all below MX-204. */
async function addTruckRows({ admin }) {
  await Promise.all(Array.from({ length: 15 }, (_, index) => createTruck(admin, { plate: `MX-${300 + index}` })));
}

test.afterEach(({ server }) => server.clock.setNow(null));

test('dragging a load onto a truck assigns the truck and its default driver', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  const load = await createPlannedLoad(fixture, AT_TEN);
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);

  const touch = await dragToRow(page, getBlock(page, /10:00/), 'MX-204');
  await touch.releaseFinger();

  await expect(getBlock(page, /10:00.*Assigned, MX-204/)).toBeVisible();
  expect(await fetchTrip(fixture, load)).toMatchObject({ truck_id: fixture.truck.id, driver_id: fixture.driver.id });
});

test('dragging a load back to "To assign" unassigns it', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createAssignedLoad(fixture, AT_TEN);
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);

  const touch = await dragToRow(page, getBlock(page, /10:00/), 'To assign');
  await touch.releaseFinger();

  await expect(getBlock(page, /10:00.*To assign/)).toBeVisible();
});

test('dragging a load onto a busy truck names the conflict and blocks saving', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  const { order_number } = await createAssignedLoad(fixture, { requested_at: getTomorrowAt('09:00') });
  await createPlannedLoad(fixture, AT_TEN);
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);

  const touch = await dragToRow(page, getBlock(page, /10:00/), 'MX-204');
  await expect(page.getByText(`MX-204 is on order ${order_number} until 11:00`)).toBeVisible();
  await touch.releaseFinger();

  await expect(page.getByRole('button', { name: 'Assign', exact: true })).toBeDisabled();
});

test('dragging a load to the bottom edge scrolls to the last truck', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await addTruckRows(fixture);
  const driver = await createUser(fixture.admin, 'driver');
  await createTruck(fixture.admin, { plate: 'MX-999', default_driver_id: driver.id });
  await createPlannedLoad(fixture, AT_TEN);
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);

  const touch = await dragToRow(page, getBlock(page, /10:00/), 'Suggest trucks for 1 load');
  await expect(page.getByText('Release to assign to MX-999')).toBeVisible();
  await touch.releaseFinger();

  await expect(getBlock(page, /10:00.*Assigned, MX-999/)).toBeInViewport();
});

test('a vertical swipe from a block scrolls the trucks and assigns nothing', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await addTruckRows(fixture);
  const load = await createAssignedLoad(fixture, AT_TEN);
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);
  const start = await getCenter(getBlock(page, /10:00/));

  await (await createTouchInput(page)).swipeBetween(start, { y: start.y - 150 });

  await expect(page.getByText('MX-204', { exact: true })).not.toBeInViewport();
  expect((await fetchTrip(fixture, load)).truck_id).toBe(fixture.truck.id);
});

test('a horizontal swipe from a block scrolls the hours while the plates stay in view', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createPlannedLoad(fixture, AT_TEN);
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);
  const start = await getCenter(getBlock(page, /10:00/));
  await expect(page.getByText('09:00', { exact: true })).toBeInViewport();

  await (await createTouchInput(page)).swipeBetween(start, { x: start.x - 200 });

  await expect(page.getByText('09:00', { exact: true })).not.toBeInViewport();
  await expect(page.getByText('MX-204', { exact: true })).toBeInViewport();
});

test('the board shows a step without a refresh when the driver taps it', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Loading', AT_TEN);
  const dispatcherPage = await openTomorrowsBoard(openApp, fixture.dispatcher);
  const driverPage = await openApp(fixture.driver);
  await expect(getBlock(dispatcherPage, /10:00.*Loading/)).toBeVisible();

  await tapButton(driverPage, 'Departure');

  await expect(getBlock(dispatcherPage, /10:00.*Departure/)).toBeVisible();
});

test('a load that becomes late needs attention without any event', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  const load = await createPlannedLoad(fixture, AT_TEN);
  const page = await openTomorrowsBoard(openApp, fixture.dispatcher);
  await expect(getBlock(page, /10:00/)).toBeVisible();
  await page.waitForTimeout(CONNECT_REFETCH_MS);

  server.clock.setNow(addMinutes(load.scheduled_at, 30));

  await expect(page.getByText('1 needs attention')).toBeVisible({ timeout: 60_000 });
});

test("today's board opens at the current time", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.dispatcher);

  await expect(page.getByText('11:00', { exact: true })).toBeInViewport();
});

test("an order's Board button shows its load, although the day starts hours earlier", async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createPlannedLoad(fixture, AT_TEN);
  await createPlannedLoad(fixture, { requested_at: getTomorrowAt('17:00') });
  const page = await openApp(fixture.dispatcher);
  await openMenuItem(page, 'Orders');
  await tapButton(page, /17:00/);

  await tapButton(page, 'Board');

  await expect(getBlock(page, /17:00.*To assign/)).toBeInViewport();
});
