import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../api/test/support/order-builders.ts';
import { openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { buildDevicePosition } from './support/fakes/location';
import { createPhone } from './support/phone';
import { waitForTrip } from './support/trips';

/** Opens Driver home at "Departure" on a phone with the given location settings. */
async function openActiveTrip(locationSettings = {}) {
  const fixture = await createCompanyFixture(api);
  const load = await createLoadAtStatus(fixture, 'Departure');
  const phone = await createPhone(fixture.driver);
  const location = Object.assign(phone.device.location, locationSettings);
  AppState.addEventListener.mockClear();
  await phone.openApp();
  await screen.findByText(fixture.site.name);
  return { fixture, load, phone, location };
}

async function returnToForeground() {
  const changeCalls = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  await act(async () => changeCalls.forEach(([, listener]) => listener('active')));
}

it('shows that sharing is on, with the distance to the site', async () => {
  const { fixture, phone } = await openActiveTrip();
  const position = buildDevicePosition({ lat: fixture.site.lat + 0.0162, lng: fixture.site.lng });

  await act(() => phone.runtime.tracker.handlePositions([position]));

  expect(await screen.findByText('Sharing location · 1.8 km to the site')).toBeOnTheScreen();
});

it('says that positions are saved while there is no signal', async () => {
  const { fixture, phone } = await openActiveTrip();
  phone.network.goOffline();

  await act(() => phone.runtime.tracker.handlePositions([buildDevicePosition(fixture.plant)]));

  expect(await screen.findByText('Saving location offline · at the plant')).toBeOnTheScreen();
});

it('leads from the arrival prompt to the status button', async () => {
  const { fixture, phone } = await openActiveTrip();
  const { notifications } = phone.device;
  await openMenuItem('History');
  await act(() => phone.runtime.tracker.handlePositions([buildDevicePosition(fixture.site)]));
  const [prompt] = notifications.showNotification.mock.calls.find(([{ title }]) => title.includes('reached'));

  act(() => notifications.tapNotification(prompt));

  expect(await screen.findByRole('button', { name: 'On site' })).toBeOnTheScreen();
});

it('records a step without the permission, and tells the dispatcher "Location off"', async () => {
  const { fixture, load } = await openActiveTrip({ permission: 'denied' });

  await pressButton('On site');

  await waitForTrip(fixture, load, { status_name: 'On site', location_off: true });
});

it('clears "Location off" when the driver returns from the settings', async () => {
  const { fixture, load, location } = await openActiveTrip({ areServicesEnabled: false });
  await waitForTrip(fixture, load, { location_off: true });
  location.areServicesEnabled = true;

  await returnToForeground();

  await waitForTrip(fixture, load, { location_off: false });
});

it('restarts the updates on return to the foreground', async () => {
  const { location } = await openActiveTrip();
  await screen.findByText(/Sharing location/);
  location.startUpdates.mockClear();

  await returnToForeground();

  await waitFor(() => expect(location.startUpdates).toHaveBeenCalledTimes(1));
});

it.each([
  [{ permission: 'denied' }, /Location off/, 'openPermissionSettings'],
  [{ permission: 'approximate' }, /Location is approximate/, 'openPermissionSettings'],
  [{ areServicesEnabled: false }, /Location off/, 'openServiceSettings'],
])('leads to the settings that correct %j', async (locationSettings, warning, expectedMethod) => {
  const { location } = await openActiveTrip(locationSettings);

  await pressButton(warning);
  await pressButton('Open settings');

  expect(location[expectedMethod]).toHaveBeenCalled();
});

it('starts sharing when the driver grants the permission during the trip', async () => {
  await openActiveTrip({ permission: 'undetermined' });

  await pressButton(/Location off/);
  await pressButton('Continue');

  expect(await screen.findByText('Sharing location · waiting for GPS')).toBeOnTheScreen();
});

it('lets the driver retry a failed start', async () => {
  const { location } = await openActiveTrip({ isAppInForeground: false });
  await pressButton(/Location off/);
  location.isAppInForeground = true;

  await pressButton('Try again');

  expect(await screen.findByText(/Sharing location/)).toBeOnTheScreen();
});
