import { screen } from '@testing-library/react-native';
import { openMenuItem, pressButton } from './actions';
import { createPhone } from './phone';

/** `preparePhone` runs before the app opens. */
async function openApp(user, preparePhone) {
  const phone = await createPhone(user);
  preparePhone?.(phone);
  const socketConnected = new Promise((resolve) => phone.getSession().realtime.addConnectListener(resolve));
  await phone.openApp();
  await socketConnected;
  return phone;
}

export async function openLiveMap(user, preparePhone) {
  const phone = await openApp(user, preparePhone);
  await openMenuItem('Map');
  await screen.findByRole('button', { name: 'No signal' });
  return phone;
}

/** Opens the order for the fixture's site as its customer. */
export async function openCustomerOrder({ customerUser, site }, preparePhone) {
  const phone = await openApp(customerUser, preparePhone);
  await pressButton(new RegExp(site.name));
  await screen.findByText('Order details');
  return phone;
}

export function removeMapsKey({ device }) {
  device.map.isAvailable = false;
}

export function getMarkerLabels() {
  return screen.queryAllByTestId('map-marker').map((marker) => marker.props['aria-label']);
}

export function getMarkerProps(label) {
  return screen.getByLabelText(label).props;
}
