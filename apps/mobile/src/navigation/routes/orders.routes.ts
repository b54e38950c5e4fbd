import { OrderDetailScreen } from '../../screens/dispatcher/OrderDetailScreen';
import { OrderEditorScreen } from '../../screens/dispatcher/OrderEditorScreen';
import { OrdersScreen } from '../../screens/dispatcher/OrdersScreen';
import type { ScreenComponents } from '../routes';

export type OrderRoutes = {
  Orders: undefined;
  OrderDetail: { orderId: string };
  OrderEditor: { orderId?: string } | undefined;
};

export const orderScreens: ScreenComponents<OrderRoutes> = {
  Orders: OrdersScreen,
  OrderDetail: OrderDetailScreen,
  OrderEditor: OrderEditorScreen,
};
