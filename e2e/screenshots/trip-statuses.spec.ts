import { createCompanyFixture } from '../../apps/api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../apps/api/test/support/order-builders.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('an admin edits the trip statuses', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Loading');
  const page = await openApp(fixture.admin);
  await openMenuItem(page, 'Setup');
  await tapButton(page, /Trip statuses/);
  await saveScreenshot(page, 'trip-statuses');
  await tapButton(page, 'Add status');
  await page.getByLabel('Name', { exact: true }).fill('Washing the chute and drum in the designated wash-out area');
  await saveScreenshot(page, 'trip-status-new');
  await tapButton(page, 'Done');
  await tapButton(page, 'Move Delivered up');
  await saveScreenshot(page, 'trip-statuses-invalid');
  await tapButton(page, 'Move Delivered down');
  await tapButton(page, 'Edit Loading');
  await saveScreenshot(page, 'trip-status-edit');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Save');
  await page.getByText('Discard changes', { exact: true }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'trip-statuses-in-use');
});
