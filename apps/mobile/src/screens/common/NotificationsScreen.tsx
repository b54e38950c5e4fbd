import type { Notification, NotificationType } from '@pourpace/shared/schemas/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { showError } from '../../components/ui/Toast';
import { useFormatter } from '../../hooks/use-formatter';
import { useMarkRead, useNotifications, useUnreadCounts } from '../../hooks/use-notifications';
import { useOpenSubject } from '../../hooks/use-open-subject';
import { colors } from '../../theme/theme';

const APPEARANCE_BY_TYPE: Record<NotificationType, { icon: IconName; iconColor: string }> = {
  load_assigned: { icon: 'cube', iconColor: colors.info },
  load_changed: { icon: 'swap-horizontal', iconColor: colors.warning },
  load_removed: { icon: 'remove-circle', iconColor: colors.warning },
  load_rejected: { icon: 'close-circle', iconColor: colors.danger },
  order_changed: { icon: 'receipt', iconColor: colors.warning },
  order_short: { icon: 'alert-circle', iconColor: colors.danger },
  truck_departed: { icon: 'navigate', iconColor: colors.info },
  override_requested: { icon: 'hand-left', iconColor: colors.warning },
  override_decided: { icon: 'shield-checkmark', iconColor: colors.info },
  message_received: { icon: 'chatbubble', iconColor: colors.violet },
  strength_warning: { icon: 'flask', iconColor: colors.warning },
  certificate_issued: { icon: 'ribbon', iconColor: colors.success },
  certificate_non_conforming: { icon: 'ribbon', iconColor: colors.danger },
  certificate_voided: { icon: 'ribbon', iconColor: colors.mutedText },
};

function NotificationRow({ notification, onPress }: { notification: Notification; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[notification.type]}
      title={notification.title}
      subtitle={notification.body}
      onPress={onPress}
      trailing={
        <Column align="flex-end" gap="xs">
          <AppText variant="small" color={colors.mutedText}>
            {formatTime(notification.created_at)}
          </AppText>
          {notification.read_at === null && <Badge label={t('notifications.unread')} color={colors.accent} />}
        </Column>
      }
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const notificationsQuery = useNotifications();
  const count = useUnreadCounts().notification_count;
  const markRead = useMarkRead();
  const openSubject = useOpenSubject();
  const newestNotification = notificationsQuery.data?.[0];

  const openNotification = (notification: Notification): void => {
    if (notification.read_at === null) markRead.mutate({ id: notification.id, until: notification.created_at });
    openSubject(notification);
  };
  const markAllButton = count > 0 && newestNotification && (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      loading={markRead.isPending}
      onPress={() => markRead.mutate({ until: newestNotification.created_at }, { onError: showError })}
    />
  );
  return (
    <Screen
      title={t('menu.Notifications')}
      subtitle={count > 0 ? t('notifications.unreadCount', { count }) : undefined}
      footer={markAllButton}
    >
      <QueryList
        query={notificationsQuery}
        getSectionTitle={(notification) => formatDay(notification.created_at)}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
