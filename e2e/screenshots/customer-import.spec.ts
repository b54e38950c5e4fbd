import { expect } from '@playwright/test';
import { createCompanyFixture } from '../../apps/api/test/support/company-fixture.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const HEADER = 'Name;Tax ID;Phone;Email;Site name;Site address;Site lat;Site lng;Credit limit';
const VALID_ROWS = [
  'Müller Groundworks and Foundation Engineering Limited;GB 771 2040 18;0161 496 0431;;Canal Street Car Park;9 Canal Street;53,4771;-2,2369',
  'Harbor Builders;;;;Depot Yard;7 Sidings Close;53,4829;-2,1869',
  'Harbor Builders;;;;Harbor Tower;14 Quay Road;53,4706;-2,2962',
];
const INVALID_ROWS = ['Elm Homes;;4,41615E+11;office', 'Oak Homes;;;;Oak Lane;3 Oak Lane;53,41'];

async function chooseFile(page, name, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a CSV file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
  await expect(page.getByText(name)).toBeVisible();
}

test('importing customers', async ({ openApp, server }) => {
  const page = await openApp((await createCompanyFixture(server)).dispatcher);
  await openMenuItem(page, 'Customers');
  await tapButton(page, 'Import');
  await saveScreenshot(page, 'import-guide');
  await chooseFile(page, 'all-regions.csv', [HEADER, ...Array(20_001).fill('Elm Homes')]);
  await saveScreenshot(page, 'import-refused');
  await chooseFile(page, 'draft.csv', [HEADER, ...INVALID_ROWS]);
  await saveScreenshot(page, 'import-errors');
  await page.context().setOffline(true);
  await chooseFile(page, 'customers.csv', [HEADER, ...VALID_ROWS]);
  await saveScreenshot(page, 'import-offline');
  await page.context().setOffline(false);
  await tapButton(page, 'Retry');
  await expect(page.getByText('New customers')).toBeVisible();
  await saveScreenshot(page, 'import-preview');
  await tapButton(page, /Are the letters right/);
  await saveScreenshot(page, 'import-encoding');
});
