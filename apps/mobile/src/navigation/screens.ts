import type { ScreenComponents, SignedInRoutes } from './routes';
import { accountScreens } from './routes/accounts.routes';
import { boardScreens } from './routes/board.routes';
import { driverScreens } from './routes/driver.routes';
import { loadScreens } from './routes/loads.routes';
import { masterDataScreens } from './routes/master-data.routes';
import { messagingScreens } from './routes/messaging.routes';
import { orderScreens } from './routes/orders.routes';
import { qualityScreens } from './routes/quality.routes';
import { reportScreens } from './routes/reports.routes';
import { trackingScreens } from './routes/tracking.routes';

export const signedInScreens: ScreenComponents<SignedInRoutes> = {
  ...accountScreens,
  ...boardScreens,
  ...driverScreens,
  ...loadScreens,
  ...masterDataScreens,
  ...messagingScreens,
  ...orderScreens,
  ...qualityScreens,
  ...reportScreens,
  ...trackingScreens,
};
