import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { createApiClient, getBody } from './support/api-client.ts';
import { createCompanyFixture, createFirstAdmin, generateEmail } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';

const server = await startServerForFile();
const anonymous = createApiClient(server.url);

function postLogin({ email, password }) {
  return anonymous.post('/auth/login', { email, password });
}

function postRefresh({ refresh_token }) {
  return anonymous.post('/auth/refresh', { refresh_token });
}

describe('sign-in', () => {
  it('ignores the case of the email and spaces around it', async () => {
    const { email, password } = await createFirstAdmin(server);

    const response = await postLogin({ email: ` ${email.toUpperCase()} `, password });

    expect(response.status).toBe(200);
  });

  it('responds the same to a wrong password and an unknown email', async () => {
    const { email } = await createFirstAdmin(server);

    const wrongPassword = await postLogin({ email, password: 'wrong' });
    const unknownEmail = await postLogin({ email: generateEmail(), password: 'wrong' });

    expect(wrongPassword.body.error.code).toBe('invalid_credentials');
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('refuses the correct password after ten failures', async () => {
    const { email, password } = await createFirstAdmin(server);
    await Promise.all(Array.from({ length: 10 }, () => postLogin({ email, password: 'wrong' })));

    const response = await postLogin({ email, password });

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('gives a deactivated user no company access', async () => {
    const { admin, driver } = await createCompanyFixture(server);
    await admin.patch(`/users/${driver.id}`, { active: false });

    const response = await postLogin(driver);

    expect(response.body.error).toMatchObject({ code: 'no_company_access', message: 'No company access' });
  });
});

describe('refresh tokens', () => {
  it('keeps a token valid while no successor has been used', async () => {
    const admin = await createFirstAdmin(server);
    await postRefresh(admin);

    expect((await postRefresh(admin)).status).toBe(200);
  });

  it('revokes a token when its successor is used', async () => {
    const admin = await createFirstAdmin(server);
    await postRefresh(await getBody(postRefresh(admin)));

    expect((await postRefresh(admin)).body.error.code).toBe('invalid_token');
  });

  it('revokes a token when its sibling is used', async () => {
    const admin = await createFirstAdmin(server);
    const unusedSibling = await getBody(postRefresh(admin));
    await postRefresh(await getBody(postRefresh(admin)));

    expect((await postRefresh(unusedSibling)).body.error.code).toBe('invalid_token');
  });

  it('refuses a token after 60 days', async () => {
    const admin = await createFirstAdmin(server);
    server.clock.setNow(addMinutes(server.clock.getNow(), 60 * 24 * 60));

    expect((await postRefresh(admin)).body.error.code).toBe('invalid_token');
  });

  it("answers a deactivated user's token with no_company_access", async () => {
    const { admin, driver } = await createCompanyFixture(server);
    await admin.patch(`/users/${driver.id}`, { active: false });

    expect((await postRefresh(driver)).body.error.code).toBe('no_company_access');
  });

  it('revokes the whole session at sign-out', async () => {
    const admin = await createFirstAdmin(server);
    await anonymous.post('/auth/logout', await getBody(postRefresh(admin)));

    expect((await postRefresh(admin)).body.error.code).toBe('invalid_token');
  });

  it("keeps the user's other sessions at sign-out", async () => {
    const admin = await createFirstAdmin(server);
    await anonymous.post('/auth/logout', await getBody(postLogin(admin)));

    expect((await postRefresh(admin)).status).toBe(200);
  });
});
