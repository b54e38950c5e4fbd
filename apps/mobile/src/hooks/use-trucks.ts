import type { Truck } from '@pourpace/shared/schemas/trucks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTrucks } from '../services/trucks.service';
import { useApi } from './use-session';

/** Includes the deactivated ones. */
export function useTrucks(): UseQueryResult<Truck[]> {
  const api = useApi();
  return useQuery({ queryKey: ['trucks'], queryFn: () => fetchTrucks(api) });
}
