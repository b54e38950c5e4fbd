import { InboxScreen } from '../../screens/common/InboxScreen';
import { NotificationsScreen } from '../../screens/common/NotificationsScreen';
import { ThreadScreen } from '../../screens/common/ThreadScreen';
import type { ScreenComponents } from '../routes';

export type MessagingRoutes = {
  Messages: undefined;
  Thread: { orderId: string };
  Notifications: undefined;
};

export const messagingScreens: ScreenComponents<MessagingRoutes> = {
  Messages: InboxScreen,
  Thread: ThreadScreen,
  Notifications: NotificationsScreen,
};
