import { addMinutes } from '@pourpace/shared/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { getBody } from '../../api/test/support/api-client.ts';
import { createUser } from '../../api/test/support/company-fixture.ts';
import { fetchTrip } from '../../api/test/support/order-builders.ts';
import { enqueueNote, enqueueUndo } from '../src/offline/trip-writes';
import { getQueueState, getTrips, restartProcess, syncQueue, tapNextStep } from './support/headless-driver';
import { reconnectPhone, startOfflineTrip, startTrip, tapSteps } from './support/offline-trips';
import { runWithFullStorage } from './support/storage';

const STEP_REQUEST = /POST .*status-events$/;
const EMPTY_QUEUE = { pendingItems: [], refusedItems: [] };

function buildErrorBody(code) {
  return { error: { code, message: code, details: {} } };
}

it('syncs a step after the app was killed between the tap and the request', async () => {
  const { fixture, load, phone } = await startOfflineTrip();
  const step = await tapNextStep(phone);

  await restartProcess(phone);
  await reconnectPhone(phone);

  expect((await fetchTrip(fixture, load)).events).toMatchObject([{ ...step, state: 'accepted', offline: true }]);
});

it('sends a step without the offline flag when there is a signal', async () => {
  const { fixture, load, phone } = await startTrip();

  await tapNextStep(phone);
  await syncQueue(phone);

  expect((await fetchTrip(fixture, load)).events).toMatchObject([{ offline: false }]);
});

describe('after a response was lost', () => {
  async function loseFirstResponse() {
    const trip = await startTrip();
    trip.phone.network.dropResponses(STEP_REQUEST);
    await tapNextStep(trip.phone);
    await syncQueue(trip.phone);
    return trip;
  }

  it('the server has one event', async () => {
    const { fixture, load, phone } = await loseFirstResponse();

    await reconnectPhone(phone);

    expect((await fetchTrip(fixture, load)).events).toHaveLength(1);
  });

  it('the phone shows no error', async () => {
    const { phone } = await loseFirstResponse();

    await reconnectPhone(phone);

    expect(getQueueState(phone)).toEqual(EMPTY_QUEUE);
  });

  it('undo still works', async () => {
    const { fixture, load, phone } = await loseFirstResponse();
    const [trip] = getTrips(phone);

    await enqueueUndo(phone.getSession().queue, trip, trip.steps[0]);
    await reconnectPhone(phone);

    expect(await fetchTrip(fixture, load)).toMatchObject({ state: 'assigned', events: [{ state: 'reverted' }] });
  });
});

it.each([
  ['401', 401, buildErrorBody('invalid_token')],
  ['408', 408, buildErrorBody('request_timeout')],
  ['429', 429, buildErrorBody('rate_limited')],
  ['503', 503, buildErrorBody('service_unavailable')],
  ['an HTML page with status 200', 200, '<html>Sign in to the Wi-Fi</html>'],
  ['an HTML page with status 403', 403, '<html>Blocked</html>'],
  ["another service's JSON error", 404, { message: 'No route' }],
])('keeps an item queued when the server answers %s', async (_name, status, body) => {
  const { phone } = await startTrip();
  phone.network.replaceResponses(STEP_REQUEST, status, body);

  await tapNextStep(phone);
  await syncQueue(phone);

  expect(getQueueState(phone)).toMatchObject({ pendingItems: [{ type: 'step' }], refusedItems: [] });
});

it('sends a step past a note that keeps failing', async () => {
  const { fixture, load, phone } = await startTrip();
  phone.network.replaceResponses(/notes$/, 500, buildErrorBody('internal_error'));
  await enqueueNote(phone.getSession().queue, getTrips(phone)[0], 'Pump is late');
  await syncQueue(phone);

  await tapNextStep(phone);
  await syncQueue(phone);

  expect((await fetchTrip(fixture, load)).status_name).toBe('Arrival at plant');
});

