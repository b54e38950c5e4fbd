import { expect } from '@playwright/test';
import { createCompanyFixture } from '../../apps/api/test/support/company-fixture.ts';
import { postMessage } from '../../apps/api/test/support/message-builders.ts';
import { createAssignedLoad } from '../../apps/api/test/support/order-builders.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test("the dispatcher's inbox and notifications", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.dispatcher);
  await openMenuItem(page, 'Messages');
  await saveScreenshot(page, 'messages-inbox');
  await tapButton(page, 'New message');
  await saveScreenshot(page, 'messages-new');
  await tapButton(page, 'Close');
  await openMenuItem(page, 'Notifications');
  await saveScreenshot(page, 'notifications');
});

test("the driver's thread without signal", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.driver);
  await tapButton(page, 'Chat');
  await expect(page.getByText('Gate B, understood.')).toBeVisible();
  await page.context().setOffline(true);
  await tapButton(page, 'On my way');
  await expect(page.getByText('Pending sync (1)').last()).toBeVisible();
  await saveScreenshot(page, 'messages-thread');
});

test('empty and long threads', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  const { order_id } = await createAssignedLoad(fixture);
  const page = await openApp(fixture.customerUser);
  await openMenuItem(page, 'Notifications');
  await saveScreenshot(page, 'notifications-empty');
  await tapButton(page, 'Back');
  await openMenuItem(page, 'Messages');
  await saveScreenshot(page, 'messages-inbox-empty');
  await tapButton(page, 'New message');
  await tapButton(page, /Harbor Tower/);
  await saveScreenshot(page, 'messages-thread-empty');
  for (let count = 1; count <= 12; count += 1)
    await postMessage(fixture.dispatcher, order_id, `Message ${count}. `.repeat(count));
  await expect(page.getByText(/^Message 12/)).toBeInViewport();
  await saveScreenshot(page, 'messages-thread-long');
});
