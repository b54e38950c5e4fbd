import { t } from 'i18next';
import type { DevicePosition, LocationService } from '../device/location';

export type SharingFailure = 'services_off' | 'permission_undetermined' | 'permission_denied' | 'start_failed';

/** `stopped` while no trip is active. */
export type SharingMode = 'stopped' | 'precise' | 'approximate' | SharingFailure;

export interface SharingState {
  mode: SharingMode;
  /** The latest position that was recorded for the active trip. */
  position: DevicePosition | null;
}

export function isSharingOn(mode: SharingMode): boolean {
  return mode === 'precise' || mode === 'approximate';
}

/** The mode that the phone's settings allow. Services are checked first: without them iOS reports a denial. */
export async function readAllowedMode(location: LocationService): Promise<SharingMode> {
  if (!(await location.hasServicesEnabled())) return 'services_off';
  const permission = await location.getPermission();
  if (permission === 'granted') return 'precise';
  return permission === 'approximate' ? permission : `permission_${permission}`;
}

/** Resolves to whether updates are running. Android refuses a start from the background even if they already are. */
export function startLocationUpdates(location: LocationService): Promise<boolean> {
  return location.startUpdates({ title: t('sharing.serviceTitle'), body: t('sharing.serviceBody') }).then(
    () => true,
    () => location.hasStartedUpdates(),
  );
}
