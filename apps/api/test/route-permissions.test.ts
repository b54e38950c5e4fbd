import { beforeAll, describe, expect, it } from 'vitest';
import { createApiRouter } from '../src/http/routes.ts';
import { createApiClient } from './support/api-client.ts';
import { createUser } from './support/company-fixture.ts';
import { ALL_ROLES } from './support/routes/permission-table.ts';
import { createRouteFixture, startRouteServer } from './support/routes/route-fixture.ts';
import { ROUTES, sendRequest, type SampleRequest } from './support/routes/route-table.ts';

const server = await startRouteServer();
const fixture = await createRouteFixture(server);
const anonymousCaller = createApiClient(server.url);
const deactivatedAdmin = await createUser(fixture.admin, 'admin');
await fixture.admin.patch(`/users/${deactivatedAdmin.id}`, { active: false }).expect(200);

function listRouteNames(router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRouteNames(handle) : [];
  });
}

it('has every route of the server in the route table', () => {
  const serverRouteNames = listRouteNames(createApiRouter(server.context));

  expect(ROUTES.map((route) => route.name).sort()).toEqual(serverRouteNames.sort());
});

describe.each(ROUTES.filter((route) => !route.roles))('$name', (route) => {
  it('accepts an anonymous request', async () => {
    const response = await sendRequest(anonymousCaller, route, await route.buildRequest(fixture));

    expect(response.status, response.text).toBeLessThan(400);
  });
});

describe.each(ROUTES.filter((route) => route.roles))('$name', (route) => {
  let request: SampleRequest;
  beforeAll(async () => {
    request = await route.buildRequest(fixture);
  });

  it('refuses an anonymous request', async () => {
    await sendRequest(anonymousCaller, route, request).expect(401);
  });

  it('refuses a deactivated user', async () => {
    const response = await sendRequest(deactivatedAdmin, route, request);

    expect(response.body.error.code).toBe('no_company_access');
  });

  it.each(ALL_ROLES.filter((role) => !route.roles.includes(role)))('refuses the role %s', async (role) => {
    await sendRequest(fixture.usersByRole[role], route, request).expect(403);
  });

  it.each(route.roles)('accepts the role %s', async (role) => {
    const caller = await route.createCaller(fixture, role);
    const unusedRequest = route.name.startsWith('GET') ? request : await route.buildRequest(fixture);

    const response = await sendRequest(caller, route, unusedRequest);

    expect(response.ok, response.text).toBe(true);
  });
});
