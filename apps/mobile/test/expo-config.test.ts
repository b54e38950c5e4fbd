import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Introspection runs the config plugins without generating the native projects.
const { ios, _internal } = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);

it('declares exactly the Android permissions that the app uses', () => {
  const permissionNames = _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

it('enables the location background mode on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

it('states the purpose of location access on iOS', () => {
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/where your truck is during a trip/);
});

it("has no library's placeholder as a purpose text on iOS", () => {
  expect(Object.values(ios.infoPlist)).not.toContainEqual(expect.stringContaining('Allow $(PRODUCT_NAME)'));
});
