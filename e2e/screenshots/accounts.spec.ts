import { expect } from '@playwright/test';
import { getBody } from '../../apps/api/test/support/api-client.ts';
import {
  createCompanyFixture,
  createFirstAdmin,
  createUser,
  generateEmail,
} from '../../apps/api/test/support/company-fixture.ts';
import { fillField, openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/sign-on-fixtures.ts';

const LONG_COMPANY_NAME = 'Greater Manchester Aggregates and Ready-Mixed Concrete Partnership';
const LONG_USER_NAME = 'Maximiliana Wolfeschlegelstein-Hausenberger de la Cruz';

async function openUsers(page) {
  await openMenuItem(page, 'Setup');
  await tapButton(page, /^Users/);
}

test('signing in and resetting a password', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText('Use company sign-on')).toBeVisible();
  await saveScreenshot(page, 'sign-in');
  await fillField(page, 'Email', 'nora@example.test');
  await fillField(page, 'Password', 'a wrong password');
  await tapButton(page, 'Sign in');
  await saveScreenshot(page, 'sign-in-refused');
  await tapButton(page, 'Forgot password?');
  await saveScreenshot(page, 'forgot-password');
  await tapButton(page, 'Send reset code');
  await saveScreenshot(page, 'reset-password');
});

test('joining a company and losing access, with long names', async ({ openApp, server }) => {
  const { admin } = await createCompanyFixture(server, { name: LONG_COMPANY_NAME });
  const email = `maximiliana.wolfeschlegelstein.${generateEmail()}`;
  const user = await getBody(admin.post('/users', { email, role: 'driver', name: LONG_USER_NAME }));
  const page = await openApp();
  await page.goto(`${server.url}/open/invitation?code=${user.invitation_code}`);
  await saveScreenshot(page, 'invitation-link-page');
  await page.goto(`${process.env.PREVIEW_URL}/invitation?code=${user.invitation_code}`);
  await expect(page.getByText('Welcome to Pourpace')).toBeVisible();
  await saveScreenshot(page, 'invitation-code');
  await tapButton(page, 'Continue');
  await fillField(page, 'New password', 'my own password');
  await saveScreenshot(page, 'invitation-account');
  await tapButton(page, 'Create account');
  await openMenuItem(page, 'Account');
  await saveScreenshot(page, 'account-long-names');
  await admin.patch(`/users/${user.id}`, { active: false });
  await expect(page.getByText('No company access')).toBeVisible();
  await saveScreenshot(page, 'no-company-access');
});

test('setting up a new company', async ({ openApp, server }) => {
  const page = await openApp(await createFirstAdmin(server));
  await tapButton(page, 'Country');
  await fillField(page, 'Search', 'united');
  await saveScreenshot(page, 'company-setup-country');
  await tapButton(page, 'United Kingdom');
  await fillField(page, 'Company name', 'Pennine Ready Mix');
  await saveScreenshot(page, 'company-setup');
  await tapButton(page, 'Create company');
  await tapButton(page, 'Back');
  await tapButton(page, 'Invite a driver');
  await fillField(page, 'Name', 'Nora Newton');
  await fillField(page, 'Email', 'nora.newton@pennine.test');
  await saveScreenshot(page, 'invite-user');
  await tapButton(page, 'Role');
  await saveScreenshot(page, 'invite-user-roles');
  await tapButton(page, 'Close');
  await tapButton(page, 'Create invitation');
  await saveScreenshot(page, 'invite-user-code');
  await tapButton(page, 'Done');
  await saveScreenshot(page, 'setup-checklist');
});

test('administering a running company', async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.admin);
  await openMenuItem(page, 'Setup');
  await saveScreenshot(page, 'setup');
  await tapButton(page, /^Company settings/);
  await saveScreenshot(page, 'company-settings');
  await tapButton(page, 'Back');
  await tapButton(page, /^Users/);
  await saveScreenshot(page, 'users');
  await fillField(page, 'Search by name or email', 'harbor');
  await tapButton(page, /Sam Whitfield/);
  await saveScreenshot(page, 'user-editor');
});

test("a user's own account", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.dispatcher);
  await openMenuItem(page, 'Account');
  await saveScreenshot(page, 'account');
  await tapButton(page, /^Change name/);
  await saveScreenshot(page, 'change-name');
  await tapButton(page, 'Back');
  await tapButton(page, /^Change password/);
  await fillField(page, 'Current password', 'a wrong password');
  await fillField(page, 'New password', 'another password');
  await tapButton(page, 'Save');
  await saveScreenshot(page, 'change-password-refused');
});

test('users who are invited, deactivated or in use', async ({ openApp, server }) => {
  const { admin } = await createCompanyFixture(server);
  await admin.post('/users', { email: generateEmail(), role: 'quality', name: LONG_USER_NAME });
  await admin.patch(`/users/${(await createUser(admin, 'driver', { name: 'Ben Former' })).id}`, { active: false });
  const page = await openApp(admin);
  await openUsers(page);
  await saveScreenshot(page, 'users-states');
  await tapButton(page, /Maximiliana/);
  await saveScreenshot(page, 'user-editor-invited');
  await tapButton(page, 'Back');
  await tapButton(page, 'Managers');
  await saveScreenshot(page, 'users-empty');
  await tapButton(page, 'Drivers');
  await tapButton(page, /Dario Driver/);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete');
  await expect(page.getByText(/cannot be deleted/)).toBeVisible();
  await saveScreenshot(page, 'user-in-use');
});

test('users without a connection', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).admin);
  await openMenuItem(page, 'Setup');
  await expect(page.getByText('Company settings')).toBeVisible();
  await page.context().setOffline(true);
  await tapButton(page, /^Users/);
  await saveScreenshot(page, 'users-offline');
});
