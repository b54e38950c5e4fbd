import { showToast } from '@pourpace/mobile/src/components/ui/Toast';
import type { NotificationService, NotificationSubject } from '@pourpace/mobile/src/device/notifications';

const tapListeners = new Set<(subject: NotificationSubject) => void>();

/** Shows each notification as a toast. */
export const previewNotifications: NotificationService = {
  requestPushToken: async () => null,
  async showNotification(notification) {
    const onPress = (): void => tapListeners.forEach((listener) => listener(notification));
    showToast({ tone: 'info', title: notification.title, message: notification.body, onPress });
  },
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
  dismissNotifications: async () => undefined,
};
