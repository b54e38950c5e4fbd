import { randomUUID } from 'node:crypto';
import { getBody } from './api-client.ts';

export function postMessage(sender, orderId, body, values = {}) {
  return sender.post(`/orders/${orderId}/messages`, { id: randomUUID(), body, ...values });
}

/** The user's notifications of `type`, newest first. */
export async function fetchNotifications(user, type) {
  const { items } = await getBody(user.get('/notifications'));
  return items.filter((notification) => notification.type === type);
}
