import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createTrackedLoad, getMinutesAgo } from './support/fleet-builders.ts';
import { advanceLoad, createAssignedLoad } from './support/order-builders.ts';
import { fetchMarkers, postPositions } from './support/position-builders.ts';
import { connectSocket } from './support/sockets.ts';

const FUTURE_TIME = '2099-01-01T00:00:00.000Z';

const server = await startServerForFile();

/** A company with a trip that started an hour ago. */
async function createTripFixture() {
  const fixture = await createCompanyFixture(server);
  return { ...fixture, load: await createTrackedLoad(fixture, { positions: [] }) };
}

async function listStoredTimes(load: { id: string }) {
  const rows = await server.context.db
    .selectFrom('positions')
    .select('at')
    .where('load_id', '=', load.id)
    .orderBy('at')
    .execute();
  return rows.map((row) => row.at);
}

describe('history', () => {
  it('stores the positions of overlapping batches once', async () => {
    const { driver, load } = await createTripFixture();
    const [first, second, third] = [3, 2, 1].map(getMinutesAgo);

    await postPositions(driver, load, [{ at: first }, { at: second }]);
    await postPositions(driver, load, [{ at: second }, { at: third }, { at: third }]);

    expect(await listStoredTimes(load)).toEqual([first, second, third]);
  });

  it('accepts concurrent batches that hold the same positions in opposite orders', async () => {
    const { driver, load } = await createTripFixture();
    const positions = Array.from({ length: 500 }, (_, index) => ({ at: getMinutesAgo(index / 10) }));

    const responses = await Promise.all(
      [positions, positions.toReversed()].map((batch) => postPositions(driver, load, batch)),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(await listStoredTimes(load)).toHaveLength(500);
  });

  it("keeps the device's time of a future-dated position", async () => {
    const { driver, load } = await createTripFixture();

    await postPositions(driver, load, [{ at: FUTURE_TIME }]);

    expect(await listStoredTimes(load)).toEqual([FUTURE_TIME]);
  });

  it('stores only the late positions that lie within a delivered trip', async () => {
    const fixture = await createTripFixture();
    await advanceLoad(fixture, fixture.load, 'Delivered');
    const [beforeTrip, withinTrip, afterTrip] = [120, 30, -1].map(getMinutesAgo);

    await postPositions(fixture.driver, fixture.load, [{ at: beforeTrip }, { at: withinTrip }, { at: afterTrip }]);

    expect(await listStoredTimes(fixture.load)).toEqual([withinTrip]);
  });

  it('stores no position for a load that has not started', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);

    await postPositions(fixture.driver, load).expect(200);

    expect(await listStoredTimes(load)).toEqual([]);
  });
});

describe('marker', () => {
  it('is the newest position of a batch, whatever its order', async () => {
    const { driver, dispatcher, truck, load } = await createTripFixture();
    const newest = { lat: 53.49, lng: -2.26, speed_kmh: 42.5, heading: 215, at: getMinutesAgo(1) };

    await postPositions(driver, load, [{ at: getMinutesAgo(2) }, newest, { at: getMinutesAgo(3) }]);

    expect(await fetchMarkers(dispatcher)).toEqual([{ ...newest, truck_id: truck.id, load_id: load.id }]);
  });

  it('is published once per batch', async () => {
    const { driver, dispatcher, load } = await createTripFixture();
    const { flushEvents } = await connectSocket(dispatcher);

    await postPositions(driver, load, [{ at: getMinutesAgo(2) }, { at: getMinutesAgo(1) }]);

    const [marker] = await fetchMarkers(dispatcher);
    expect(await flushEvents(server)).toEqual([{ name: 'position', payload: marker }]);
  });

  it('does not move backwards for a backlog', async () => {
    const { driver, dispatcher, load } = await createTripFixture();
    await postPositions(driver, load, [{ lat: 53.48 }]);
    const { flushEvents } = await connectSocket(dispatcher);

    await postPositions(driver, load, [{ lat: 53.51, at: getMinutesAgo(20) }]);

    expect(await fetchMarkers(dispatcher)).toMatchObject([{ lat: 53.48 }]);
    expect(await flushEvents(server)).toEqual([]);
  });

  it("has the server's time for a future-dated position", async () => {
    const { driver, dispatcher, load } = await createTripFixture();
    const now = new Date().toISOString();
    server.clock.setNow(now);

    await postPositions(driver, load, [{ at: FUTURE_TIME }]);

    expect(await fetchMarkers(dispatcher)).toMatchObject([{ at: now }]);
  });

  it('moves on after a future-dated position', async () => {
    const { driver, dispatcher, load } = await createTripFixture();
    await postPositions(driver, load, [{ lat: 53.51, at: FUTURE_TIME }]);

    await postPositions(driver, load, [{ lat: 53.48 }]);

    expect(await fetchMarkers(dispatcher)).toMatchObject([{ lat: 53.48 }]);
  });

  it('does not return to a future-dated position that is sent again', async () => {
    const { driver, dispatcher, load } = await createTripFixture();
    await postPositions(driver, load, [{ lat: 53.51, at: FUTURE_TIME }]);
    await postPositions(driver, load, [{ lat: 53.48 }]);

    await postPositions(driver, load, [{ lat: 53.51, at: FUTURE_TIME }]);

    expect(await fetchMarkers(dispatcher)).toMatchObject([{ lat: 53.48 }]);
  });

  it('does not move backwards for the backlog of a phone whose clock is ahead', async () => {
    const { driver, dispatcher, load } = await createTripFixture();
    await postPositions(driver, load, [{ lat: 53.48, at: FUTURE_TIME }]);

    await postPositions(driver, load, [{ lat: 53.51, at: addMinutes(FUTURE_TIME, -5) }]);

    expect(await fetchMarkers(dispatcher)).toMatchObject([{ lat: 53.48 }]);
  });

  it('moves on a minute after a future-dated position when the clock is still ahead', async () => {
    const { driver, dispatcher, load } = await createTripFixture();
    await postPositions(driver, load, [{ lat: 53.51, at: FUTURE_TIME }]);
    server.clock.setNow(addMinutes(server.clock.getNow(), 1));

    await postPositions(driver, load, [{ lat: 53.48, at: addMinutes(server.clock.getNow(), 3) }]);

    expect(await fetchMarkers(dispatcher)).toMatchObject([{ lat: 53.48 }]);
  });
});

describe('validation', () => {
  it.each([
    ['positions.0.lat', [{ lat: 91 }]],
    ['positions.0.heading', [{ heading: -1 }]],
    ['positions.0.speed_kmh', [{ speed_kmh: 1e30 }]],
    ['positions.0.at', [{ at: '9999-01-01T00:00:00Z' }]],
    ['positions', Array.from({ length: 501 }, () => ({}))],
  ])('refuses a batch with invalid %s', async (field, positions) => {
    const { driver, load } = await createTripFixture();

    const response = await postPositions(driver, load, positions);

    expect(response.body.error).toMatchObject({ code: 'validation_failed', details: { fields: [{ field }] } });
  });
});
