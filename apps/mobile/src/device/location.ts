import type { Coordinates } from '@pourpace/shared/schemas/common';

export interface DevicePosition extends Coordinates {
  at: string;
  accuracy_m: number | null;
  speed_kmh: number | null;
  heading: number | null;
}

/** `undetermined` while the system can still show its prompt. `approximate` is granted without precise location. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Whether location is switched on for the whole phone. */
  hasServicesEnabled(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Opens the phone's location switch or, where an app cannot link to it, the closest settings page. */
  openServiceSettings(): Promise<void>;
  /** The latest known position, if it is at most `maxAgeMs` old and accurate to 100 m. */
  getRecentPosition(maxAgeMs: number): Promise<DevicePosition | null>;
  /** Waits for a new fix. It may never settle; `findPosition` adds the timeout. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** True from `startUpdates` until `stopUpdates`, also after the app is terminated. */
  hasStartedUpdates(): Promise<boolean>;
  /**
   * Starts or restarts the delivery of positions to `Tracker.handlePositions`, also in the background. Android shows
   * `notice` meanwhile. It rejects without the permission and, on Android, while the app is in the background.
   */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  /** Rejects unless the updates are started. */
  stopUpdates(): Promise<void>;
}
