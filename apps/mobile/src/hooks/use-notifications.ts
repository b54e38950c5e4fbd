import type { Notification, ReadMarker, UnreadCounts } from '@pourpace/shared/schemas/notifications';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { fetchNotifications, fetchUnreadCounts, markNotificationsRead } from '../services/notifications.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useApi } from './use-session';

const NOTHING_UNREAD: UnreadCounts = { notification_count: 0, message_count: 0 };

export function useNotifications(): PagedQueryResult<Notification> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => fetchNotifications(api, cursor),
    meta: { refetchOn: ['notification:new'], persisted: true },
  });
}

export function useUnreadCounts(): UnreadCounts {
  const api = useApi();
  const { data = NOTHING_UNREAD } = useQuery({
    queryKey: ['notifications', 'unread-counts'],
    queryFn: () => fetchUnreadCounts(api),
    meta: { refetchOn: ['notification:new'] },
  });
  return data;
}

export function useMarkRead(): UseMutationResult<void, Error, ReadMarker> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (marker) => markNotificationsRead(api, marker),
    meta: { skipRefetch: true },
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ['notifications'] });
      void queryClient.invalidateQueries({ queryKey: ['inbox'] });
    },
  });
}
