import type { Trip, TripUpdate } from '@pourpace/shared/schemas/trips';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/api-client';
import { fetchDriverTrips } from '../services/driver.service';
import type { OfflineQueue } from './offline-queue';
import { isTripProgressItem } from './queue-item';
import type { JsonStorage } from './user-storage';

const STORAGE_KEY = 'trips';

/** The driver's trips as the server last reported them. `projectTrips` adds the writes that are still queued. */
export interface TripCache {
  /** `trips` is null until the first fetch on this phone. */
  store: StoreApi<{ trips: Trip[] | null }>;
  refreshTrips(): Promise<void>;
}

function isTripUpdate(body: object): body is TripUpdate {
  return 'trip' in body;
}

export async function openTripCache(
  storage: JsonStorage<Trip[]>,
  api: ApiClient,
  queue: OfflineQueue,
): Promise<TripCache> {
  const storedTrips = await storage.readValue(STORAGE_KEY);
  const store = createStore(() => ({ trips: storedTrips }));
  const refreshMutex = new Mutex();
  let writeResponseCount = 0;

  async function saveTrips(trips: Trip[]): Promise<void> {
    store.setState({ trips });
    // The server has these trips, so a full storage must not fail the sync that delivered them.
    await storage.writeValue(STORAGE_KEY, trips).catch(() => undefined);
  }

  /** An override can move a trip to an extra load, so `trip.id` may differ from `loadId`. */
  function replaceTrip(loadId: string, trip: Trip | null): Promise<void> {
    writeResponseCount += 1;
    const otherTrips = (store.getState().trips ?? []).filter(({ id }) => id !== loadId && id !== trip?.id);
    return saveTrips(trip ? [...otherTrips, trip] : otherTrips);
  }

  /** A list that was in transit while a write was answered may lack that write, so it is fetched again. */
  async function fetchCurrentTrips(): Promise<Trip[]> {
    const countBeforeFetch = writeResponseCount;
    const trips = await fetchDriverTrips(api);
    return writeResponseCount === countBeforeFetch ? trips : fetchCurrentTrips();
  }

  /** A trip with queued steps keeps its cached version, whose statuses they name, until the server answers them. */
  async function refreshTrips(): Promise<void> {
    const fetchedTrips = await fetchCurrentTrips();
    const queuedLoadIds = queue.store
      .getState()
      .pendingItems.filter(isTripProgressItem)
      .map((item) => item.load_id);
    const keptTrips = (store.getState().trips ?? []).filter(({ id }) => queuedLoadIds.includes(id));
    await saveTrips([...keptTrips, ...fetchedTrips.filter(({ id }) => !keptTrips.some((trip) => trip.id === id))]);
  }

  queue.addResponseListener(async ({ item, body }) => {
    if ('load_id' in item && isTripUpdate(body)) await replaceTrip(item.load_id, body.trip);
  });

  return { store, refreshTrips: () => refreshMutex.runExclusive(refreshTrips) };
}
