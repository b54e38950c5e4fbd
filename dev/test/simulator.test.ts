import { addMinutes } from '@pourpace/shared/rules/time';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { expect, it } from 'vitest';
import { DEV_LOGINS } from '../server/seed/dev-logins.ts';
import { fetchItems, signInDevUser } from '../server/seed/dev-server.ts';
import { seedCompany } from '../server/seed/seed-company.ts';
import { seedPositions } from '../server/seed/seed-positions.ts';
import { seedWorkingDay } from '../server/seed/seed-working-day.ts';
import { advanceSimulatedDrivers } from '../server/simulator/simulator.ts';
import { startServerForFile } from '../../apps/api/test/support/file-server.ts';
import { fetchMarkers } from '../../apps/api/test/support/position-builders.ts';

const server = await startServerForFile();
await seedCompany(server, 'UTC');
await seedWorkingDay(server);
await seedPositions(server);
const dispatcher = await signInDevUser(server, DEV_LOGINS.dispatcher.email);

it('seeds a marker for each active load', async () => {
  const activeLoads = await server.context.db.selectFrom('loads').select('id').where('state', '=', 'active').execute();

  const markers = await fetchMarkers(dispatcher);

  expect(markers.map((marker) => marker.load_id).sort()).toEqual(activeLoads.map((load) => load.id).sort());
});

it('moves a truck that is on the road', async () => {
  const marker = (await fetchMarkers(dispatcher)).find(({ speed_kmh }) => speed_kmh > 0);
  server.clock.setNow(addMinutes(marker.at, 1));

  await advanceSimulatedDrivers(server);

  const movedMarker = (await fetchMarkers(dispatcher)).find(({ load_id }) => load_id === marker.load_id);
  expect(movedMarker.lat).not.toBe(marker.lat);
});

it("leaves the test driver's loads unchanged", async () => {
  const driver = await signInDevUser(server, DEV_LOGINS.driver.email);
  const trip = (await fetchItems<Trip>(driver, '/driver/loads')).find(({ state }) => state === 'assigned');
  server.clock.setNow(trip.loading_due_at);

  await advanceSimulatedDrivers(server);

  expect((await driver.get(`/loads/${trip.id}`)).body.state).toBe('assigned');
});

it('continues a trip whose steps a developer has reverted', async () => {
  const [{ load_id }] = await fetchMarkers(dispatcher);
  const { events, loading_due_at } = (await dispatcher.get(`/loads/${load_id}`)).body;
  await dispatcher.post(`/status-events/${events[0].id}/revert`, { reason: 'Wrong truck' }).expect(200);
  server.clock.setNow(loading_due_at);

  await advanceSimulatedDrivers(server);

  expect((await dispatcher.get(`/loads/${load_id}`)).body.status_name).toBe('Loading');
});
