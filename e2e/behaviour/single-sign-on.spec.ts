import { expect } from '@playwright/test';
import { createCompanyFixture, generateEmail } from '../../apps/api/test/support/company-fixture.ts';
import { tapButton } from '../support/actions.ts';
import { test } from '../support/sign-on-fixtures.ts';

async function signOnAs(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await tapButton(page, 'Use company sign-on');
  const providerPage = page.frameLocator('dialog iframe');
  await providerPage.getByLabel('Work email').fill(email);
  await providerPage.getByRole('button', { name: 'Continue' }).tap();
}

test("company sign-on opens the user's tabs", async ({ openApp, server }) => {
  const { driver } = await createCompanyFixture(server);
  const page = await openApp();

  await signOnAs(page, driver.email);

  await expect(page.getByText('No loads yet')).toBeVisible();
});

test('company sign-on shows "No company access" to an uninvited identity', async ({ openApp }) => {
  const page = await openApp();

  await signOnAs(page, generateEmail());

  await expect(page.getByText('No company access')).toBeVisible();
});

test('closing the provider returns to the sign-in form', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('Email', { exact: true }).fill(generateEmail());
  await tapButton(page, 'Use company sign-on');

  await tapButton(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Use company sign-on' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
