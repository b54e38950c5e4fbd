import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad } from './support/order-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();
const fixture = await createCompanyFixture(server);
const otherCompany = await createCompanyFixture(server);
const { admin } = fixture;
const manager = await createUser(admin, 'manager');

const PIN = { lat: 53.48, lng: -2.24 };
const BUILDERS_BY_PATH = {
  '/plants': (name) => ({ name, ...PIN }),
  '/trucks': (plate) => ({ plate, capacity: '7.50' }),
  '/customers': (name) => ({ name, tax_id: 'GB 123' }),
  '/sites': (name) => ({ name, customer_id: fixture.customer.id, ...PIN }),
  '/mix-designs': (code) => ({ code, target_strength_mpa: '25.0', slump_mm: 100, max_aggregate_mm: 20 }),
  '/test-standards': (code) => ({ code, specimen: 'cube', ages_days: [7, 28], acceptance_pct: 90 }),
};
let recordCount = 0;

function buildInput(path, values = {}) {
  recordCount += 1;
  return { ...BUILDERS_BY_PATH[path](`Record ${recordCount}`), ...values };
}

async function createRecordUrl(path) {
  const { id } = await getBody(admin.post(path, buildInput(path)));
  return `${path}/${id}`;
}

describe.each(Object.keys(BUILDERS_BY_PATH))('%s', (path) => {
  it('lists a created record', async () => {
    const input = buildInput(path);

    await getBody(admin.post(path, input));

    expect((await admin.get(path)).body.items).toContainEqual(expect.objectContaining({ ...input, active: true }));
  });

  it('answers a repeated id with the stored record', async () => {
    const input = buildInput(path, { id: randomUUID() });
    const record = await getBody(admin.post(path, input));

    expect(await getBody(admin.post(path, input))).toEqual(record);
  });

  it("answers a POST with the id of another company's record with 404", async () => {
    const input = buildInput(path, { customer_id: otherCompany.customer.id });
    const { id } = await getBody(otherCompany.admin.post(path, input));

    expect((await admin.post(path, buildInput(path, { id }))).status).toBe(404);
  });

  it('changes only the fields of a PATCH', async () => {
    const record = await getBody(admin.post(path, buildInput(path)));

    await admin.patch(`${path}/${record.id}`, { active: false });

    expect((await admin.get(`${path}/${record.id}`)).body).toEqual({ ...record, active: false });
  });

  it('deletes an unreferenced record', async () => {
    const url = await createRecordUrl(path);

    await getBody(admin.delete(url));

    expect((await admin.get(url)).status).toBe(404);
  });

  it.each(['get', 'patch', 'delete'])("answers %s on another company's record with 404", async (method) => {
    const url = await createRecordUrl(path);

    const response = await otherCompany.admin[method](url, { active: false });

    expect(response.status).toBe(404);
  });

  it('ignores a company_id in the body', async () => {
    const { id } = await getBody(admin.post(path, buildInput(path, { company_id: otherCompany.company.id })));

    const { items } = await getBody(otherCompany.admin.get(path));

    expect(items).not.toContainEqual(expect.objectContaining({ id }));
  });

  it('answers a malformed id with 400', async () => {
    const response = await admin.get(`${path}/17`);

    expect(response.body.error).toMatchObject({ code: 'validation_failed', details: { fields: [{ field: 'id' }] } });
  });

  it('is readable by a manager', async () => {
    expect((await manager.get(path)).status).toBe(200);
  });

  it.each(['post', 'patch', 'delete'])('refuses %s by a manager', async (method) => {
    const url = method === 'post' ? path : await createRecordUrl(path);

    expect((await manager[method](url, buildInput(path))).status).toBe(403);
  });

  it.each(['driver', 'customerUser'])('is not readable by the %s', async (userName) => {
    expect((await fixture[userName].get(path)).status).toBe(403);
  });
});

it.each([
  ['/plants', 'name', '   '],
  ['/plants', 'lat', 90.1],
  ['/plants', 'lng', '-2.24'],
  ['/plants', 'geofence_m', 49],
  ['/plants', 'geofence_m', 2001],
  ['/trucks', 'capacity', '0'],
  ['/trucks', 'capacity', '8.001'],
  ['/trucks', 'capacity', '1000'],
  ['/trucks', 'plant_id', 'north'],
  ['/customers', 'name', 'a\0b'],
  ['/customers', 'email', 'office'],
  ['/sites', 'customer_id', null],
  ['/mix-designs', 'target_strength_mpa', 'C30'],
  ['/mix-designs', 'slump_mm', 100.5],
  ['/test-standards', 'specimen', 'beam'],
  ['/test-standards', 'ages_days', []],
  ['/test-standards', 'acceptance_pct', 101],
])('%s names %s in the 400 for the value %j', async (path, field, value) => {
  const response = await admin.post(path, buildInput(path, { [field]: value }));

  expect(response.body.error).toMatchObject({ code: 'validation_failed', details: { fields: [{ field }] } });
});

it.each([
  ['/trucks', 'plant_id', otherCompany.plant.id],
  ['/trucks', 'default_driver_id', otherCompany.driver.id],
  ['/sites', 'customer_id', otherCompany.customer.id],
])("%s answers another company's %s with 404", async (path, field, id) => {
  const response = await admin.post(path, buildInput(path, { [field]: id }));

  expect(response.status).toBe(404);
});

it.each([
  ['/trucks', 'plate', 'mx-204'],
  ['/mix-designs', 'code', 'c30/37'],
  ['/test-standards', 'code', 'astm c39'],
])('%s refuses a %s that differs from a stored one only in case', async (path, field, value) => {
  const response = await admin.post(path, buildInput(path, { [field]: value }));

  expect(response.body.error).toMatchObject({ code: 'duplicate_record', details: { fields: [{ field }] } });
});

describe('with an assigned load', async () => {
  const company = await createCompanyFixture(server);
  await createAssignedLoad(company);

  it.each([
    ['/plants', company.plant],
    ['/trucks', company.truck],
    ['/customers', company.customer],
    ['/sites', company.site],
    ['/mix-designs', company.mix],
  ])('%s refuses to delete the referenced record', async (path, record) => {
    const response = await company.admin.delete(`${path}/${record.id}`);

    expect(response.body.error.code).toBe('record_in_use');
  });

  it.each([
    ['/plants', company.plant],
    ['/sites', company.site],
  ])('%s tells the driver to refetch when the pin moves', async (path, record) => {
    const driverSocket = await connectSocket(company.driver);

    await company.admin.patch(`${path}/${record.id}`, PIN);

    expect(await driverSocket.waitForEvent('dispatch:update')).toEqual({ order_id: null });
  });
});

describe('test standards', () => {
  it('gives a new company the ASTM and EN defaults', async () => {
    const newCompany = await createCompanyFixture(server);

    const { items } = await getBody(newCompany.admin.get('/test-standards'));

    expect(items).toMatchObject([
      { code: 'ASTM C39', specimen: 'cylinder', ages_days: [7, 28] },
      { code: 'EN 12390-3', specimen: 'cube', ages_days: [7, 28] },
    ]);
  });

  it('stores the ages ascending and without repeats', async () => {
    const response = await admin.post('/test-standards', buildInput('/test-standards', { ages_days: [28, 7, 100, 7] }));

    expect(response.body.ages_days).toEqual([7, 28, 100]);
  });
});
