import type { GeocoderService } from '../../src/adapters/geocoder.ts';

/** Resolves every address to the same coordinates. */
export const fakeGeocoder: GeocoderService = {
  geocodeAddress: async (address) => [{ address, lat: 53.4808, lng: -2.2426 }],
};
