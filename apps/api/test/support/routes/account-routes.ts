import { hashSecret } from '../../../src/modules/auth/secrets.ts';
import { createSsoCode } from '../../../src/modules/sso/sso-codes.service.ts';
import { getBody } from '../api-client.ts';
import { createFirstAdmin, createUser, generateEmail } from '../company-fixture.ts';
import { ALL_ROLES, listReaders, listWriters } from './permission-table.ts';
import type { RouteFixture } from './route-fixture.ts';
import type { RouteDefinitions } from './route-table.ts';

const NEW_PASSWORD = 'another long password';
const CODE_VERIFIER = 'the-verifier-of-the-app';
const SSO_REQUEST = { email: 'sam@example.test', code_challenge: hashSecret(CODE_VERIFIER) };
const COMPANY = { name: 'Northgate', country: 'GB', timezone: 'UTC', volume_unit: 'm3', conflict_window_minutes: 120 };

function inviteDriver({ admin }: RouteFixture) {
  return getBody(admin.post('/users', { email: generateEmail(), role: 'driver' }));
}

async function buildRefreshTokenRequest({ admin }: RouteFixture) {
  const { refresh_token } = await createUser(admin, 'driver');
  return { body: { refresh_token } };
}

const PUBLIC_ROUTES: RouteDefinitions = {
  'GET /health': {},
  'GET /features': {},
  'GET /open/invitation': { buildRequest: () => ({ query: { code: '7KQ2-M9XD-4TWB' } }) },
  'GET /open/reset-password': { buildRequest: () => ({ query: { code: '7KQ2-M9XD-4TWB' } }) },
  'POST /auth/login': { buildRequest: ({ admin: { email, password } }) => ({ body: { email, password } }) },
  'POST /auth/refresh': { buildRequest: buildRefreshTokenRequest },
  'POST /auth/logout': { buildRequest: buildRefreshTokenRequest },
  'POST /auth/preview-invitation': {
    buildRequest: async (fixture) => ({ body: { code: (await inviteDriver(fixture)).invitation_code } }),
  },
  'POST /auth/accept-invitation': {
    buildRequest: async (fixture) => ({
      body: { code: (await inviteDriver(fixture)).invitation_code, name: 'Robin Relief', password: NEW_PASSWORD },
    }),
  },
  'POST /auth/forgot-password': { buildRequest: () => ({ body: { email: generateEmail() } }) },
  'POST /auth/reset-password': {
    async buildRequest({ admin }) {
      const user = await createUser(admin, 'driver');
      const { reset_code } = await getBody(admin.post(`/users/${user.id}/password-reset`));
      return { body: { code: reset_code, password: NEW_PASSWORD } };
    },
  },
  'POST /auth/sso/start': { buildRequest: () => ({ body: { ...SSO_REQUEST, redirect_uri: 'pourpace://sign-on' } }) },
  'GET /auth/sso/callback': {
    async buildRequest({ admin }) {
      const { authorization_url } = await getBody(admin.post('/auth/sso/start', SSO_REQUEST));
      return { query: { state: new URL(authorization_url).searchParams.get('state'), error: 'access_denied' } };
    },
  },
  'POST /auth/sso/token': {
    async buildRequest({ server, admin }) {
      const identity = { email: admin.email, subject: admin.id };
      const code = await createSsoCode(server.context, identity, SSO_REQUEST.code_challenge);
      return { body: { code, code_verifier: CODE_VERIFIER } };
    },
  },
};

const OWN_ACCOUNT_ROUTES: RouteDefinitions = {
  'GET /me': { roles: ALL_ROLES },
  'PATCH /me': { roles: ALL_ROLES, buildRequest: () => ({ body: { name: 'Robin Renamed' } }) },
  'PUT /me/password': {
    roles: ALL_ROLES,
    createCaller: ({ admin, customer }, role) => createUser(admin, role, { customer_id: customer.id }),
    buildRequest: ({ admin: { password, refresh_token } }) => ({
      body: { current_password: password, new_password: NEW_PASSWORD, refresh_token },
    }),
  },
  'PUT /me/push-token': { roles: ALL_ROLES, buildRequest: () => ({ body: { push_token: 'token-of-the-phone' } }) },
  'GET /notifications': { roles: ALL_ROLES, buildRequest: () => ({ query: { limit: 50 } }) },
  'GET /notifications/unread-counts': { roles: ALL_ROLES },
  'POST /notifications/read': { roles: ALL_ROLES, buildRequest: () => ({ body: { until: new Date().toISOString() } }) },
};

export const ACCOUNT_ROUTES: RouteDefinitions = {
  ...PUBLIC_ROUTES,
  ...OWN_ACCOUNT_ROUTES,
  'POST /company': {
    roles: listWriters('settings'),
    createCaller: ({ server }) => createFirstAdmin(server),
    buildRequest: () => ({ body: COMPANY }),
  },
  'GET /company': { roles: listReaders('settings') },
  'GET /company/setup': { roles: listReaders('settings') },
  'PATCH /company': { roles: listWriters('settings'), buildRequest: () => ({ body: COMPANY }) },
  'GET /users': { roles: listReaders('settings') },
  'POST /users': {
    roles: listWriters('settings'),
    buildRequest: ({ customer }) => ({
      body: { email: generateEmail(), name: 'Casey Colleague', role: 'customer', customer_id: customer.id },
    }),
  },
  'PATCH /users/:id': {
    roles: listWriters('settings'),
    buildRequest: async (fixture) => ({
      record: await inviteDriver(fixture),
      body: { name: 'Casey Colleague', role: 'customer', customer_id: fixture.customer.id, active: false },
    }),
  },
  'GET /users/:id': { roles: listReaders('settings'), buildRequest: ({ driver }) => ({ record: driver }) },
  'DELETE /users/:id': {
    roles: listWriters('settings'),
    buildRequest: async (fixture) => ({ record: await inviteDriver(fixture) }),
  },
  'POST /users/:id/invitation': {
    roles: listWriters('settings'),
    buildRequest: async (fixture) => ({ record: await inviteDriver(fixture) }),
  },
  'POST /users/:id/password-reset': {
    roles: listWriters('settings'),
    buildRequest: ({ driver }) => ({ record: driver }),
  },
};
