import type { AddressMatch } from '@pourpace/shared/schemas/geocoding';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fetchAddressMatches } from '../services/geocoding.service';
import { useApi } from './use-session';

/** A mutation rather than a query, so that the geocoder is called only when the user asks. */
export function useAddressSearch(): UseMutationResult<AddressMatch[], Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (address) => fetchAddressMatches(api, address), meta: { skipRefetch: true } });
}
