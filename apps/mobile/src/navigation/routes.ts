import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes, SignedOutRoutes } from './routes/accounts.routes';
import type { BoardRoutes } from './routes/board.routes';
import type { DriverRoutes } from './routes/driver.routes';
import type { LoadRoutes } from './routes/loads.routes';
import type { MasterDataRoutes } from './routes/master-data.routes';
import type { MessagingRoutes } from './routes/messaging.routes';
import type { OrderRoutes } from './routes/orders.routes';
import type { QualityRoutes } from './routes/quality.routes';
import type { ReportRoutes } from './routes/reports.routes';
import type { TrackingRoutes } from './routes/tracking.routes';

/** The parameters of each screen of a user who has a company. */
export type SignedInRoutes = AccountRoutes &
  BoardRoutes &
  DriverRoutes &
  LoadRoutes &
  MasterDataRoutes &
  MessagingRoutes &
  OrderRoutes &
  QualityRoutes &
  ReportRoutes &
  TrackingRoutes;

export type DrawerRoutes = { Tabs: NavigatorScreenParams<SignedInRoutes> };

export type AppRoutes = SignedInRoutes & SignedOutRoutes & { Main: NavigatorScreenParams<DrawerRoutes> | undefined };

export interface RouteProps<Name extends keyof AppRoutes> {
  route: RouteProp<AppRoutes, Name>;
  navigation: NativeStackNavigationProp<AppRoutes>;
}

export type ScreenComponents<Routes> = { [Name in keyof Routes & keyof AppRoutes]: ComponentType<RouteProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppRoutes {}
  }
}
