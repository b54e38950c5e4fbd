import { describe, expect, it } from 'vitest';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad, createLoadAtStatus, fetchTrip, postStep } from './support/order-builders.ts';
import { postCancellation, postStepOutsideGeofence, reassignLoad } from './support/trip-builders.ts';

const server = await startServerForFile();

/** A new company's load at `statusName` or, without one, an assigned load. */
async function createLoad(statusName) {
  const fixture = await createCompanyFixture(server);
  return { fixture, load: await (statusName ? createLoadAtStatus(fixture, statusName) : createAssignedLoad(fixture)) };
}

function postRejection(user, load, values = {}) {
  return user.post(`/loads/${load.id}/reject`, { reason: 'Wrong mix', ...values });
}

function postNote(user, load, text) {
  return user.post(`/loads/${load.id}/notes`, { text });
}

describe('rejecting a load', () => {
  it('stores the reason in the notes', async () => {
    const { fixture, load } = await createLoad('On site');

    const response = await postRejection(fixture.dispatcher, load);

    expect(response.body.trip).toMatchObject({ state: 'rejected', notes: 'Dana Dispatch: Rejected: Wrong mix' });
  });

  it('finishes it at the device time', async () => {
    const { fixture, load } = await createLoad('On site');

    const response = await postRejection(fixture.driver, load, { at: load.site_arrived_at });

    expect(response.body.trip.finished_at).toBe(load.site_arrived_at);
  });

  it('requires a reason', async () => {
    const { fixture, load } = await createLoad('Loading');

    const response = await postRejection(fixture.driver, load, { reason: '' });

    expect(response.body.error.details.fields).toMatchObject([{ field: 'reason' }]);
  });

  it('changes nothing when the request is retried', async () => {
    const { fixture, load } = await createLoad('Loading');
    const firstResponse = await postRejection(fixture.driver, load).expect(200);

    const secondResponse = await postRejection(fixture.driver, load);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('is accepted while its first step awaits review', async () => {
    const { fixture, load } = await createLoad();
    await postStepOutsideGeofence(fixture, load, 'Arrival at plant');

    const response = await postRejection(fixture.driver, load);

    expect(response.body.trip.state).toBe('rejected');
  });

  it('is refused after its delivery', async () => {
    const { fixture, load } = await createLoad('Delivered');

    const response = await postRejection(fixture.dispatcher, load);

    expect(response.body.error.code).toBe('invalid_state');
  });

  it("keeps a former driver's rejection as a note only", async () => {
    const { fixture, load } = await createLoad();
    await postStep(await reassignLoad(fixture, load), load, 'Arrival at plant');

    await postRejection(fixture.driver, load).expect(409);

    expect(await fetchTrip(fixture, load)).toMatchObject({
      state: 'active',
      notes: 'Dario Driver: Rejected: Wrong mix',
    });
  });

  it('refuses later steps without a review', async () => {
    const { fixture, load } = await createLoad('Loading');
    await postRejection(fixture.dispatcher, load);

    const response = await postStep(fixture, load, 'Departure');

    expect(response.body.error.details).toMatchObject({ reason: 'load_rejected', awaiting_review: false });
  });
});

describe('cancelling a load', () => {
  it('stores the reason in the notes', async () => {
    const { fixture, load } = await createLoad('Loading');

    const response = await postCancellation(fixture, load);

    expect(response.body.trip).toMatchObject({
      state: 'cancelled',
      notes: 'Dana Dispatch: Cancelled: No longer needed',
    });
  });

  it("releases its truck's window", async () => {
    const { fixture, load } = await createLoad();

    await postCancellation(fixture, load);

    expect((await createAssignedLoad(fixture)).state).toBe('assigned');
  });

  it('is refused after its delivery', async () => {
    const { fixture, load } = await createLoad('Delivered');

    const response = await postCancellation(fixture, load);

    expect(response.body.error.code).toBe('invalid_state');
  });

  it('is forbidden to its driver', async () => {
    const { fixture, load } = await createLoad();

    const response = await postCancellation({ ...fixture, dispatcher: fixture.driver }, load);

    expect(response.status).toBe(403);
  });
});

describe('a note', () => {
  it("is appended as one line with its author's name", async () => {
    const { fixture, load } = await createLoad();
    await postNote(fixture.dispatcher, load, 'Call ahead');

    const response = await postNote(fixture.driver, load, 'Gate B\nis closed');

    expect(response.body.trip.notes).toBe('Dana Dispatch: Call ahead\nDario Driver: Gate B is closed');
  });

  it('is stored once when the request is retried', async () => {
    const { fixture, load } = await createLoad();
    await postNote(fixture.driver, load, 'Gate closed');

    const response = await postNote(fixture.driver, load, 'Gate closed');

    expect(response.body.trip.notes).toBe('Dario Driver: Gate closed');
  });

  it('from a former driver is stored without revealing the trip', async () => {
    const { fixture, load } = await createLoad();
    await reassignLoad(fixture, load);

    await postNote(fixture.driver, load, 'Gate closed').expect(200, { trip: null });

    expect((await fetchTrip(fixture, load)).notes).toBe('Dario Driver: Gate closed');
  });

  it("is refused once the load's notes would exceed 20,000 characters", async () => {
    const { fixture, load } = await createLoad();
    for (const digit of '123456789') await postNote(fixture.dispatcher, load, digit.repeat(2000)).expect(200);

    const response = await postNote(fixture.dispatcher, load, '0'.repeat(2000));

    expect(response.body.error.details.reason).toBe('notes_full');
  });

  it("is omitted from the customer's view of the load", async () => {
    const { fixture, load } = await createLoad();
    await postNote(fixture.dispatcher, load, 'Invoice overdue');

    const response = await fixture.customerUser.get(`/loads/${load.id}`).expect(200);

    expect(response.text).not.toContain('Invoice overdue');
  });
});
