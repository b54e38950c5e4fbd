import type { Page } from '@pourpace/shared/schemas/common';
import type { InboxThread, Message, Thread } from '@pourpace/shared/schemas/messages';
import { useQuery, useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useMemo } from 'react';
import uuid from 'react-native-uuid';
import { fetchInboxThreads, fetchMessages, fetchThread } from '../services/messages.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { usePendingItems, useSyncedWrite } from './use-queue';
import { useApi, useProfile, useSession } from './use-session';
import { useSocketEvent } from './use-socket-event';

export interface ThreadMessage extends Message {
  /** Still in the offline queue. */
  isPending?: boolean;
}

type MessagePages = InfiniteData<Page<Message>>;

export function useInboxThreads(): PagedQueryResult<InboxThread> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['inbox'],
    fetchPage: (cursor) => fetchInboxThreads(api, cursor),
    meta: { refetchOn: ['message:new', 'notification:new'], persisted: true },
  });
}

export function useThread(orderId: string): UseQueryResult<Thread> {
  const { api, tripCache } = useSession();
  return useQuery({
    queryKey: ['threads', orderId],
    queryFn: () => fetchThread(api, orderId),
    // A driver can open a thread for the first time without a signal.
    initialData() {
      const trip = tripCache.store.getState().trips?.find(({ order_id }) => order_id === orderId);
      return (
        trip && {
          id: orderId,
          order_number: trip.order_number,
          site_name: trip.site_name,
          customer_name: trip.order.customer_name,
        }
      );
    },
    meta: { persisted: true },
  });
}

function prependMessage(data: MessagePages, message: Message): MessagePages {
  if (data.pages.some((page) => page.items.some(({ id }) => id === message.id))) return data;
  return {
    ...data,
    pages: data.pages.map((page, index) => (index === 0 ? { ...page, items: [message, ...page.items] } : page)),
  };
}

function usePendingMessages(orderId: string): ThreadMessage[] {
  const { id: sender_id, name: sender_name, role: sender_role } = useProfile();
  const items = usePendingItems('message');
  return useMemo(() => {
    const sender = { sender_id, sender_name, sender_role };
    return items
      .filter((item) => item.order_id === orderId)
      .map(({ body, order_id, created_at }) => ({
        ...body,
        ...sender,
        order_id,
        written_at: created_at,
        sent_at: created_at,
        isPending: true,
      }));
  }, [items, orderId, sender_id, sender_name, sender_role]);
}

/** `messages` are the loaded ones, oldest first, followed by the queued ones. */
export function useThreadMessages(orderId: string): { messages: ThreadMessage[]; query: PagedQueryResult<Message> } {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['threads', orderId, 'messages'];
  const query = usePagedQuery({
    queryKey,
    fetchPage: (cursor) => fetchMessages(api, orderId, cursor),
    meta: { refetchOn: ['message:new'], persisted: true },
  });
  const pendingMessages = usePendingMessages(orderId);

  // Shows a message at once; the refetch that follows stores it on the phone.
  const addMessage = (message: Message): void => {
    if (message.order_id === orderId)
      queryClient.setQueryData<MessagePages>(queryKey, (data) => data && prependMessage(data, message));
  };
  useSocketEvent('message:new', addMessage);
  useSyncedWrite('message', addMessage);

  const messages = useMemo(() => {
    const syncedMessages = [...(query.data ?? [])].reverse();
    return [
      ...syncedMessages,
      ...pendingMessages.filter((pending) => !syncedMessages.some(({ id }) => id === pending.id)),
    ];
  }, [query.data, pendingMessages]);
  return { messages, query };
}

/** Resolves once the message is stored in the offline queue. */
export function useSendMessage(orderId: string): (body: string) => Promise<void> {
  const { queue } = useSession();
  const siteName = useThread(orderId).data?.site_name ?? '';
  return (body) =>
    queue.enqueueWrite(
      { type: 'message', order_id: orderId, body: { id: uuid.v4(), body, written_at: new Date().toISOString() } },
      { title: t('messages.queueLabel', { body }), subtitle: siteName },
    );
}
