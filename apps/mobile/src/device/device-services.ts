import type { ComponentType } from 'react';
import type { AuthBrowser } from './auth-browser';
import type { Connectivity } from './connectivity';
import type { CredentialStorage } from './credentials';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileService } from './files';
import type { Haptics } from './haptics';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';

/** What the app needs from the phone. An entry point supplies it; the implementations for a phone are in `native/`. */
export interface DeviceServices {
  authBrowser: AuthBrowser;
  connectivity: Connectivity;
  credentials: CredentialStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileService;
  haptics: Haptics;
  location: LocationService;
  map: MapService;
  notifications: NotificationService;
}
