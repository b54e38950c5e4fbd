import type { ScreenComponents } from '../routes';

export type MessagingRoutes = {
  Messages: undefined;
  Thread: { orderId: string };
  Notifications: undefined;
};

export const messagingScreens: Partial<ScreenComponents<MessagingRoutes>> = {};
