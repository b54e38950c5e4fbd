import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { enterText, openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { createPhone } from './support/phone';
import { saveRecord } from './support/records';

const GATE = { lat: 53.4711, lng: -2.2955 };
const GATE_TEXT = '53.47110, -2.29550';

async function openSiteEditor({ hasMapsKey = true } = {}) {
  const { dispatcher, site } = await createCompanyFixture(api);
  const phone = await createPhone(dispatcher);
  phone.device.map.isAvailable = hasMapsKey;
  await phone.openApp();
  await openMenuItem('Customers');
  await pressButton(/Harbor Builders/);
  await pressButton(/Harbor Tower/);
  await screen.findByLabelText('Coordinates');
  return { ...phone, fetchSite: () => getBody(dispatcher.get(`/sites/${site.id}`)) };
}

it('moves the pin to a geocoded address', async () => {
  const { fetchSite } = await openSiteEditor();

  await pressButton('Find address');
  await pressButton(/14 Quay Road/);
  await saveRecord();

  expect(await fetchSite()).toMatchObject({ lat: 53.4808, lng: -2.2426 });
});

it('moves the pin to a tap on the map', async () => {
  const { fetchSite } = await openSiteEditor();

  await act(async () => fireEvent.press(screen.getByTestId('map'), GATE));
  await saveRecord();

  expect(await fetchSite()).toMatchObject(GATE);
});

it('moves the pin to the current location after the geocoder has failed', async () => {
  const { device, network } = await openSiteEditor();
  device.location.setPosition(GATE);
  const error = { code: 'service_unavailable', message: '', details: { reason: 'geocoder_unavailable' } };
  network.replaceResponses(/^GET \/geocoding/, 503, { error });
  await pressButton('Find address');
  await screen.findByText(/Address search is not available/);

  await pressButton('My location');

  expect(await screen.findByDisplayValue(GATE_TEXT)).toBeOnTheScreen();
});

it('moves the pin to a pasted link in a build without a Maps key', async () => {
  const { fetchSite } = await openSiteEditor({ hasMapsKey: false });

  await saveRecord({ Coordinates: 'https://maps.google.com/?q=53.4711,-2.2955' });

  expect(await fetchSite()).toMatchObject(GATE);
});

it('explains a denied location permission', async () => {
  const { device } = await openSiteEditor();
  device.location.permission = 'denied';

  await pressButton('My location');

  expect(await screen.findByText(/Allow location for Pourpace/)).toBeOnTheScreen();
});

it('refuses to save unreadable coordinates', async () => {
  await openSiteEditor();

  await enterText('Coordinates', '53.4711');
  await pressButton('Save');

  expect(await screen.findByText(/Enter latitude, then longitude/)).toBeOnTheScreen();
});

it('redraws the geofence circle when its radius changes', async () => {
  await openSiteEditor();

  await enterText('Geofence radius', '1,500');

  expect(screen.getByTestId('map-circle')).toHaveProp('radiusMeters', 1500);
});
