import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createTruck } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { getMinutesAgo } from './support/fleet-builders.ts';
import {
  createAssignedLoad,
  createLoadAtStatus,
  createPlannedLoad,
  getTomorrowAt,
  postStep,
} from './support/order-builders.ts';
import { postCancellation } from './support/trip-builders.ts';

const server = await startServerForFile();
const AT_NINE = { requested_at: getTomorrowAt('09:00') };
const TOMORROW = AT_NINE.requested_at.slice(0, 10);

function fetchBoard({ dispatcher }, date = TOMORROW) {
  return getBody(dispatcher.get('/dispatch/board').query({ date }));
}

async function fetchScheduledTimes(fixture, date) {
  return (await fetchBoard(fixture, date)).loads.map((load) => load.scheduled_at);
}

describe('GET /dispatch/board', () => {
  it('returns the trucks and the loads of the day', async () => {
    const fixture = await createCompanyFixture(server);
    const { id, loading_due_at, window_ends_at } = await createAssignedLoad(fixture, AT_NINE);

    expect(await fetchBoard(fixture)).toMatchObject({
      trucks: [{ plate: 'MX-204', default_driver_id: fixture.driver.id }],
      loads: [{ id, site_name: 'Harbor Tower', truck_id: fixture.truck.id, loading_due_at, window_ends_at }],
    });
  });

  it("returns an active load's status with its device time", async () => {
    const fixture = await createCompanyFixture(server);
    const at = getMinutesAgo(20);
    await postStep(fixture, await createAssignedLoad(fixture, AT_NINE), 'Arrival at plant', { at, offline: true });

    const { loads } = await fetchBoard(fixture);

    expect(loads).toMatchObject([{ status_name: 'Arrival at plant', status_at: at }]);
  });

  it('omits a cancelled load', async () => {
    const fixture = await createCompanyFixture(server);
    await postCancellation(fixture, await createPlannedLoad(fixture, AT_NINE));

    expect((await fetchBoard(fixture)).loads).toEqual([]);
  });

  it("omits another company's loads and trucks", async () => {
    await createAssignedLoad(await createCompanyFixture(server), AT_NINE);
    const fixture = await createCompanyFixture(server);

    expect(await fetchBoard(fixture)).toMatchObject({ loads: [], trucks: [{ id: fixture.truck.id }] });
  });

  it('returns a deactivated truck only if it has a load on the day', async () => {
    const fixture = await createCompanyFixture(server);
    await createLoadAtStatus(fixture, 'Delivered', AT_NINE);
    await getBody(fixture.admin.patch(`/trucks/${fixture.truck.id}`, { active: false }));
    await createTruck(fixture.admin, { active: false });

    expect((await fetchBoard(fixture)).trucks).toMatchObject([{ plate: 'MX-204' }]);
  });

  it('returns a load of the previous day only if its window crosses midnight', async () => {
    const fixture = await createCompanyFixture(server);
    await createPlannedLoad(fixture, { requested_at: '2099-06-01T22:00:00Z' });
    await createPlannedLoad(fixture, { requested_at: '2099-06-01T23:00:00Z' });

    expect(await fetchScheduledTimes(fixture, '2099-06-02')).toEqual(['2099-06-01T23:00:00.000Z']);
  });

  it('covers the 25 hours of the day on which daylight saving time ends', async () => {
    const fixture = await createCompanyFixture(server, { timezone: 'Europe/London', conflict_window_minutes: 10 });
    const timesInDay = ['2099-10-24T23:00:00.000Z', '2099-10-25T23:59:00.000Z'];
    for (const requested_at of ['2099-10-24T22:50:00Z', ...timesInDay, '2099-10-26T00:00:00Z']) {
      await createPlannedLoad(fixture, { requested_at });
    }

    expect(await fetchScheduledTimes(fixture, '2099-10-25')).toEqual(timesInDay);
  });

  it('names a malformed date', async () => {
    const { dispatcher } = await createCompanyFixture(server);

    const response = await dispatcher.get('/dispatch/board?date=2027-02-30');

    expect(response.body.error.details.fields).toMatchObject([{ field: 'date' }]);
  });
});

describe('GET /dispatch/availability', () => {
  const period = { from: getTomorrowAt('10:00'), to: getTomorrowAt('12:00') };

  it('returns the bookings that overlap the period', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture, AT_NINE);
    await createAssignedLoad(fixture, { requested_at: period.to });

    const { bookings } = await getBody(fixture.dispatcher.get('/dispatch/availability').query(period));

    expect(bookings).toMatchObject([{ load_id: load.id, order_number: load.order_number, truck_plate: 'MX-204' }]);
  });

  it('offers a deactivated driver neither as a choice nor as a default', async () => {
    const { admin, dispatcher, driver } = await createCompanyFixture(server);
    await getBody(admin.patch(`/users/${driver.id}`, { active: false }));

    const availability = await getBody(dispatcher.get('/dispatch/availability').query(period));

    expect(availability).toMatchObject({ drivers: [], trucks: [{ default_driver_id: null }] });
  });
});

it.each(['board', 'availability', 'attention', 'suggestions'])(
  'refuses /dispatch/%s to drivers and customers',
  async (path) => {
    const { driver, customerUser } = await createCompanyFixture(server);

    const responses = await Promise.all([driver, customerUser].map((user) => user.get(`/dispatch/${path}`)));

    expect(responses.map((response) => response.status)).toEqual([403, 403]);
  },
);
