import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import type { NotificationService, NotificationSubject } from '../notifications';

const CHANNEL_ID = 'updates';

function isRemoteNotification({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

Notifications.setNotificationHandler({
  // In the foreground a push repeats what the socket has delivered.
  async handleNotification(notification) {
    const isShown = !isRemoteNotification(notification);
    return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
  },
});

export const expoNotifications: NotificationService = {
  async requestPushToken() {
    // Android shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('notifications.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    // This rejects in a build without push credentials.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token?.data ?? null;
  },
  async showNotification({ id, title, body, subject_type, subject_id }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { subject_type, subject_id } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  addTapListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const subject = response?.notification.request.content.data;
      if (!subject?.subject_id) return;
      Notifications.clearLastNotificationResponse();
      listener(subject as NotificationSubject);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  dismissNotifications: Notifications.dismissAllNotificationsAsync,
};
