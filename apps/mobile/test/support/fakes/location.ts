export function buildDevicePosition({ lat, lng, accuracy_m = 10, at = new Date().toISOString() }) {
  return { lat, lng, accuracy_m, speed_kmh: 0, heading: null, at };
}

/** Starts in the foreground, with the permission granted and no fix. It rejects where expo-location does on Android. */
export function createFakeLocation() {
  let position = null;

  function assertPermission() {
    if (['denied', 'undetermined'].includes(location.permission)) throw new Error('Location permission is missing');
  }

  const location = {
    permission: 'granted',
    areServicesEnabled: true,
    isAppInForeground: true,
    isUpdating: false,
    setPosition(values) {
      position = buildDevicePosition(values);
    },
    getPermission: async () => location.permission,
    requestPermission: jest.fn(async () => {
      if (location.permission === 'undetermined') location.permission = 'granted';
      return location.permission;
    }),
    hasServicesEnabled: async () => location.areServicesEnabled,
    openPermissionSettings: jest.fn(async () => undefined),
    openServiceSettings: jest.fn(async () => undefined),
    getRecentPosition: jest.fn(async () => {
      assertPermission();
      return position;
    }),
    getCurrentPosition: jest.fn(async () => {
      if (!(await location.getRecentPosition())) throw new Error('Current location is unavailable');
      return position;
    }),
    hasStartedUpdates: async () => location.isUpdating,
    startUpdates: jest.fn(async () => {
      assertPermission();
      if (!location.isAppInForeground) throw new Error('A foreground service cannot start in the background');
      location.isUpdating = true;
    }),
    async stopUpdates() {
      if (!location.isUpdating) throw new Error('The location task is not registered');
      location.isUpdating = false;
    },
  };
  return location;
}
