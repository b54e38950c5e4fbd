import type { ScreenComponents } from '../routes';

export type TrackingRoutes = {
  LiveMap: { loadId?: string } | undefined;
  CustomerOrders: undefined;
  CustomerOrder: { orderId: string };
};

export const trackingScreens: Partial<ScreenComponents<TrackingRoutes>> = {};
