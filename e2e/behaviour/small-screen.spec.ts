import { expect } from '@playwright/test';
import { createCompanyFixture } from '../../apps/api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../apps/api/test/support/order-builders.ts';
import { openMenuItem, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 340 };

test("a sheet's focused field stays visible in the space above the keyboard", async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Departure');
  const page = await openApp(fixture.driver);
  await tapButton(page, 'Reject load');
  await page.getByLabel('Reason').tap();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByLabel('Reason')).toBeInViewport({ ratio: 1 });
});

test('a toast appears below the Back button', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).driver);
  await openMenuItem(page, 'Account');
  await tapButton(page, /Change name/);
  const backButton = await page.getByRole('button', { name: 'Back' }).last().boundingBox();

  await tapButton(page, 'Save');

  const getToastTop = async () => (await page.getByText('Saved').boundingBox()).y;
  await expect.poll(getToastTop).toBeGreaterThan(backButton.y + backButton.height);
});
