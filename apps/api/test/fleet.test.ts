import { getMinutesBetween } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { addTruckAndDriver, createTrackedLoad, fetchFleet, getMinutesAgo } from './support/fleet-builders.ts';
import { advanceLoad, createAssignedLoad, getTomorrowAt, postStep } from './support/order-builders.ts';
import { postPositions } from './support/position-builders.ts';

const server = await startServerForFile();

/** From the default position to the fixture's site, at the planning speed. */
const DEFAULT_REMAINING_MINUTES = 10;

async function fetchRemainingMinutes(user) {
  const [{ position, eta }] = await fetchFleet(user);
  return Math.round(getMinutesBetween(position.at, eta.arrives_at));
}

async function fetchRoute(user, load) {
  return (await getBody(user.get(`/loads/${load.id}/route`))).items;
}

describe('GET /fleet', () => {
  it('describes an active load', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createTrackedLoad(fixture, { order: { volume: '19' }, positions: [{ speed_kmh: 42 }] });

    expect(await fetchFleet(fixture.dispatcher)).toMatchObject([
      {
        id: load.id,
        seq: 1,
        last_seq: 3,
        volume: '8.00',
        truck_plate: 'MX-204',
        status_name: 'Departure',
        status_position: 3,
        status_count: 6,
        plant_name: 'North Plant',
        site: { name: 'Harbor Tower', lat: fixture.site.lat },
        position: { lat: 53.5, speed_kmh: 42 },
        eta: { is_stale: false },
      },
    ]);
  });

  it('lists a load that has no position', async () => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture, { positions: [] });

    expect(await fetchFleet(fixture.dispatcher)).toMatchObject([{ position: null, eta: null }]);
  });

  it('omits a load that has not started', async () => {
    const fixture = await createCompanyFixture(server);
    await createAssignedLoad(fixture);

    expect(await fetchFleet(fixture.dispatcher)).toEqual([]);
  });

  it('omits a delivered load', async () => {
    const fixture = await createCompanyFixture(server);
    await advanceLoad(fixture, await createTrackedLoad(fixture), 'Delivered');

    expect(await fetchFleet(fixture.dispatcher)).toEqual([]);
  });

  it("omits another company's loads", async () => {
    await createTrackedLoad(await createCompanyFixture(server));
    const { dispatcher } = await createCompanyFixture(server);

    expect(await fetchFleet(dispatcher)).toEqual([]);
  });

  it('lists a truck with two active loads once, under the one that started last', async () => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture);
    const laterLoad = await createTrackedLoad(fixture, { order: { requested_at: getTomorrowAt('12:00') } });

    expect(await fetchFleet(fixture.dispatcher)).toMatchObject([{ id: laterLoad.id }]);
  });

  it('filters by order_id', async () => {
    const fixture = await createCompanyFixture(server);
    const { id, order_id } = await createTrackedLoad(fixture);
    await createTrackedLoad(await addTruckAndDriver(fixture, 'MX-207'));

    expect(await fetchFleet(fixture.customerUser, { order_id })).toMatchObject([{ id }]);
  });

  it('refuses a malformed order_id', async () => {
    const { dispatcher } = await createCompanyFixture(server);

    const response = await dispatcher.get('/fleet?order_id=12');

    expect(response.body.error.details.fields).toMatchObject([{ field: 'order_id' }]);
  });

  it.each(['driver', 'quality'])('is forbidden to the role %s', async (role) => {
    const { admin } = await createCompanyFixture(server);
    const user = await createUser(admin, role);

    expect((await user.get('/fleet')).status).toBe(403);
  });

  it.each([
    ['Loading', 'at_plant'],
    ['Departure', 'on_the_way'],
    ['Pouring', 'on_site'],
  ])('gives a load at "%s" the phase %s', async (statusName, phase) => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture, { statusName });

    expect(await fetchFleet(fixture.dispatcher)).toMatchObject([{ phase }]);
  });

  it('takes leaving the plant as the departure when the workflow has no departure status', async () => {
    const fixture = await createCompanyFixture(server);
    const items = fixture.statuses.filter(({ kind }) => kind !== 'departure');
    await getBody(fixture.admin.put('/trip-statuses', { workflow_version: 1, items }));
    await createTrackedLoad(fixture, { statusName: 'Loading' });

    expect(await fetchFleet(fixture.dispatcher)).toMatchObject([{ phase: 'on_the_way' }]);
  });
});

