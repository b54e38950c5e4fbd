import type { Coordinates } from '../schemas/common.ts';
import type { GeofenceRequirement } from '../schemas/trip-statuses.ts';
import { getDistanceMeters } from './distance.ts';

const MAX_VERIFYING_ACCURACY_METERS = 100;

export interface Geofence extends Coordinates {
  geofence_m: number;
}

interface ReportedPosition {
  lat?: number | null;
  lng?: number | null;
  accuracy_m?: number | null;
}

export type GeofenceCheck = { result: 'accepted' | 'unverified' } | { result: 'outside'; distance_m: number };

export function getRequiredGeofence(
  requirement: GeofenceRequirement,
  trip: { plant: Geofence; site: Geofence },
): Geofence | null {
  return requirement === 'none' ? null : trip[requirement];
}

/** A missing or inaccurate position never blocks a driver; the step is marked for the dispatcher instead. */
export function checkGeofence(geofence: Geofence | null, { lat, lng, accuracy_m }: ReportedPosition): GeofenceCheck {
  if (!geofence) return { result: 'accepted' };
  if (typeof lat !== 'number' || typeof lng !== 'number') return { result: 'unverified' };
  const distance_m = getDistanceMeters({ lat, lng }, geofence);
  if (distance_m > geofence.geofence_m) return { result: 'outside', distance_m };
  return { result: (accuracy_m ?? 0) > MAX_VERIFYING_ACCURACY_METERS ? 'unverified' : 'accepted' };
}
