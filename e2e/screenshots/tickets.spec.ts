import { expect } from '@playwright/test';
import { createCompanyFixture, createCustomerFixture } from '../../apps/api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../apps/api/test/support/order-builders.ts';
import { putTicket } from '../../apps/api/test/support/trip-builders.ts';
import { saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const SIGNATURE_POINT_COUNT = 60;

/** Draws a row of loops by touch. */
async function drawSignature(page) {
  const { x, y, width, height } = await page.getByRole('img', { name: 'Signature' }).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index < SIGNATURE_POINT_COUNT; index += 1) {
    const point = {
      x: x + width * (0.15 + (0.6 * index) / SIGNATURE_POINT_COUNT) + 18 * Math.cos(index / 2),
      y: y + height * (0.45 + 0.2 * Math.sin(index / 2)),
    };
    await session.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a driver completes a ticket without signal', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Pouring', { volume: '19', purchase_order: 'HB-3021' });
  const page = await openApp(fixture.driver);
  await tapButton(page, /Delivery ticket/);
  await saveScreenshot(page, 'ticket-incomplete');
  await page.context().setOffline(true);
  await tapButton(page, 'Complete ticket');
  await saveScreenshot(page, 'ticket-form');
  await tapButton(page, 'Save ticket');
  await saveScreenshot(page, 'ticket-form-errors');
  await page.getByLabel('Received by').fill('Sam Whitfield');
  await drawSignature(page);
  await saveScreenshot(page, 'ticket-form-signed');
  await tapButton(page, 'Save ticket');
  await expect(page.getByText('Pending sync (1)').last()).toBeVisible();
  await saveScreenshot(page, 'ticket-pending');
  await tapButton(page, 'Correct ticket');
  await page.getByRole('checkbox', { name: 'No signature' }).tap();
  await tapButton(page, 'Nobody on site');
  await saveScreenshot(page, 'ticket-form-unsigned');
  await tapButton(page, 'Save ticket');
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await saveScreenshot(page, 'ticket-unsigned');
});

test('a customer reads a ticket with long names', async ({ openApp, server }) => {
  const company = await createCompanyFixture(server);
  const customerFixture = await createCustomerFixture(company.admin, {
    name: 'Northern Counties Civil Engineering and Groundworks Limited',
    siteName: 'Greater Manchester Combined Authority Interchange, Phase 2 Basement',
  });
  const fixture = { ...company, ...customerFixture };
  const load = await createLoadAtStatus(fixture, 'Pouring', { volume: '1200', pour_rate: '120' });
  await putTicket(fixture, load, { receiver_name: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const page = await openApp(fixture.customerUser);
  await tapButton(page, /Greater Manchester/);
  await page.route('**/ticket', (route) => route.abort(), { times: 1 });
  await tapButton(page, /Load 1 /);
  await saveScreenshot(page, 'ticket-offline');
  await tapButton(page, 'Retry');
  await expect(page.getByText('Cumulative')).toBeVisible();
  await saveScreenshot(page, 'ticket-customer');
  await page.getByText('Arrival at plant').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'ticket-customer-end');
});
