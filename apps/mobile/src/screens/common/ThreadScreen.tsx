import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { MessageList } from '../../components/messages/MessageList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useIsVisible } from '../../hooks/use-is-visible';
import { useThread, useThreadMessages } from '../../hooks/use-messages';
import { useMarkRead } from '../../hooks/use-notifications';
import { usePermission } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';

function ThreadMessages({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const { messages, query } = useThreadMessages(orderId);
  const { mutate: markRead } = useMarkRead();
  const isVisible = useIsVisible();
  const newestSentAt = query.data?.[0]?.sent_at;
  useEffect(() => {
    if (isVisible && newestSentAt) markRead({ thread_id: orderId, until: newestSentAt });
  }, [isVisible, newestSentAt, orderId, markRead]);

  const fetchOlderMessages = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  if (messages.length === 0) {
    return (
      <QueryContent query={query}>
        {() => (
          <ScrollBody>
            <EmptyState
              icon="chatbubbles-outline"
              title={t('messages.emptyThreadTitle')}
              message={t('messages.emptyThreadMessage')}
            />
          </ScrollBody>
        )}
      </QueryContent>
    );
  }
  return (
    <>
      {query.isLoadingError && (
        <Button variant="text" icon="refresh" label={t('messages.earlierUnavailable')} onPress={query.refetch} />
      )}
      <MessageList messages={messages} onOldestReached={fetchOlderMessages} />
    </>
  );
}

export function ThreadScreen({ route }: RouteProps<'Thread'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { orderId } = route.params;
  const thread = useThread(orderId).data;
  const canWrite = usePermission('messages:write');
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Screen title={thread?.site_name ?? t('menu.Messages')} subtitle={t('messages.participants')}>
        <ThreadMessages orderId={orderId} />
        {canWrite && <MessageComposer orderId={orderId} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
