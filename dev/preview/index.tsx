import { App } from '@pourpace/mobile/src/App';
import { createAppRuntime } from '@pourpace/mobile/src/session/app-runtime';
import { registerRootComponent } from 'expo';
import { popupAuthBrowser } from './stand-ins/auth-browser';
import { browserConnectivity } from './stand-ins/connectivity';
import { tabCredentials } from './stand-ins/credentials';
import { BrowserDateTimePicker } from './stand-ins/date-time-picker';
import { browserFiles } from './stand-ins/files';
import { mountLocationControls, previewLocation } from './stand-ins/location';
import { gridMap } from './stand-ins/map';
import { previewNotifications } from './stand-ins/notifications';
import { emulateScrollLock } from './stand-ins/scroll-lock';

// Browser tests start an API on a free port and store its address before the page loads.
const apiUrl = sessionStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

const runtime = createAppRuntime(apiUrl, {
  authBrowser: popupAuthBrowser,
  connectivity: browserConnectivity,
  credentials: tabCredentials,
  DateTimePicker: BrowserDateTimePicker,
  files: browserFiles,
  haptics: { playFeedback: () => undefined },
  location: previewLocation,
  map: gridMap,
  notifications: previewNotifications,
});

emulateScrollLock();
mountLocationControls(runtime);
registerRootComponent(() => <App runtime={runtime} />);
