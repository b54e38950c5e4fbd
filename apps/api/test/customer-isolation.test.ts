import { describe, expect, it } from 'vitest';
import { createApiRouter } from '../src/http/routes.ts';
import { getBody } from './support/api-client.ts';
import { createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { addTruckAndDriver, createTrackedLoad, fetchFleet } from './support/fleet-builders.ts';
import { postMessage } from './support/message-builders.ts';
import { advanceLoad, createLoadAtStatus, getTomorrowAt } from './support/order-builders.ts';
import { postPositions } from './support/position-builders.ts';
import {
  createQualityFixture,
  createSample,
  fetchCertificates,
  saveLastAgeResults,
} from './support/quality-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

const SOCKET_EVENT_NAMES = ['position', 'load:status', 'dispatch:update', 'message:new', 'notification:new'];

/** The routes are read from the router, so a new endpoint is covered without a change to this file. */
function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => ({ method, path: route.path }));
    return handle.stack ? listRoutes(handle) : [];
  });
}

const routes = listRoutes(createApiRouter(server.context));

/** Sends the fixture's truck to a second customer. `secrets` are values that no other customer may receive. */
async function serveSecondCustomer(firstFixture) {
  const names = { name: 'Pennine Civils', siteName: 'Mill Bridge' };
  const fixture = { ...firstFixture, ...(await createCustomerFixture(firstFixture.admin, names)) };
  const socket = await connectSocket(fixture.customerUser);
  const load = await createLoadAtStatus(fixture, 'Departure', { requested_at: getTomorrowAt('12:00') });
  await getBody(postPositions(fixture.driver, load, [{ lat: 53.123456 }]));
  await getBody(postMessage(fixture.dispatcher, load.order_id, 'Use the north gate'));
  const sample = await createSample(fixture, { load_id: load.id });
  await saveLastAgeResults(fixture, sample, 34);
  const [certificate] = await fetchCertificates(fixture, sample);
  const recordIds = [load.id, load.order_id, fixture.customer.id, fixture.site.id, certificate.id];
  const secrets = [...recordIds, names.name, names.siteName, '53.123456', 'Use the north gate'];
  return { user: fixture.customerUser, socket, recordIds, secrets };
}

/** `path` with each of `recordIds` as its parameter or, if it has none, unfiltered and with each as `order_id`. */
function buildUrls(path, recordIds) {
  if (path.includes(':id')) return recordIds.map((id) => path.replace(':id', id));
  return [path, ...recordIds.map((id) => `${path}?order_id=${id}`)];
}

/** The bodies of the successful responses to every GET route. */
async function readEveryEndpoint(user, recordIds) {
  const urls = routes.filter(({ method }) => method === 'get').flatMap(({ path }) => buildUrls(path, recordIds));
  const bodies = [];
  for (const url of urls) {
    const response = await user.get(url);
    if (response.ok) bodies.push(response.text);
  }
  return bodies;
}

function findSecrets(data, secrets) {
  const json = JSON.stringify(data);
  return secrets.filter((secret) => json.includes(secret));
}

/** Every event that `socket` has received by the time that `secondCustomer` has received one of each name. */
async function collectEvents(socket, secondCustomer) {
  await Promise.all(SOCKET_EVENT_NAMES.map(secondCustomer.socket.waitForEvent));
  return socket.flushEvents(server);
}

it("finds a customer's own secrets, which shows that the search works", async () => {
  const { user, recordIds, secrets } = await serveSecondCustomer(await createQualityFixture(server));

  expect(findSecrets(await readEveryEndpoint(user, recordIds), secrets)).toEqual(secrets);
});

describe('while a second customer has an active load on another truck', () => {
  async function createTwoCustomers() {
    const fixture = await createQualityFixture(server);
    await createTrackedLoad(fixture);
    const socket = await connectSocket(fixture.customerUser);
    const { truck, driver } = await addTruckAndDriver(fixture, 'MX-999');
    const secondCustomer = await serveSecondCustomer({ ...fixture, truck, driver });
    const recordIds = [...secondCustomer.recordIds, truck.id, driver.id];
    const secrets = [...secondCustomer.secrets, truck.id, truck.plate, driver.id];
    return { user: fixture.customerUser, socket, secondCustomer, recordIds, secrets };
  }

  it('no endpoint reveals the load or its truck', async () => {
    const { user, recordIds, secrets } = await createTwoCustomers();

    expect(findSecrets(await readEveryEndpoint(user, recordIds), secrets)).toEqual([]);
  });

  it('no socket event reveals the load or its truck', async () => {
    const { socket, secondCustomer, secrets } = await createTwoCustomers();

    expect(findSecrets(await collectEvents(socket, secondCustomer), secrets)).toEqual([]);
  });

  it("every route with an id refuses the second customer's records", async () => {
    const { user, recordIds } = await createTwoCustomers();
    const message = { id: crypto.randomUUID(), body: 'Hello' };

    for (const { method, path } of routes.filter((route) => route.path.includes(':id'))) {
      for (const url of buildUrls(path, recordIds)) {
        const { status } = await user[method](url, message);
        expect(status, `${method} ${path}`).toBeOneOf([403, 404]);
      }
    }
  });
});

describe.each(['Delivered', 'Pouring'])(
  'when a truck leaves its load at "%s" and serves a second customer',
  (statusName) => {
    async function reuseTruck() {
      const fixture = await createQualityFixture(server);
      const firstLoad = await advanceLoad(fixture, await createTrackedLoad(fixture), statusName);
      const socket = await connectSocket(fixture.customerUser);
      return { user: fixture.customerUser, socket, firstLoad, secondCustomer: await serveSecondCustomer(fixture) };
    }

    it('no endpoint reveals the second trip', async () => {
      const { user, firstLoad, secondCustomer } = await reuseTruck();

      const bodies = await readEveryEndpoint(user, [firstLoad.id, firstLoad.order_id, ...secondCustomer.recordIds]);

      expect(findSecrets(bodies, secondCustomer.secrets)).toEqual([]);
    });

    it('no socket event reveals the second trip', async () => {
      const { socket, secondCustomer } = await reuseTruck();

      expect(findSecrets(await collectEvents(socket, secondCustomer), secondCustomer.secrets)).toEqual([]);
    });

    it("the truck leaves the first customer's map", async () => {
      const { user } = await reuseTruck();

      expect(await fetchFleet(user)).toEqual([]);
    });
  },
);
