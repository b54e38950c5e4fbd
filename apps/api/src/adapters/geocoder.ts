import { latitudeSchema, longitudeSchema } from '@pourpace/shared/schemas/common';
import type { AddressMatch } from '@pourpace/shared/schemas/geocoding';
import { z } from 'zod';

/** Below the app's 15 s request timeout, so that the app can say which service failed. */
const REQUEST_TIMEOUT_MS = 8000;
const MAX_MATCH_COUNT = 5;

export interface GeocoderService {
  /** Resolves to the matches, best first. Rejects if the service fails. */
  geocodeAddress(address: string): Promise<AddressMatch[]>;
}

const degreesTextSchema = z.string().min(1).transform(Number);
const nominatimResponseSchema = z.array(
  z.object({
    display_name: z.string(),
    lat: degreesTextSchema.pipe(latitudeSchema),
    lon: degreesTextSchema.pipe(longitudeSchema),
    licence: z.string().optional(),
  }),
);

/** Keeps the path and query of `baseUrl`, where a hosted service expects its API key. */
function buildSearchUrl(baseUrl: string, address: string): URL {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/search');
  url.searchParams.set('q', address);
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('limit', String(MAX_MATCH_COUNT));
  return url;
}

export function createNominatimGeocoder(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): GeocoderService {
  return {
    async geocodeAddress(address) {
      const response = await fetch(buildSearchUrl(baseUrl, address), {
        headers: { Accept: 'application/json', 'User-Agent': 'Pourpace' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`GEOCODER_URL responded with status ${response.status}`);
      const places = nominatimResponseSchema.parse(await response.json());
      return places.map(({ display_name, lat, lon, licence }) => ({
        address: display_name,
        lat,
        lng: lon,
        attribution: licence,
      }));
    },
  };
}
