import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { expoLocation } from '../../src/device/native/location';
import { defineLocationTask } from '../../src/device/native/location-task';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTICE = { title: 'Sharing your location', body: 'Until the trip ends' };

beforeEach(() => jest.clearAllMocks());

function defineTask() {
  const tracker = { handlePositions: jest.fn(), syncSharing: jest.fn() };
  defineLocationTask(tracker);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { tracker, taskName, runTask };
}

function buildTaskEvent(coords) {
  const location = { timestamp: 1_799_398_800_000.6, coords: { latitude: 53.49, longitude: -2.26, ...coords } };
  return { data: { locations: [location] }, error: null };
}

it('starts and stops the task that it defines', async () => {
  const { taskName } = defineTask();

  await expoLocation.startUpdates(NOTICE);
  await expoLocation.stopUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.anything());
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

it('requests updates that continue while the truck is parked and the screen is locked', async () => {
  await expoLocation.startUpdates(NOTICE);

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: Location.Accuracy.High,
    timeInterval: 5000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    foregroundService: { notificationTitle: NOTICE.title, notificationBody: NOTICE.body },
  });
});

it('requests a last known position only if it is recent and accurate', async () => {
  await expoLocation.getRecentPosition(30_000);

  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 30_000, requiredAccuracy: 100 });
});

it('converts the speed to km/h and rounds the heading and the time', async () => {
  const { tracker, runTask } = defineTask();

  await runTask(buildTaskEvent({ speed: 12.5, heading: 359.7, accuracy: 4.7 }));

  expect(tracker.handlePositions).toHaveBeenCalledWith([
    { lat: 53.49, lng: -2.26, at: '2027-01-08T09:00:00.001Z', speed_kmh: 45, heading: 0, accuracy_m: 5 },
  ]);
});

it('converts an unknown speed and heading to null', async () => {
  const { tracker, runTask } = defineTask();

  await runTask(buildTaskEvent({ speed: -1, heading: -1, accuracy: null }));

  expect(tracker.handlePositions.mock.lastCall[0]).toMatchObject([{ speed_kmh: null, heading: null }]);
});

it('checks the location settings when the task receives an error', async () => {
  const { tracker, runTask } = defineTask();

  await runTask({ data: null, error: { code: 1, message: 'kCLErrorDomain error 1' } });

  expect(tracker.syncSharing).toHaveBeenCalled();
});

it.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await expoLocation.getPermission()).toBe(expectedPermission);
});

it("opens the location switch on Android and the app's settings on iOS", async () => {
  await expoLocation.openServiceSettings();

  expect(Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings })).toHaveBeenCalled();
});
