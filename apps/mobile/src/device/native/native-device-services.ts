import type { DeviceServices } from '../device-services';
import { systemAuthBrowser } from './auth-browser';
import { createNetInfoConnectivity } from './connectivity';
import { keychainCredentials } from './credentials';
import { NativeDateTimePicker } from './date-time-picker';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { expoLocation } from './location';
import { googleMap } from './map';
import { expoNotifications } from './notifications';

export function createNativeDeviceServices(apiUrl: string): DeviceServices {
  return {
    authBrowser: systemAuthBrowser,
    connectivity: createNetInfoConnectivity(apiUrl),
    credentials: keychainCredentials,
    DateTimePicker: NativeDateTimePicker,
    files: expoFiles,
    haptics: expoHaptics,
    location: expoLocation,
    map: googleMap,
    notifications: expoNotifications,
  };
}
