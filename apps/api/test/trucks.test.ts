import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createTruck } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad, createLoadAtStatus } from './support/order-builders.ts';

const server = await startServerForFile();

it('refuses a default driver who is not a driver', async () => {
  const { admin, dispatcher, truck } = await createCompanyFixture(server);

  const response = await admin.patch(`/trucks/${truck.id}`, { default_driver_id: dispatcher.id });

  expect(response.body.error.details.reason).toBe('not_a_driver');
});

it('refuses a deactivated home plant', async () => {
  const { admin, plant } = await createCompanyFixture(server);
  await admin.patch(`/plants/${plant.id}`, { active: false });

  const response = await admin.post('/trucks', { plate: 'MX-9', capacity: '8', plant_id: plant.id });

  expect(response.body.error.details).toMatchObject({ reason: 'record_inactive', fields: [{ field: 'plant_id' }] });
});

it('saves a truck whose unchanged home plant was deactivated', async () => {
  const { admin, plant, truck } = await createCompanyFixture(server);
  await admin.patch(`/plants/${plant.id}`, { active: false });

  const response = await admin.patch(`/trucks/${truck.id}`, { ...truck, plate: 'MX-9' });

  expect(response.body.plate).toBe('MX-9');
});

it('refuses a capacity below the volume of an assigned load', async () => {
  const fixture = await createCompanyFixture(server);
  await createAssignedLoad(fixture, { volume: '8' });

  const response = await fixture.admin.patch(`/trucks/${fixture.truck.id}`, { capacity: '7.99' });

  expect(response.body.error).toMatchObject({ code: 'capacity_exceeded', details: { volume: '8.00' } });
});

it('accepts a capacity below the volume of a delivered load', async () => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Delivered', { volume: '8' });

  const response = await fixture.admin.patch(`/trucks/${fixture.truck.id}`, { capacity: '6' });

  expect(response.body.capacity).toBe('6.00');
});

describe('GET /unfinished-loads', async () => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Delivered');
  const activeLoad = await createLoadAtStatus(fixture, 'Departure');
  const assignedLoad = await createAssignedLoad(fixture, { requested_at: activeLoad.window_ends_at });

  it.each([
    ['truck_id', fixture.truck.id],
    ['driver_id', fixture.driver.id],
  ])('lists the active and assigned loads by %s', async (field, id) => {
    const { items } = await getBody(fixture.admin.get(`/unfinished-loads?${field}=${id}`));

    expect(items).toMatchObject([{ id: activeLoad.id }, { id: assignedLoad.id }]);
  });

  it("omits other trucks' loads", async () => {
    const otherTruck = await createTruck(fixture.admin);

    const response = await fixture.admin.get(`/unfinished-loads?truck_id=${otherTruck.id}`);

    expect(response.body.items).toEqual([]);
  });

  it("omits another company's loads", async () => {
    const { admin } = await createCompanyFixture(server);

    const response = await admin.get(`/unfinished-loads?truck_id=${fixture.truck.id}`);

    expect(response.body.items).toEqual([]);
  });

  it('requires a truck or a driver', async () => {
    expect((await fixture.admin.get('/unfinished-loads')).status).toBe(400);
  });
});
