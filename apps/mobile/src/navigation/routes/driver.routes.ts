import { PendingSyncScreen } from '../../screens/common/PendingSyncScreen';
import { DriverHistoryScreen } from '../../screens/driver/DriverHistoryScreen';
import { DriverHomeScreen } from '../../screens/driver/DriverHomeScreen';
import { DriverLoadScreen } from '../../screens/driver/DriverLoadScreen';
import type { ScreenComponents } from '../routes';

export type DriverRoutes = {
  DriverHome: undefined;
  DriverHistory: undefined;
  DriverLoad: { loadId: string };
  PendingSync: undefined;
};

export const driverScreens: ScreenComponents<DriverRoutes> = {
  DriverHome: DriverHomeScreen,
  DriverHistory: DriverHistoryScreen,
  DriverLoad: DriverLoadScreen,
  PendingSync: PendingSyncScreen,
};
