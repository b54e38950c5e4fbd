import { describe, expect, it } from 'vitest';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { advanceLoad, createAssignedLoad, createLoadAtStatus, fetchTrip, postStep } from './support/order-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

const WASHING = { name: 'Washing', color: '#62A8FF', requires_geofence: 'none', is_terminal: false };

function putStatuses(user, items, workflow_version = 1) {
  return user.put('/trip-statuses', { workflow_version, items });
}

function insertWashing(statuses) {
  return statuses.toSpliced(-1, 0, WASHING);
}

function removeStatus(statuses, statusName) {
  return statuses.filter(({ name }) => name !== statusName);
}

function swapFirstStatuses([first, second, ...others]) {
  return [second, first, ...others];
}

function getNames(statuses) {
  return statuses.map(({ name }) => name);
}

describe('saving the list', () => {
  it('stores a new status as custom in the next workflow version', async () => {
    const { admin, statuses } = await createCompanyFixture(server);

    await putStatuses(admin, insertWashing(statuses));

    const { body: workflow } = await admin.get('/trip-statuses');
    expect(workflow.workflow_version).toBe(2);
    expect(workflow.items[5]).toMatchObject({ ...WASHING, kind: 'custom', position: 6, active: true });
  });

  it('keeps the id and kind of a status that is renamed without a kind', async () => {
    const { admin, statuses } = await createCompanyFixture(server);
    const { id } = statuses[1];

    const response = await putStatuses(admin, statuses.with(1, { ...WASHING, id, name: 'Batching' }));

    expect(response.body.items[1]).toMatchObject({ id, name: 'Batching', kind: 'loading' });
  });

  it('accepts one of two concurrent saves of the same version', async () => {
    const { admin, statuses } = await createCompanyFixture(server);

    const responses = await Promise.all([putStatuses(admin, statuses), putStatuses(admin, insertWashing(statuses))]);

    expect(responses.map(({ body }) => body.error?.code).sort()).toEqual(['version_conflict', undefined]);
  });

  it('names the rule that an invalid list violates', async () => {
    const { admin, statuses } = await createCompanyFixture(server);

    const response = await putStatuses(admin, [...statuses, WASHING]);

    expect(response.body.error).toMatchObject({ code: 'validation_failed', details: { reason: 'terminal_not_last' } });
  });

  it('names the field of a malformed color', async () => {
    const { admin, statuses } = await createCompanyFixture(server);

    const response = await putStatuses(admin, [{ ...WASHING, color: 'blue' }, ...statuses]);

    expect(response.body.error.details.fields).toMatchObject([{ field: 'items.0.color' }]);
  });

  it("responds 404 to the id of another company's status", async () => {
    const { admin } = await createCompanyFixture(server);
    const otherCompany = await createCompanyFixture(server);

    const response = await putStatuses(admin, otherCompany.statuses);

    expect(response.status).toBe(404);
  });

  it('is forbidden to a dispatcher', async () => {
    const { dispatcher, statuses } = await createCompanyFixture(server);

    const response = await putStatuses(dispatcher, statuses);

    expect(response.status).toBe(403);
  });

  it('emits dispatch:update to the driver of an assigned load', async () => {
    const fixture = await createCompanyFixture(server);
    await createAssignedLoad(fixture);
    const driverSocket = await connectSocket(fixture.driver);

    await putStatuses(fixture.admin, insertWashing(fixture.statuses));

    expect(await driverSocket.waitForEvent('dispatch:update')).toEqual({ order_id: null });
  });
});

describe('deleting a status', () => {
  it.each(['Loading', 'Pouring'])('refuses "%s" while a load is at "Loading"', async (statusName) => {
    const fixture = await createCompanyFixture(server);
    await createLoadAtStatus(fixture, 'Loading');

    const response = await putStatuses(fixture.admin, removeStatus(fixture.statuses, statusName));

    expect(response.body.error).toMatchObject({ code: 'record_in_use', details: { status_name: statusName } });
  });

  it('accepts a status that was added after the active load started', async () => {
    const fixture = await createCompanyFixture(server);
    await createLoadAtStatus(fixture, 'Loading');
    await putStatuses(fixture.admin, insertWashing(fixture.statuses));

    const response = await putStatuses(fixture.admin, fixture.statuses, 2);

    expect(response.status).toBe(200);
  });

  it('keeps the step in the events of a delivered load', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Delivered');

    await putStatuses(fixture.admin, removeStatus(fixture.statuses, 'Pouring')).expect(200);

    expect((await fetchTrip(fixture, load)).events).toEqual(load.events);
  });
});

describe('the workflow version of a load', () => {
  it('is the current one until the first event', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);

    await putStatuses(fixture.admin, insertWashing(fixture.statuses));

    expect(getNames((await fetchTrip(fixture, load)).workflow.items)).toContain('Washing');
  });

  it('does not change after the first event', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Pouring');
    await putStatuses(fixture.admin, insertWashing(fixture.statuses)).expect(200);

    const response = await postStep(fixture, load, 'Delivered');

    expect(response.body.trip).toMatchObject({ state: 'delivered', workflow_version: 1 });
  });

  it('is the one that an offline first event names, although the list was reordered since', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    await putStatuses(fixture.admin, swapFirstStatuses(fixture.statuses)).expect(200);

    await postStep(fixture, load, 'Arrival at plant', { offline: true, workflow_version: 1 });
    const trip = await advanceLoad(fixture, load, 'Delivered');

    expect(trip.events.map((event) => event.status_name)).toEqual(getNames(fixture.statuses));
  });

  it('is not replaced by a newer one that a later event names', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Pouring');
    const { body: workflow } = await putStatuses(fixture.admin, insertWashing(fixture.statuses));

    const response = await postStep({ ...fixture, statuses: workflow.items }, load, 'Washing', { workflow_version: 2 });

    expect(response.status).toBe(404);
  });

  it("falls back to an offline phone's for a status that the dispatcher's version lacks", async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    await putStatuses(fixture.admin, removeStatus(fixture.statuses, 'Loading')).expect(200);
    await postStep({ ...fixture, driver: fixture.dispatcher }, load, 'Arrival at plant');

    const response = await postStep(fixture, load, 'Loading', { offline: true, workflow_version: 1 });

    expect(response.body.state).toBe('accepted');
  });

  it('must exist when an event names it', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);

    const response = await postStep(fixture, load, 'Arrival at plant', { workflow_version: 7 });

    expect(response.body.error.details.fields).toMatchObject([{ field: 'workflow_version' }]);
  });
});
