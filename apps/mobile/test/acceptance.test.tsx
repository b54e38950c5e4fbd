import { screen, waitFor } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import {
  createCompanyFixture,
  createCustomerFixture,
  createFirstAdmin,
  createUser,
} from '../../api/test/support/company-fixture.ts';
import { addTruckAndDriver, createTrackedLoad } from '../../api/test/support/fleet-builders.ts';
import {
  advanceLoad,
  createAssignedLoad,
  createConfirmedOrder,
  createLoadAtStatus,
  createPlannedLoad,
  fetchTrip,
  getTomorrowAt,
  putAssignment,
} from '../../api/test/support/order-builders.ts';
import {
  createQualityFixture,
  createSample,
  getLastAgeSpecimens,
  putResult,
} from '../../api/test/support/quality-builders.ts';
import { enterText, openMenuItem, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { openTomorrowsBoard } from './support/board';
import { buildDevicePosition } from './support/fakes/location';
import { createDriverPhone } from './support/headless-driver';
import { enterNewOrder } from './support/orders';
import { launchApp } from './support/phone';
import { saveRecord } from './support/records';
import { waitForSharedFile } from './support/shared-files';
import { getMarkerLabels, getMarkerProps, openCustomerOrder, openLiveMap } from './support/tracking';
import { addStatus, openStatusEditor } from './support/trip-statuses';

const LATITUDE_DEGREES_PER_3_KM = 0.02695;

it('acceptance check 1: the records of a new company are in their lists after a restart', async () => {
  const phone = await launchApp(await createFirstAdmin(api));
  await enterText('Company name', 'Northgate Concrete');
  await pressButton('Create company');

  await pressButton('Add plant');
  await saveRecord({ 'Plant name': 'North Plant', Coordinates: '53.5203, -2.2268' });
  await pressButton('Back');
  await pressButton(/^Trucks/);
  await pressButton('Add truck');
  await saveRecord({ Plate: 'MX-204', 'Drum capacity': '8' });
  await pressButton('Back');
  await pressButton(/^Mixes/);
  await pressButton('Add mix');
  await saveRecord({ 'Mix code': 'C30/37', 'Target strength': '30', Slump: '120', 'Maximum aggregate': '20' });
  await pressButton('Back');
  await pressButton(/^Customers/);
  await pressButton('Add customer');
  await saveRecord({ 'Customer name': 'Harbor Builders' });
  await pressButton('Add site');
  await saveRecord({ 'Site name': 'Harbor Tower', Coordinates: '53.4706, -2.2962' });
  await phone.restartApp();

  await openMenuItem('Setup');
  await pressButton(/^Plants/);
  expect(await screen.findByText('North Plant')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/^Trucks/);
  expect(await screen.findByRole('button', { name: /MX-204/ })).toHaveTextContent(/8\.00/);
  await pressButton('Back');
  await pressButton(/^Mixes/);
  expect(await screen.findByText('C30/37')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/^Customers/);
  await pressButton(/Harbor Builders/);
  expect(await screen.findByText('Harbor Tower')).toBeOnTheScreen();
});

it('acceptance check 2: a confirmed order of 19 m³ is three loads of 8, 8 and 3, spaced by the pour rate', async () => {
  await enterNewOrder(await createCompanyFixture(api));
  await enterText('Pour rate', '16');
  await pressButton('Confirm');

  await pressButton('Board');

  const blocks = await screen.findAllByLabelText(/^Harbor Tower, .*, To assign$/);
  expect(blocks.map((block) => block.props.accessibilityLabel).sort()).toEqual([
    'Harbor Tower, 09:00, 8.00 m³, To assign',
    'Harbor Tower, 09:30, 8.00 m³, To assign',
    'Harbor Tower, 10:00, 3.00 m³, To assign',
  ]);
});

it('acceptance check 3: a truck assigned at 09:00 cannot be saved on a load at 10:00', async () => {
  const fixture = await createCompanyFixture(api);
  const { order_number } = await createAssignedLoad(fixture, { requested_at: getTomorrowAt('09:00') });
  await createPlannedLoad(fixture, { requested_at: getTomorrowAt('10:00') });
  await openTomorrowsBoard(fixture.dispatcher);

  await pressButton('Harbor Tower, 10:00, 8.00 m³, To assign');
  await selectOption('Truck', 'MX-204');

  expect(await screen.findByText(`MX-204 is on order ${order_number} until 11:00`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});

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

it("acceptance check 7: the pin on the manager's map moves when the driver's phone moves", async () => {
  const fixture = await createCompanyFixture(api);
  await createTrackedLoad(fixture);
  const driverPhone = await createDriverPhone(fixture.driver);
  await openLiveMap(await createUser(fixture.admin, 'manager'));
  const newPosition = { lat: 53.49, lng: -2.27 };

  await driverPhone.runtime.tracker.handlePositions([buildDevicePosition(newPosition)]);

  await waitFor(() => expect(getMarkerProps('MX-204 · Departure').coordinates).toMatchObject(newPosition));
});

it("acceptance check 8: a customer does not see another customer's truck", async () => {
  const fixture = await createCompanyFixture(api);
  const otherCustomer = await createCustomerFixture(fixture.admin, { name: 'Pennine Civils', siteName: 'Mill Bridge' });
  await createTrackedLoad(await addTruckAndDriver({ ...fixture, ...otherCustomer }, 'MX-999'));
  await createTrackedLoad(fixture);

  await openCustomerOrder(fixture);

  await waitFor(() => expect(getMarkerLabels()).toEqual(['Your site', 'MX-204 · Departure']));
  expect(screen.queryByText(/MX-999|Mill Bridge/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('acceptance check 9: "Washing", added by the admin, is offered on the driver\'s next load', async () => {
  const fixture = await createCompanyFixture(api);
  const adminPhone = await openStatusEditor(fixture.admin);

  await addStatus('Washing');
  await pressButton('Save');
  await screen.findByText('Trip statuses saved');
  adminPhone.killApp();
  await createLoadAtStatus(fixture, 'Pouring');
  await launchApp(fixture.driver);

  expect(await screen.findByRole('button', { name: 'Washing' })).toBeOnTheScreen();
});

it('acceptance check 10: 530 kN on 17,671 mm² shows 30.0 MPa', async () => {
  const fixture = await createQualityFixture(api);
  const [specimen] = getLastAgeSpecimens(await createSample(fixture));
  await launchApp(fixture.technician);
  await pressButton(specimen.label);

  await enterText('Break load', '530');
  await enterText('Area', '17,671');

  expect(await screen.findByText('30.0 MPa')).toBeOnTheScreen();
});

it('acceptance check 11: saving the last result issues a certificate that the customer downloads', async () => {
  const fixture = await createQualityFixture(api);
  const [testedSpecimen, lastSpecimen] = getLastAgeSpecimens(await createSample(fixture));
  await getBody(putResult(fixture, testedSpecimen, 33));
  const technicianPhone = await launchApp(fixture.technician);

  await pressButton(lastSpecimen.label);
  await enterText('Break load', '600');
  await pressButton('Save and next');
  await screen.findByText(`${lastSpecimen.label} saved: 34.0 MPa`);
  technicianPhone.killApp();

  const customerPhone = await launchApp(fixture.customerUser);
  await pressButton('Past');
  await pressButton('Harbor Tower');
  await pressButton('Conforming');
  await pressButton('Share PDF');
  expect(await waitForSharedFile(customerPhone)).toMatchObject({ type: 'pdf', text: expect.stringMatching(/^%PDF/) });
});

it('acceptance check 12: three delivered loads of 8, 8 and 3 total 19.00', async () => {
  const fixture = await createCompanyFixture(api);
  for (const load of (await createConfirmedOrder(fixture, { volume: '19' })).loads) {
    await putAssignment(fixture, load);
    await advanceLoad(fixture, load, 'Delivered');
  }
  await launchApp(await createUser(fixture.admin, 'manager'));

  await openMenuItem('Reports');

  await screen.findByText('By day');
  const [headlineTotal] = screen.getAllByText(/^\d+\.\d\d$/);
  expect(headlineTotal).toHaveTextContent('19.00');
});
