import type { Role } from '@pourpace/shared/schemas/users';
import type { Test } from 'supertest';
import type { ApiClient } from '../api-client.ts';
import { ACCOUNT_ROUTES } from './account-routes.ts';
import { MASTER_DATA_ROUTES } from './master-data-routes.ts';
import { ORDER_ROUTES } from './order-routes.ts';
import { QUALITY_ROUTES } from './quality-routes.ts';
import type { RouteFixture } from './route-fixture.ts';
import { TRIP_ROUTES } from './trip-routes.ts';

export interface SampleRequest {
  /** The record whose id replaces `:id` in the path. */
  record?: { id: string };
  query?: Record<string, unknown>;
  /** Optional query parameters that narrow a list. */
  filters?: Record<string, unknown>;
  body?: object | string;
}

interface RouteDefinition {
  /** The roles that may call the route. Omitted for a route that needs no access token. */
  roles?: Role[];
  /** Creates the records that one valid request needs. Omitted for a route without input. */
  buildRequest?(fixture: RouteFixture): SampleRequest | Promise<SampleRequest>;
  /** For a route that the fixture's own user of `role` cannot call, or not twice. */
  createCaller?(fixture: RouteFixture, role: Role): ApiClient | Promise<ApiClient>;
  isBodyOptional?: boolean;
}

/** By method and path, such as "GET /orders/:id". */
export type RouteDefinitions = Record<string, RouteDefinition>;

const DEFINITIONS = { ...ACCOUNT_ROUTES, ...MASTER_DATA_ROUTES, ...ORDER_ROUTES, ...TRIP_ROUTES, ...QUALITY_ROUTES };

export const ROUTES = Object.entries(DEFINITIONS).map(([name, definition]) => ({
  name,
  buildRequest: (): SampleRequest => ({}),
  createCaller: ({ usersByRole }: RouteFixture, role: Role) => usersByRole[role],
  ...definition,
}));

/** Every route with one valid request on the fixture's records. */
export function buildRouteSamples(fixture: RouteFixture) {
  return Promise.all(ROUTES.map(async (route) => ({ ...route, request: await route.buildRequest(fixture) })));
}

export function sendRequest(
  caller: ApiClient,
  route: { name: string },
  { record, query, filters, body }: SampleRequest,
): Test {
  const [method, path] = route.name.split(' ');
  return caller[method.toLowerCase()](path.replace(':id', record?.id), body).query({ ...query, ...filters });
}
