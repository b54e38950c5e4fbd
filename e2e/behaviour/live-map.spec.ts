import { expect } from '@playwright/test';
import { createCompanyFixture } from '../../apps/api/test/support/company-fixture.ts';
import { createTrackedLoad } from '../../apps/api/test/support/fleet-builders.ts';
import { openMenuItem } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

async function openTruckSheet(openApp, server) {
  const fixture = await createCompanyFixture(server);
  await createTrackedLoad(fixture);
  const page = await openApp(fixture.dispatcher);
  await openMenuItem(page, 'Map');
  const map = page.getByLabel('Map of trucks, plants and sites');
  await map.getByText('MX-204').tap();
  const sheetTitle = page.getByRole('heading', { name: 'MX-204' });
  await expect(sheetTitle).toBeVisible();
  return { page, map, sheetTitle };
}

test('a downward swipe closes the truck sheet', async ({ openApp, server }) => {
  const { page, sheetTitle } = await openTruckSheet(openApp, server);

  await sheetTitle.dragTo(page.getByText('Speed'), { steps: 8 });

  await expect(sheetTitle).toBeHidden();
});

test('a tap on the map closes the truck sheet', async ({ openApp, server }) => {
  const { map, sheetTitle } = await openTruckSheet(openApp, server);

  await map.tap({ position: { x: 20, y: 20 } });

  await expect(sheetTitle).toBeHidden();
});
