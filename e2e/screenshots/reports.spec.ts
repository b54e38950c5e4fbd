import { createCompanyFixture } from '../../apps/api/test/support/company-fixture.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test("the manager's day and reports", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.manager);
  await saveScreenshot(page, 'today');
  await scrollToHeading(page, 'Trucks');
  await saveScreenshot(page, 'today-trucks');
  await openMenuItem(page, 'Reports');
  await saveScreenshot(page, 'reports');
  await scrollToHeading(page, 'Trends');
  await saveScreenshot(page, 'reports-trends');
  await scrollToHeading(page, 'Where the cycle time goes');
  await saveScreenshot(page, 'reports-tables');
  await tapButton(page, 'Last 7 days');
  await saveScreenshot(page, 'reports-ranges');
  await tapButton(page, 'Last 90 days');
  await page.getByLabel('Delivered volume').tap({ position: { x: 250, y: 100 } });
  await saveScreenshot(page, 'reports-by-week');
  await tapButton(page, 'Last 90 days');
  await tapButton(page, 'Choose dates');
  await tapButton(page, 'Export CSV');
  await saveScreenshot(page, 'reports-export');
});

test('a company without orders', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).admin);
  await saveScreenshot(page, 'today-empty');
  await openMenuItem(page, 'Reports');
  await saveScreenshot(page, 'reports-empty');
});
