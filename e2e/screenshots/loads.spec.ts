import { expect } from '@playwright/test';
import {
  createCompanyFixture,
  createCustomerFixture,
  createUser,
} from '../../apps/api/test/support/company-fixture.ts';
import { advanceLoad, createAssignedLoad, postStep } from '../../apps/api/test/support/order-builders.ts';
import {
  postRevert,
  postStepOutsideGeofence,
  putTicket,
  reassignLoad,
  syncOfflineSteps,
} from '../../apps/api/test/support/trip-builders.ts';
import { openMenuItem, saveScreenshot, tapButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

async function openLoad(page, orderPattern, loadPattern = /Load 1\b/) {
  await openMenuItem(page, 'Orders');
  await tapButton(page, orderPattern);
  await tapButton(page, loadPattern);
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
}

function scrollToSection(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test('a running load', async ({ openApp, seedLogins }) => {
  const page = await openApp(seedLogins.dispatcher);
  await openLoad(page, /Harbor Tower.+In progress/, /Load 2\b/);
  await saveScreenshot(page, 'load');
  await scrollToSection(page, 'Notes');
  await saveScreenshot(page, 'load-end');
  await tapButton(page, 'Reject load');
  await saveScreenshot(page, 'load-reject');
});

test('an override request', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  await postStep(fixture, load, 'Arrival at plant', { accuracy_m: 2000 });
  await postRevert(fixture, (await postStep(fixture, load, 'Loading')).body);
  await advanceLoad(fixture, load, 'Departure');
  await postStepOutsideGeofence(fixture, load, 'On site');
  await syncOfflineSteps(fixture, load, ['Pouring']);
  await server.context.db.updateTable('loads').set({ location_off: true }).where('id', '=', load.id).execute();
  const page = await openApp(fixture.dispatcher);
  await openLoad(page, /Harbor Tower/);
  await saveScreenshot(page, 'load-override-request');
  await scrollToSection(page, 'Steps');
  await saveScreenshot(page, 'load-steps-waiting');
  await tapButton(page, 'Override');
  await tapButton(page, 'The pin is wrong');
  await saveScreenshot(page, 'load-override');
  await tapButton(page, 'Accept the steps');
  await expect(page.getByText('Overridden', { exact: true })).toHaveCount(2);
  await scrollToSection(page, 'Steps');
  await saveScreenshot(page, 'load-steps-overridden');
});

test("a former driver's trip, with long names", async ({ openApp, server }) => {
  const company = await createCompanyFixture(server);
  const siteName = 'Greater Manchester Combined Authority Interchange, Phase 2 Basement';
  const driver = await createUser(company.admin, 'driver', { name: 'Bartholomew Featherstonehaugh-Cholmondeley' });
  const fixture = { ...company, ...(await createCustomerFixture(company.admin, { siteName })), driver };
  const load = await createAssignedLoad(fixture);
  await advanceLoad(await reassignLoad(fixture, load), load, 'Arrival at plant');
  await syncOfflineSteps(fixture, load);
  await putTicket(fixture, load);
  const page = await openApp(fixture.dispatcher);
  await openLoad(page, /Greater Manchester/);
  await saveScreenshot(page, 'load-former-driver');
  await tapButton(page, /Ticket from/);
  await saveScreenshot(page, 'load-former-driver-ticket');
  await tapButton(page, 'Close');
  await tapButton(page, 'Override');
  await saveScreenshot(page, 'load-override-extra');
});

test('a load that has not started', async ({ openApp, server }) => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  const page = await openApp(fixture.dispatcher);
  await openLoad(page, /Harbor Tower/);
  await scrollToSection(page, 'Notes');
  await saveScreenshot(page, 'load-assigned');
  await tapButton(page, /^Record “/);
  await saveScreenshot(page, 'load-record-step');
  await tapButton(page, 'Close');
  await fixture.dispatcher.delete(`/loads/${load.id}/assignment`);
  await expect(page.getByRole('button', { name: 'Assign truck' })).toBeVisible();
  await page.getByText(/^Ticket \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'load-planned');
  await page.context().setOffline(true);
  await tapButton(page, 'Cancel load');
  await tapButton(page, 'Bad weather');
  await tapButton(page, 'Cancel this load');
  await saveScreenshot(page, 'load-cancel-offline');
});
