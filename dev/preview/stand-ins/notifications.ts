import type { NotificationService } from '@pourpace/mobile/src/device/notifications';

// TODO
export const previewNotifications: NotificationService = {};
