import type { ScreenComponents } from '../routes';

export type OrderRoutes = {
  Orders: undefined;
  OrderDetail: { orderId: string };
  OrderEditor: { orderId?: string } | undefined;
};

export const orderScreens: Partial<ScreenComponents<OrderRoutes>> = {};
