import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture } from '../../../api/test/support/company-fixture.ts';
import { createLoadAtStatus, fetchTrip } from '../../../api/test/support/order-builders.ts';
import { pressButton } from '../support/actions';
import { api } from '../support/api';
import { launchApp } from '../support/phone';

const LATITUDE_DEGREES_PER_3_KM = 0.02695;

it('acceptance check 4: a driver at "Departure" is offered only the next status', async () => {
  const fixture = await createCompanyFixture(api);
  await createLoadAtStatus(fixture, 'Departure');

  await launchApp(fixture.driver);

  expect(await screen.findByRole('button', { name: 'On site' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Arrival at plant|Loading|Departure|Pouring|Delivered)$/ })).toBeNull();
});

it('acceptance check 5: "On site" is refused 3 km from the site, with the distance', async () => {
  const fixture = await createCompanyFixture(api);
  const load = await createLoadAtStatus(fixture, 'Departure');
  const { device } = await launchApp(fixture.driver);
  device.location.setPosition({ lat: fixture.site.lat + LATITUDE_DEGREES_PER_3_KM, lng: fixture.site.lng });

  await pressButton('On site');

  expect(await screen.findByText('You are 3,000 m from the site')).toBeOnTheScreen();
  expect((await fetchTrip(fixture, load)).status_name).toBe('Departure');
});

it('acceptance check 6: a step in airplane mode is pending, then syncs with its original time', async () => {
  const fixture = await createCompanyFixture(api);
  const load = await createLoadAtStatus(fixture, 'Loading');
  const { network } = await launchApp(fixture.driver);
  await screen.findByText('Harbor Tower');
  network.goOffline();

  await pressButton('Departure');
  await screen.findByText('Pending sync (1)');
  const reconnectedAt = new Date().toISOString();
  network.goOnline();

  await waitFor(async () => expect((await fetchTrip(fixture, load)).status_name).toBe('Departure'));
  const { departed_at, events } = await fetchTrip(fixture, load);
  expect(departed_at < reconnectedAt).toBe(true);
  expect(events.at(-1)).toMatchObject({ at: departed_at, offline: true });
});
