import { expect, it } from 'vitest';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { advanceLoad, createLoadAtStatus, fetchTrip } from './support/order-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

function putLocationOff(driver, load, location_off: boolean) {
  return driver.put(`/loads/${load.id}/location-sharing`, { location_off });
}

it("tells the dispatcher that the driver's location is off", async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Departure');
  const { waitForEvent } = await connectSocket(fixture.dispatcher);

  await putLocationOff(fixture.driver, load, true);

  expect(await waitForEvent('dispatch:update')).toEqual({ order_id: load.order_id });
  expect(await fetchTrip(fixture, load)).toMatchObject({ location_off: true });
});

it('clears location_off when the load ends', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Departure');
  await putLocationOff(fixture.driver, load, true);

  const trip = await advanceLoad(fixture, load, 'Delivered');

  expect(trip.location_off).toBe(false);
});

it("responds 404 to a report for another driver's load", async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Departure');

  const response = await putLocationOff(await createUser(fixture.admin, 'driver'), load, true);

  expect(response.status).toBe(404);
});
