import { CustomerOrderScreen } from '../../screens/customer/CustomerOrderScreen';
import { CustomerOrdersScreen } from '../../screens/customer/CustomerOrdersScreen';
import { LiveMapScreen } from '../../screens/manager/LiveMapScreen';
import type { ScreenComponents } from '../routes';

export type TrackingRoutes = {
  LiveMap: { loadId?: string } | undefined;
  CustomerOrders: undefined;
  CustomerOrder: { orderId: string };
};

export const trackingScreens: ScreenComponents<TrackingRoutes> = {
  LiveMap: LiveMapScreen,
  CustomerOrders: CustomerOrdersScreen,
  CustomerOrder: CustomerOrderScreen,
};
