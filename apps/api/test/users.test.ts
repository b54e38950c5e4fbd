import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createUser, generateEmail } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad } from './support/order-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

describe('inviting a user', () => {
  it('links a customer user to the customer account', async () => {
    const { admin, customer } = await createCompanyFixture(server);

    const response = await admin.post('/users', { email: generateEmail(), role: 'customer', customer_id: customer.id });

    expect(response.body).toMatchObject({ customer_id: customer.id, customer_name: customer.name, joined_at: null });
  });

  it('requires a customer account for the customer role', async () => {
    const { admin } = await createCompanyFixture(server);

    const response = await admin.post('/users', { email: generateEmail(), role: 'customer' });

    expect(response.body.error.details.fields[0].field).toBe('customer_id');
  });

  it("refuses another company's customer account", async () => {
    const { admin } = await createCompanyFixture(server);
    const { customer } = await createCompanyFixture(server);

    const response = await admin.post('/users', { email: generateEmail(), role: 'customer', customer_id: customer.id });

    expect(response.status).toBe(404);
  });

  it('refuses an existing email in another case', async () => {
    const { admin, driver } = await createCompanyFixture(server);

    const response = await admin.post('/users', { email: driver.email.toUpperCase(), role: 'driver' });

    expect(response.body.error).toMatchObject({ code: 'duplicate_record', details: { fields: [{ field: 'email' }] } });
  });
});

describe('changing a user', () => {
  it('applies a new role to the next request', async () => {
    const { admin, dispatcher } = await createCompanyFixture(server);

    await admin.patch(`/users/${dispatcher.id}`, { role: 'driver' });

    expect((await dispatcher.get('/users')).body.error.code).toBe('forbidden');
  });

  it('removes the customer link along with the customer role', async () => {
    const { admin, customerUser } = await createCompanyFixture(server);

    const response = await admin.patch(`/users/${customerUser.id}`, { role: 'manager' });

    expect(response.body.customer_id).toBeNull();
  });

  it('applies a deactivation to the next request', async () => {
    const { admin, dispatcher } = await createCompanyFixture(server);

    await admin.patch(`/users/${dispatcher.id}`, { active: false });

    expect((await dispatcher.get('/me')).body.error.code).toBe('no_company_access');
  });

  it('restores access on reactivation', async () => {
    const { admin, dispatcher } = await createCompanyFixture(server);
    await admin.patch(`/users/${dispatcher.id}`, { active: false });

    await admin.patch(`/users/${dispatcher.id}`, { active: true });

    expect((await dispatcher.get('/me')).status).toBe(200);
  });

  it("sends nothing to a deactivated user's socket", async () => {
    const fixture = await createCompanyFixture(server);
    const manager = await createUser(fixture.admin, 'manager');
    const { socket } = await connectSocket(manager);
    const eventNames = [];
    socket.onAny((name) => eventNames.push(name));
    const disconnection = new Promise((resolve) => socket.on('disconnect', resolve));

    await fixture.admin.patch(`/users/${manager.id}`, { active: false });
    await createAssignedLoad(fixture);

    await disconnection;
    expect(eventNames).toEqual([]);
  });

  it("refuses a deactivated user's new socket", async () => {
    const { admin, dispatcher } = await createCompanyFixture(server);
    await admin.patch(`/users/${dispatcher.id}`, { active: false });

    await expect(connectSocket(dispatcher)).rejects.toThrow('no_company_access');
  });

  it('lets users change their own name and nothing else', async () => {
    const { driver } = await createCompanyFixture(server);

    const response = await driver.patch('/me', { name: 'Dario Rossi', role: 'admin' });

    expect(response.body).toMatchObject({ name: 'Dario Rossi', role: 'driver' });
  });
});

describe('the last admin', () => {
  it.each([
    ['deactivated', 'patch', { active: false }],
    ['demoted', 'patch', { role: 'manager' }],
    ['deleted', 'delete', undefined],
  ])('cannot be %s', async (_outcome, method, body) => {
    const { admin } = await createCompanyFixture(server);

    const response = await admin[method](`/users/${admin.id}`, body);

    expect(response.body.error.details.reason).toBe('last_admin');
  });

  it('is not replaced by an admin who has only been invited', async () => {
    const { admin } = await createCompanyFixture(server);
    await getBody(admin.post('/users', { email: generateEmail(), role: 'admin' }));

    const response = await admin.patch(`/users/${admin.id}`, { active: false });

    expect(response.body.error.details.reason).toBe('last_admin');
  });

  it('remains when two admins demote themselves concurrently', async () => {
    const { admin } = await createCompanyFixture(server);
    const admins = [admin, await createUser(admin, 'admin')];

    const responses = await Promise.all(admins.map((user) => user.patch(`/users/${user.id}`, { role: 'manager' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('deleting a user', () => {
  it('ends the access of a user whom no record references', async () => {
    const { admin, dispatcher } = await createCompanyFixture(server);

    await getBody(admin.delete(`/users/${dispatcher.id}`));

    expect((await dispatcher.get('/me')).body.error.code).toBe('no_company_access');
  });

  it('is refused for a user who created an order', async () => {
    const fixture = await createCompanyFixture(server);
    await createAssignedLoad(fixture);

    const response = await fixture.admin.delete(`/users/${fixture.dispatcher.id}`);

    expect(response.body.error.code).toBe('record_in_use');
  });
});

describe.each([
  ['patch', ''],
  ['delete', ''],
  ['post', '/invitation'],
  ['post', '/password-reset'],
])('%s /users/:id%s', (method, suffix) => {
  it('is forbidden to a dispatcher', async () => {
    const { dispatcher, driver } = await createCompanyFixture(server);

    expect((await dispatcher[method](`/users/${driver.id}${suffix}`, {})).status).toBe(403);
  });

  it("does not find another company's user", async () => {
    const { admin } = await createCompanyFixture(server);
    const { driver } = await createCompanyFixture(server);

    expect((await admin[method](`/users/${driver.id}${suffix}`, {})).status).toBe(404);
  });
});

it("does not return another company's user", async () => {
  const { admin } = await createCompanyFixture(server);
  const { driver } = await createCompanyFixture(server);

  expect((await admin.get(`/users/${driver.id}`)).status).toBe(404);
});
