import * as Location from 'expo-location';
import type { DevicePosition, LocationPermission, LocationService } from '../location';

const KMH_PER_METER_PER_SECOND = 3.6;

/** iOS reports an unknown speed, heading or accuracy as a negative number. */
function roundKnownValue(value: number | null, factor = 1): number | null {
  return value === null || value < 0 ? null : Math.round(value * factor);
}

export function convertPosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  const heading = roundKnownValue(coords.heading);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: new Date(Math.round(timestamp)).toISOString(),
    accuracy_m: roundKnownValue(coords.accuracy),
    speed_kmh: roundKnownValue(coords.speed, KMH_PER_METER_PER_SECOND),
    heading: heading === null ? null : heading % 360,
  };
}

function convertPermission({ granted, status, android, ios }: Location.LocationPermissionResponse): LocationPermission {
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const expoLocation: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getRecentPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location && convertPosition(location);
  },
  async getCurrentPosition() {
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return convertPosition(await Location.getCurrentPositionAsync(options));
  },
};
