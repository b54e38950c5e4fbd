import { addMinutes } from '@pourpace/shared/rules/time';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createCustomerFixture, createTruck } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import {
  createAssignedLoad,
  createConfirmedOrder,
  createLoadAtStatus,
  createPlannedLoad,
  postStep,
  putAssignment,
} from './support/order-builders.ts';

const server = await startServerForFile();

const DATE = '2026-06-10';
const NINE_O_CLOCK = `${DATE}T09:00:00.000Z`;
/** Each default status, in minutes from the arrival at the site: a cycle of 70 minutes. */
const STEP_OFFSETS = [-40, -35, -25, 0, 10, 30];

async function postSteps(fixture, load, arrivedAt, stepCount = STEP_OFFSETS.length) {
  for (const [index, offset] of STEP_OFFSETS.slice(0, stepCount).entries()) {
    const at = addMinutes(arrivedAt, offset);
    server.clock.setNow(at);
    await getBody(postStep(fixture, load, fixture.statuses[index].name, { at }));
  }
}

/** Runs a one-load order, by default to its end. */
async function runTrip(fixture, { requested_at = NINE_O_CLOCK, arrivedAt = requested_at, stepCount, ...values } = {}) {
  server.clock.setNow(addMinutes(requested_at, -120));
  const load = await createAssignedLoad(fixture, { requested_at, ...values });
  await postSteps(fixture, load, arrivedAt, stepCount);
  return load;
}

function fetchReport({ dispatcher }, from = DATE, to = from, query = '') {
  return getBody(dispatcher.get(`/reports?from=${from}&to=${to}&${query}`));
}

