import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture, createCustomerFixture, createUser } from '../../../api/test/support/company-fixture.ts';
import { addTruckAndDriver, createTrackedLoad } from '../../../api/test/support/fleet-builders.ts';
import { api } from '../support/api';
import { buildDevicePosition } from '../support/fakes/location';
import { createDriverPhone } from '../support/headless-driver';
import { getMarkerLabels, getMarkerProps, openCustomerOrder, openLiveMap } from '../support/tracking';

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
