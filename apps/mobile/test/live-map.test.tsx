import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import {
  addTruckAndDriver,
  createTrackedLoad,
  fetchFleet,
  getMinutesAgo,
} from '../../api/test/support/fleet-builders.ts';
import { advanceLoad } from '../../api/test/support/order-builders.ts';
import { postPositions } from '../../api/test/support/position-builders.ts';
import { enterText, openMenuItem, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { getMarkerLabels, getMarkerProps, openLiveMap, removeMapsKey } from './support/tracking';

const TRUCK_LABEL = 'MX-204 · Departure';

/** A new company whose truck MX-204 is on the way. */
async function createFleet(loadOptions) {
  const fixture = await createCompanyFixture(api);
  return { fixture, load: await createTrackedLoad(fixture, loadOptions) };
}

async function pressMarker(label) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

afterEach(() => jest.useRealTimers());

describe('markers', () => {
  it('draws the geofences of the plant and the site', async () => {
    const { fixture } = await createFleet();

    await openLiveMap(fixture.dispatcher);

    await screen.findByLabelText('North Plant');
    const radii = screen.getAllByTestId('map-circle').map((circle) => circle.props.radiusMeters);
    expect(radii).toEqual([fixture.plant.geofence_m, fixture.site.geofence_m]);
  });

  it("takes the colour of the truck's new status", async () => {
    const { fixture, load } = await createFleet();
    await openLiveMap(fixture.dispatcher);

    const { status_color } = await advanceLoad(fixture, load, 'On site');

    await waitFor(() => expect(getMarkerProps('MX-204 · On site').pin.color).toBe(status_color));
  });

  it('renders one marker of 500 for one position event', async () => {
    const { fixture, load } = await createFleet();
    const [fleetLoad] = await fetchFleet(fixture.dispatcher);
    const otherLoads = Array.from({ length: 499 }, (_, index) => ({
      ...fleetLoad,
      id: `load-${index}`,
      truck_plate: `T-${index}`,
    }));
    const { device } = await openLiveMap(fixture.dispatcher, ({ network }) =>
      network.replaceResponses(/GET \/fleet/, 200, { items: [fleetLoad, ...otherLoads] }),
    );
    await screen.findByLabelText('North Plant');
    device.map.onMarkerRender.mockClear();

    await postPositions(fixture.driver, load, [{ lat: 53.49 }]);

    await waitFor(() => expect(device.map.onMarkerRender).toHaveBeenCalled());
    expect(device.map.onMarkerRender.mock.calls).toEqual([[TRUCK_LABEL]]);
  });

  it('turns stale after 2 minutes without an event or a response', async () => {
    const { fixture } = await createFleet();
    const { network } = await openLiveMap(fixture.dispatcher);
    network.goOffline();

    const timerFunctions = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'nextTick'];
    jest.useFakeTimers({ now: Date.now() + 2 * 60_000, doNotFake: timerFunctions });

    expect(await screen.findByLabelText(`${TRUCK_LABEL} · Last seen 2 min ago`)).toBeOnTheScreen();
  });

  it('is live again after a new position', async () => {
    const { fixture, load } = await createFleet({ positions: [{ at: getMinutesAgo(4) }] });
    await openLiveMap(fixture.dispatcher);

    await postPositions(fixture.driver, load);

    await waitFor(() => expect(getMarkerProps(TRUCK_LABEL).pin.dimmed).toBe(false));
  });

  it('shows "Location off" when the driver stops sharing', async () => {
    const { fixture, load } = await createFleet();
    await openLiveMap(fixture.dispatcher);

    await fixture.driver.put(`/loads/${load.id}/location-sharing`, { location_off: true });

    expect(await screen.findByLabelText(`${TRUCK_LABEL} · Location off`)).toBeOnTheScreen();
  });

  it('fits the camera to the latest position on request', async () => {
    const { fixture, load } = await createFleet();
    const { device } = await openLiveMap(fixture.dispatcher);
    await postPositions(fixture.driver, load, [{ lat: 53.9 }]);
    await waitFor(() => expect(getMarkerProps(TRUCK_LABEL).coordinates.lat).toBe(53.9));

    await pressButton('Fit the map to the trucks');

    expect(device.map.fitToCoordinates.mock.lastCall[0]).toContainEqual(expect.objectContaining({ lat: 53.9 }));
  });
});

it('fits the camera to the first trip that starts while the map is open', async () => {
  const fixture = await createCompanyFixture(api);
  const { device } = await openLiveMap(fixture.dispatcher);
  await screen.findByLabelText('North Plant');
  device.map.fitToCoordinates.mockClear();

  await createTrackedLoad(fixture);

  await waitFor(() => expect(device.map.fitToCoordinates).toHaveBeenCalled());
});

