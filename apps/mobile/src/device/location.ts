import type { Coordinates } from '@pourpace/shared/schemas/common';

export interface DevicePosition extends Coordinates {
  at: string;
  accuracy_m: number | null;
  speed_kmh: number | null;
  heading: number | null;
}

/** `approximate` is granted without precise location. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** The latest known position, if it is at most `maxAgeMs` old. */
  getRecentPosition(maxAgeMs: number): Promise<DevicePosition | null>;
  /** Waits for a new fix. It may never settle; `findPosition` adds the timeout. */
  getCurrentPosition(): Promise<DevicePosition>;
}
