import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { colors } from '../../theme/theme';
import type { DevicePosition, LocationPermission, LocationService } from '../location';

export const LOCATION_TASK_NAME = 'trip-location';
const KMH_PER_METER_PER_SECOND = 3.6;
/** Before a trip, the last known position often comes from a cell tower and lies outside the plant's geofence. */
const RECENT_POSITION_ACCURACY_METERS = 100;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Both intervals are minimums, so any distance would silence a parked truck. `selectDuePositions` applies the rule.
  timeInterval: 5000,
  distanceInterval: 0,
  // The native default is true, although the types say false.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
};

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

function convertPermission({
  granted,
  canAskAgain,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  // Android's `status` is `denied` also when "Only this time" has expired.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const expoLocation: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  openPermissionSettings: () => Linking.openSettings(),
  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  async getRecentPosition(maxAgeMs) {
    const options = { maxAge: maxAgeMs, requiredAccuracy: RECENT_POSITION_ACCURACY_METERS };
    const location = await Location.getLastKnownPositionAsync(options);
    return location && convertPosition(location);
  },
  async getCurrentPosition() {
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return convertPosition(await Location.getCurrentPositionAsync(options));
  },
  hasStartedUpdates: () => Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME),
  // With a foreground service, the foreground permission is sufficient for updates in the background.
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: colors.accent },
    }),
  stopUpdates: () => Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME),
};
