// These tests mount no React tree: they call the tracker as the background location task does.
import { isPositionStale } from '@pourpace/shared/rules/staleness';
import { waitFor } from '@testing-library/react-native';
import { getMinutesAgo } from '../../api/test/support/fleet-builders.ts';
import { postMessage } from '../../api/test/support/message-builders.ts';
import { fetchTrip } from '../../api/test/support/order-builders.ts';
import { fetchMarkers, TRIP_ENDINGS } from '../../api/test/support/position-builders.ts';
import { enqueueRejection } from '../src/offline/trip-writes';
import { listSessionTrips } from '../src/tracking/session-trips';
import { buildDevicePosition } from './support/fakes/location';
import { tapNextStep } from './support/headless-driver';
import { runWithFullStorage } from './support/storage';
import { createTripPhone, deliverPosition, listShownTitles, ROAD } from './support/trip-phone';
import { waitForTrip } from './support/trips';

function enqueueLoadRejection(phone) {
  const [trip] = listSessionTrips(phone.getSession());
  return enqueueRejection(phone.getSession().queue, trip, 'Wrong mix');
}

/** Returns a function that lists the positions of each batch sent from now on. */
function recordBatches(phone) {
  const { mock } = jest.spyOn(phone.getSession().api, 'sendRequest');
  return () => mock.calls.filter(([{ url }]) => url === '/positions').map(([{ data }]) => data.positions);
}

describe('after a background launch', () => {
  it('uploads a position with the stored session', async () => {
    const { fixture, load, phone } = await createTripPhone('Departure');
    phone.killApp();

    await deliverPosition(phone);

    expect(await fetchMarkers(fixture.dispatcher)).toMatchObject([{ load_id: load.id, ...ROAD }]);
  });

  it('has its texts although `App` is never loaded', () => {
    jest.isolateModules(() => {
      require('../src/session/app-runtime');

      expect(require('i18next').t('sharing.serviceTitle')).toBe('Sharing your location');
    });
  });

  it('syncs the offline queue', async () => {
    const { fixture, load, phone } = await createTripPhone('Loading');
    phone.network.goOffline();
    await tapNextStep(phone);
    await phone.getSession().queue.syncItems();
    phone.killApp();
    phone.network.goOnline();

    await deliverPosition(phone);

    expect((await fetchTrip(fixture, load)).status_name).toBe('Departure');
  });

  it('does not report "Location off" although Android refuses to start again', async () => {
    const { fixture, load, phone, location } = await createTripPhone('Departure');
    phone.killApp();
    location.isAppInForeground = false;

    await deliverPosition(phone);

    expect((await fetchTrip(fixture, load)).location_off).toBe(false);
  });

  it('keeps the updates running when the keychain cannot be read', async () => {
    const { phone, location } = await createTripPhone('Departure');
    phone.killApp();
    jest.spyOn(phone.device.credentials, 'readCredentials').mockRejectedValueOnce(new Error('The keychain is locked'));

    await deliverPosition(phone);

    expect(location.isUpdating).toBe(true);
  });

  it('stops updates that resumed without an active load', async () => {
    const { phone, location } = await createTripPhone('Delivered');
    phone.killApp();
    location.isUpdating = true;

    await deliverPosition(phone);

    expect(location.isUpdating).toBe(false);
  });
});

