import { Mutex } from 'async-mutex';
import type { DeviceServices } from '../device/device-services';
import type { DevicePosition } from '../device/location';
import { isRefusal } from '../offline/refusals';
import { findActiveTrip, type DriverTrip } from '../offline/trip-projection';
import { openUserStorage } from '../offline/user-storage';
import { sendLocationOff } from '../services/positions.service';
import type { UserSession } from '../session/user-session';
import { promptOnArrival } from './arrival-prompt';
import { coalesceCalls } from './coalesce-calls';
import { createPositionBuffer } from './position-buffer';
import { findUploadableChunk, isStartUnconfirmed, uploadBatch } from './position-upload';
import { listSessionTrips } from './session-trips';
import { isSharingOn, type SharingMode } from './sharing-mode';

/** Reports one signed-in driver's positions and sharing mode to the server. */
export interface TripReporter {
  session: UserSession;
  /** Stores `positions` and prompts on arrival, then syncs the offline queue and sends the reports. */
  recordPositions(trip: DriverTrip, positions: DevicePosition[]): Promise<void>;
  /** It never rejects: what was not sent is sent by a later call. */
  sendReports(): Promise<void>;
  /** Ends a running upload after its current request, and makes one attempt to report an active trip's location off. */
  close(): void;
}

export function createTripReporter(
  session: UserSession,
  device: DeviceServices,
  getMode: () => SharingMode,
): TripReporter {
  const buffer = createPositionBuffer(openUserStorage(session.userId, 'positions'));
  const promptMutex = new Mutex();
  let lastModeReport: { loadId: string; isLocationOff: boolean } | null = null;
  let isClosed = false;

  async function reportMode(): Promise<void> {
    const trip = findActiveTrip(listSessionTrips(session));
    const mode = getMode();
    if (isClosed || !trip || mode === 'stopped') return;
    const isLocationOff = !isSharingOn(mode);
    const wasLocationOff = lastModeReport?.loadId === trip.id ? lastModeReport.isLocationOff : trip.location_off;
    if (isLocationOff === wasLocationOff) return;
    try {
      await sendLocationOff(session.api, trip.id, isLocationOff);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    lastModeReport = { loadId: trip.id, isLocationOff };
  }

  /** The newest chunk is selected again after each request, so a backlog never delays a new position. */
  async function uploadPositions(): Promise<void> {
    while (!isClosed) {
      const chunk = await findUploadableChunk(session, buffer);
      if (!chunk) return;
      await uploadBatch(session, device, chunk);
      await buffer.removePositions(chunk);
    }
  }

  const sendReports = coalesceCalls(async () => {
    await Promise.allSettled([reportMode(), uploadPositions()]);
  });

  /** While a trip's positions are held back, an empty batch fetches its notifications and its state. */
  async function pollUnconfirmedTrip(): Promise<void> {
    const trip = findActiveTrip(listSessionTrips(session));
    if (trip && isStartUnconfirmed(trip)) await uploadBatch(session, device, { load_id: trip.id, positions: [] });
  }

  async function recordPositions(trip: DriverTrip, positions: DevicePosition[]): Promise<void> {
    for (const position of positions) {
      // Neither a full storage nor a failed notification may prevent the upload.
      await Promise.allSettled([
        buffer.addPosition(trip.id, position),
        promptMutex.runExclusive(() => promptOnArrival(session.userId, device.notifications, trip, position)),
      ]);
    }
    await Promise.allSettled([session.queue.syncItems().then(pollUnconfirmedTrip), sendReports()]);
  }

  return {
    session,
    recordPositions,
    sendReports,
    close() {
      isClosed = true;
      const trip = findActiveTrip(listSessionTrips(session));
      if (trip) sendLocationOff(session.api, trip.id, true).catch(() => undefined);
    },
  };
}
