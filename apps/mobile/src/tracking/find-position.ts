import { AppState } from 'react-native';
import type { DevicePosition, LocationService } from '../device/location';

const MAX_POSITION_AGE_MS = 30_000;
const RECENT_POSITION_TIMEOUT_MS = 200;
const NEW_POSITION_TIMEOUT_MS = 4800;

/** Android pauses timers in the background, so leaving the app also ends the wait. */
function waitForPosition(request: Promise<DevicePosition | null>, timeoutMs: number): Promise<DevicePosition | null> {
  return new Promise((resolve) => {
    const endWait = (position: DevicePosition | null): void => {
      clearTimeout(timer);
      appStateSubscription.remove();
      resolve(position);
    };
    const timer = setTimeout(() => endWait(null), timeoutMs);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') endWait(null);
    });
    request.then(endWait, () => endWait(null));
  });
}

/** A position from the last 30 s, or null. It does not wait for a fix. */
export function findRecentPosition(location: LocationService): Promise<DevicePosition | null> {
  return waitForPosition(location.getRecentPosition(MAX_POSITION_AGE_MS), RECENT_POSITION_TIMEOUT_MS);
}

/** The phone's position, or null if location is denied, is switched off, or has no fix within 5 s. */
export async function findPosition(location: LocationService): Promise<DevicePosition | null> {
  return (
    (await findRecentPosition(location)) ?? waitForPosition(location.getCurrentPosition(), NEW_POSITION_TIMEOUT_MS)
  );
}
