import { createAssignedLoad } from '../order-builders.ts';
import {
  buildSampleInput,
  createSample,
  fetchCertificates,
  getDaysAgo,
  saveLastAgeResults,
} from '../quality-builders.ts';
import { listReaders, listWriters } from './permission-table.ts';
import type { RouteFixture } from './route-fixture.ts';
import type { RouteDefinitions } from './route-table.ts';

async function createUntestedSample(fixture: RouteFixture) {
  const load = await createAssignedLoad(fixture, fixture.reserveTime());
  return createSample(fixture, { load_id: load.id });
}

async function buildIssuedCertificateRequest(fixture: RouteFixture, body?: object) {
  const sample = await createUntestedSample(fixture);
  await saveLastAgeResults(fixture, sample, 34);
  const [certificate] = await fetchCertificates(fixture, sample);
  return { record: certificate, body };
}

async function buildSpecimenRequest(fixture: RouteFixture, body: object) {
  return { record: (await createUntestedSample(fixture)).specimens[0], body };
}

export const QUALITY_ROUTES: RouteDefinitions = {
  'GET /sampling-loads': { roles: listReaders('samples') },
  'GET /samples': {
    roles: listReaders('samples'),
    buildRequest: async (fixture) => ({
      query: { limit: 50 },
      filters: { order_id: (await createUntestedSample(fixture)).order_id, search: 'Harbor' },
    }),
  },
  'POST /samples': {
    roles: listWriters('samples'),
    buildRequest: async (fixture) => ({
      body: buildSampleInput(fixture, await createAssignedLoad(fixture, fixture.reserveTime())),
    }),
  },
  'GET /samples/:id': {
    roles: listReaders('samples'),
    buildRequest: async (fixture) => ({ record: await createUntestedSample(fixture) }),
  },
  'GET /mix-designs/:id/strength': { roles: listReaders('samples'), buildRequest: ({ mix }) => ({ record: mix }) },

  'GET /specimens': { roles: listReaders('samples'), buildRequest: () => ({ query: { limit: 50, state: 'due' } }) },
  'GET /specimens/due-counts': { roles: listReaders('samples') },
  'PUT /specimens/:id/result': {
    roles: listWriters('samples'),
    buildRequest: (fixture) =>
      buildSpecimenRequest(fixture, { load_kn: '530', area_mm2: '17671', tested_at: getDaysAgo(1), reason: 'Retest' }),
  },
  'POST /specimens/:id/void': {
    roles: listWriters('samples'),
    buildRequest: (fixture) => buildSpecimenRequest(fixture, { reason: 'Dropped' }),
  },

  'GET /certificates': {
    roles: listReaders('certificates'),
    async buildRequest(fixture) {
      const { order_id, state, verdict } = (await buildIssuedCertificateRequest(fixture)).record;
      return { query: { limit: 50 }, filters: { order_id, state, verdict, search: 'Harbor' } };
    },
  },
  'GET /certificates/:id': { roles: listReaders('certificates'), buildRequest: buildIssuedCertificateRequest },
  'GET /certificates/:id/pdf': { roles: listReaders('certificates'), buildRequest: buildIssuedCertificateRequest },
  'POST /certificates/:id/issue': {
    roles: listWriters('certificates'),
    async buildRequest(fixture) {
      const [pendingCertificate] = await fetchCertificates(fixture, await createUntestedSample(fixture));
      return { record: pendingCertificate };
    },
  },
  'POST /certificates/:id/void': {
    roles: listWriters('certificates'),
    buildRequest: (fixture) => buildIssuedCertificateRequest(fixture, { reason: 'Wrong site' }),
  },
};
