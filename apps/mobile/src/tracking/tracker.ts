import type { DeviceServices } from '../device/device-services';
import type { DevicePosition } from '../device/location';
import type { AuthManager } from '../session/auth-manager';

export interface Tracker {
  /** Receives the positions of the background location task. */
  handlePositions(positions: DevicePosition[]): Promise<void>;
}

// TODO
export function createTracker(auth: AuthManager, device: DeviceServices): Tracker {
  void [auth, device];
  return { handlePositions: async () => undefined };
}
