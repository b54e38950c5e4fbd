import type { Trip } from '@pourpace/shared/schemas/trips';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTrip } from '../services/loads.service';
import { useApi } from './use-session';

export function useTrip(loadId: string): UseQueryResult<Trip> {
  const api = useApi();
  return useQuery({
    queryKey: ['loads', loadId],
    queryFn: () => fetchTrip(api, loadId),
    meta: { refetchOn: ['dispatch:update'] },
  });
}
