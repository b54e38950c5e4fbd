import type { Page } from '@pourpace/shared/schemas/common';
import type { Notification, ReadMarker, UnreadCounts } from '@pourpace/shared/schemas/notifications';
import type { ApiClient } from './api-client';

export function fetchNotifications(api: ApiClient, cursor?: string): Promise<Page<Notification>> {
  return api.get('/notifications', { cursor });
}

export function fetchUnreadCounts(api: ApiClient): Promise<UnreadCounts> {
  return api.get('/notifications/unread-counts');
}

export function markNotificationsRead(api: ApiClient, marker: ReadMarker): Promise<void> {
  return api.post('/notifications/read', marker);
}

export function savePushToken(api: ApiClient, push_token: string): Promise<unknown> {
  return api.put('/me/push-token', { push_token });
}
