import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listFields, replaceField, type Field } from './support/routes/request-fields.ts';
import { createRouteFixture, startRouteServer } from './support/routes/route-fixture.ts';
import { buildRouteSamples, sendRequest, type SampleRequest } from './support/routes/route-table.ts';

const HTML_ROUTE_NAMES = ['GET /open/invitation', 'GET /open/reset-password', 'GET /auth/sso/callback'];
const MAX_BODY_BYTES = 256 * 1024;

const server = await startRouteServer();
const fixture = await createRouteFixture(server);
const allSamples = await buildRouteSamples(fixture);
const samples = allSamples.filter(({ name }) => !HTML_ROUTE_NAMES.includes(name));

function sendChangedRequest(sample, changes: SampleRequest) {
  const caller = fixture.usersByRole[sample.roles?.[0] ?? 'admin'];
  return sendRequest(caller, sample, { ...sample.request, ...changes });
}

/** The error may also name an element of `expectedField`. */
function expectFieldError(response, expectedField: string, value?: unknown) {
  const message = `${expectedField} = ${JSON.stringify(value)?.slice(0, 40)}`;
  expect(response.status, message).toBe(400);
  const fields = response.body.error.details.fields.map(({ field }) => field);
  expect(fields, message).toContainEqual(expect.stringMatching(new RegExp(`^${expectedField}(\\.\\d+)?$`)));
}

/** Values with the form of `validValue` that lie outside every range. */
function listOutOfRangeValues(validValue: unknown): unknown[] {
  const text = String(validValue);
  if (typeof validValue === 'number') return [-(2 ** 31), 2 ** 31, 1e308];
  if (/^\d+(\.\d+)?$/.test(text)) return ['-1000000', '100000000', '1e400', '0.00001', 'NaN'];
  if (/^\d{4}-\d\d-\d\d/.test(text))
    return ['0000-01-01', '9999-12-31', '2027-02-30'].map((date) => date + text.slice(10));
  return [];
}

function listInvalidBodyValues({ path, value }: Field): unknown[] {
  if (typeof value !== 'string') return ['text', ...listOutOfRangeValues(value)];
  // A password is only hashed, so it may contain any character.
  const unstorableTexts = path.endsWith('password') ? [] : [`${value}\0`, `${value}\ud800`];
  return [{}, [], true, 'x'.repeat(100_000), ...unstorableTexts, ...listOutOfRangeValues(value)];
}

function listInvalidQueryValues({ value }: Field): unknown[] {
  return [`${value}\0`, 'x'.repeat(2000), [value, value], ...listOutOfRangeValues(value)];
}

function encodeCursor(sortValue: string): string {
  return Buffer.from(randomUUID() + sortValue).toString('base64url');
}

describe.each(samples.filter(({ request }) => typeof request.body === 'object'))('the body of $name', (sample) => {
  it.each(listFields(sample.request.body))('is refused with an invalid $path', async (field) => {
    for (const value of listInvalidBodyValues(field)) {
      const body = replaceField(sample.request.body, { path: field.path, value });

      expectFieldError(await sendChangedRequest(sample, { body }), field.path, value);
    }
  });

  it.each(['{"name":', '[]', 'null'])('is refused if it is %s', async (body) => {
    expectFieldError(await sendChangedRequest(sample, { body }).type('json'), 'body');
  });

  it('is refused if it exceeds the size limit', async () => {
    const response = await sendChangedRequest(sample, { body: { notes: 'x'.repeat(MAX_BODY_BYTES) } });

    expect(response.body.error).toMatchObject({ code: 'payload_too_large', details: { limit_bytes: MAX_BODY_BYTES } });
  });
});

describe.each(samples.filter(({ request }) => request.query || request.filters))('the query of $name', (sample) => {
  const query = { ...sample.request.query, ...sample.request.filters };

  it.each(listFields(query))('is refused with an invalid $path', async (field) => {
    for (const value of listInvalidQueryValues(field)) {
      const response = await sendChangedRequest(sample, { query: { ...query, [field.path]: value }, filters: {} });

      expectFieldError(response, field.path, value);
    }
  });
});

it.each(samples.filter(({ request, isBodyOptional }) => request.body && !isBodyOptional))(
  '$name refuses a missing body',
  async (sample) => {
    expectFieldError(await sendChangedRequest(sample, { body: undefined }), 'body');
  },
);

it.each(samples.filter(({ request }) => request.record))('$name refuses an invalid id', async (sample) => {
  for (const id of ['7', `${sample.request.record.id}%00`]) {
    expectFieldError(await sendChangedRequest(sample, { record: { id } }), 'id', id);
  }
});

it.each(samples.filter(({ request }) => request.query?.limit))('$name refuses an invalid cursor', async (sample) => {
  for (const cursor of ['not base64', 'AAAA', encodeCursor('\0')]) {
    expectFieldError(await sendChangedRequest(sample, { filters: { cursor } }), 'cursor', cursor);
  }
});

it.each(allSamples.filter(({ name }) => HTML_ROUTE_NAMES.includes(name)))(
  '$name responds to invalid parameters with an error page',
  async (sample) => {
    const query = { code: '<script>\0', state: '<script>\0' };

    await sendChangedRequest(sample, { query }).expect(400).expect('Content-Type', /html/);
  },
);

it('refuses a cursor whose sort value is not a time', async () => {
  expectFieldError(await fixture.admin.get(`/orders?cursor=${encodeCursor('Harbor Builders')}`), 'cursor');
});

it('refuses a path with invalid percent-encoding', async () => {
  expectFieldError(await fixture.admin.get('/orders/%ED%A0%80'), 'path');
});

it.each([
  ['Content-Encoding', 'gzip'],
  ['Content-Type', 'application/json; charset=ebcdic'],
])('refuses a body that does not match %s: %s', async (header, value) => {
  expectFieldError(await fixture.admin.post('/customers', '{"name":"Elm"}').type('json').set(header, value), 'body');
});

describe('a load size that makes thousands of loads', () => {
  const values = { volume: '2000', load_size: '0.01' };

  it.each([
    ['POST /orders', values],
    ['PATCH /orders/:id', values],
    ['POST /orders/:id/reschedule', { values }],
  ])('is refused by %s', async (routeName, changes) => {
    const sample = samples.find(({ name }) => name === routeName);

    expectFieldError(await sendChangedRequest(sample, { body: { ...sample.request.body, ...changes } }), 'load_size');
  });
});
