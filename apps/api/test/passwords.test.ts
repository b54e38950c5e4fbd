import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { createApiClient, getBody } from './support/api-client.ts';
import { createCompanyFixture, createFirstAdmin, generateEmail } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { startMailServerForFile } from './support/mail-server.ts';
import { connectSocket } from './support/sockets.ts';

const NEW_PASSWORD = 'a brand new password';

const mailServer = await startMailServerForFile();
const server = await startServerForFile({ mailer: mailServer.mailer });
const anonymous = createApiClient(server.url);

async function requestResetCode({ email }) {
  await getBody(anonymous.post('/auth/forgot-password', { email }));
  return (await mailServer.waitForMail(email, 'Reset your Pourpace password')).code;
}

function postReset(code) {
  return anonymous.post('/auth/reset-password', { code, password: NEW_PASSWORD });
}

function putPassword(user, current_password = user.password) {
  return user.put('/me/password', { current_password, new_password: NEW_PASSWORD, refresh_token: user.refresh_token });
}

async function startOtherSession({ email, password }) {
  const tokens = await getBody(anonymous.post('/auth/login', { email, password }));
  return { ...createApiClient(server.url, tokens.access_token), ...tokens };
}

describe.each([
  ['a password reset', async (user) => postReset(await requestResetCode(user))],
  ['a password change', putPassword],
])('%s', (_name, replacePassword) => {
  it('lets the user sign in with the new password', async () => {
    const user = await createFirstAdmin(server);

    await replacePassword(user);

    expect((await anonymous.post('/auth/login', { email: user.email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('invalidates the old password', async () => {
    const user = await createFirstAdmin(server);

    await replacePassword(user);

    expect((await anonymous.post('/auth/login', { email: user.email, password: user.password })).status).toBe(401);
  });

  it("revokes another session's access token", async () => {
    const user = await createFirstAdmin(server);
    const otherSession = await startOtherSession(user);

    await replacePassword(user);

    expect((await otherSession.get('/me')).body.error.code).toBe('invalid_token');
  });

  it("revokes another session's refresh token", async () => {
    const user = await createFirstAdmin(server);
    const { refresh_token } = await startOtherSession(user);

    await replacePassword(user);

    expect((await anonymous.post('/auth/refresh', { refresh_token })).body.error.code).toBe('invalid_token');
  });

  it("disconnects another session's socket", async () => {
    const user = await createFirstAdmin(server);
    const { socket } = await connectSocket(await startOtherSession(user));
    const disconnectReason = new Promise((resolve) => socket.on('disconnect', resolve));

    await replacePassword(user);

    expect(await disconnectReason).toBe('io server disconnect');
  });
});

describe('a reset code', () => {
  it('starts a session', async () => {
    const user = await createFirstAdmin(server);

    const { access_token } = await getBody(postReset(await requestResetCode(user)));

    expect((await createApiClient(server.url, access_token).get('/me')).body.id).toBe(user.id);
  });

  it('works once', async () => {
    const code = await requestResetCode(await createFirstAdmin(server));
    await postReset(code);

    expect((await postReset(code)).body.error.details.reason).toBe('code_invalid');
  });

  it('expires after an hour', async () => {
    const code = await requestResetCode(await createFirstAdmin(server));
    server.clock.setNow(addMinutes(server.clock.getNow(), 60));

    expect((await postReset(code)).body.error.details.reason).toBe('code_invalid');
  });

  it('cannot be replaced by an invitation code', async () => {
    const invitationCode = await server.inviteFirstAdmin(generateEmail());

    expect((await postReset(invitationCode)).body.error.details.reason).toBe('code_invalid');
  });

  it('is revoked by a password change', async () => {
    const user = await createFirstAdmin(server);
    const code = await requestResetCode(user);

    await putPassword(user);

    expect((await postReset(code)).body.error.details.reason).toBe('code_invalid');
  });

  it('can be issued by an admin', async () => {
    const { admin, driver } = await createCompanyFixture(server);

    const { reset_code } = await getBody(admin.post(`/users/${driver.id}/password-reset`));

    expect((await postReset(reset_code)).status).toBe(200);
  });
});

describe('requesting a reset code', () => {
  it('succeeds for an unknown email', async () => {
    expect((await anonymous.post('/auth/forgot-password', { email: generateEmail() })).status).toBe(204);
  });

  it('is rate limited per email', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 10 }, () => anonymous.post('/auth/forgot-password', { email })));

    expect((await anonymous.post('/auth/forgot-password', { email })).body.error.code).toBe('rate_limited');
  });
});

describe('changing the password', () => {
  it("keeps the caller's session", async () => {
    const user = await createFirstAdmin(server);

    await putPassword(user);

    expect((await anonymous.post('/auth/refresh', { refresh_token: user.refresh_token })).status).toBe(200);
  });

  it('names a wrong current password', async () => {
    const user = await createFirstAdmin(server);

    const response = await putPassword(user, 'not the password');

    expect(response.status).toBe(400);
    expect(response.body.error.details.fields[0].field).toBe('current_password');
  });
});
