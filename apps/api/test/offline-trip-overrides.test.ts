import { describe, expect, it } from 'vitest';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { advanceLoad, createAssignedLoad, createLoadAtStatus, fetchTrip, postStep } from './support/order-builders.ts';
import {
  postCancellation,
  postOverride,
  postStepOutsideGeofence,
  reassignLoad,
  syncOfflineSteps,
} from './support/trip-builders.ts';

const server = await startServerForFile();

/** `fixture` has the load's former driver, and `otherFixture` its current one. */
async function createReassignedLoad() {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  return { fixture, load, otherFixture: await reassignLoad(fixture, load) };
}

describe('a load that was cancelled while its driver was offline', () => {
  it("stays cancelled while the driver's steps await review", async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    await postCancellation(fixture, load);

    await syncOfflineSteps(fixture, load, ['Arrival at plant']);

    expect(await fetchTrip(fixture, load)).toMatchObject({
      state: 'cancelled',
      events: [{ refusal_reason: 'load_cancelled', awaiting_review: true }],
    });
  });

  it('is delivered after one override', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'On site');
    await postCancellation(fixture, load);
    const [pouring, delivery] = await syncOfflineSteps(fixture, load, ['Pouring', 'Delivered']);

    const response = await postOverride(fixture, pouring);

    expect(response.body.trip).toMatchObject({ state: 'delivered', finished_at: delivery.at });
  });

  it('completes its cancelled order after the override', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    await fixture.dispatcher.post(`/orders/${load.order_id}/cancel`).expect(200);
    const [firstEvent] = await syncOfflineSteps(fixture, load);

    await postOverride(fixture, firstEvent);

    expect((await fixture.dispatcher.get(`/orders/${load.order_id}`)).body.state).toBe('completed');
  });
});

describe('a load that was reassigned while its driver was offline', () => {
  it("stores the former driver's step for review without revealing the trip", async () => {
    const { fixture, load } = await createReassignedLoad();

    const response = await postStep(fixture, load, 'Arrival at plant');

    expect(response.body.error.details).toMatchObject({ reason: 'load_reassigned', awaiting_review: true, trip: null });
  });

  it('returns to the former driver and truck after an override', async () => {
    const { fixture, load } = await createReassignedLoad();
    const [firstEvent] = await syncOfflineSteps(fixture, load);

    await postOverride(fixture, firstEvent);

    expect(await fetchTrip(fixture, load)).toMatchObject({
      state: 'delivered',
      driver_id: fixture.driver.id,
      truck_id: fixture.truck.id,
    });
  });

  it("stays with a new driver whose first step awaits review after the former driver's override", async () => {
    const { fixture, load, otherFixture } = await createReassignedLoad();
    await postStepOutsideGeofence(otherFixture, load, 'Arrival at plant');
    const [firstEvent] = await syncOfflineSteps(fixture, load);

    await postOverride(fixture, firstEvent).expect(200);

    expect((await fetchTrip(fixture, load)).driver_id).toBe(otherFixture.driver.id);
  });
});

describe("overriding a former driver's trip after the new driver has started", () => {
  async function overrideFormerDriver(statusNames) {
    const { fixture, load, otherFixture } = await createReassignedLoad();
    await advanceLoad(otherFixture, load, 'Loading');
    const events = await syncOfflineSteps(fixture, load, statusNames);
    const { body } = await postOverride(fixture, events[0]).expect(200);
    return { fixture, otherFixture, load, events, extraLoad: body.trip };
  }

  it('records an extra load with the former driver and truck', async () => {
    const { fixture, extraLoad } = await overrideFormerDriver();

    expect(extraLoad).toMatchObject({
      seq: 2,
      state: 'delivered',
      driver_id: fixture.driver.id,
      truck_id: fixture.truck.id,
    });
  });

  it('allocates the next ticket number to the extra load', async () => {
    const { extraLoad } = await overrideFormerDriver();

    expect(extraLoad.ticket_no).toMatch(/-0+2$/);
  });

  it("leaves the new driver's trip unchanged", async () => {
    const { fixture, otherFixture, load } = await overrideFormerDriver();

    expect(await fetchTrip(fixture, load)).toMatchObject({ status_name: 'Loading', driver_id: otherFixture.driver.id });
  });

  it("applies the former driver's later steps to the extra load", async () => {
    const { fixture, load, extraLoad } = await overrideFormerDriver(['Arrival at plant']);

    const response = await postStep(fixture, load, 'Loading');

    expect(response.body).toMatchObject({ state: 'accepted', load_id: extraLoad.id });
  });

  it('records no second extra load for a second override', async () => {
    const { fixture, events, extraLoad } = await overrideFormerDriver(['Arrival at plant', 'Departure']);

    const response = await postOverride(fixture, events[1]);

    expect(response.body.load_id).toBe(extraLoad.id);
  });
});
