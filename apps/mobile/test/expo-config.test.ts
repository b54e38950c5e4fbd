import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Introspection runs the config plugins without generating the native projects.
const { android, ios } = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);

it.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
])('declares the Android permission %s', (permission) => {
  expect(android.permissions).toContain(`android.permission.${permission}`);
});

it('enables the location background mode on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

it('states the purpose of location access on iOS', () => {
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/where your truck is during a trip/);
});
