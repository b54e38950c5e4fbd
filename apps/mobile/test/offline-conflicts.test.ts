import { addMinutes } from '@pourpace/shared/rules/time';
import { getBody } from '../../api/test/support/api-client.ts';
import { createUser } from '../../api/test/support/company-fixture.ts';
import { createAssignedLoad, fetchTrip, putAssignment } from '../../api/test/support/order-builders.ts';
import { getQueueState, restartProcess, tapNextStep } from './support/headless-driver';
import { reconnectPhone, startOfflineTrip, startTrip, tapSteps } from './support/offline-trips';

async function overrideFirstWaitingEvent(fixture, load) {
  const event = (await fetchTrip(fixture, load)).events.find(({ awaiting_review }) => awaiting_review);
  await getBody(fixture.dispatcher.post(`/status-events/${event.id}/override`, { reason: 'Confirmed by phone' }));
}

it('syncs a trip whose statuses the admin reordered meanwhile', async () => {
  const { fixture, load, phone } = await startOfflineTrip();
  await tapSteps(phone, 6);
  const [first, second, ...otherStatuses] = fixture.statuses;
  await getBody(fixture.admin.put('/trip-statuses', { workflow_version: 1, items: [second, first, ...otherStatuses] }));

  await reconnectPhone(phone);

  expect((await fetchTrip(fixture, load)).state).toBe('delivered');
});

describe('when a step is refused at sync', () => {
  async function queueStepsBehindRefusal() {
    const trip = await startOfflineTrip();
    const steps = await tapSteps(trip.phone, 4, { position: trip.fixture.site });
    await reconnectPhone(trip.phone);
    return { ...trip, steps };
  }

  it('one override accepts it and the three behind it, with their original times', async () => {
    const { fixture, load, steps } = await queueStepsBehindRefusal();

    await overrideFirstWaitingEvent(fixture, load);

    expect((await fetchTrip(fixture, load)).events).toMatchObject(
      steps.map((step) => ({ ...step, state: 'accepted' })),
    );
  });

  it('its refusal, and none for the steps behind it, survives a restart', async () => {
    const { phone } = await queueStepsBehindRefusal();

    await restartProcess(phone);

    expect(getQueueState(phone)).toMatchObject({
      pendingItems: [],
      refusedItems: [{ refusal: { code: 'outside_geofence' } }],
    });
  });

  it('a step on another load is still accepted', async () => {
    const { fixture, load, phone } = await startTrip();
    const otherLoad = await createAssignedLoad(fixture, { requested_at: addMinutes(load.scheduled_at, 180) });
    await phone.getSession().tripCache.refreshTrips();
    phone.network.goOffline();
    await tapNextStep(phone, { position: fixture.site });
    await tapNextStep(phone, { loadId: otherLoad.id });

    await reconnectPhone(phone);

    expect((await fetchTrip(fixture, otherLoad)).state).toBe('active');
  });
});

it.each([
  [
    'reassigned',
    async (fixture, load) => putAssignment({ ...fixture, driver: await createUser(fixture.admin, 'driver') }, load),
  ],
  ['cancelled', (fixture, load) => fixture.dispatcher.post(`/loads/${load.id}/cancel`, { reason: 'Customer called' })],
])(
  'lets the dispatcher accept a delivery of a load that was %s while its driver was offline',
  async (_name, changeLoad) => {
    const { fixture, load, phone } = await startOfflineTrip();
    await tapSteps(phone, 6);
    await changeLoad(fixture, load);
    await reconnectPhone(phone);

    await overrideFirstWaitingEvent(fixture, load);

    expect(await fetchTrip(fixture, load)).toMatchObject({ state: 'delivered', driver_id: fixture.driver.id });
  },
);
