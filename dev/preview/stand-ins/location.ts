import type { DevicePosition, LocationPermission, LocationService } from '@pourpace/mobile/src/device/location';
import { findCurrentTrip } from '@pourpace/mobile/src/offline/trip-projection';
import type { AppRuntime } from '@pourpace/mobile/src/session/app-runtime';
import { listSessionTrips } from '@pourpace/mobile/src/tracking/session-trips';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { addButtonGroup, openDeviceControls } from './device-controls';

const UPDATE_INTERVAL_MS = 5000;
const POSITION_LABELS = { none: 'No GPS fix', plant: 'At the plant', road: 'On the road', site: 'At the site' };
const ROUTE_PROGRESS = { plant: 0, road: 0.75, site: 1 };
const ACCESS_LABELS: Record<LocationPermission | 'off', string> = {
  granted: 'Allowed',
  approximate: 'Approximate',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  off: 'Switched off',
};

let selectedPosition: keyof typeof POSITION_LABELS = 'none';
let selectedAccess: keyof typeof ACCESS_LABELS = 'granted';
let isUpdating = false;
let appRuntime: AppRuntime | undefined;

function findDriverTrip(): Trip | undefined {
  const auth = appRuntime?.auth.store.getState();
  return auth?.status === 'signed_in' ? findCurrentTrip(listSessionTrips(auth.session)) : undefined;
}

function readPosition(): DevicePosition | null {
  const trip = findDriverTrip();
  if (!trip || selectedPosition === 'none' || !['granted', 'approximate'].includes(selectedAccess)) return null;
  const { plant, site } = trip;
  return {
    lat: plant.lat + (site.lat - plant.lat) * ROUTE_PROGRESS[selectedPosition],
    lng: plant.lng + (site.lng - plant.lng) * ROUTE_PROGRESS[selectedPosition],
    at: new Date().toISOString(),
    accuracy_m: selectedAccess === 'approximate' ? 2000 : 10,
    speed_kmh: selectedPosition === 'road' ? 40 : 0,
    heading: null,
  };
}

function deliverPosition(): void {
  const position = readPosition();
  if (isUpdating && position) void appRuntime?.tracker.handlePositions([position]);
}

const selectPosition = addButtonGroup('Driver’s position', POSITION_LABELS, (position) => {
  selectedPosition = position;
  deliverPosition();
});

const selectAccess = addButtonGroup('Location access', ACCESS_LABELS, (access) => {
  selectedAccess = access;
  void appRuntime?.tracker.syncSharing();
});

/** A location that a person sets with the device controls, relative to the driver's current load. */
export const previewLocation: LocationService = {
  getPermission: async () => (selectedAccess === 'off' ? 'granted' : selectedAccess),
  async requestPermission() {
    if (selectedAccess === 'undetermined') selectAccess('granted');
    return previewLocation.getPermission();
  },
  hasServicesEnabled: async () => selectedAccess !== 'off',
  openPermissionSettings: async () => openDeviceControls(),
  openServiceSettings: async () => openDeviceControls(),
  getRecentPosition: async () => readPosition(),
  getCurrentPosition: async () => readPosition() ?? Promise.reject(new Error('No position is selected')),
  hasStartedUpdates: async () => isUpdating,
  async startUpdates() {
    isUpdating = true;
    deliverPosition();
  },
  async stopUpdates() {
    isUpdating = false;
  },
};

export function mountLocationControls(runtime: AppRuntime): void {
  appRuntime = runtime;
  selectPosition(selectedPosition);
  selectAccess(selectedAccess);
  setInterval(deliverPosition, UPDATE_INTERVAL_MS);
}
