import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad, createLoadAtStatus, postStep } from './support/order-builders.ts';
import { postRevert, postStepOutsideGeofence, reassignLoad, syncOfflineSteps } from './support/trip-builders.ts';

const server = await startServerForFile();

async function createTripAtStatus(statusName) {
  const fixture = await createCompanyFixture(server);
  const load = await createLoadAtStatus(fixture, statusName);
  return { fixture, load, firstEvent: load.events[0], lastEvent: load.events.at(-1) };
}

function postUndo(driver, event, minutesAfterEvent = 1) {
  return driver.post(`/status-events/${event.id}/undo`, { at: addMinutes(event.at, minutesAfterEvent) });
}

function listEventStates(response) {
  return response.body.trip.events.map((event) => event.state);
}

describe("a driver's undo", () => {
  it("recomputes the load's status and step times", async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Departure');

    const response = await postUndo(fixture.driver, lastEvent);

    expect(response.body.trip).toMatchObject({ status_name: 'Loading', departed_at: null });
  });

  it('returns the load to assigned after its only step', async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Arrival at plant');

    const response = await postUndo(fixture.driver, lastEvent);

    expect(response.body.trip).toMatchObject({ state: 'assigned', status_id: null, started_at: null });
  });

  it('is judged by device time when it syncs an hour late', async () => {
    const { fixture, load, lastEvent } = await createTripAtStatus('Arrival at plant');
    const { body: event } = await postStep(fixture, load, 'Loading', { at: addMinutes(lastEvent.at, -60) });

    const response = await postUndo(fixture.driver, event, 2);

    expect(response.body.state).toBe('reverted');
  });

  it('is refused more than 2 minutes after the step', async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Loading');

    const response = await postUndo(fixture.driver, lastEvent, 2.01);

    expect(response.body.error.details.reason).toBe('undo_expired');
  });

  it('is refused for the terminal step', async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Delivered');

    const response = await postUndo(fixture.driver, lastEvent);

    expect(response.body.error.details.reason).toBe('undo_expired');
  });

  it('is refused for a step that is not the last', async () => {
    const { fixture, firstEvent } = await createTripAtStatus('Loading');

    const response = await postUndo(fixture.driver, firstEvent);

    expect(response.body.error.details.reason).toBe('undo_expired');
  });

  it('changes nothing when it is retried after the step was recorded again', async () => {
    const { fixture, load, lastEvent } = await createTripAtStatus('Loading');
    await postUndo(fixture.driver, lastEvent);
    await postStep(fixture, load, 'Loading');

    const response = await postUndo(fixture.driver, lastEvent);

    expect(listEventStates(response)).toEqual(['accepted', 'reverted', 'accepted']);
  });

  it('is not reversed by a retry of the undone step', async () => {
    const { fixture, load, lastEvent } = await createTripAtStatus('Loading');
    await postUndo(fixture.driver, lastEvent);

    const response = await postStep(fixture, load, 'Loading', { id: lastEvent.id });

    expect(response.body).toMatchObject({ state: 'reverted', trip: { status_name: 'Arrival at plant' } });
  });

  it('withdraws an override request', async () => {
    const { fixture, load } = await createTripAtStatus('Departure');
    const event = await postStepOutsideGeofence(fixture, load, 'On site');

    const response = await postUndo(fixture.driver, event);

    expect(response.body).toMatchObject({ state: 'reverted', awaiting_review: false });
  });

  it("responds 404 to another driver's event", async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Loading');

    const response = await postUndo(await createUser(fixture.admin, 'driver'), lastEvent);

    expect(response.status).toBe(404);
  });
});

describe("a dispatcher's revert", () => {
  it('is logged with its user and reason', async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Loading');

    const response = await postRevert(fixture, lastEvent);

    expect(response.body).toMatchObject({ reverted_by_name: 'Dana Dispatch', revert_reason: 'Tapped by mistake' });
  });

  it('also reverts the later accepted steps', async () => {
    const { fixture, load } = await createTripAtStatus('Departure');

    const response = await postRevert(fixture, load.events[1]);

    expect(listEventStates(response)).toEqual(['accepted', 'reverted', 'reverted']);
  });

  it('also reverts a later step that awaits review', async () => {
    const { fixture, load, lastEvent } = await createTripAtStatus('Departure');
    await postStepOutsideGeofence(fixture, load, 'On site');

    const response = await postRevert(fixture, lastEvent);

    expect(listEventStates(response)).toEqual(['accepted', 'accepted', 'reverted', 'reverted']);
  });

  it('makes a delivered load active again', async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Delivered');

    const response = await postRevert(fixture, lastEvent);

    expect(response.body.trip).toMatchObject({ state: 'active', status_name: 'Pouring', finished_at: null });
  });

  it('returns a completed order to in_progress', async () => {
    const { fixture, load, lastEvent } = await createTripAtStatus('Delivered');

    await postRevert(fixture, lastEvent);

    expect((await fixture.dispatcher.get(`/orders/${load.order_id}`)).body.state).toBe('in_progress');
  });

  it('makes the load planned if another load has taken its window', async () => {
    const { fixture, firstEvent } = await createTripAtStatus('Delivered');
    await createAssignedLoad(fixture);

    const response = await postRevert(fixture, firstEvent);

    expect(response.body.trip).toMatchObject({ state: 'planned', truck_id: null, driver_id: null });
  });

  it('is refused for an event that is already reverted', async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Loading');
    await postRevert(fixture, lastEvent);

    const response = await postRevert(fixture, lastEvent);

    expect(response.body.error.details.reason).toBe('event_already_reviewed');
  });

  it('is forbidden to a driver', async () => {
    const { fixture, lastEvent } = await createTripAtStatus('Loading');

    const response = await postRevert({ ...fixture, dispatcher: fixture.driver }, lastEvent);

    expect(response.status).toBe(403);
  });
});

describe('declining a refused step', () => {
  it('also declines the steps behind it', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    const event = await postStepOutsideGeofence(fixture, load, 'Arrival at plant');
    await postStep(fixture, load, 'Loading');

    const response = await postRevert(fixture, event);

    expect(listEventStates(response)).toEqual(['reverted', 'reverted']);
  });

  it("keeps the new driver's steps when the step is a former driver's", async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    await postStep(await reassignLoad(fixture, load), load, 'Arrival at plant');
    const [event] = await syncOfflineSteps(fixture, load, ['Arrival at plant']);

    const response = await postRevert(fixture, event);

    expect(listEventStates(response)).toEqual(['accepted', 'reverted']);
  });
});
