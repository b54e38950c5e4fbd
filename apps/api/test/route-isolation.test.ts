import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCustomerFixture, createUser } from './support/company-fixture.ts';
import { postMessage } from './support/message-builders.ts';
import { createLoadAtStatus, createPlannedLoad, getTomorrowAt } from './support/order-builders.ts';
import { postPositions } from './support/position-builders.ts';
import { createSample, saveLastAgeResults } from './support/quality-builders.ts';
import { listReferenceFields, replaceField } from './support/routes/request-fields.ts';
import { createRouteFixture, startRouteServer } from './support/routes/route-fixture.ts';
import { buildRouteSamples, sendRequest } from './support/routes/route-table.ts';
import { postStepOutsideGeofence } from './support/trip-builders.ts';

const server = await startRouteServer();
const fixture = await createRouteFixture(server);
const otherCompany = await createRouteFixture(server);
const samples = (await buildRouteSamples(fixture)).filter(({ roles }) => roles);

const outsiders = [
  ...Object.entries(otherCompany.usersByRole).map(([role, user]) => ({
    title: `another company's ${role}`,
    role,
    user,
  })),
  { title: 'another customer', role: 'customer', user: (await createCustomerFixture(fixture.admin)).customerUser },
  { title: 'another driver', role: 'driver', user: await createUser(fixture.admin, 'driver') },
];

/** Adds a record to every list of orders, loads, positions, messages and test results. */
async function createActivity(company) {
  await createPlannedLoad(company, { requested_at: getTomorrowAt('12:00') });
  const deliveredLoad = await createLoadAtStatus(company, 'Delivered');
  await saveLastAgeResults(company, await createSample(company, { load_id: deliveredLoad.id }), 20);
  const activeLoad = await createLoadAtStatus(company, 'Departure', company.reserveTime());
  await getBody(postPositions(company.driver, activeLoad));
  await getBody(postMessage(company.dispatcher, activeLoad.order_id, 'Use gate B'));
  await postStepOutsideGeofence(company, activeLoad, 'On site');
}

/** The responses to each route, without and with its filters. */
function fetchLists(user, listSamples) {
  return Promise.all(
    listSamples.map(async (sample) => ({
      name: sample.name,
      unfiltered: (await sendRequest(user, sample, { query: sample.request.query }).expect(200)).text,
      filtered: (await sendRequest(user, sample, sample.request)).text,
    })),
  );
}

describe.each(outsiders)('$title', ({ role, user }) => {
  const permittedSamples = samples.filter(({ roles }) => roles.includes(role));
  const recordSamples = permittedSamples.filter(
    ({ request }) => request.record || listReferenceFields(request.body).length > 0,
  );
  const listSamples = permittedSamples.filter(({ name, request }) => name.startsWith('GET') && !request.record);
  const filterSamples = listSamples.filter(
    ({ request }) => listReferenceFields({ ...request.query, ...request.filters }).length > 0,
  );

  it.each(recordSamples)('gets 404 from $name', async (sample) => {
    await sendRequest(user, sample, sample.request).expect(404);
  });

  it.each(filterSamples)('finds nothing by filtering $name on a foreign id', async (sample) => {
    const response = await sendRequest(user, sample, sample.request);

    expect(response.body.items ?? response.body.error.code).toBeOneOf([[], 'not_found']);
  });

  it('sees no list or total change when others add records', async () => {
    const listsBefore = await fetchLists(user, listSamples);

    await createRouteFixture(server);
    await createActivity(fixture);

    expect(await fetchLists(user, listSamples)).toEqual(listsBefore);
  });
});

describe.each(samples.filter(({ request }) => listReferenceFields(request.body).length > 0))('$name', (sample) => {
  it.each(listReferenceFields(sample.request.body))("gets 404 for another company's record as $path", async (field) => {
    const ownRequest = await sample.buildRequest(otherCompany);
    const body = replaceField(ownRequest.body, field);

    await sendRequest(otherCompany.usersByRole[sample.roles[0]], sample, { ...ownRequest, body }).expect(404);
  });
});
