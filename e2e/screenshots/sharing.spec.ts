import { expect } from '@playwright/test';
import { createCompanyFixture } from '../../apps/api/test/support/company-fixture.ts';
import { createAssignedLoad, createLoadAtStatus } from '../../apps/api/test/support/order-builders.ts';
import { saveScreenshot, tapButton } from '../support/actions.ts';
import { selectDeviceControl } from '../support/device-controls.ts';
import { test } from '../support/fixtures.ts';

test('sharing on the way to the site', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Departure');
  const page = await openApp(fixture.driver);
  await expect(page.getByText('Sharing location · waiting for GPS')).toBeVisible();
  await saveScreenshot(page, 'sharing-no-fix');

  await selectDeviceControl(page, 'On the road');
  await expect(page.getByText('Sharing location · 1.8 km to the site')).toBeVisible();
  await saveScreenshot(page, 'sharing-on');

  await tapButton(page, 'On site');
  await expect(page.getByText(/You are [\d,]+ m from the site/)).toBeVisible();
  await saveScreenshot(page, 'sharing-geofence-refusal');
  await tapButton(page, 'Not there yet');

  await page.context().setOffline(true);
  await selectDeviceControl(page, 'At the site');
  await expect(page.getByText('Saving location offline · at the site')).toBeVisible();
  await saveScreenshot(page, 'sharing-offline');
});

for (const [name, access] of Object.entries({ off: 'Switched off', denied: 'Denied', approximate: 'Approximate' })) {
  test(`location access is ${name}`, async ({ openApp, server }) => {
    const fixture = await createCompanyFixture(server);
    await createLoadAtStatus(fixture, 'Departure');
    const page = await openApp(fixture.driver);
    await selectDeviceControl(page, access);
    await saveScreenshot(page, `sharing-${name}`);
    await tapButton(page, /^Location/);
    await saveScreenshot(page, `sharing-${name}-explanation`);
  });
}

test('the permission is explained at the first step', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createAssignedLoad(fixture);
  const page = await openApp(fixture.driver);
  await selectDeviceControl(page, 'Not asked yet');
  await tapButton(page, 'Arrival at plant');
  await expect(page.getByText('Share your location during trips')).toBeVisible();
  await saveScreenshot(page, 'sharing-permission');
});
