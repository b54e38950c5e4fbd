import type { StatusEventInput, Trip, TripUpdate } from '@pourpace/shared/schemas/trips';
import { useMutation, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { QueryState } from '../components/ui/QueryContent';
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

interface LoadMutations {
  recordStep(input: StatusEventInput): Promise<TripUpdate>;
  overrideEvent(eventId: string, reason: string): Promise<TripUpdate>;
  revertEvent(eventId: string, reason: string): Promise<TripUpdate>;
  rejectLoad(reason: string): Promise<TripUpdate>;
  cancelLoad(reason: string): Promise<TripUpdate>;
  addNote(text: string): Promise<TripUpdate>;
}

/** A dispatcher's writes on a load. Unlike a driver's, they are not queued. */
export function useLoadMutations(loadId: string): LoadMutations {
  const api = useApi();
  const { mutateAsync } = useMutation({ mutationFn: (sendRequest: () => Promise<TripUpdate>) => sendRequest() });
  return {
    recordStep: (input) => mutateAsync(() => recordStep(api, loadId, input)),
    overrideEvent: (eventId, reason) => mutateAsync(() => overrideEvent(api, eventId, reason)),
    revertEvent: (eventId, reason) => mutateAsync(() => revertEvent(api, eventId, reason)),
    rejectLoad: (reason) => mutateAsync(() => rejectLoad(api, loadId, reason)),
    cancelLoad: (reason) => mutateAsync(() => cancelLoad(api, loadId, reason)),
    addNote: (text) => mutateAsync(() => addLoadNote(api, loadId, text)),
  };
}