describe('uploading', () => {
  it('keeps a truck that is parked for 20 minutes from going stale', async () => {
    const { fixture, phone } = await createTripPhone('Pouring');
    const staleTimes = [];

    for (let secondsAgo = 20 * 60; secondsAgo >= 0; secondsAgo -= 5) {
      const at = getMinutesAgo(secondsAgo / 60);
      await deliverPosition(phone, { ...fixture.site, at });
      const [marker] = await fetchMarkers(fixture.dispatcher);
      if (isPositionStale(marker.at, at)) staleTimes.push(at);
    }

    expect(staleTimes).toEqual([]);
  });

  it('sends a position once when task invocations overlap', async () => {
    const { phone } = await createTripPhone('Departure');
    const listBatches = recordBatches(phone);

    await Promise.all([2, 1, 1, 0].map((minutes) => deliverPosition(phone, { at: getMinutesAgo(minutes) })));

    expect(listBatches().flat()).toHaveLength(3);
  });

  it('sends the newest position first on reconnect, then the backlog', async () => {
    const { phone } = await createTripPhone('Departure');
    const positions = Array.from({ length: 150 }, (_, index) =>
      buildDevicePosition({ ...ROAD, at: getMinutesAgo(40 - index / 4) }),
    );
    phone.network.goOffline();
    await phone.runtime.tracker.handlePositions(positions);
    phone.network.goOnline();
    const listBatches = recordBatches(phone);

    await phone.runtime.tracker.syncSharing();

    expect(listBatches()).toEqual([positions.slice(100), positions.slice(0, 100)]);
  });

  it('keeps the positions when a captive portal answers', async () => {
    const { fixture, phone } = await createTripPhone('Departure');
    phone.network.replaceResponses(/positions/, 200, '<html>Accept the terms</html>');
    await deliverPosition(phone);
    phone.network.goOnline();

    await phone.runtime.tracker.syncSharing();

    expect(await fetchMarkers(fixture.dispatcher)).toMatchObject([ROAD]);
  });

  it('discards a batch that the server refuses', async () => {
    const { phone } = await createTripPhone('Departure');
    phone.network.replaceResponses(/positions/, 404, { error: { code: 'not_found', message: '', details: {} } });
    await deliverPosition(phone);
    const listBatches = recordBatches(phone);

    await phone.runtime.tracker.syncSharing();

    expect(listBatches()).toEqual([]);
  });

  it("uploads a position that the phone's storage has no room for", async () => {
    const { fixture, phone } = await createTripPhone('Departure');

    await runWithFullStorage('setItem', () => deliverPosition(phone));

    expect(await fetchMarkers(fixture.dispatcher)).toMatchObject([ROAD]);
  });

  it('holds the positions until the dispatcher accepts the first step', async () => {
    const { fixture, load, phone } = await createTripPhone();
    await tapNextStep(phone, { position: buildDevicePosition(ROAD) });
    await deliverPosition(phone, { lat: 53.5 });
    const { events } = await fetchTrip(fixture, load);
    await fixture.dispatcher.post(`/status-events/${events[0].id}/override`, { reason: 'The pin is wrong' });
    const listBatches = recordBatches(phone);

    await deliverPosition(phone, { lat: 53.48 });

    await waitFor(() => expect(listBatches().flat()).toMatchObject([{ lat: 53.5 }, { lat: 53.48 }]));
  });

  it('shows a notification from the upload responses once', async () => {
    const { fixture, load, phone } = await createTripPhone('Departure');
    const { events } = await fetchTrip(fixture, load);
    await fixture.dispatcher.post(`/status-events/${events.at(-1).id}/revert`, { reason: 'Still loading' });

    await deliverPosition(phone, { at: getMinutesAgo(1) });
    await deliverPosition(phone);

    expect(listShownTitles(phone, /taken back/)).toEqual(['“Departure” was taken back']);
  });

  it('shows a notification once although the storage is full', async () => {
    const { fixture, load, phone } = await createTripPhone('Departure');
    await postMessage(fixture.dispatcher, load.order_id, 'Use gate B');

    await runWithFullStorage('setItem', async () => {
      await deliverPosition(phone, { at: getMinutesAgo(1) });
      await deliverPosition(phone);
    });

    expect(listShownTitles(phone, /Dana Dispatch/)).toHaveLength(1);
  });
});

describe('starting and stopping', () => {
  it('shares nothing before the first step', async () => {
    const { location } = await createTripPhone();

    expect(location.startUpdates).not.toHaveBeenCalled();
  });

  it('starts at a first step that is made offline', async () => {
    const { phone, location } = await createTripPhone();
    phone.network.goOffline();

    await tapNextStep(phone);

    await waitFor(() => expect(location.isUpdating).toBe(true));
  });

  it.each([
    ['delivery', tapNextStep],
    ['rejection', enqueueLoadRejection],
    ['sign-out', (phone) => phone.runtime.auth.signOut()],
  ])("stops at the driver's own %s, even offline", async (_ending, endTrip) => {
    const { phone, location } = await createTripPhone('Pouring');
    phone.network.goOffline();

    await endTrip(phone);

    await waitFor(() => expect(location.isUpdating).toBe(false));
  });

  it.each(Object.entries(TRIP_ENDINGS))(
    'stops at the first upload after %s on the server',
    async (_ending, endTrip) => {
      const { fixture, load, phone, location } = await createTripPhone('Departure');
      await endTrip(fixture, load);

      await deliverPosition(phone);

      await waitFor(() => expect(location.isUpdating).toBe(false));
    },
  );
});

describe('when the driver signs out during a trip', () => {
  it('the dispatcher sees "Location off"', async () => {
    const { fixture, load, phone } = await createTripPhone('Departure');

    await phone.runtime.auth.signOut();

    await waitForTrip(fixture, load, { location_off: true });
  });

  it('signing in again clears "Location off"', async () => {
    const { fixture, load, phone } = await createTripPhone('Departure');
    await phone.runtime.auth.signOut();
    await waitForTrip(fixture, load, { location_off: true });

    await phone.runtime.auth.signIn(fixture.driver);
    await phone.getSession().tripCache.refreshTrips();

    await waitForTrip(fixture, load, { location_off: false });
  });
});
