import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createTrackedLoad, getMinutesAgo } from './support/fleet-builders.ts';
import { createLoadAtStatus, createPlannedLoad, postStep } from './support/order-builders.ts';
import { createPour, postPourChange, startAndRejectLoad } from './support/pour-builders.ts';
import { postCancellation, postOverride, postStepOutsideGeofence } from './support/trip-builders.ts';

const server = await startServerForFile();

async function fetchItems({ dispatcher }) {
  return (await getBody(dispatcher.get('/dispatch/attention'))).items;
}

async function fetchKinds(fixture) {
  return (await fetchItems(fixture)).map((item) => item.kind);
}

function advanceClock(minutes) {
  server.clock.setNow(addMinutes(server.clock.getNow(), minutes));
}

describe('an override request', () => {
  it('is listed once per load, with its first refused step', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Departure');
    await postStepOutsideGeofence(fixture, load, 'On site');
    await postStep(fixture, load, 'Pouring');

    expect(await fetchItems(fixture)).toMatchObject([
      { kind: 'override_requested', status_name: 'On site', driver_name: fixture.driver.name, load: { id: load.id } },
    ]);
  });

  it('is removed by the override', async () => {
    const fixture = await createCompanyFixture(server);
    const event = await postStepOutsideGeofence(fixture, await createLoadAtStatus(fixture, 'Departure'), 'On site');

    await getBody(postOverride(fixture, event));

    expect(await fetchItems(fixture)).toEqual([]);
  });
});

describe('a late load', () => {
  it('is listed when only time has passed', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createPlannedLoad(fixture);

    advanceClock(45);

    expect(await fetchItems(fixture)).toMatchObject([{ kind: 'late_arrival', at: load.scheduled_at }]);
  });

  it('is not listed once it is on site', async () => {
    const fixture = await createCompanyFixture(server);
    await createLoadAtStatus(fixture, 'On site');

    advanceClock(45);

    expect(await fetchKinds(fixture)).not.toContain('late_arrival');
  });
});

describe('a truck on a trip', () => {
  it('is not listed while it sends positions', async () => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture);

    expect(await fetchItems(fixture)).toEqual([]);
  });

  it('is listed as stale with the time of its last position', async () => {
    const fixture = await createCompanyFixture(server);
    const at = getMinutesAgo(3);
    await createTrackedLoad(fixture, { positions: [{ at }] });

    expect(await fetchItems(fixture)).toMatchObject([{ kind: 'position_stale', at }]);
  });

  it('is listed as stale if it has never sent a position', async () => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture, { positions: [] });

    expect(await fetchKinds(fixture)).toEqual(['position_stale']);
  });

  it('is not listed as stale for an earlier load after it has started a later one', async () => {
    const fixture = await createCompanyFixture(server);
    const { window_ends_at } = await createTrackedLoad(fixture, { positions: [] });
    await createLoadAtStatus(fixture, 'Loading', { requested_at: window_ends_at });

    expect(await fetchItems(fixture)).toEqual([]);
  });

  it("is listed when the driver's location is off", async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Loading');

    await getBody(fixture.driver.put(`/loads/${load.id}/location-sharing`, { location_off: true }));

    expect(await fetchKinds(fixture)).toEqual(['location_off']);
  });
});

describe('a short order', () => {
  async function createPourWithRejection() {
    const pour = await createPour(server, { requested_at: '2099-06-01T09:00:00Z' });
    await startAndRejectLoad(pour, pour.loads[0]);
    return pour;
  }

  it('is listed with its missing volume', async () => {
    const pour = await createPourWithRejection();

    expect(await fetchItems(pour)).toMatchObject([
      { kind: 'order_short', missing_volume: '8.00', load: { order_id: pour.order.id } },
    ]);
  });

  it.each(['replace', 'finish_early'])('is removed by the change %s', async (type) => {
    const pour = await createPourWithRejection();

    await getBody(postPourChange(pour, { type }));

    expect(await fetchItems(pour)).toEqual([]);
  });

  it('is removed a day after the rejection', async () => {
    const pour = await createPourWithRejection();

    advanceClock(24 * 60 + 1);

    expect(await fetchItems(pour)).toEqual([]);
  });

  it('is not listed for a load that the dispatcher cancelled', async () => {
    const pour = await createPour(server);

    await getBody(postCancellation(pour, pour.loads[0]));

    expect(await fetchItems(pour)).toEqual([]);
  });
});

it('lists concrete near its time limit before lateness and a stale position', async () => {
  const fixture = await createCompanyFixture(server);
  await createLoadAtStatus(fixture, 'Departure');

  advanceClock(80);

  expect(await fetchKinds(fixture)).toEqual(['discharge_limit', 'late_arrival', 'position_stale']);
});

it('lists nothing of another company', async () => {
  const otherFixture = await createCompanyFixture(server);
  await postStepOutsideGeofence(otherFixture, await createLoadAtStatus(otherFixture, 'Departure'), 'On site');
  const fixture = await createCompanyFixture(server);

  advanceClock(80);

  expect(await fetchItems(fixture)).toEqual([]);
});
