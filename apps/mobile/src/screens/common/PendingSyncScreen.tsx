import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../components/sync/describe-refusal';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { showError } from '../../components/ui/Toast';
import { useFormatter } from '../../hooks/use-formatter';
import { useDismissItem, useQueueState, useSyncQueue } from '../../hooks/use-queue';
import { joinDetails } from '../../i18n/formatter';
import type { QueuedWriteType, QueueItem } from '../../offline/queue-item';
import { colors } from '../../theme/theme';

const ICONS_BY_TYPE: Record<QueuedWriteType, IconName> = {
  step: 'navigate',
  undo: 'arrow-undo',
  rejection: 'close-circle',
  note: 'create',
  ticket: 'receipt',
  sample: 'flask',
  message: 'chatbubble',
};

function QueueItemRow({ item, onDismiss }: { item: QueueItem; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <ListRow
      icon={ICONS_BY_TYPE[item.type]}
      iconColor={item.refusal ? colors.danger : colors.warning}
      title={item.label.title}
      subtitle={joinDetails(formatDateTime(item.created_at), item.label.subtitle)}
      trailing={item.refusal && <IconButton icon="close" label={t('sync.dismiss')} onPress={onDismiss} />}
    >
      {item.refusal && <AppText color={colors.danger}>{describeRefusal(item)}</AppText>}
    </ListRow>
  );
}

export function PendingSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { pendingItems, refusedItems } = useQueueState();
  const sync = useSyncQueue();
  const dismissItem = useDismissItem();
  const items = [...refusedItems, ...pendingItems];
  const handleDismiss = (item: QueueItem): void => void dismissItem(item.id).catch(showError);

  const footer = (
    <Row>
      {refusedItems.length > 0 && (
        <Button
          fill
          variant="secondary"
          label={t('sync.dismissAll')}
          onPress={() => refusedItems.forEach(handleDismiss)}
        />
      )}
      {pendingItems.length > 0 && (
        <Button
          fill
          icon="cloud-upload-outline"
          label={t('sync.syncNow')}
          loading={sync.isPending}
          onPress={sync.mutate}
        />
      )}
    </Row>
  );
  return (
    <Screen title={t('sync.title')} footer={items.length > 0 && footer}>
      <QueryList
        query={{ data: items, error: null, refetch: sync.mutateAsync }}
        header={
          pendingItems.length > 0 && (
            <Notice tone="info" title={t('sync.savedOnPhone')} message={t('sync.waitingHint')} />
          )
        }
        getSectionTitle={(item) => t(item.refusal ? 'sync.refusedSection' : 'sync.waitingSection')}
        renderItem={(item) => <QueueItemRow item={item} onDismiss={() => handleDismiss(item)} />}
        empty={{
          icon: 'cloud-done-outline',
          color: colors.success,
          title: t('sync.emptyTitle'),
          message: t('sync.emptyMessage'),
        }}
      />
    </Screen>
  );
}