it('does not let an item overtake another because of a long outage', async () => {
  const { phone } = await startOfflineTrip();
  await tapNextStep(phone);
  await enqueueNote(phone.getSession().queue, getTrips(phone)[0], 'Pump is late');
  await syncQueue(phone);
  await syncQueue(phone);
  phone.network.goOnline();
  phone.network.dropResponses(STEP_REQUEST);

  await phone.getSession().queue.syncItems();

  expect(getQueueState(phone).pendingItems).toMatchObject([{ type: 'step' }, { type: 'note' }]);
});

it.each(['setItem', 'removeItem'])('sends the queued steps although a full storage fails %s', async (methodName) => {
  const { fixture, load, phone } = await startOfflineTrip();
  await tapSteps(phone, 2);
  await syncQueue(phone);

  await runWithFullStorage(methodName, () => reconnectPhone(phone));

  expect((await fetchTrip(fixture, load)).status_name).toBe('Loading');
});

it('syncs a trip during which the clock was set back', async () => {
  const { fixture, load, phone } = await startOfflineTrip();
  const [{ at }] = await tapSteps(phone, 3);
  await tapSteps(phone, 3, { at: addMinutes(at, -60) });

  await reconnectPhone(phone);

  expect((await fetchTrip(fixture, load)).state).toBe('delivered');
});

describe('when another user signs in on the phone', () => {
  async function switchUserWithQueuedStep() {
    const trip = await startOfflineTrip();
    await tapNextStep(trip.phone);
    await syncQueue(trip.phone);
    await trip.phone.runtime.auth.signOut();
    trip.phone.network.goOnline();
    await trip.phone.runtime.auth.signIn(await createUser(trip.fixture.admin, 'driver'));
    await syncQueue(trip.phone);
    return trip;
  }

  it("the first user's queue is not sent", async () => {
    const { phone } = await switchUserWithQueuedStep();

    expect(phone.network.requests.filter((request) => STEP_REQUEST.test(request))).toEqual([]);
  });

  it("the first user's queue syncs when they return", async () => {
    const { fixture, load, phone } = await switchUserWithQueuedStep();

    await phone.runtime.auth.signOut();
    await phone.runtime.auth.signIn(fixture.driver);
    await syncQueue(phone);

    expect((await fetchTrip(fixture, load)).events).toMatchObject([{ by: fixture.driver.id, state: 'accepted' }]);
  });
});

it('does not move the trip back when a list that was fetched before a step arrives after it', async () => {
  const { fixture, phone } = await startTrip();
  const staleList = await getBody(fixture.driver.get('/driver/loads'));
  const listResponse = new Promise((resolve) =>
    phone.network.interceptRequests(/driver\/loads/, (_request, response) => resolve(response)),
  );
  const refresh = phone.getSession().tripCache.refreshTrips();
  await listResponse;
  await tapNextStep(phone);
  await reconnectPhone(phone);

  (await listResponse).writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(staleList));
  await refresh;

  expect(getTrips(phone)).toMatchObject([{ status_name: 'Arrival at plant' }]);
});

it('reports a storage read error instead of opening an empty queue', async () => {
  const { phone } = await startOfflineTrip();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));

  await restartProcess(phone);

  expect(phone.runtime.auth.store.getState().status).toBe('restore_failed');
});

it('delivers every step once, in order and at its device time, through any sequence of faults', async () => {
  const faults = {
    restart: restartProcess,
    sync: syncQueue,
    goOffline: (phone) => phone.network.goOffline(),
    goOnline: (phone) => phone.network.goOnline(),
    loseResponses: (phone) => phone.network.dropResponses(STEP_REQUEST),
  };
  const faultsAfterEachTap = fc.array(fc.array(fc.constantFrom(...Object.keys(faults)), { maxLength: 3 }), {
    minLength: 6,
    maxLength: 6,
  });

  const property = fc.asyncProperty(faultsAfterEachTap, async (faultNameLists) => {
    const { fixture, load, phone } = await startOfflineTrip();
    const expectedEvents = [];
    for (const faultNames of faultNameLists) {
      expectedEvents.push({ ...(await tapNextStep(phone)), state: 'accepted' });
      for (const name of faultNames) await faults[name](phone);
    }

    await reconnectPhone(phone);

    expect((await fetchTrip(fixture, load)).events).toMatchObject(expectedEvents);
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 20 });
});
