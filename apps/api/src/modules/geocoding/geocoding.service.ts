import type { AddressMatch } from '@pourpace/shared/schemas/geocoding';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';

function createUnavailableError(message: string): ApiError {
  return new ApiError('service_unavailable', message, { reason: 'geocoder_unavailable' });
}

export async function findAddressMatches(
  { geocoder, logger }: ServerContext,
  address: string,
): Promise<AddressMatch[]> {
  if (!geocoder) throw createUnavailableError('GEOCODER_URL is not set');
  try {
    return await geocoder.geocodeAddress(address);
  } catch (error) {
    logger.warn({ err: error }, 'Geocoder request failed');
    throw createUnavailableError('The geocoder failed or timed out; retry the request');
  }
}