async function fetchCsvRows({ dispatcher }, name, date = DATE) {
  const { text } = await dispatcher.get(`/reports/${name}.csv?from=${date}&to=${date}`);
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

describe('volume', () => {
  it('is summed without floating-point error', async () => {
    const fixture = await createCompanyFixture(server);
    for (const volume of ['0.1', '0.2']) await runTrip(fixture, { volume });

    expect(await fetchReport(fixture)).toMatchObject({ total_volume: '0.30', load_count: 2 });
  });

  it.each(['reject', 'cancel'])('leaves out a load after %s', async (action) => {
    const fixture = await createCompanyFixture(server);
    const load = await runTrip(fixture, { stepCount: 4 });

    await getBody(fixture.dispatcher.post(`/loads/${load.id}/${action}`, { reason: 'Wrong mix' }));

    expect(await fetchReport(fixture)).toMatchObject({ total_volume: '0.00', load_count: 0, customer_totals: [] });
  });

  it('counts a load that finishes at 00:05 local time on the new day', async () => {
    const fixture = await createCompanyFixture(server, { timezone: 'Europe/Istanbul' });
    await runTrip(fixture, { requested_at: '2026-06-10T23:35:00+03:00' });

    const { daily_totals } = await fetchReport(fixture, '2026-06-10', '2026-06-11');

    expect(daily_totals.map((day) => day.total_volume)).toEqual(['0.00', '8.00']);
  });

  it('counts all 25 hours of a daylight-saving day', async () => {
    const fixture = await createCompanyFixture(server, { timezone: 'Europe/London' });
    await runTrip(fixture, { requested_at: '2026-10-24T23:35:00+01:00' });
    await runTrip(fixture, { requested_at: '2026-10-25T23:25:00+00:00' });

    expect((await fetchReport(fixture, '2026-10-25')).load_count).toBe(2);
  });

  it("leaves out another plant's loads", async () => {
    const fixture = await createCompanyFixture(server);
    const plant = await getBody(fixture.admin.post('/plants', { name: 'South Plant', lat: 53.4, lng: -2.2 }));
    await runTrip(fixture);
    await runTrip({ ...fixture, plant }, { volume: '3' });

    expect(await fetchReport(fixture, DATE, DATE, `plant_id=${plant.id}`)).toMatchObject({
      total_volume: '3.00',
      arrived_order_count: 1,
    });
  });

  it('covers all plants when plant_id is empty', async () => {
    const fixture = await createCompanyFixture(server);
    await runTrip(fixture);

    expect((await fetchReport(fixture, DATE, DATE, 'plant_id=')).total_volume).toBe('8.00');
  });

  it('is totalled by truck, largest first', async () => {
    const fixture = await createCompanyFixture(server);
    await runTrip(fixture, { volume: '3' });
    await runTrip({ ...fixture, truck: await createTruck(fixture.admin, { plate: 'MX-207' }) });

    expect((await fetchReport(fixture)).truck_totals).toMatchObject([
      { name: 'MX-207', total_volume: '8.00' },
      { name: 'MX-204', total_volume: '3.00' },
    ]);
  });
});

it('groups rejection reasons that differ only in case', async () => {
  const fixture = await createCompanyFixture(server);
  for (const reason of ['Wrong mix', 'wrong mix', 'Wrong mix']) {
    await fixture.driver.post(`/loads/${(await runTrip(fixture, { stepCount: 1 })).id}/reject`, { reason });
  }

  expect(await fetchReport(fixture)).toMatchObject({
    rejected_count: 3,
    rejection_reasons: [{ name: 'Wrong mix', load_count: 3 }],
  });
});

describe('the on-time rate', () => {
  it.each([
    ['08:44:59', 0],
    ['08:45:00', 100],
    ['09:15:00', 100],
    ['09:15:01', 0],
  ])('of an order for 09:00 that arrives at %s is %i', async (time, on_time_pct) => {
    const fixture = await createCompanyFixture(server);

    await runTrip(fixture, { arrivedAt: `${DATE}T${time}.000Z` });

    expect(await fetchReport(fixture)).toMatchObject({ on_time_pct, arrived_order_count: 1 });
  });

  it('does not count an order again on the second day of its pour', async () => {
    const fixture = await createCompanyFixture(server);
    server.clock.setNow(NINE_O_CLOCK);
    const { loads } = await createConfirmedOrder(fixture, {
      volume: '16',
      pour_rate: '4',
      requested_at: `${DATE}T23:00:00Z`,
    });
    for (const load of loads) {
      await putAssignment(fixture, load);
      await postSteps(fixture, load, load.scheduled_at);
    }

    expect((await fetchReport(fixture, '2026-06-11')).arrived_order_count).toBe(0);
  });
});

describe('the cycle time', () => {
  it('is divided into its phases', async () => {
    const fixture = await createCompanyFixture(server);
    await runTrip(fixture);

    const { cycle_phases } = await fetchReport(fixture);

    expect(cycle_phases.map((phase) => phase.average_minutes)).toEqual([15, 25, 10, 20]);
  });

  it('does not depend on the names of the statuses', async () => {
    const fixture = await createCompanyFixture(server);
    const items = fixture.statuses.map((status) => ({ ...status, name: `Schritt ${status.position}` }));
    const workflow = await getBody(fixture.admin.put('/trip-statuses', { workflow_version: 1, items }));

    await runTrip({ ...fixture, statuses: workflow.items });

    expect(await fetchReport(fixture)).toMatchObject({ average_cycle_minutes: 70, cycle_load_count: 1 });
  });
});

describe('the range', () => {
  it('has null averages when it is empty', async () => {
    const report = await fetchReport(await createCompanyFixture(server));

    expect(report).toMatchObject({
      total_volume: '0.00',
      load_count: 0,
      average_cycle_minutes: null,
      on_time_pct: null,
    });
  });

  it.each([
    ['2026-01-31', 'day', 31],
    ['2026-03-31', 'week', 14],
    ['2026-12-31', 'month', 12],
  ])('from 2026-01-01 to %s is grouped by %s', async (to, grouping, periodCount) => {
    const report = await fetchReport(await createCompanyFixture(server), '2026-01-01', to);

    expect([report.grouping, report.period_totals.length]).toEqual([grouping, periodCount]);
  });

  it.each(['from=2026-06-11&to=2026-06-10', 'from=2020-01-01&to=2026-06-10', 'from=10.06.2026&to=2026-06-10'])(
    '%s is refused',
    async (query) => {
      const { dispatcher } = await createCompanyFixture(server);

      expect((await dispatcher.get(`/reports?${query}`)).body.error.code).toBe('validation_failed');
    },
  );
});

describe('CSV', () => {
  it('starts with a byte order mark', async () => {
    const { dispatcher } = await createCompanyFixture(server);

    const { body } = await dispatcher.get(`/reports/tickets.csv?from=${DATE}&to=${DATE}`).responseType('blob');

    expect(body.toString()).toMatch(/^\uFEFFTicket,/);
  });

  it("names a yd³ company's unit", async () => {
    const fixture = await createCompanyFixture(server, { volume_unit: 'yd3' });
    await runTrip(fixture);

    expect(await fetchCsvRows(fixture, 'daily')).toMatchObject([{ Date: DATE, 'Volume (yd³)': '8.00' }]);
  });

  it('has one row per ticket, with local times', async () => {
    const fixture = await createCompanyFixture(server, { timezone: 'Asia/Kathmandu' });
    const { ticket_no } = await runTrip(fixture, { purchase_order: 'PO-7' });

    expect(await fetchCsvRows(fixture, 'tickets')).toMatchObject([
      {
        Ticket: ticket_no,
        Customer: 'Harbor Builders',
        'Purchase order': 'PO-7',
        'Arrival on site': `${DATE} 14:45:00`,
        'Minutes on site': '30',
      },
    ]);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Smith;=1+1', "Smith;'=1+1"],
    ['Şişli, "Łódź"\nБетон', 'Şişli, "Łódź"\nБетон'],
  ])('keeps the name %j as text', async (name, expectedCell) => {
    const fixture = await createCompanyFixture(server);
    await runTrip({ ...fixture, ...(await createCustomerFixture(fixture.admin, { name })) });

    expect(await fetchCsvRows(fixture, 'tickets')).toMatchObject([{ Customer: expectedCell }]);
  });
});

describe('today', () => {
  async function fetchSummaryOfBusyDay() {
    const fixture = await createCompanyFixture(server);
    await createTruck(fixture.admin);
    await runTrip(fixture);
    await createPlannedLoad(fixture, { volume: '3', requested_at: `${DATE}T15:00:00Z` });
    await createPlannedLoad(fixture, { requested_at: '2026-06-11T09:00:00Z' });
    await createLoadAtStatus(fixture, 'Departure', { volume: '5', requested_at: `${DATE}T12:00:00Z` });
    return getBody(fixture.dispatcher.get('/reports/today'));
  }

  it("sets delivered and running volume against the day's total", async () => {
    expect(await fetchSummaryOfBusyDay()).toMatchObject({
      volume: '16.00',
      delivered_volume: '8.00',
      active_volume: '5.00',
    });
  });

  it('counts trucks by status', async () => {
    expect(await fetchSummaryOfBusyDay()).toMatchObject({
      trucks_by_status: [{ name: 'Departure', truck_count: 1 }],
      idle_truck_count: 1,
    });
  });
});
