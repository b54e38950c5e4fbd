import type { StatusEventInput, Trip, TripUpdate } from '@pourpace/shared/schemas/trips';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { projectTrip, type DriverTrip } from '../offline/trip-projection';
import {
  addLoadNote,
  cancelLoad,
  fetchTrip,
  overrideEvent,
  recordStep,
  rejectLoad,
  revertEvent,
} from '../services/loads.service';
import type { QueryState } from './query-state';
import { useDriverTrips } from './use-driver-trips';
import { useApi } from './use-session';

type TripQueryOptions = Pick<UseQueryOptions<Trip>, 'enabled' | 'initialData' | 'initialDataUpdatedAt'>;

export function useTrip(loadId: string, options?: TripQueryOptions): UseQueryResult<Trip> {
  const api = useApi();
  return useQuery({
    queryKey: ['loads', loadId],
    queryFn: () => fetchTrip(api, loadId),
    meta: { refetchOn: ['dispatch:update'] },
    ...options,
  });
}

/**
 * One of the driver's trips, from the phone's trip cache or, for an earlier load, from the server. A trip that is
 * reassigned while its screen is open stays available, so that a form does not lose its input.
 */
export function useDriverTrip(loadId: string): QueryState<DriverTrip> {
  const tripsQuery = useDriverTrips();
  const cachedTrip = tripsQuery.data?.find((trip) => trip.id === loadId);
  const { data, error, refetch } = useTrip(loadId, {
    enabled: !cachedTrip,
    initialData: cachedTrip,
    initialDataUpdatedAt: 0,
  });
  return cachedTrip ? { ...tripsQuery, data: cachedTrip } : { data: data && projectTrip(data, []), error, refetch };
}

/** A dispatcher's write on a load. Unlike a driver's, it is not queued. */
type LoadMutation<Variables> = UseMutationResult<TripUpdate, Error, Variables>;

export function useRecordStep(loadId: string): LoadMutation<StatusEventInput> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => recordStep(api, loadId, input) });
}

export function useOverrideEvent(eventId: string): LoadMutation<string> {
  const api = useApi();
  return useMutation({ mutationFn: (reason) => overrideEvent(api, eventId, reason) });
}

export function useRevertEvent(eventId: string): LoadMutation<string> {
  const api = useApi();
  return useMutation({ mutationFn: (reason) => revertEvent(api, eventId, reason) });
}

export function useRejectLoad(loadId: string): LoadMutation<string> {
  const api = useApi();
  return useMutation({ mutationFn: (reason) => rejectLoad(api, loadId, reason) });
}

export function useCancelLoad(loadId: string): LoadMutation<string> {
  const api = useApi();
  return useMutation({ mutationFn: (reason) => cancelLoad(api, loadId, reason) });
}

export function useAddLoadNote(loadId: string): LoadMutation<string> {
  const api = useApi();
  return useMutation({ mutationFn: (text) => addLoadNote(api, loadId, text) });
}
