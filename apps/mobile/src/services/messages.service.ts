import type { Page } from '@pourpace/shared/schemas/common';
import type { InboxThread, Message, Thread } from '@pourpace/shared/schemas/messages';
import type { ApiClient } from './api-client';

export function fetchInboxThreads(api: ApiClient, cursor?: string): Promise<Page<InboxThread>> {
  return api.get('/threads', { cursor });
}

export function fetchThread(api: ApiClient, orderId: string): Promise<Thread> {
  return api.get(`/threads/${orderId}`);
}

export function fetchMessages(api: ApiClient, orderId: string, cursor?: string): Promise<Page<Message>> {
  return api.get(`/orders/${orderId}/messages`, { cursor });
}
