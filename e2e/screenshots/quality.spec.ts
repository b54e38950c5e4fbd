import { expect } from '@playwright/test';
import { getBody } from '../../apps/api/test/support/api-client.ts';
import { createCustomerFixture } from '../../apps/api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../apps/api/test/support/order-builders.ts';
import {
  createIssuedCertificate,
  createQualityFixture,
  createSample,
} from '../../apps/api/test/support/quality-builders.ts';
import { fillField, openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

async function tapFirstButton(page, name) {
  await page.getByRole('button', { name }).first().tap();
}

async function createLongNameFixture(server) {
  const fixture = await createQualityFixture(server);
  await getBody(
    fixture.admin.patch(`/mix-designs/${fixture.mix.id}`, { code: 'C30/37 XC4 XF1 S3 pump mix with fibres' }),
  );
  const customerFixture = await createCustomerFixture(fixture.admin, {
    name: 'Şişli Łódź Бетон Construction and Civil Engineering Partnership',
    siteName: 'Greater Manchester Combined Authority Interchange, Phase 2 Basement',
  });
  return { ...fixture, ...customerFixture };
}

test("the technician's tests", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.quality);
  await saveScreenshot(page, 'tests-due');
  await tapFirstButton(page, /-B/);
  await fillField(page, 'Break load', '612');
  await saveScreenshot(page, 'test-result');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Upcoming');
  await saveScreenshot(page, 'tests-upcoming');
  await tapButton(page, 'Tested');
  await saveScreenshot(page, 'tests-tested');
  await tapFirstButton(page, /28 days/);
  await saveScreenshot(page, 'sample-detail');
  await tapButton(page, /Strength chart/);
  await page.getByRole('slider').tap();
  await saveScreenshot(page, 'mix-strength');
});

test('samples and certificates', async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.quality);
  await openMenuItem(page, 'Samples');
  await saveScreenshot(page, 'samples');
  await tapButton(page, 'New sample');
  await tapButton(page, 'Load');
  await saveScreenshot(page, 'sample-entry-loads');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await openMenuItem(page, 'Certificates');
  await saveScreenshot(page, 'certificates');
  await tapFirstButton(page, /Not issued/);
  await saveScreenshot(page, 'certificate-pending');
  await tapButton(page, 'Issue');
  await saveScreenshot(page, 'certificate-issue');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await tapButton(page, 'Non-conforming');
  await tapButton(page, /Non-conforming.+Order/);
  await saveScreenshot(page, 'certificate-non-conforming');
});

test("the customer's certificates", async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.customer);
  await openMenuItem(page, 'Certificates');
  await saveScreenshot(page, 'customer-certificates');
  await tapFirstButton(page, /Conforming/);
  await saveScreenshot(page, 'customer-certificate');
  await page.getByText('Break load').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'customer-certificate-specimens');
});

test('a company without samples', async ({ openApp, server }) => {
  const page = await openApp((await createQualityFixture(server)).technician);
  await saveScreenshot(page, 'tests-empty');
  await openMenuItem(page, 'Samples');
  await saveScreenshot(page, 'samples-empty');
  await openMenuItem(page, 'Certificates');
  await saveScreenshot(page, 'certificates-empty');
  await openMenuItem(page, 'Mixes');
  await tapButton(page, /C30\/37/);
  await tapButton(page, /^Strength/);
  await saveScreenshot(page, 'mix-strength-empty');
});

test('a sample without signal, with long names', async ({ openApp, server }) => {
  const fixture = await createLongNameFixture(server);
  await createLoadAtStatus(fixture, 'On site');
  const page = await openApp(fixture.technician);
  await tapButton(page, 'New sample');
  await tapButton(page, 'Save sample');
  await saveScreenshot(page, 'sample-entry-errors');
  await page.context().setOffline(true);
  await tapButton(page, 'Load');
  await tapButton(page, /MX-204/);
  await fillField(page, 'Slump', '125');
  await fillField(page, 'Air', '2,1');
  await fillField(page, 'Concrete temperature', '17.5');
  await saveScreenshot(page, 'sample-entry');
  await tapButton(page, 'Save sample');
  await expect(page.getByText('Pending sync (1)').last()).toBeVisible();
  await saveScreenshot(page, 'sample-queued');
  await tapButton(page, 'Back');
  await openMenuItem(page, 'Samples');
  await saveScreenshot(page, 'samples-queued');
  await openMenuItem(page, 'Certificates');
  await saveScreenshot(page, 'certificates-offline');
});

test('results and their correction', async ({ openApp, server }) => {
  const fixture = await createLongNameFixture(server);
  await createSample(fixture);
  const page = await openApp(fixture.technician);
  await tapButton(page, /-B C30/);
  await fillField(page, 'Break load', '5300');
  await tapButton(page, 'Save and next');
  await saveScreenshot(page, 'test-result-implausible');
  await tapButton(page, 'Save anyway');
  await expect(page.getByText(/saved: /)).toBeVisible();
  await saveScreenshot(page, 'test-result-next');
  await tapButton(page, 'Specimen lost or damaged');
  await tapButton(page, 'Damaged before the test');
  await saveScreenshot(page, 'specimen-void');
  await tapButton(page, 'Void specimen');
  await expect(page.getByText('28 days', { exact: true })).toBeHidden();
  await tapButton(page, /Overdue/);
  await saveScreenshot(page, 'test-result-overdue');
  await tapButton(page, 'Close');
  await tapButton(page, 'Tested');
  await tapButton(page, /299\.9 MPa/);
  await tapButton(page, /Meets target/);
  await fillField(page, 'Break load', '530');
  await fillField(page, 'Reason for the correction', 'One zero too many');
  await saveScreenshot(page, 'test-result-correction');
  await tapButton(page, 'Save correction');
  await expect(page.getByText(/Corrected from/)).toBeVisible();
  await saveScreenshot(page, 'sample-corrected');
});

test('voiding a certificate, with long names', async ({ openApp, server }) => {
  const fixture = await createLongNameFixture(server);
  await createIssuedCertificate(fixture);
  const page = await openApp(fixture.technician);
  await openMenuItem(page, 'Certificates');
  await tapButton(page, /Conforming/);
  await expect(page.getByText('Rule applied')).toBeVisible();
  await tapButton(page, 'Void');
  await tapButton(page, 'Wrong order details');
  await saveScreenshot(page, 'certificate-void-reason');
  await tapButton(page, 'Void certificate');
  await expect(page.getByText('This certificate is void')).toBeVisible();
  await saveScreenshot(page, 'certificate-void');
  await tapButton(page, /To issue/);
  await saveScreenshot(page, 'certificate-replacement');
});
