import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient, getBody } from './support/api-client.ts';
import { createFirstAdmin, generateEmail } from './support/company-fixture.ts';
import { createTemporaryDatabase } from './support/databases.ts';
import { startServerForFile } from './support/file-server.ts';

const ENTRY_POINT = fileURLToPath(new URL('../src/create-admin.ts', import.meta.url));

const server = await startServerForFile();

/** Resolves to the last line of the output. */
async function runCreateAdmin(email, { DATABASE_URL = server.context.config.DATABASE_URL, flags = [] } = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', ENTRY_POINT, '--email', email, ...flags],
    {
      env: { DATABASE_URL },
    },
  );
  return stdout.trimEnd().split('\n').at(-1);
}

it('migrates an empty database and prints a code', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  expect(await runCreateAdmin(generateEmail(), { DATABASE_URL: database.url })).toMatch(/^\w{4}-\w{4}-\w{4}$/);
});

it('invites an admin who has no company', async () => {
  const email = generateEmail();

  const code = await runCreateAdmin(email);

  const invitation = await getBody(createApiClient(server.url).post('/auth/preview-invitation', { code }));
  expect(invitation).toMatchObject({ email, role: 'admin', company_name: null });
});

it('fails for the email of a user who has joined', async () => {
  const { email } = await createFirstAdmin(server);

  await expect(runCreateAdmin(email)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already exists'),
  });
});

it("prints a code that resets an admin's password", async () => {
  const { email } = await createFirstAdmin(server);

  const code = await runCreateAdmin(email, { flags: ['--reset-password'] });

  const response = await createApiClient(server.url).post('/auth/reset-password', { code, password: 'a new password' });
  expect(response.status).toBe(200);
});

it('prints the usage for an invalid email', async () => {
  await expect(runCreateAdmin('nobody')).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Usage:') });
});
