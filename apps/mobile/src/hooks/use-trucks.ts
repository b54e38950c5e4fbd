import type { Truck } from '@pourpace/shared/schemas/trucks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTrucks } from '../services/trucks.service';
import { useRecord } from './use-records';
import { useApi } from './use-session';

/** Includes the deactivated ones. */
export function useTrucks(): UseQueryResult<Truck[]> {
  const api = useApi();
  return useQuery({ queryKey: ['trucks'], queryFn: () => fetchTrucks(api) });
}

export function useTruck(truckId: string | undefined): UseQueryResult<Truck> {
  return useRecord('/trucks', truckId);
}
