import { addMinutes } from '@pourpace/shared/rules/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient, getBody } from './support/api-client.ts';
import { createCompanyFixture, generateEmail } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';

const server = await startServerForFile();
const anonymous = createApiClient(server.url);
const { admin, driver } = await createCompanyFixture(server);

// Wrong codes are counted by client address, which all tests share.
beforeEach(async () => {
  await server.context.pool.query('delete from rate_limits');
});

function inviteDriver(values = {}) {
  return getBody(admin.post('/users', { email: generateEmail(), role: 'driver', ...values }));
}

function postAcceptance(code, password = 'a new password') {
  return anonymous.post('/auth/accept-invitation', { code, name: 'Nora New', password });
}

describe('accepting an invitation', () => {
  it('sets the password for later sign-ins', async () => {
    const { email, invitation_code } = await inviteDriver();

    await postAcceptance(invitation_code, 'my own password');

    expect((await anonymous.post('/auth/login', { email, password: 'my own password' })).status).toBe(200);
  });

  it('ignores the case and separators of a typed code', async () => {
    const { invitation_code } = await inviteDriver();

    const response = await postAcceptance(invitation_code.toLowerCase().replaceAll('-', ' '));

    expect(response.status).toBe(200);
  });

  it('refuses a used code', async () => {
    const { invitation_code } = await inviteDriver();
    await postAcceptance(invitation_code);

    const response = await postAcceptance(invitation_code);

    expect(response.body.error.details.reason).toBe('code_invalid');
  });

  it('accepts one of several concurrent uses of a code', async () => {
    const { invitation_code } = await inviteDriver();

    const responses = await Promise.all([1, 2, 3].map(() => postAcceptance(invitation_code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('refuses a code after seven days', async () => {
    const { invitation_code } = await inviteDriver();
    server.clock.setNow(addMinutes(server.clock.getNow(), 7 * 24 * 60));

    const response = await postAcceptance(invitation_code);

    expect(response.body.error.details.reason).toBe('code_invalid');
  });

  it('refuses the correct code after ten guesses', async () => {
    const { invitation_code } = await inviteDriver();
    await Promise.all(Array.from({ length: 10 }, (_, index) => postAcceptance(`AAAA-AAAA-AAA${index}`)));

    const response = await postAcceptance(invitation_code);

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('gives a deactivated user no company access', async () => {
    const { id, invitation_code } = await inviteDriver();
    await admin.patch(`/users/${id}`, { active: false });

    const response = await postAcceptance(invitation_code);

    expect(response.body.error.code).toBe('no_company_access');
  });

  it('names a password that is too short', async () => {
    const { invitation_code } = await inviteDriver();

    const response = await postAcceptance(invitation_code, 'short');

    expect(response.body.error.details.fields[0].field).toBe('password');
  });

  it('previews the company, role and email', async () => {
    const { email, invitation_code } = await inviteDriver({ name: 'Nora New' });

    const response = await anonymous.post('/auth/preview-invitation', { code: invitation_code });

    expect(response.body).toEqual({ email, name: 'Nora New', role: 'driver', company_name: 'Northgate Concrete' });
  });
});

describe('resending an invitation', () => {
  it('returns a valid code', async () => {
    const { id } = await inviteDriver();

    const { invitation_code } = await getBody(admin.post(`/users/${id}/invitation`));

    expect((await postAcceptance(invitation_code)).status).toBe(200);
  });

  it('revokes the earlier code', async () => {
    const { id, invitation_code } = await inviteDriver();

    await admin.post(`/users/${id}/invitation`);

    expect((await postAcceptance(invitation_code)).status).toBe(401);
  });

  it('is refused for a user who has joined', async () => {
    const response = await admin.post(`/users/${driver.id}/invitation`);

    expect(response.body.error.details.reason).toBe('user_not_invited');
  });
});

describe('the page behind a mailed link', () => {
  it.each(['invitation', 'reset-password'])('opens the app at %s with the code', async (path) => {
    const response = await anonymous.get(`/open/${path}?code=7KQ2-M9XD-4TWB`);

    expect(response.text).toContain(`href="pourpace://${path}?code=7KQ2-M9XD-4TWB"`);
  });

  it('does not repeat a malformed code', async () => {
    const response = await anonymous.get('/open/invitation?code=<b>7KQ2</b>');

    expect(response.status).toBe(400);
    expect(response.text).not.toContain('7KQ2');
  });
});

describe('a server without a mailer', () => {
  it('reports its features without a token', async () => {
    expect((await anonymous.get('/features')).body).toEqual({ mail: false, sso: false, geocoding: true });
  });

  it('refuses to mail a reset code', async () => {
    const response = await anonymous.post('/auth/forgot-password', { email: driver.email });

    expect(response.body.error.details.reason).toBe('mail_not_configured');
  });
});
