import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createFirstAdmin } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad } from './support/order-builders.ts';
import { connectSocket } from './support/sockets.ts';

const COMPANY = { name: 'Anadolu Beton', country: 'TR', timezone: 'Europe/Istanbul', volume_unit: 'm3' };

const server = await startServerForFile();

async function createAdminOfEmptyCompany() {
  const admin = await createFirstAdmin(server);
  await getBody(admin.post('/company', COMPANY));
  return admin;
}

describe('company setup', () => {
  it("becomes the first admin's company", async () => {
    const admin = await createAdminOfEmptyCompany();

    expect((await admin.get('/me')).body.company).toMatchObject(COMPANY);
  });

  it("is required before the company's records can be read", async () => {
    const admin = await createFirstAdmin(server);

    expect((await admin.get('/plants')).body.error.code).toBe('forbidden');
  });

  it('creates one company for two concurrent requests', async () => {
    const admin = await createFirstAdmin(server);

    const responses = await Promise.all([admin.post('/company', COMPANY), admin.post('/company', COMPANY)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("disconnects the admin's socket, which has not joined the company's rooms", async () => {
    const admin = await createFirstAdmin(server);
    const { socket } = await connectSocket(admin);
    const disconnectReason = new Promise((resolve) => socket.on('disconnect', resolve));

    await admin.post('/company', COMPANY);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it.each([
    ['name', ' '],
    ['country', 'Turkey'],
    ['timezone', 'Europe/Ankara'],
    ['volume_unit', 'litres'],
  ])('names an invalid %s', async (field, value) => {
    const admin = await createFirstAdmin(server);

    const response = await admin.post('/company', { ...COMPANY, [field]: value });

    expect(response.body.error.details.fields[0].field).toBe(field);
  });
});

describe('the volume unit', () => {
  it('can change while the company has no truck or order', async () => {
    const admin = await createAdminOfEmptyCompany();

    expect((await admin.patch('/company', { volume_unit: 'yd3' })).body.volume_unit).toBe('yd3');
  });

  it('is fixed once a truck exists', async () => {
    const { admin } = await createCompanyFixture(server);

    const response = await admin.patch('/company', { volume_unit: 'yd3' });

    expect(response.body.error.details.reason).toBe('volume_unit_fixed');
  });
});

describe('the setup summary', () => {
  it("leaves out other companies' records", async () => {
    await createAssignedLoad(await createCompanyFixture(server));
    const admin = await createAdminOfEmptyCompany();

    const response = await admin.get('/company/setup');

    expect(response.body).toMatchObject({ plant_count: 0, user_count: 1, trip_status_count: 6, has_orders: false });
  });

  it('reports what a first order needs', async () => {
    const fixture = await createCompanyFixture(server);
    await createAssignedLoad(fixture);

    const response = await fixture.admin.get('/company/setup');

    expect(response.body).toMatchObject({
      plant_count: 1,
      truck_count: 1,
      driver_count: 1,
      site_count: 1,
      mix_count: 1,
      has_orders: true,
    });
  });

  it('leaves out deactivated records', async () => {
    const { admin, driver } = await createCompanyFixture(server);
    await admin.patch(`/users/${driver.id}`, { active: false });

    expect((await admin.get('/company/setup')).body.driver_count).toBe(0);
  });
});
