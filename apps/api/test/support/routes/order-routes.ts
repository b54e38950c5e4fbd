import { randomUUID } from 'node:crypto';
import { addDays } from '@pourpace/shared/rules/time';
import {
  buildOrderInput,
  createAssignedLoad,
  createConfirmedOrder,
  createDraftOrder,
  createPlannedLoad,
} from '../order-builders.ts';
import { listReaders, listStaffReaders, listWriters } from './permission-table.ts';
import type { RouteFixture } from './route-fixture.ts';
import type { RouteDefinitions } from './route-table.ts';

const TODAY = new Date().toISOString().slice(0, 10);
const NEXT_WEEK = addDays(TODAY, 7);
const PERIOD = { from: `${TODAY}T00:00:00Z`, to: `${NEXT_WEEK}T00:00:00Z` };

function buildOrderValues(fixture: RouteFixture) {
  const optionalValues = { load_size: '8', conflict_window_minutes: 120, purchase_order: 'PO-7', notes: 'Pump' };
  return buildOrderInput(fixture, optionalValues);
}

/** The order has a load of the fixture's driver, so every role can see it. */
async function buildOrderRequest(fixture: RouteFixture) {
  const load = await createAssignedLoad(fixture, fixture.reserveTime());
  return { record: { id: load.order_id } };
}

async function buildDraftVersionRequest(fixture: RouteFixture) {
  return { record: await createDraftOrder(fixture), body: { version: 1 } };
}

function buildReportRequest({ plant }: RouteFixture) {
  return { query: { from: TODAY, to: NEXT_WEEK }, filters: { plant_id: plant.id } };
}

export const ORDER_ROUTES: RouteDefinitions = {
  'GET /orders': {
    roles: listReaders('orders'),
    buildRequest: ({ site }) => ({
      query: { limit: 50, sort: 'asc' },
      filters: { site_id: site.id, search: 'Harbor', state: 'confirmed,completed', from: TODAY, to: NEXT_WEEK },
    }),
  },
  'POST /orders': {
    roles: listWriters('orders'),
    buildRequest: (fixture) => ({ body: { ...buildOrderValues(fixture), id: randomUUID() } }),
  },
  'GET /orders/:id': { roles: listReaders('orders'), buildRequest: buildOrderRequest },
  'PATCH /orders/:id': {
    roles: listWriters('orders'),
    buildRequest: async (fixture) => ({
      record: await createDraftOrder(fixture),
      body: { ...buildOrderValues(fixture), version: 1 },
    }),
  },
  'POST /orders/:id/confirm': {
    roles: listWriters('orders'),
    buildRequest: buildDraftVersionRequest,
    isBodyOptional: true,
  },
  'POST /orders/:id/cancel': {
    roles: listWriters('orders'),
    buildRequest: buildDraftVersionRequest,
    isBodyOptional: true,
  },
  'POST /orders/:id/repeat': { roles: listWriters('orders'), buildRequest: buildOrderRequest },
  'POST /orders/:id/reschedule': {
    roles: listWriters('orders'),
    async buildRequest(fixture) {
      const { order } = await createConfirmedOrder(fixture);
      const body = { type: 'edit', version: order.version, values: buildOrderValues(fixture) };
      return { record: order, query: { dry_run: false }, body };
    },
  },
  'GET /orders/:id/loads': { roles: listReaders('loads'), buildRequest: buildOrderRequest },

  'GET /dispatch/availability': { roles: listStaffReaders('loads'), buildRequest: () => ({ query: PERIOD }) },
  'GET /dispatch/board': {
    roles: listStaffReaders('loads'),
    buildRequest: () => ({ query: { date: addDays(TODAY, 1) } }),
  },
  'GET /dispatch/attention': { roles: listStaffReaders('loads') },
  'GET /dispatch/suggestions': {
    roles: listStaffReaders('loads'),
    buildRequest: ({ plant }) => ({ query: PERIOD, filters: { plant_id: plant.id } }),
  },
  'GET /unfinished-loads': {
    roles: listStaffReaders('loads'),
    buildRequest: ({ truck }) => ({ query: { truck_id: truck.id } }),
  },
  'POST /dispatch/assignments': {
    roles: listWriters('loads'),
    async buildRequest(fixture) {
      const load = await createPlannedLoad(fixture, fixture.reserveTime());
      return { body: { items: [{ load_id: load.id, truck_id: fixture.truck.id, driver_id: fixture.driver.id }] } };
    },
  },
  'PUT /loads/:id/assignment': {
    roles: listWriters('loads'),
    async buildRequest(fixture) {
      const load = await createPlannedLoad(fixture, fixture.reserveTime());
      const body = { truck_id: fixture.truck.id, driver_id: fixture.driver.id, scheduled_at: load.scheduled_at };
      return { record: load, body };
    },
  },
  'DELETE /loads/:id/assignment': {
    roles: listWriters('loads'),
    buildRequest: async (fixture) => ({ record: await createAssignedLoad(fixture, fixture.reserveTime()) }),
  },

  'GET /threads': { roles: listReaders('messages'), buildRequest: () => ({ query: { limit: 50 } }) },
  'GET /threads/:id': { roles: listReaders('messages'), buildRequest: buildOrderRequest },
  'GET /orders/:id/messages': {
    roles: listReaders('messages'),
    buildRequest: async (fixture) => ({ ...(await buildOrderRequest(fixture)), query: { limit: 50 } }),
  },
  'POST /orders/:id/messages': {
    roles: listWriters('messages'),
    buildRequest: async (fixture) => ({
      ...(await buildOrderRequest(fixture)),
      body: { id: randomUUID(), body: 'Use gate B', written_at: new Date().toISOString() },
    }),
  },

  'GET /reports': { roles: listReaders('reports'), buildRequest: buildReportRequest },
  'GET /reports/daily.csv': { roles: listReaders('reports'), buildRequest: buildReportRequest },
  'GET /reports/tickets.csv': { roles: listReaders('reports'), buildRequest: buildReportRequest },
  'GET /reports/today': { roles: listReaders('reports') },
};
