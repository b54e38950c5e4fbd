import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { createApiClient, getBody } from './support/api-client.ts';
import { createCompanyFixture, generateEmail } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { startMailServerForFile } from './support/mail-server.ts';

const logLines = [];
const mailServer = await startMailServerForFile();
const server = await startServerForFile({
  mailer: mailServer.mailer,
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  environment: { PUBLIC_URL: 'https://pourpace.example.test/api/' },
});
const anonymous = createApiClient(server.url);
const { admin } = await createCompanyFixture(server);

function inviteDriver() {
  return getBody(admin.post('/users', { email: generateEmail(), role: 'driver' }));
}

async function listMailJobs() {
  const { rows } = await server.context.pool.query(
    "select last_error from graphile_worker.jobs where task_identifier = 'send_account_mail'",
  );
  return rows;
}

function waitForEmptyMailQueue() {
  return vi.waitUntil(async () => (await listMailJobs()).length === 0, { timeout: 40_000 });
}

/** Resolves once the first attempt to send the invitation has failed. The mail server is then still down. */
async function inviteDuringOutage() {
  await waitForEmptyMailQueue();
  await mailServer.stop();
  const invitedUser = await inviteDriver();
  await vi.waitUntil(async () => (await listMailJobs()).some((job) => job.last_error), { timeout: 20_000 });
  return invitedUser;
}

describe('the invitation mail', () => {
  it('carries the code that the admin sees', async () => {
    const { email, invitation_code } = await inviteDriver();

    expect((await mailServer.waitForMail(email)).code).toBe(invitation_code);
  });

  it('names the company in its subject', async () => {
    const { email } = await inviteDriver();

    expect((await mailServer.waitForMail(email)).text).toContain('Subject: Join Northgate Concrete on Pourpace');
  });

  it('links to a page under PUBLIC_URL', async () => {
    const { email, invitation_code } = await inviteDriver();

    const { text } = await mailServer.waitForMail(email);

    expect(text).toContain(`https://pourpace.example.test/api/open/invitation?code=${invitation_code}`);
  });

  it('is sent when a mail server that was down returns', async () => {
    const { email, invitation_code } = await inviteDuringOutage();

    await mailServer.restart();

    expect((await mailServer.waitForMail(email)).code).toBe(invitation_code);
  });

  it('carries only the newest code after a resend during an outage', async () => {
    const { id, email } = await inviteDuringOutage();
    const { invitation_code } = await getBody(admin.post(`/users/${id}/invitation`));

    await mailServer.restart();
    await waitForEmptyMailQueue();

    expect(mailServer.getMails(email).map((mail) => mail.code)).toEqual([invitation_code]);
  });
});

it('logs no code, password or token', async () => {
  const password = 'a private password';
  const { email, invitation_code: code } = await inviteDuringOutage();
  await mailServer.restart();

  await anonymous.get(`/open/invitation?code=${code}`);
  const tokens = await getBody(anonymous.post('/auth/accept-invitation', { code, name: 'Nora New', password }));
  await createApiClient(server.url, tokens.access_token).get('/me');
  await anonymous.post('/auth/refresh', tokens);
  await anonymous.post('/auth/login', { email, password });

  await vi.waitUntil(() => logLines.join('').includes('/auth/login'));
  const secrets = [code, password, tokens.access_token, tokens.refresh_token];
  expect(secrets.filter((secret) => logLines.join('').includes(secret))).toEqual([]);
});
