import type { FleetLoad, FleetQuery, RoutePoint } from '@pourpace/shared/schemas/fleet';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchFleet, fetchLoadRoute } from '../services/fleet.service';
import { useIsVisible } from './use-is-visible';
import { useApi } from './use-session';

/** A `position` event carries neither the ETA nor the route, so a visible screen polls for them. */
const POLLING_OPTIONS = { refetchInterval: 20_000, staleTime: 0 };

export function useFleet(query: FleetQuery = {}): UseQueryResult<FleetLoad[]> {
  const api = useApi();
  return useQuery({
    ...POLLING_OPTIONS,
    queryKey: ['fleet', query],
    queryFn: () => fetchFleet(api, query),
    enabled: useIsVisible(),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useLoadRoute(loadId: string): UseQueryResult<RoutePoint[]> {
  const api = useApi();
  return useQuery({
    ...POLLING_OPTIONS,
    queryKey: ['loads', loadId, 'route'],
    queryFn: () => fetchLoadRoute(api, loadId),
    enabled: useIsVisible(),
  });
}
