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
  },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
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
