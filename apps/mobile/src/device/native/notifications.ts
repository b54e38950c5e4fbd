import type { NotificationService } from '../notifications';

// TODO
export const expoNotifications: NotificationService = {};
