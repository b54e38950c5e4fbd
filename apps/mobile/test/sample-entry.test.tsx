import { screen, waitFor } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createLoadAtStatus } from '../../api/test/support/order-builders.ts';
import { createQualityFixture } from '../../api/test/support/quality-builders.ts';
import { openUserStorage } from '../src/offline/user-storage';
import { enterText, openMenuItem, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';

const SPECIMEN_LABEL_PATTERN = /^\d{4}-\d{5}-\w{3}-[A-Z]$/;

/** Opens the app once with a signal, restarts it without one, and fills in a sample. */
async function fillSampleOffline() {
  const fixture = await createQualityFixture(api);
  await createLoadAtStatus(fixture, 'On site');
  const phone = await launchApp(fixture.technician);
  const cache = openUserStorage(fixture.technician.id, 'cache');
  await waitFor(async () => {
    const storedQueries = JSON.stringify(await cache.readValue('queries'));
    expect(storedQueries).toContain('sampling-loads');
    expect(storedQueries).toContain('test-standards');
  });
  phone.network.goOffline();
  await phone.restartApp();

  await openMenuItem('Samples');
  await pressButton('New sample');
  await selectOption('Load', /Harbor Tower/);
  await enterText('Slump', '125');
  await enterText('Air', '2,1');
  await enterText('Concrete temperature', '17.5');
  return { fixture, phone };
}

function waitForStoredSample({ technician }) {
  return waitFor(async () => {
    const { items } = await getBody(technician.get('/samples'));
    expect(items).toHaveLength(1);
    return getBody(technician.get(`/samples/${items[0].id}`));
  });
}

it("shows the mix's target slump offline", async () => {
  await fillSampleOffline();

  expect(screen.getByText('C30/37 has a target slump of 120 mm')).toBeOnTheScreen();
});

it('lists a queued sample after a restart', async () => {
  const { phone } = await fillSampleOffline();
  await pressButton('Save sample');
  await screen.findByText('Pending sync (1)');

  await phone.restartApp();
  await openMenuItem('Samples');

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

it('syncs an offline sample with the labels that the phone showed', async () => {
  const { fixture, phone } = await fillSampleOffline();
  const shownLabels = screen.getAllByText(SPECIMEN_LABEL_PATTERN).map((element) => element.props.children);
  await pressButton('Save sample');
  await screen.findByText('Pending sync (1)');

  phone.network.goOnline();

  expect(await waitForStoredSample(fixture)).toMatchObject({
    offline: true,
    slump_mm: 125,
    air_pct: '2.1',
    temp_c: '17.5',
    specimens: shownLabels.map((label) => ({ label })),
  });
});
