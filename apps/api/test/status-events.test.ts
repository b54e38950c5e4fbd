import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad, createLoadAtStatus, fetchTrip, postStep } from './support/order-builders.ts';

const server = await startServerForFile();

it('delivers the load at the terminal status', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Pouring');

  const { body: event } = await postStep(fixture, load, 'Delivered');

  expect(await fetchTrip(fixture, load)).toMatchObject({ state: 'delivered', finished_at: event.at });
});

it('refuses a step that skips a status', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Departure');

  const response = await postStep(fixture, load, 'Pouring');

  expect(response.body.error.code).toBe('status_out_of_order');
});

it('refuses a step outside the geofence with the distance', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Departure');

  const response = await postStep(fixture, load, 'On site', { lat: fixture.site.lat + 0.027 });

  expect(response.body.error).toMatchObject({
    code: 'outside_geofence',
    details: { distance_m: 3006, geofence: 'site' },
  });
});

it('marks an arrival with 2,000 m accuracy as unverified', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Departure');

  const response = await postStep(fixture, load, 'On site', { accuracy_m: 2000 });

  expect(response.body).toMatchObject({ state: 'accepted', unverified: true });
});

it('marks an arrival without a position as unverified', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);

  const response = await postStep(fixture, load, 'Arrival at plant', { lat: null, lng: null });

  expect(response.body).toMatchObject({ state: 'accepted', unverified: true });
});

it('accepts a first step while the order is on hold', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  await server.context.db.updateTable('orders').set({ on_hold: true }).where('id', '=', load.order_id).execute();

  const response = await postStep(fixture, load, 'Arrival at plant');

  expect(response.body.state).toBe('accepted');
});

it("logs a dispatcher's step with its user and reason", async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  const values = { lat: null, lng: null, reason: 'Phone battery is empty' };

  const response = await postStep({ ...fixture, driver: fixture.dispatcher }, load, 'Arrival at plant', values);

  expect(response.body).toMatchObject({ state: 'accepted', by_name: 'Dana Dispatch', reason: values.reason });
});

it("does not store a dispatcher's refused step", async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);

  await postStep({ ...fixture, driver: fixture.dispatcher }, load, 'Departure').expect(409);

  expect((await fetchTrip(fixture, load)).events).toEqual([]);
});

it('stores an event once when its id arrives concurrently', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => postStep(fixture, load, 'Arrival at plant', { id })));

  expect(responses.map((response) => response.body.state)).toEqual(['accepted', 'accepted', 'accepted']);
  expect((await fetchTrip(fixture, load)).events).toHaveLength(1);
});

it('accepts a step that the dispatcher already recorded without advancing again', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  await postStep({ ...fixture, driver: fixture.dispatcher }, load, 'Arrival at plant');

  const response = await postStep(fixture, load, 'Arrival at plant');

  expect(response.body).toMatchObject({ state: 'accepted', trip: { status_name: 'Arrival at plant' } });
});

it("uses the server's time for a step whose device clock is in the future", async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);

  const { body: event } = await postStep(fixture, load, 'Arrival at plant', { at: '2099-01-01T00:00:00.000Z' });

  expect(event).toMatchObject({ at: '2099-01-01T00:00:00.000Z', trip: { plant_arrived_at: event.received_at } });
});

it('responds 404 to a driver who was never assigned the load', async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  const otherDriver = await createUser(fixture.admin, 'driver');

  const response = await postStep({ ...fixture, driver: otherDriver }, load, 'Arrival at plant');

  expect(response.status).toBe(404);
});
