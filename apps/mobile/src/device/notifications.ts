import type { Notification } from '@pourpace/shared/schemas/notifications';

export type NotificationSubject = Pick<Notification, 'subject_type' | 'subject_id'>;
type DeviceNotification = NotificationSubject & Pick<Notification, 'id' | 'title' | 'body'>;

export interface NotificationService {
  /** Asks for permission if the user has not yet decided. Resolves to null without permission or a push service. */
  requestPushToken(): Promise<string | null>;
  /** Shows a notification with sound at once, also from the background. */
  showNotification(notification: DeviceNotification): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes the listener. */
  addTapListener(listener: (subject: NotificationSubject) => void): () => void;
  dismissNotifications(): Promise<void>;
}
