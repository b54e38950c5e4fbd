import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@pourpace/shared/schemas/imports';
import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createFirstAdmin, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';

const HEADER = 'name,tax_id,phone,email,site_name,site_address,site_lat,site_lng';
const SCHOOL_ROW = 'Elm Homes,GB 123,0161 496,office@example.test,Elm School,1 Elm Road,53.41,-2.21';

const server = await startServerForFile();

async function createAdminOfEmptyCompany() {
  const admin = await createFirstAdmin(server);
  await getBody(admin.post('/company', { name: 'Northgate', country: 'GB', timezone: 'UTC', volume_unit: 'm3' }));
  return admin;
}

function postFile(user, content, query = '') {
  return user.post(`/imports/customers${query}`).type('text/csv').send(Buffer.from(content));
}

function importRows(user, rows, query?) {
  return getBody(postFile(user, [HEADER, ...rows].join('\n'), query));
}

/** Each stored customer's name, followed by the names of its sites. */
async function fetchStoredNames(user) {
  const customers = await getBody(user.get('/customers'));
  const sites = await getBody(user.get('/sites'));
  return customers.items.map(({ id, name }) => [
    name,
    ...sites.items.filter((site) => site.customer_id === id).map((site) => site.name),
  ]);
}

it("stores a row's customer and site", async () => {
  const admin = await createAdminOfEmptyCompany();

  await importRows(admin, [SCHOOL_ROW]);

  const [customer] = (await admin.get('/customers')).body.items;
  expect(customer).toMatchObject({
    name: 'Elm Homes',
    tax_id: 'GB 123',
    phone: '0161 496',
    email: 'office@example.test',
  });
  expect((await admin.get('/sites')).body.items).toMatchObject([
    { customer_id: customer.id, name: 'Elm School', address: '1 Elm Road', lat: 53.41, lng: -2.21, active: true },
  ]);
});

it('stores nothing in a dry run', async () => {
  const admin = await createAdminOfEmptyCompany();

  const { items } = await importRows(admin, [SCHOOL_ROW], '?dry_run=true');

  expect(items).toMatchObject([{ name: 'Elm Homes', adds_customer: true, adds_site: true }]);
  expect(await fetchStoredNames(admin)).toEqual([]);
});

it('stores nothing if one row has an error', async () => {
  const admin = await createAdminOfEmptyCompany();

  const { errors } = await importRows(admin, [SCHOOL_ROW, 'Oak Homes,,,office']);

  expect(errors).toMatchObject([{ row: 3, field: 'email', value: 'office' }]);
  expect(await fetchStoredNames(admin)).toEqual([]);
});

describe('duplicates', () => {
  it('adds nothing on a second import', async () => {
    const admin = await createAdminOfEmptyCompany();
    await importRows(admin, [SCHOOL_ROW, 'Oak Homes']);

    await importRows(admin, [SCHOOL_ROW, 'Oak Homes']);

    expect(await fetchStoredNames(admin)).toEqual([['Elm Homes', 'Elm School'], ['Oak Homes']]);
  });

  it('adds each record once when imports run concurrently', async () => {
    const admin = await createAdminOfEmptyCompany();

    await Promise.all(Array.from({ length: 8 }, () => importRows(admin, [SCHOOL_ROW])));

    expect(await fetchStoredNames(admin)).toEqual([['Elm Homes', 'Elm School']]);
  });

  it('gives one customer the sites of all its rows', async () => {
    const admin = await createAdminOfEmptyCompany();

    await importRows(admin, [SCHOOL_ROW, 'ELM  HOMES,,,,Elm Yard,,53.42,-2.22']);

    expect(await fetchStoredNames(admin)).toEqual([['Elm Homes', 'Elm School', 'Elm Yard']]);
  });

  it("takes a new customer's missing details from a later row", async () => {
    const admin = await createAdminOfEmptyCompany();

    await importRows(admin, ['Elm Homes', SCHOOL_ROW]);

    expect((await admin.get('/customers')).body.items).toMatchObject([{ tax_id: 'GB 123', phone: '0161 496' }]);
  });

  it('matches a renamed customer by its tax ID', async () => {
    const admin = await createAdminOfEmptyCompany();
    await admin.post('/customers', { name: 'Elm Group', tax_id: 'gb-123' });

    await importRows(admin, [SCHOOL_ROW]);

    expect(await fetchStoredNames(admin)).toEqual([['Elm Group', 'Elm School']]);
  });

  it('leaves a matched customer unchanged', async () => {
    const admin = await createAdminOfEmptyCompany();
    const customer = await getBody(admin.post('/customers', { name: 'Elm Homes', phone: '0161 000', active: false }));

    await importRows(admin, [SCHOOL_ROW]);

    expect((await admin.get('/customers')).body.items).toEqual([customer]);
  });

  it("does not match another company's customer", async () => {
    await importRows(await createAdminOfEmptyCompany(), [SCHOOL_ROW]);

    const { items } = await importRows(await createAdminOfEmptyCompany(), [SCHOOL_ROW]);

    expect(items).toMatchObject([{ adds_customer: true }]);
  });

  it.each([
    ['one name and different tax IDs', ['Elm Homes,GB 123', 'Elm Homes,GB 456']],
    ['one placeholder as their tax ID', ['Elm Homes,n/a', 'Oak Homes,n/a']],
  ])('keeps apart customers with %s', async (_description, rows) => {
    const admin = await createAdminOfEmptyCompany();

    await importRows(admin, rows);

    expect(await fetchStoredNames(admin)).toHaveLength(2);
  });

  it.each([
    ['tax_id_conflict', [SCHOOL_ROW, 'Oak Homes,GB123']],
    ['site_conflict', [SCHOOL_ROW, SCHOOL_ROW.replace('53.41', '54.41')]],
    ['customer_ambiguous', ['Elm Homes,GB 123', 'Elm Homes,GB 456', 'Elm Homes,,,,Elm Yard,,53.42,-2.22']],
  ])('reports %s instead of merging rows', async (reason, rows) => {
    const { errors } = await importRows(await createAdminOfEmptyCompany(), rows);

    expect(errors).toMatchObject([{ row: rows.length + 1, reason }]);
  });
});

