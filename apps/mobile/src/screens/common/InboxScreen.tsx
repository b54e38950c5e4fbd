import { getLocalDate } from '@pourpace/shared/rules/time';
import type { InboxThread } from '@pourpace/shared/schemas/messages';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewThreadSheet } from '../../components/messages/NewThreadSheet';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useFormatter } from '../../hooks/use-formatter';
import { useInboxThreads } from '../../hooks/use-messages';
import { useUnreadCounts } from '../../hooks/use-notifications';
import { usePermission, useProfile } from '../../hooks/use-session';
import { colors } from '../../theme/theme';

function ThreadRow({ thread }: { thread: InboxThread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone, getToday, formatTime, formatDay } = useFormatter();
  const sender = useProfile().id === thread.last_sender_id ? t('messages.you') : thread.last_sender_name;
  const formatSentAt = getLocalDate(thread.last_sent_at, timezone) === getToday() ? formatTime : formatDay;
  const isUnread = thread.unread_count > 0;
  return (
    <ListRow
      leading={<Avatar name={thread.site_name} color={isUnread ? colors.accent : colors.secondaryText} />}
      title={thread.site_name}
      subtitle={t('messages.order', { number: thread.order_number })}
      onPress={() => navigation.navigate('Thread', { orderId: thread.id })}
      trailing={
        <Column align="flex-end" gap="xs">
          <AppText variant="small" color={colors.mutedText}>
            {formatSentAt(thread.last_sent_at)}
          </AppText>
          {isUnread && <Badge label={t('messages.newCount', { count: thread.unread_count })} color={colors.accent} />}
        </Column>
      }
    >
      <AppText color={isUnread ? colors.text : colors.secondaryText} numberOfLines={2}>
        {t('messages.preview', { sender, body: thread.last_body })}
      </AppText>
    </ListRow>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const threadsQuery = useInboxThreads();
  const count = useUnreadCounts().message_count;
  const canWrite = usePermission('messages:write');
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  return (
    <Screen
      title={t('menu.Messages')}
      subtitle={count > 0 ? t('messages.unreadCount', { count }) : t('messages.inboxSubtitle')}
      footer={
        canWrite && (
          <Button icon="create-outline" label={t('messages.newMessage')} onPress={() => setIsChoosingOrder(true)} />
        )
      }
    >
      <QueryList
        query={threadsQuery}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('messages.emptyInboxTitle'),
          message: t('messages.emptyInboxMessage'),
        }}
      />
      {isChoosingOrder && <NewThreadSheet onClose={() => setIsChoosingOrder(false)} />}
    </Screen>
  );
}
