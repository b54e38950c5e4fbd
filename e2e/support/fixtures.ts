import { test as baseTest, expect } from '@playwright/test';
import { findMorningTimezone } from '../../apps/api/test/support/morning-timezone.ts';
import { startTestServer } from '../../apps/api/test/support/test-server.ts';
import { DEV_LOGINS, DEV_PASSWORD } from '../../dev/server/seed/dev-logins.ts';
import { seedDevData } from '../../dev/server/seed/seed-dev-data.ts';
import { fillField, tapButton } from './actions.ts';

/** The browser logs failed requests, which tests cause on purpose, and libraries log notes about their web builds. */
const IGNORED_CONSOLE_PATTERN =
  /^Failed to load resource|^WebSocket connection|^\[Reanimated\] Reduced motion|useNativeDriver/;

export const test = baseTest.extend({
  /** The real API on a temporary database. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ mailer: { sendMail: async () => undefined } });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** The logins of the dev seed, by role. Tests share its data, so a test that writes creates its own company. */
  seedLogins: [
    async ({ server }, provide) => {
      await seedDevData(server, findMorningTimezone());
      const logins = Object.entries(DEV_LOGINS).map(([role, login]) => [role, { ...login, password: DEV_PASSWORD }]);
      await provide(Object.fromEntries(logins));
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /** Opens the app in a new browser context, signed in as `user` if given. A console error fails the test. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const consoleErrors = [];
    await provide(async (user, { apiUrl = server.url } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((url) => sessionStorage.setItem('apiUrl', url), apiUrl);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !IGNORED_CONSOLE_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      await page.goto(process.env.PREVIEW_URL);
      if (user) {
        await fillField(page, 'Email', user.email);
        await fillField(page, 'Password', user.password);
        await tapButton(page, 'Sign in');
        await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});
