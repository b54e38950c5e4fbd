import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createNominatimGeocoder } from '../src/adapters/geocoder.ts';
import { createLogger } from '../src/logger.ts';
import { createCompanyFixture } from './support/company-fixture.ts';
import { fakeGeocoder } from './support/fake-geocoder.ts';
import { startServerForFile } from './support/file-server.ts';

const PLACE = { display_name: '14, Quay Road', lat: '53.4706', lon: '-2.2962', licence: 'Data © OpenStreetMap' };

const geocoder = { geocodeAddress: vi.fn(fakeGeocoder.geocodeAddress) };
const server = await startServerForFile({ geocoder, logger: createLogger('silent') });
const { dispatcher, driver } = await createCompanyFixture(server);

/** Resolves to the URL of a loopback server that runs until the test ends. */
async function startNominatimStub(handleRequest) {
  const stub = http.createServer(handleRequest);
  await once(stub.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => stub.close().closeAllConnections());
  return `http://127.0.0.1:${stub.address().port}`;
}

describe('GET /geocoding', () => {
  it("returns the geocoder's matches", async () => {
    const response = await dispatcher.get('/geocoding?address=14+Quay+Road');

    expect(response.body.items).toEqual([{ address: '14 Quay Road', lat: 53.4808, lng: -2.2426 }]);
  });

  it('reports a failing geocoder as unavailable', async () => {
    geocoder.geocodeAddress.mockRejectedValueOnce(new Error('Connection refused'));

    const response = await dispatcher.get('/geocoding?address=14+Quay+Road');

    expect(response.body.error).toMatchObject({
      code: 'service_unavailable',
      details: { reason: 'geocoder_unavailable' },
    });
  });

  it('refuses a blank address', async () => {
    expect((await dispatcher.get('/geocoding?address=+')).status).toBe(400);
  });

  it('refuses a role that cannot place pins', async () => {
    expect((await driver.get('/geocoding?address=14+Quay+Road')).status).toBe(403);
  });
});

describe('the Nominatim adapter', () => {
  it('converts a place to numeric coordinates with its attribution', async () => {
    const url = await startNominatimStub((_request, response) => response.end(JSON.stringify([PLACE])));

    const matches = await createNominatimGeocoder(url).geocodeAddress('Quay Road');

    expect(matches).toEqual([{ address: '14, Quay Road', lat: 53.4706, lng: -2.2962, attribution: PLACE.licence }]);
  });

  it.each([
    ['', '/search?q=A+%26+B&format=jsonv2&limit=5'],
    ['/nominatim/', '/nominatim/search?q=A+%26+B&format=jsonv2&limit=5'],
    ['/v1?key=abc', '/v1/search?key=abc&q=A+%26+B&format=jsonv2&limit=5'],
  ])('with the base path %j requests %j', async (basePath, expectedUrl) => {
    const handleRequest = vi.fn((_request, response) => response.end('[]'));
    const url = await startNominatimStub(handleRequest);

    await createNominatimGeocoder(url + basePath).geocodeAddress('A & B');

    expect(handleRequest.mock.lastCall[0].url).toBe(expectedUrl);
  });

  it.each([
    ['an error status', 429, '[]'],
    ['an HTML page', 200, '<html></html>'],
    ['an empty latitude', 200, JSON.stringify([{ ...PLACE, lat: '' }])],
    ['a longitude out of range', 200, JSON.stringify([{ ...PLACE, lon: '200' }])],
  ])('rejects %s', async (_description, status, body) => {
    const url = await startNominatimStub((_request, response) => response.writeHead(status).end(body));

    await expect(createNominatimGeocoder(url).geocodeAddress('Quay Road')).rejects.toThrow();
  });

  it('rejects when the service does not respond within the timeout', async () => {
    const url = await startNominatimStub(() => undefined);

    await expect(createNominatimGeocoder(url, 50).geocodeAddress('Quay Road')).rejects.toThrow(/timeout/);
  });
});
