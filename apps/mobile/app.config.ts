import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.pourpace.app';
const BACKGROUND_COLOR = '#0E1013';
const ACCENT_COLOR = '#FF8534';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const LOCATION_PURPOSE =
  'Pourpace confirms your arrival at the plant and the site, and shows dispatch and the customer where your truck is during a trip.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const config: ExpoConfig = {
  name: 'Pourpace',
  slug: 'pourpace',
  scheme: 'pourpace',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // A restored backup would send another phone's offline queue.
    allowBackup: false,
    // Positions are delivered as persisted jobs, which crash without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template, expo-file-system and react-native-keychain declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-font',
    // The texts are English, so the layout must not be mirrored on a phone with a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        // The app requests neither of these, but App Store Connect requires a text for each API that the library links.
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        motionUsagePermission: 'Pourpace does not read your motion or fitness activity.',
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: { hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) } },
};

export default config;
