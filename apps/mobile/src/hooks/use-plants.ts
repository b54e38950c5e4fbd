import type { Plant } from '@pourpace/shared/schemas/plants';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPlants } from '../services/plants.service';
import { useRecord } from './use-records';
import { useApi } from './use-session';

/** Includes the deactivated ones. */
export function usePlants(): UseQueryResult<Plant[]> {
  const api = useApi();
  return useQuery({ queryKey: ['plants'], queryFn: () => fetchPlants(api) });
}

export function usePlant(plantId: string | undefined): UseQueryResult<Plant> {
  return useRecord('/plants', plantId);
}
