import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueState } from '../../hooks/use-queue';
import { useIsOffline } from '../../hooks/use-runtime';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { describeRefusal } from './describe-refusal';

/** With a signal an item is sent sooner than this, so the notice does not flash after every tap. */
const PENDING_NOTICE_DELAY_MS = 800;

/** True once `condition` has held for `delayMs`, or if it held on mount. */
function useSustainedCondition(condition: boolean, delayMs: number): boolean {
  const [isSustained, setIsSustained] = useState(condition);
  useEffect(() => {
    if (condition === isSustained) return;
    const timer = setTimeout(() => setIsSustained(condition), condition ? delayMs : 0);
    return () => clearTimeout(timer);
  }, [condition, isSustained, delayMs]);
  return condition && isSustained;
}

/** "Pending sync (n)" or "No connection", and the first refusal that has not been dismissed. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { pendingItems, refusedItems } = useQueueState();
  const isOffline = useIsOffline();
  const isPending = useSustainedCondition(pendingItems.length > 0, PENDING_NOTICE_DELAY_MS);
  const [firstRefusedItem, ...otherRefusedItems] = refusedItems;
  if (route.name === 'PendingSync' || !(isPending || isOffline || firstRefusedItem)) return null;

  const openPendingSync = (): void => navigation.navigate('PendingSync');
  const message = firstRefusedItem ? describeRefusal(firstRefusedItem) : '';
  return (
    <Column gap="sm" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
      {(isPending || isOffline) && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={isPending ? t('sync.pendingCount', { count: pendingItems.length }) : t('common.noConnection')}
          trailing={
            <AppText variant="smallStrong" color={colors.secondaryText} align="right" style={{ maxWidth: '45%' }}>
              {t(isPending ? 'sync.savedOnPhone' : 'sync.reconnecting')}
            </AppText>
          }
          onPress={isPending ? openPendingSync : undefined}
        />
      )}
      {firstRefusedItem && (
        <Notice
          tone="danger"
          title={t('sync.refusedTitle', { title: firstRefusedItem.label.title })}
          message={
            otherRefusedItems.length > 0 ? t('sync.refusedMore', { message, count: otherRefusedItems.length }) : message
          }
          onPress={openPendingSync}
        />
      )}
    </Column>
  );
}