describe('the ETA in GET /fleet', () => {
  it('uses the planning speed without earlier positions or trips', async () => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture);

    expect(await fetchRemainingMinutes(fixture.dispatcher)).toBe(DEFAULT_REMAINING_MINUTES);
  });

  it('is later, and finite, for a truck that has stood still', async () => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture, { positions: [{ at: getMinutesAgo(3) }, { speed_kmh: 0 }] });

    expect(await fetchRemainingMinutes(fixture.dispatcher)).toBe(13);
  });

  it("uses the recent speed when the phone's clock is ahead", async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createTrackedLoad(fixture, { positions: [] });
    for (const minutes of [3, 0]) {
      server.clock.setNow(getMinutesAgo(minutes));
      await getBody(postPositions(fixture.driver, load, [{ at: getMinutesAgo(minutes - 30) }]));
    }

    expect(await fetchRemainingMinutes(fixture.dispatcher)).toBe(13);
  });

  it("uses the speed of the plant's earlier trips", async () => {
    const fixture = await createCompanyFixture(server);
    const hourLongLoad = await createTrackedLoad(fixture, { positions: [] });
    await advanceLoad(fixture, hourLongLoad, 'Delivered');
    await createTrackedLoad(fixture, { positions: [{ lat: fixture.plant.lat, lng: fixture.plant.lng }] });

    expect(await fetchRemainingMinutes(fixture.dispatcher)).toBe(60);
  });

  it('is corrected by an earlier trip to the site that passed the same location', async () => {
    const fixture = await createCompanyFixture(server);
    const { lat, lng } = fixture.plant;
    const hourLongLoad = await createTrackedLoad(fixture, { positions: [{ lat, lng, at: getMinutesAgo(20) }] });
    await advanceLoad(fixture, hourLongLoad, 'Delivered');
    await createTrackedLoad(fixture, { positions: [{ lat, lng }] });

    expect(await fetchRemainingMinutes(fixture.dispatcher)).toBe((60 + 20) / 2);
  });

  it('is labelled when its position is stale', async () => {
    const fixture = await createCompanyFixture(server);
    await createTrackedLoad(fixture, { positions: [{ at: getMinutesAgo(3) }] });

    expect(await fetchFleet(fixture.dispatcher)).toMatchObject([{ eta: { is_stale: true } }]);
  });

  it('is null once the truck is on site', async () => {
    const fixture = await createCompanyFixture(server);
    await postStep(fixture, await createTrackedLoad(fixture), 'On site');

    expect(await fetchFleet(fixture.dispatcher)).toMatchObject([{ eta: null }]);
  });
});

describe('GET /loads/:id/route', () => {
  it('lists the positions oldest first', async () => {
    const fixture = await createCompanyFixture(server);
    const positions = [{ lat: 53.49 }, { lat: 53.51, at: getMinutesAgo(5) }];
    const load = await createTrackedLoad(fixture, { positions });

    expect(await fetchRoute(fixture.dispatcher, load)).toMatchObject([{ lat: 53.51 }, { lat: 53.49 }]);
  });

  it('samples a long route down to 300 points', async () => {
    const fixture = await createCompanyFixture(server);
    const positions = Array.from({ length: 500 }, (_, index) => ({ at: getMinutesAgo(index / 10) }));
    const load = await createTrackedLoad(fixture, { positions });

    expect(await fetchRoute(fixture.dispatcher, load)).toHaveLength(300);
  });

  it('omits positions from before the trip started', async () => {
    const fixture = await createCompanyFixture(server);
    const positions = [{ lat: 53.51, at: getMinutesAgo(65) }, { lat: 53.49 }];
    const load = await createTrackedLoad(fixture, { positions });

    expect(await fetchRoute(fixture.customerUser, load)).toMatchObject([{ lat: 53.49 }]);
  });

  it('is not found once the load has ended', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await advanceLoad(fixture, await createTrackedLoad(fixture), 'Delivered');

    expect((await fixture.customerUser.get(`/loads/${load.id}/route`)).status).toBe(404);
  });

  it('is not found for another company', async () => {
    const load = await createTrackedLoad(await createCompanyFixture(server));
    const { dispatcher } = await createCompanyFixture(server);

    expect((await dispatcher.get(`/loads/${load.id}/route`)).status).toBe(404);
  });
});