describe('limits and refusals', async () => {
  const { admin, dispatcher } = await createCompanyFixture(server);

  it.each([
    ['an empty file', 'import_header_missing', ''],
    ['a file without a header', 'import_header_missing', SCHOOL_ROW],
    ['a workbook', 'import_header_missing', Buffer.from('504b0304140006000800ffd8a1', 'hex')],
    ['a header without rows', 'import_rows_missing', HEADER],
    ['a repeated column', 'import_column_repeated', 'name,phone,Phone\nElm Homes,1,2'],
  ])('answers %s with %s', async (_description, reason, content) => {
    const response = await postFile(dispatcher, content);

    expect(response.body.error).toMatchObject({ code: 'validation_failed', details: { reason } });
  });

  it('answers a JSON body with 400', async () => {
    expect((await dispatcher.post('/imports/customers', { name: 'Elm Homes' })).status).toBe(400);
  });

  it('accepts the maximum row count, not counting empty rows', async () => {
    const response = await postFile(dispatcher, `name\n${'a\n\n'.repeat(MAX_IMPORT_ROW_COUNT)}`, '?dry_run=true');

    expect(response.body.items).toHaveLength(MAX_IMPORT_ROW_COUNT);
  });

  it('refuses one row more than the maximum', async () => {
    const response = await postFile(dispatcher, `name\n${'a\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`);

    expect(response.body.error).toMatchObject({
      code: 'payload_too_large',
      details: { reason: 'import_too_many_rows' },
    });
  });

  it('accepts a million empty rows at the end', async () => {
    const response = await postFile(dispatcher, `name;phone\nElm Homes;\n${';\n'.repeat(1_000_000)}`, '?dry_run=true');

    expect(response.body.items).toHaveLength(1);
  });

  it('refuses a row below line 200,000', async () => {
    const response = await postFile(dispatcher, `name${'\n'.repeat(200_000)}Elm Homes`);

    expect(response.body.error.details.reason).toBe('import_too_many_rows');
  });

  it('refuses one byte more than the maximum', async () => {
    const response = await postFile(dispatcher, 'a'.repeat(MAX_IMPORT_BYTES + 1));

    expect(response.body.error).toMatchObject({
      code: 'payload_too_large',
      details: { limit_bytes: MAX_IMPORT_BYTES },
    });
  });

  it('counts all errors and lists the first 200', async () => {
    const { errors, error_count } = await importRows(dispatcher, Array(250).fill('Oak Homes,,,office'));

    expect([errors.length, error_count]).toEqual([200, 250]);
  });

  it('refuses a manager', async () => {
    const response = await postFile(await createUser(admin, 'manager'), `${HEADER}\n${SCHOOL_ROW}`);

    expect(response.status).toBe(403);
  });
});
