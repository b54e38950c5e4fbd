import { projectTrips, type DriverTrip } from '../offline/trip-projection';
import type { UserSession } from '../session/user-session';

/** The trips that are stored on the phone, with the queued writes applied. */
export function listSessionTrips({ tripCache, queue }: UserSession): DriverTrip[] {
  return projectTrips(tripCache.store.getState().trips ?? [], queue.store.getState().pendingItems);
}
