import type { PositionBatch } from '@pourpace/shared/schemas/positions';
import type { DeviceServices } from '../device/device-services';
import { announceNotifications } from '../notifications/announce-notifications';
import { isRefusal } from '../offline/refusals';
import { findActiveTrip, type DriverTrip } from '../offline/trip-projection';
import { sendPositions } from '../services/positions.service';
import type { UserSession } from '../session/user-session';
import type { PositionBuffer, PositionChunk } from './position-buffer';
import { listSessionTrips } from './session-trips';

/** The driver has started the trip, and its first step is still queued or awaits the dispatcher's review. */
export function isStartUnconfirmed(trip: DriverTrip): boolean {
  return trip.started_at === null && trip.steps.length > 0;
}

/** Resolves to whether the load is active on the server. A refusal resolves to false: a retry cannot succeed. */
async function sendBatch(session: UserSession, device: DeviceServices, batch: PositionBatch): Promise<boolean> {
  try {
    const { is_active, notifications } = await sendPositions(session.api, batch);
    // The next response repeats a notification that could not be shown.
    await announceNotifications(session, device, notifications).catch(() => undefined);
    return is_active;
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

/** No socket event arrives in the background, so the trips are refreshed when the response contradicts them. */
export async function uploadBatch(session: UserSession, device: DeviceServices, batch: PositionBatch): Promise<void> {
  const isActiveOnServer = await sendBatch(session, device, batch);
  const trip = findActiveTrip(listSessionTrips(session));
  if (trip?.id !== batch.load_id) return;
  if (!isActiveOnServer || isStartUnconfirmed(trip)) await session.tripCache.refreshTrips();
}

/** The newest chunk that the server can store, which excludes those of a trip that it has not yet started. */
export async function findUploadableChunk(
  session: UserSession,
  buffer: PositionBuffer,
): Promise<PositionChunk | undefined> {
  const chunks = await buffer.listChunks();
  const unconfirmedTrips = listSessionTrips(session).filter(isStartUnconfirmed);
  return chunks.find((chunk) => !unconfirmedTrips.some((trip) => trip.id === chunk.load_id));
}
