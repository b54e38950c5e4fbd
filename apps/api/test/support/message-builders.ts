import { randomUUID } from 'node:crypto';
import type { Page } from '@pourpace/shared/schemas/common';
import type { MessageInput } from '@pourpace/shared/schemas/messages';
import type { Notification, NotificationType } from '@pourpace/shared/schemas/notifications';
import type { Test } from 'supertest';
import { getBody, type ApiClient } from './api-client.ts';

export function postMessage(
  sender: ApiClient,
  orderId: string,
  body: string,
  values: Partial<MessageInput> = {},
): Test {
  return sender.post(`/orders/${orderId}/messages`, { id: randomUUID(), body, ...values });
}

/** The user's notifications of `type`, newest first. */
export async function fetchNotifications(user: ApiClient, type: NotificationType): Promise<Notification[]> {
  const { items } = await getBody<Page<Notification>>(user.get('/notifications'));
  return items.filter((notification) => notification.type === type);
}
