import { Decimal } from 'decimal.js';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createTruck, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { advanceLoad, createAssignedLoad, getTomorrowAt, putAssignment } from './support/order-builders.ts';
import { createPour, fetchOrder, fetchOrderLoads, postPourChange } from './support/pour-builders.ts';

const server = await startServerForFile();

const SEQUENCE_COUNT = 10;
const SEQUENCE_TIMEOUT_MS = 15_000;
const STARTED_STATES = ['active', 'delivered', 'rejected'];

const createVolumeArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => Decimal.div(hundredths, 100).toFixed(2));
const timeArbitrary = fc.constantFrom('08:00', '09:45', '11:10', '13:00', '15:30').map(getTomorrowAt);
const editValuesArbitrary = fc.record(
  {
    volume: createVolumeArbitrary(10, 60),
    pour_rate: createVolumeArbitrary(4, 30),
    load_size: createVolumeArbitrary(5, 10),
    requested_at: timeArbitrary,
    conflict_window_minutes: fc.integer({ min: 30, max: 180 }),
  },
  { requiredKeys: [] },
);
const changeArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.record({ type: fc.constant('edit'), values: editValuesArbitrary }) },
  fc.record({ type: fc.constant('move'), minutes: fc.integer({ min: -60, max: 180 }) }),
  fc.record({ type: fc.constant('resume'), next_arrival_at: timeArbitrary }),
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('hold', 'finish_early', 'replace') }) },
);
/** Before each change, free trucks are assigned and one trip may progress. */
const stepArbitrary = fc.record({
  tripEvent: fc.constantFrom('none', 'start', 'deliver', 'reject'),
  plantIndex: fc.nat(1),
  change: changeArbitrary,
});

/** A pour with two plants, three trucks and three drivers. Another order books the first truck and the last driver. */
async function createScenario() {
  const pour = await createPour(server, { volume: '45', pour_rate: '8' });
  const { admin } = pour;
  const plants = [pour.plant, await getBody(admin.post('/plants', { name: 'South Plant', lat: 53.41, lng: -2.17 }))];
  const trucks = [
    pour.truck,
    await createTruck(admin, { capacity: '10' }),
    await createTruck(admin, { capacity: '9' }),
  ];
  const drivers = [pour.driver, await createUser(admin, 'driver'), await createUser(admin, 'driver')];
  const otherLoad = await createAssignedLoad({ ...pour, driver: drivers[2] }, { requested_at: getTomorrowAt('13:00') });
  return { ...pour, plants, trucks, drivers, otherOrder: { id: otherLoad.order_id } };
}

async function assignFreeTrucks(scenario) {
  for (const load of await fetchOrderLoads(scenario)) {
    const index = load.seq % scenario.trucks.length;
    const assignment = { truck_id: scenario.trucks[index].id, driver_id: scenario.drivers[index].id };
    if (load.state === 'planned') await putAssignment(scenario, load, assignment);
  }
}

async function postTripEvent(scenario, tripEvent) {
  const load = (await fetchOrderLoads(scenario)).find(({ state }) => state === 'assigned' || state === 'active');
  if (!load || tripEvent === 'none') return;
  const driver = scenario.drivers.find(({ id }) => id === load.driver_id);
  const plant = scenario.plants.find(({ id }) => id === load.plant_id);
  await advanceLoad({ ...scenario, driver, plant }, load, tripEvent === 'deliver' ? 'Delivered' : 'Arrival at plant');
  if (tripEvent === 'reject') await getBody(driver.post(`/loads/${load.id}/reject`, { reason: 'Slump too high' }));
}

/** Runs one step, and returns the state of the order before and after its change. */
async function runStep(scenario, { tripEvent, plantIndex, change }) {
  await assignFreeTrucks(scenario);
  await postTripEvent(scenario, tripEvent);
  const [orderBefore, loadsBefore] = await Promise.all([fetchOrder(scenario), fetchOrderLoads(scenario)]);
  const values = change.values && { ...change.values, plant_id: scenario.plants[plantIndex].id };
  const response = await postPourChange(scenario, { ...change, values });
  const loadsAfter = await fetchOrderLoads(scenario);
  const otherLoads = await fetchOrderLoads({ ...scenario, order: scenario.otherOrder });
  return { change, response, orderBefore, loadsBefore, loadsAfter, otherLoads, label: JSON.stringify(change) };
}

function sumPlannedVolume(loads) {
  const countedLoads = loads.filter(({ state }) => state !== 'cancelled' && state !== 'rejected');
  return Decimal.sum(0, ...countedLoads.map((load) => load.volume)).toFixed(2);
}

function getExpectedVolume({ change, response, orderBefore, loadsBefore }) {
  if (!response.ok) return sumPlannedVolume(loadsBefore);
  if (change.type === 'finish_early') {
    return sumPlannedVolume(loadsBefore.filter((load) => STARTED_STATES.includes(load.state)));
  }
  const { volume } = response.body.order;
  return change.type === 'replace' || volume !== orderBefore.volume ? volume : sumPlannedVolume(loadsBefore);
}

function listDoubleBookedLoads(loads) {
  const bookedLoads = loads.filter(({ state }) => state === 'assigned' || state === 'active');
  const sharesResource = (a, b) => a.truck_id === b.truck_id || a.driver_id === b.driver_id;
  const sharesTime = (a, b) => a.scheduled_at < b.window_ends_at && b.scheduled_at < a.window_ends_at;
  return bookedLoads.filter((a) => bookedLoads.some((b) => a !== b && sharesResource(a, b) && sharesTime(a, b)));
}

const results = [];

beforeAll(async () => {
  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 12 });
  for (const steps of fc.sample(sequenceArbitrary, { seed: 6, numRuns: SEQUENCE_COUNT, unbiased: true })) {
    const scenario = await createScenario();
    for (const step of steps) results.push(await runStep(scenario, step));
  }
}, SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS);

it('leaves started loads untouched after any sequence of changes', () => {
  for (const { loadsBefore, loadsAfter, label } of results) {
    const isStarted = (load) => STARTED_STATES.includes(load.state);
    expect(loadsAfter.filter(isStarted), label).toEqual(loadsBefore.filter(isStarted));
  }
});

it('keeps the loads that are neither cancelled nor rejected equal to the volume still planned', () => {
  for (const result of results) {
    expect(sumPlannedVolume(result.loadsAfter), result.label).toBe(getExpectedVolume(result));
  }
});

it('double-books no truck or driver', () => {
  for (const { loadsAfter, otherLoads, label } of results) {
    expect(listDoubleBookedLoads([...loadsAfter, ...otherLoads]), label).toEqual([]);
  }
});

it("refuses a change only for its input or the order's state", () => {
  const errorCodes = results.flatMap(({ response }) => response.body.error?.code ?? []);

  expect(new Set(errorCodes)).toEqual(new Set(['invalid_state', 'validation_failed']));
});

it('generates an accepted change of every type', () => {
  const acceptedTypes = results.filter(({ response }) => response.ok).map(({ change }) => change.type);

  expect(new Set(acceptedTypes)).toEqual(new Set(['edit', 'move', 'hold', 'resume', 'finish_early', 'replace']));
});

it('generates an unassignment of every cause', () => {
  const changedLoads = results.flatMap(({ response }) => response.body.changed_loads ?? []);
  const causes = changedLoads.flatMap((load) => load.unassignment?.code ?? []);

  expect(new Set(causes)).toEqual(new Set(['truck_conflict', 'driver_conflict', 'capacity_exceeded']));
});
