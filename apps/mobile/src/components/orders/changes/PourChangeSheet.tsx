import { countUnassignedLoads } from '@pourpace/shared/rules/load-effects';
import type { Order } from '@pourpace/shared/schemas/orders';
import type { LoadEffects, PourChange } from '@pourpace/shared/schemas/pour-changes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { QueryState } from '../../../hooks/query-state';
import { useReloadOrder } from '../../../hooks/use-orders';
import { useChangePour, usePourChangePreview } from '../../../hooks/use-pour-changes';
import { describeError } from '../../../i18n/describe-error';
import { ApiError, hasErrorCode } from '../../../services/api-errors';
import { colors } from '../../../theme/theme';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { showSuccess, showToast } from '../../ui/Toast';
import { LoadEffectList } from './LoadEffectList';

export type PourAction = Exclude<PourChange['type'], 'edit'>;

function ChangePreview({ query: { data, error, refetch } }: { query: QueryState<LoadEffects> }): ReactNode {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.status < 500) return <Notice tone="danger" title={describeError(error)} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (data) return <LoadEffectList effects={data} />;
  return <ActivityIndicator aria-busy aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />;
}

interface PourChangeSheetProps {
  order: Order;
  action: PourAction;
  /** Null while the fields in `children` are invalid. */
  change: PourChange | null;
  onClose(): void;
  children?: ReactNode;
}

/** Previews what `change` does to the order's loads, and applies it. */
export function PourChangeSheet({ order, action, change, onClose, children }: PourChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  // The version at which the user decided on the change; a live update of `order` must not hide a conflict.
  const [version, setVersion] = useState(order.version);
  const previewQuery = usePourChangePreview(order.id, change);
  const changeMutation = useChangePour(order.id);
  const reloadMutation = useReloadOrder(order.id);

  const reportSuccess = (effects: LoadEffects): void => {
    onClose();
    const title = t(`orders.changes.${action}.done`);
    const count = countUnassignedLoads(effects);
    if (count === 0) showSuccess(title);
    else showToast({ tone: 'info', title, message: t('orders.effects.unassignedCount', { count }) });
  };
  const reloadAfterConflict = (error: Error): void => {
    if (!hasErrorCode(error, 'version_conflict')) return;
    reloadMutation.mutate(undefined, { onSuccess: (latestOrder) => setVersion(latestOrder.version) });
  };
  const applyChange = (): void => {
    if (!change) return;
    changeMutation.mutate({ ...change, version }, { onSuccess: reportSuccess, onError: reloadAfterConflict });
  };

  const footer = (
    <>
      {changeMutation.error && <Notice tone="danger" title={describeError(changeMutation.error)} />}
      <Button
        label={t(`orders.changes.${action}.confirm`)}
        variant={action === 'finish_early' ? 'danger' : 'primary'}
        disabled={!previewQuery.isSuccess || previewQuery.isPlaceholderData}
        loading={changeMutation.isPending || reloadMutation.isPending}
        onPress={applyChange}
      />
    </>
  );
  return (
    <Sheet
      title={t(`orders.changes.${action}.title`)}
      subtitle={t(`orders.changes.${action}.hint`)}
      footer={footer}
      onClose={onClose}
    >
      {children}
      {change && <ChangePreview query={previewQuery} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 66 },
});
