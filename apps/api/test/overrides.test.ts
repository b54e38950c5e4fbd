import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { fetchNotifications } from './support/message-builders.ts';
import { createAssignedLoad, createLoadAtStatus, postStep } from './support/order-builders.ts';
import { postOverride, postStepOutsideGeofence, syncOfflineSteps } from './support/trip-builders.ts';

const server = await startServerForFile();

async function createRefusedArrival() {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, 'Departure');
  return { fixture, load, event: await postStepOutsideGeofence(fixture, load, 'On site') };
}

function listWaitingStatusNames(trip) {
  return trip.events.filter((event) => event.awaiting_review).map((event) => event.status_name);
}

describe('a refused step', () => {
  it('is stored with its position', async () => {
    const { fixture, event } = await createRefusedArrival();

    expect(event).toMatchObject({ state: 'refused', awaiting_review: true, distance_m: 3006, lng: fixture.site.lng });
  });

  it('notifies the dispatcher once, however many steps follow it', async () => {
    const { fixture, load } = await createRefusedArrival();

    await syncOfflineSteps(fixture, load, ['Pouring', 'Delivered']);

    expect(await fetchNotifications(fixture.dispatcher, 'override_requested')).toHaveLength(1);
  });

  it("does not block the driver's next load", async () => {
    const { fixture, load } = await createRefusedArrival();
    const nextLoad = await createAssignedLoad(fixture, { requested_at: load.window_ends_at });

    const response = await postStep(fixture, nextLoad, 'Arrival at plant');

    expect(response.body.state).toBe('accepted');
  });

  it('no longer awaits review once the driver repeats it inside the geofence', async () => {
    const { fixture, load } = await createRefusedArrival();

    const response = await postStep(fixture, load, 'On site');

    expect(listWaitingStatusNames(response.body.trip)).toEqual([]);
  });
});

describe('an override', () => {
  it('accepts the refused step and the three behind it with their original times', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    const plantArrival = await postStepOutsideGeofence(fixture, load, 'Arrival at plant');
    const [loading, departure, siteArrival] = await syncOfflineSteps(fixture, load, [
      'Loading',
      'Departure',
      'On site',
    ]);

    const response = await postOverride(fixture, plantArrival);

    expect(response.body.trip).toMatchObject({
      status_name: 'On site',
      plant_arrived_at: plantArrival.at,
      loading_started_at: loading.at,
      departed_at: departure.at,
      site_arrived_at: siteArrival.at,
    });
  });

  it('is logged with its user and reason', async () => {
    const { fixture, event } = await createRefusedArrival();

    const response = await postOverride(fixture, event);

    expect(response.body).toMatchObject({ overridden_by_name: 'Dana Dispatch', override_reason: 'Confirmed by phone' });
  });

  it('notifies the driver', async () => {
    const { fixture, event } = await createRefusedArrival();

    await postOverride(fixture, event);

    expect(await fetchNotifications(fixture.driver, 'override_decided')).toMatchObject([
      { title: '“On site” approved' },
    ]);
  });

  it('makes a retry of the refused request succeed', async () => {
    const { fixture, load, event } = await createRefusedArrival();
    await postOverride(fixture, event);

    const response = await postStep(fixture, load, 'On site', { id: event.id, lat: event.lat });

    expect(response.body.state).toBe('accepted');
  });

  it('accepts only one of two attempts at the same step', async () => {
    const { fixture, load, event } = await createRefusedArrival();
    await postStepOutsideGeofence(fixture, load, 'On site');

    const response = await postOverride(fixture, event);

    expect(response.body.trip.events.slice(-2)).toMatchObject([{ state: 'accepted' }, { state: 'refused' }]);
  });

  it('closes the review of an earlier attempt at the same step', async () => {
    const { fixture, load } = await createRefusedArrival();
    const secondAttempt = await postStepOutsideGeofence(fixture, load, 'On site');

    const response = await postOverride(fixture, secondAttempt);

    expect(listWaitingStatusNames(response.body.trip)).toEqual([]);
  });

  it('leaves a step after a skipped status for its own review', async () => {
    const { fixture, load, event } = await createRefusedArrival();
    await postStep(fixture, load, 'Delivered');

    const response = await postOverride(fixture, event);

    expect(listWaitingStatusNames(response.body.trip)).toEqual(['Delivered']);
  });

  it('is refused for a step behind one that still awaits review', async () => {
    const { fixture, load } = await createRefusedArrival();
    const [pouring] = await syncOfflineSteps(fixture, load, ['Pouring']);

    const response = await postOverride(fixture, pouring);

    expect(response.body.error.details.reason).toBe('earlier_event_waiting');
  });

  it('succeeds for only one of two concurrent requests', async () => {
    const { fixture, event } = await createRefusedArrival();

    const responses = await Promise.all([postOverride(fixture, event), postOverride(fixture, event)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('keeps a rejected load rejected', async () => {
    const { fixture, load, event } = await createRefusedArrival();
    await fixture.driver.post(`/loads/${load.id}/reject`, { reason: 'Wrong mix' });

    const response = await postOverride(fixture, event);

    expect(response.body.trip).toMatchObject({ state: 'rejected', site_arrived_at: event.at });
  });

  it('requires a reason', async () => {
    const { fixture, event } = await createRefusedArrival();

    const response = await fixture.dispatcher.post(`/status-events/${event.id}/override`, { reason: ' ' });

    expect(response.body.error.details.fields).toMatchObject([{ field: 'reason' }]);
  });

  it.each(['driver', 'manager', 'quality'])('is forbidden to the role %s', async (role) => {
    const { fixture, event } = await createRefusedArrival();

    const response = await postOverride({ ...fixture, dispatcher: await createUser(fixture.admin, role) }, event);

    expect(response.status).toBe(403);
  });

  it("responds 404 to another company's dispatcher", async () => {
    const { event } = await createRefusedArrival();

    const response = await postOverride(await createCompanyFixture(server), event);

    expect(response.status).toBe(404);
  });
});
