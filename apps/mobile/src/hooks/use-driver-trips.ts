import type { Load } from '@pourpace/shared/schemas/loads';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { projectTrips, type DriverTrip } from '../offline/trip-projection';
import { fetchDriverHistory } from '../services/driver.service';
import type { QueryState } from './query-state';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useQueueState } from './use-queue';
import { useApi, useSession } from './use-session';

/** The driver's current trips, read from the phone and including queued writes. The network only refreshes them. */
export function useDriverTrips(): QueryState<DriverTrip[]> {
  const { tripCache } = useSession();
  const { trips } = useStore(tripCache.store);
  const { pendingItems } = useQueueState();
  const { error, refetch } = useQuery({
    queryKey: ['driver', 'trips'],
    queryFn: () => tripCache.refreshTrips().then(() => null),
    meta: { refetchOn: ['dispatch:update'] },
  });
  const data = useMemo(() => (trips ? projectTrips(trips, pendingItems) : undefined), [trips, pendingItems]);
  return { data, error, refetch };
}

export function useDriverHistory(): PagedQueryResult<Load> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['driver', 'history'],
    fetchPage: (cursor) => fetchDriverHistory(api, cursor),
    meta: { refetchOn: ['load:status'], persisted: true },
  });
}
