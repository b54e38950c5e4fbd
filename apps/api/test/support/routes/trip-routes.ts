import { randomUUID } from 'node:crypto';
import type { Role } from '@pourpace/shared/schemas/users';
import { createTruck } from '../company-fixture.ts';
import { createAssignedLoad, createLoadAtStatus } from '../order-builders.ts';
import { postStepOutsideGeofence, SIGNATURE_PATH } from '../trip-builders.ts';
import { listReaders, listStaffReaders, listWriters } from './permission-table.ts';
import type { RouteFixture } from './route-fixture.ts';
import type { RouteDefinitions } from './route-table.ts';

const TRIP_WRITERS: Role[] = [...listWriters('loads'), 'driver'];
const REASON = 'Confirmed by phone';

function createActiveLoad(fixture: RouteFixture) {
  return createLoadAtStatus(fixture, 'Arrival at plant', fixture.reserveTime());
}

async function buildLoadRequest(fixture: RouteFixture, body?: object) {
  return { record: await createActiveLoad(fixture), body };
}

async function buildEventRequest(fixture: RouteFixture, body: object) {
  return { record: (await createActiveLoad(fixture)).events[0], body };
}

export const TRIP_ROUTES: RouteDefinitions = {
  'GET /driver/loads': { roles: ['driver'] },
  'GET /driver/history': { roles: ['driver'], buildRequest: () => ({ query: { limit: 50 } }) },
  'GET /loads/:id': { roles: listReaders('loads'), buildRequest: buildLoadRequest },
  'POST /loads/:id/notes': {
    roles: TRIP_WRITERS,
    buildRequest: (fixture) => buildLoadRequest(fixture, { text: 'Queue at the gate' }),
  },
  'POST /loads/:id/reject': {
    roles: TRIP_WRITERS,
    buildRequest: (fixture) => buildLoadRequest(fixture, { reason: REASON, at: new Date().toISOString() }),
  },
  'POST /loads/:id/cancel': {
    roles: listWriters('loads'),
    buildRequest: (fixture) => buildLoadRequest(fixture, { reason: REASON }),
  },

  // Events hold the truck's positions and internal reasons, so customers do not read them.
  'GET /loads/:id/status-events': { roles: [...listStaffReaders('loads'), 'driver'], buildRequest: buildLoadRequest },
  'POST /loads/:id/status-events': {
    roles: TRIP_WRITERS,
    buildRequest: async (fixture) => ({
      record: await createAssignedLoad(fixture, fixture.reserveTime()),
      body: {
        id: randomUUID(),
        status_id: fixture.statuses[0].id,
        workflow_version: 1,
        at: new Date().toISOString(),
        offline: false,
        lat: fixture.plant.lat,
        lng: fixture.plant.lng,
        reason: REASON,
      },
    }),
  },
  'POST /status-events/:id/undo': {
    roles: ['driver'],
    buildRequest: (fixture) => buildEventRequest(fixture, { at: new Date().toISOString() }),
  },
  'POST /status-events/:id/revert': {
    roles: listWriters('loads'),
    buildRequest: (fixture) => buildEventRequest(fixture, { reason: REASON }),
  },
  'POST /status-events/:id/override': {
    roles: listWriters('loads'),
    async buildRequest(fixture) {
      const load = await createAssignedLoad(fixture, fixture.reserveTime());
      return { record: await postStepOutsideGeofence(fixture, load, 'Arrival at plant'), body: { reason: REASON } };
    },
  },

  'GET /loads/:id/ticket': { roles: listReaders('loads'), buildRequest: buildLoadRequest },
  'GET /loads/:id/ticket.pdf': { roles: listReaders('loads'), buildRequest: buildLoadRequest },
  'PUT /loads/:id/ticket': {
    roles: ['driver'],
    buildRequest: (fixture) =>
      buildLoadRequest(fixture, {
        water_added: '20',
        returned_volume: '0.5',
        at: new Date().toISOString(),
        unsigned: false,
        receiver_name: 'Sam Site',
        signature_path: SIGNATURE_PATH,
      }),
  },

  'POST /positions': {
    roles: ['driver'],
    async buildRequest(fixture) {
      const load = await createActiveLoad(fixture);
      const position = { lat: 53.5, lng: -2.25, at: new Date().toISOString(), speed_kmh: 40, heading: 90 };
      return { body: { load_id: load.id, positions: [position] } };
    },
  },
  'PUT /loads/:id/location-sharing': {
    roles: ['driver'],
    buildRequest: (fixture) => buildLoadRequest(fixture, { location_off: true }),
  },
  'GET /positions': { roles: listReaders('positions') },
  'GET /loads/:id/route': {
    roles: listReaders('positions'),
    // Only a truck's latest load has a route.
    buildRequest: async (fixture) => buildLoadRequest({ ...fixture, truck: await createTruck(fixture.admin) }),
  },
  'GET /fleet': {
    roles: listReaders('positions'),
    buildRequest: async (fixture) => ({ filters: { order_id: (await createActiveLoad(fixture)).order_id } }),
  },
};