describe('the truck sheet', () => {
  it('shows the load, its speed and its ETA', async () => {
    const { fixture } = await createFleet({ positions: [{ speed_kmh: 41.6 }], order: { volume: '19' } });
    const [{ eta }] = await fetchFleet(fixture.dispatcher);
    await openLiveMap(fixture.dispatcher);

    await pressMarker(TRUCK_LABEL);

    expect(await screen.findByText(/^Load 1 of 3 .* Harbor Tower$/)).toBeOnTheScreen();
    expect(screen.getByText('42 km/h')).toBeOnTheScreen();
    expect(screen.getByText(eta.arrives_at.slice(11, 16))).toBeOnTheScreen();
  });

  it('draws the route so far', async () => {
    const { fixture } = await createFleet({ positions: [{ lat: 53.51, at: getMinutesAgo(3) }, { lat: 53.5 }] });
    await openLiveMap(fixture.dispatcher);

    await pressMarker(TRUCK_LABEL);

    const { points } = (await screen.findByTestId('map-line')).props;
    expect([points[0].lat, points.at(-1).lat]).toEqual([53.51, 53.5]);
  });

  it("closes on Android's back button, and the map stays open", async () => {
    const { fixture } = await createFleet();
    await openLiveMap(fixture.dispatcher);
    await pressMarker(TRUCK_LABEL);

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Open load')).not.toBeOnTheScreen();
    expect(screen.getByLabelText(TRUCK_LABEL)).toBeOnTheScreen();
  });

  it("opens the order's thread", async () => {
    const { fixture } = await createFleet();
    await openLiveMap(fixture.dispatcher);
    await pressMarker(TRUCK_LABEL);

    await pressButton('Chat');

    expect(await screen.findByText('Dispatch, drivers and the customer')).toBeOnTheScreen();
  });

  it("opens the load's screen", async () => {
    const { fixture } = await createFleet();
    await openLiveMap(fixture.dispatcher);
    await pressMarker(TRUCK_LABEL);

    await pressButton('Open load');

    expect(await screen.findByText('Arrival at plant')).toBeOnTheScreen();
  });

  it("is already open on a map that is reached from the load's screen", async () => {
    const { fixture } = await createFleet();
    await launchApp(fixture.admin);
    await openMenuItem('Orders');
    await pressButton(/Harbor Tower/);
    await pressButton(/Load 1/);

    await pressButton('Map');

    expect(await screen.findByText('Open load')).toBeOnTheScreen();
  });

  it('closes when the load is delivered', async () => {
    const { fixture, load } = await createFleet();
    await openLiveMap(fixture.dispatcher);
    await pressMarker(TRUCK_LABEL);
    await screen.findByText('Open load');

    await advanceLoad(fixture, load, 'Delivered');

    await screen.findByText('No trucks on a trip');
    expect(screen.queryByText('Open load')).not.toBeOnTheScreen();
  });
});

describe('filters and the list', () => {
  it.each([
    ['On site', { statusName: 'Pouring' }],
    ['At plant', { statusName: 'Loading' }],
    ['No signal', { positions: [{ at: getMinutesAgo(4) }] }],
  ])('shows only the matching truck under "%s"', async (filterLabel, loadOptions) => {
    const { fixture } = await createFleet();
    await createTrackedLoad(await addTruckAndDriver(fixture, 'MX-207'), loadOptions);
    await openLiveMap(fixture.dispatcher);

    await pressButton(filterLabel);

    expect(getMarkerLabels().filter((label) => label.startsWith('MX'))).toEqual([expect.stringMatching(/^MX-207/)]);
  });

  it("hides other plants' trucks when a plant is chosen", async () => {
    const { fixture } = await createFleet();
    await getBody(fixture.admin.post('/plants', { name: 'South Plant', lat: 53.41, lng: -2.18 }));
    await openLiveMap(fixture.dispatcher);

    await selectOption('All plants', 'South Plant');

    expect(getMarkerLabels()).toEqual(['South Plant']);
  });

  it('lists a truck that has no position to draw', async () => {
    const { fixture } = await createFleet({ positions: [] });
    await openLiveMap(fixture.dispatcher);

    await pressButton('1 truck is not on the map');

    expect(await screen.findByText('No position yet')).toBeOnTheScreen();
  });

  it('searches the list by plate', async () => {
    const { fixture } = await createFleet();
    await createTrackedLoad(await addTruckAndDriver(fixture, 'MX-207'));
    await openLiveMap(fixture.dispatcher);
    await pressButton('Show as a list');

    await enterText('Search truck, driver or site', '207');

    await waitFor(() => expect(screen.getByText(/^MX-/)).toHaveTextContent('MX-207'));
  });

  it('opens a truck from the list in a build without a Maps key', async () => {
    const { fixture } = await createFleet();
    await openLiveMap(fixture.dispatcher, removeMapsKey);

    await pressButton(/MX-204/);

    expect(await screen.findByText('Open load')).toBeOnTheScreen();
  });
});
