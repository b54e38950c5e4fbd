import { randomUUID } from 'node:crypto';
import { getBody } from '../api-client.ts';
import { listReaders, listWriters, type Resource } from './permission-table.ts';
import type { RouteFixture } from './route-fixture.ts';
import type { RouteDefinitions } from './route-table.ts';

const GEOFENCE = { address: '2 Quarry Lane', lat: 53.52, lng: -2.22, geofence_m: 200 };

function generateCode(): string {
  return `X-${randomUUID().slice(0, 8)}`;
}

/** The five routes of one kind of master data. */
function defineRecordRoutes(
  path: string,
  resource: Resource,
  buildValues: (fixture: RouteFixture) => object,
): RouteDefinitions {
  const buildBody = (fixture: RouteFixture) => ({ ...buildValues(fixture), active: true });
  const createRecord = (fixture: RouteFixture) => getBody(fixture.admin.post(path, buildBody(fixture)));
  const buildRecordRequest = async (fixture: RouteFixture) => ({ record: await createRecord(fixture) });
  return {
    [`GET ${path}`]: { roles: listReaders(resource) },
    [`POST ${path}`]: { roles: listWriters(resource), buildRequest: (fixture) => ({ body: buildBody(fixture) }) },
    [`GET ${path}/:id`]: { roles: listReaders(resource), buildRequest: buildRecordRequest },
    [`PATCH ${path}/:id`]: {
      roles: listWriters(resource),
      buildRequest: async (fixture) => ({
        record: await createRecord(fixture),
        // A site never changes its customer.
        body: { ...buildBody(fixture), customer_id: undefined },
      }),
    },
    [`DELETE ${path}/:id`]: { roles: listWriters(resource), buildRequest: buildRecordRequest },
  };
}

export const MASTER_DATA_ROUTES: RouteDefinitions = {
  ...defineRecordRoutes('/plants', 'settings', () => ({ ...GEOFENCE, name: 'South Plant' })),
  ...defineRecordRoutes('/trucks', 'settings', ({ plant, driver }) => ({
    plate: generateCode(),
    capacity: '8',
    plant_id: plant.id,
    default_driver_id: driver.id,
  })),
  ...defineRecordRoutes('/test-standards', 'settings', () => ({
    code: generateCode(),
    specimen: 'cube',
    ages_days: [7, 28],
    acceptance_pct: 85,
  })),
  ...defineRecordRoutes('/mix-designs', 'mixes', () => ({
    code: generateCode(),
    target_strength_mpa: '30',
    slump_mm: 120,
    max_aggregate_mm: 20,
    discharge_limit_minutes: 90,
  })),
  ...defineRecordRoutes('/customers', 'customers', () => ({
    name: 'Elm Construction',
    tax_id: 'GB 123',
    phone: '+44 161 496 0100',
    email: 'office@example.test',
  })),
  ...defineRecordRoutes('/sites', 'customers', ({ customer }) => ({
    ...GEOFENCE,
    customer_id: customer.id,
    name: 'Elm School',
    instructions: 'Gate B',
    contact_name: 'Sam Site',
    contact_phone: '+44 161 496 0100',
  })),
  'GET /customers': {
    roles: listReaders('customers'),
    buildRequest: () => ({ query: { limit: 50 }, filters: { search: 'Harbor', active: true } }),
  },
  'GET /sites': {
    roles: listReaders('customers'),
    buildRequest: ({ customer }) => ({
      query: { limit: 50 },
      filters: { customer_id: customer.id, search: 'Harbor', active: true },
    }),
  },
  'GET /geocoding': { roles: listWriters('customers'), buildRequest: () => ({ query: { address: '14 Quay Road' } }) },
  'POST /imports/customers': {
    roles: listWriters('customers'),
    buildRequest: () => ({ query: { dry_run: true, encoding: 'utf-8' }, body: 'name,tax_id\nElm Construction,GB 123' }),
  },
  // A driver's loads embed the same list.
  'GET /trip-statuses': { roles: [...listReaders('settings'), 'driver'] },
  'PUT /trip-statuses': {
    roles: listWriters('settings'),
    async buildRequest({ admin }) {
      const workflow = await getBody(admin.get('/trip-statuses'));
      const items = workflow.items.map(({ id, name, color, kind, requires_geofence, is_terminal }) => ({
        id,
        name,
        color,
        kind,
        requires_geofence,
        is_terminal,
      }));
      return { body: { workflow_version: workflow.workflow_version, items } };
    },
  },
};
