import { describe, expect, it } from 'vitest';
import { signAccessToken } from '../src/modules/auth/access-tokens.ts';
import { createApiClient } from './support/api-client.ts';
import { createCompanyFixture, createCustomerFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { advanceLoad, createLoadAtStatus, getTomorrowAt } from './support/order-builders.ts';
import { fetchMarkers, postPositions, reassignStartedLoad } from './support/position-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

async function createTripFixture() {
  const fixture = await createCompanyFixture(server);
  return { ...fixture, load: await createLoadAtStatus(fixture, 'Departure') };
}

describe('sending', () => {
  it('refuses a request without a token', async () => {
    const { load } = await createTripFixture();

    const response = await postPositions(createApiClient(server.url), load);

    expect(response.body.error.code).toBe('invalid_token');
  });

  it('refuses a revoked token', async () => {
    const { driver, load } = await createTripFixture();
    const revokedToken = await signAccessToken(server.context.accessTokenKey, { sub: driver.id, token_version: 0 });

    const response = await postPositions(createApiClient(server.url, revokedToken), load);

    expect(response.body.error.code).toBe('invalid_token');
  });

  it('refuses a deactivated driver and stores nothing', async () => {
    const { admin, driver, load } = await createTripFixture();
    await admin.patch(`/users/${driver.id}`, { active: false }).expect(200);

    const response = await postPositions(driver, load);

    expect(response.body.error.code).toBe('no_company_access');
    expect(await fetchMarkers(admin)).toEqual([]);
  });

  it('refuses a dispatcher before it validates the body', async () => {
    const { dispatcher } = await createTripFixture();

    const response = await dispatcher.post('/positions', {});

    expect(response.body.error.code).toBe('forbidden');
  });

  it("responds 404 for another driver's load", async () => {
    const { admin, load } = await createTripFixture();

    const response = await postPositions(await createUser(admin, 'driver'), load);

    expect(response.status).toBe(404);
  });

  it("shows no position of a load's former driver", async () => {
    const fixture = await createTripFixture();
    await postPositions(fixture.driver, fixture.load);
    await advanceLoad(await reassignStartedLoad(fixture, fixture.load), fixture.load, 'Loading');

    await postPositions(fixture.driver, fixture.load).expect(200);

    expect(await fetchMarkers(fixture.dispatcher)).toEqual([]);
  });
});

describe('reading', () => {
  it.each([
    ['a manager', ({ admin }) => createUser(admin, 'manager')],
    ["the load's customer", ({ customerUser }) => customerUser],
  ])('shows the position to %s', async (_description, createViewer) => {
    const fixture = await createTripFixture();
    const viewer = await createViewer(fixture);
    const { waitForEvent } = await connectSocket(viewer);

    await postPositions(fixture.driver, fixture.load);

    expect(await fetchMarkers(viewer)).toEqual([await waitForEvent('position')]);
  });

  it.each([
    ['another customer', async ({ admin }) => (await createCustomerFixture(admin)).customerUser],
    ["another company's dispatcher", async () => (await createCompanyFixture(server)).dispatcher],
  ])('hides the position from %s', async (_description, createViewer) => {
    const fixture = await createTripFixture();
    const viewer = await createViewer(fixture);
    const { flushEvents } = await connectSocket(viewer);

    await postPositions(fixture.driver, fixture.load);

    expect(await fetchMarkers(viewer)).toEqual([]);
    expect(await flushEvents(server)).toEqual([]);
  });

  it.each(['quality', 'driver'] as const)('publishes no position to the role %s', async (role) => {
    const { admin, driver, load } = await createTripFixture();
    const { flushEvents } = await connectSocket(await createUser(admin, role));

    await postPositions(driver, load);

    expect(await flushEvents(server)).toEqual([]);
  });

  it('shows no late position of a delivered load', async () => {
    const fixture = await createTripFixture();
    const { finished_at } = await advanceLoad(fixture, fixture.load, 'Delivered');
    const { flushEvents } = await connectSocket(fixture.customerUser);

    await postPositions(fixture.driver, fixture.load, [{ at: finished_at }]);

    expect(await fetchMarkers(fixture.customerUser)).toEqual([]);
    expect((await flushEvents(server)).map((event) => event.name)).not.toContain('position');
  });
});

describe('a truck that starts a second load before the first is finished', () => {
  async function createTwoTripFixture() {
    const fixture = await createTripFixture();
    await postPositions(fixture.driver, fixture.load);
    const secondFixture = { ...fixture, ...(await createCustomerFixture(fixture.admin)) };
    const secondLoad = await createLoadAtStatus(secondFixture, 'Loading', { requested_at: getTomorrowAt('12:00') });
    await postPositions(fixture.driver, secondLoad);
    return { ...fixture, secondLoad };
  }

  it('has one marker, which belongs to the second load', async () => {
    const { dispatcher, secondLoad } = await createTwoTripFixture();

    expect(await fetchMarkers(dispatcher)).toMatchObject([{ load_id: secondLoad.id }]);
  });

  it("is hidden from the first load's customer", async () => {
    const { driver, customerUser, load } = await createTwoTripFixture();
    const { flushEvents } = await connectSocket(customerUser);

    await postPositions(driver, load);

    expect(await fetchMarkers(customerUser)).toEqual([]);
    expect(await flushEvents(server)).toEqual([]);
  });
});
