import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/actions';
import { openDriverHome, waitForTrip } from './support/trips';

it('explains the location permission before asking for it', async () => {
  const { phone } = await openDriverHome();
  phone.device.location.permission = 'undetermined';

  await pressButton('Arrival at plant');
  await screen.findByText('Share your location during trips');
  expect(phone.device.location.requestPermission).not.toHaveBeenCalled();
  await pressButton('Continue');

  await waitFor(() => expect(phone.device.location.requestPermission).toHaveBeenCalled());
});

it.each([
  ['an accurate position inside the radius verifies', false, (location, site) => location.setPosition(site)],
  [
    'a position with 2,000 m accuracy does not verify',
    true,
    (location, site) => location.setPosition({ ...site, accuracy_m: 2000 }),
  ],
  ['a denied permission does not block', true, (location) => (location.permission = 'denied')],
  [
    'a position request that never settles does not block',
    true,
    (location) => location.getCurrentPosition.mockReturnValue(new Promise(() => undefined)),
  ],
])('%s the arrival', async (_name, unverified, prepareLocation) => {
  const { fixture, load, phone } = await openDriverHome('Departure');
  prepareLocation(phone.device.location, fixture.site);

  await pressButton('On site');

  const { events } = await waitForTrip(fixture, load, { status_name: 'On site' });
  expect(events.at(-1)).toMatchObject({ unverified });
});

describe('a restart', () => {
  it('during the wait for a position sends the step unverified, with the time of the tap', async () => {
    const { fixture, load, phone } = await openDriverHome('Departure');
    const { getCurrentPosition } = phone.device.location;
    getCurrentPosition.mockReturnValue(new Promise(() => undefined));
    await pressButton('On site');
    await waitFor(() => expect(getCurrentPosition).toHaveBeenCalled());
    const restartedAt = Date.now();

    await phone.restartApp();

    const event = (await waitForTrip(fixture, load, { status_name: 'On site' })).events.at(-1);
    expect(event.unverified).toBe(true);
    expect(Date.parse(event.at)).toBeLessThanOrEqual(restartedAt);
  });

  it('does not enqueue a step that the phone has refused', async () => {
    const { fixture, phone } = await openDriverHome('Departure');
    phone.network.goOffline();
    phone.device.location.setPosition(fixture.plant);
    await pressButton('On site');
    await screen.findByText('Ask dispatcher');

    await phone.restartApp();

    expect(phone.getSession().queue.store.getState().pendingItems).toEqual([]);
  });
});

describe('"Ask dispatcher"', () => {
  async function askDispatcher({ isOffline = false } = {}) {
    const trip = await openDriverHome('Departure');
    if (isOffline) trip.phone.network.goOffline();
    trip.phone.device.location.setPosition(trip.fixture.plant);
    await pressButton('On site');
    await pressButton('Ask dispatcher');
    return trip;
  }

  function waitForOverrideRequest(fixture, load) {
    return waitForTrip(fixture, load, {
      events: [{}, {}, {}, { refusal_reason: 'outside_geofence', awaiting_review: true }],
    });
  }

  it('sends the attempt for an override', async () => {
    const { fixture, load } = await askDispatcher();

    expect((await waitForOverrideRequest(fixture, load)).status_name).toBe('Departure');
  });

  it.each([false, true])(
    'lets the driver carry on, with later steps shown as waiting (offline: %s)',
    async (isOffline) => {
      await askDispatcher({ isOffline });

      await pressButton('Pouring');

      expect(await screen.findByText(/^On site, Pouring: saved with your times/)).toBeOnTheScreen();
    },
  );

  it('stops showing the step as waiting once it is overridden', async () => {
    const { fixture, load } = await askDispatcher();
    const { events } = await waitForOverrideRequest(fixture, load);
    await screen.findByText('Waiting for the dispatcher');

    await fixture.dispatcher.post(`/status-events/${events.at(-1).id}/override`, { reason: 'The pin is wrong' });

    await waitFor(() => expect(screen.queryByText('Waiting for the dispatcher')).not.toBeOnTheScreen());
  });
});

describe('a step that the server refuses at sync', () => {
  async function syncRefusedStep() {
    const { fixture, phone } = await openDriverHome('Departure');
    phone.network.goOffline();
    await fixture.admin.patch(`/sites/${fixture.site.id}`, { lat: fixture.site.lat + 0.009 });
    phone.device.location.setPosition(fixture.site);
    await pressButton('On site');
    await screen.findByText('Pending sync (1)');
    phone.network.goOnline();
  }

  it('is shown with the distance', async () => {
    await syncRefusedStep();

    expect(await screen.findByText(/^You are 1,002 m from the site/)).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await syncRefusedStep();

    await pressButton('On site was not accepted');
    await pressButton('Dismiss');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});
