import type { Coordinates } from '@pourpace/shared/schemas/common';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 8000;

export interface GeocoderService {
  geocodeAddress(address: string): Promise<(Coordinates & { address: string })[]>;
}

const nominatimResponseSchema = z.array(
  z.object({ display_name: z.string(), lat: z.coerce.number(), lon: z.coerce.number() }),
);

export function createNominatimGeocoder(baseUrl: string): GeocoderService {
  return {
    async geocodeAddress(address) {
      const query = new URLSearchParams({ q: address, format: 'jsonv2' });
      const response = await fetch(`${baseUrl}/search?${query}`, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      const matches = nominatimResponseSchema.parse(await response.json());
      return matches.map((match) => ({ address: match.display_name, lat: match.lat, lng: match.lon }));
    },
  };
}
