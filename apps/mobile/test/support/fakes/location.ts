/** Starts with the permission granted and no fix. */
export function createFakeLocation() {
  let position = null;

  const location = {
    permission: 'granted',
    setPosition({ lat, lng, accuracy_m = 10 }) {
      position = { lat, lng, accuracy_m, speed_kmh: 0, heading: null, at: new Date().toISOString() };
    },
    getPermission: async () => location.permission,
    requestPermission: jest.fn(async () => {
      if (location.permission === 'undetermined') location.permission = 'granted';
      return location.permission;
    }),
    getRecentPosition: jest.fn(async () => {
      if (['denied', 'undetermined'].includes(location.permission)) throw new Error('Location permission is missing');
      return position;
    }),
    getCurrentPosition: jest.fn(async () => {
      if (!(await location.getRecentPosition())) throw new Error('Current location is unavailable');
      return position;
    }),
  };
  return location;
}
