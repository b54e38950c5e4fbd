import { CANCELLABLE_ORDER_STATES, isPourChangeAllowed } from '@pourpace/shared/rules/order-changes';
import { getMissingVolume } from '@pourpace/shared/rules/order-volume';
import type { Order } from '@pourpace/shared/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRepeatOrder, type OrderWithLoads } from '../../../hooks/use-orders';
import { Button, type ButtonProps } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { showError, showSuccess } from '../../ui/Toast';
import { CancelOrderButton } from '../CancelOrderButton';
import type { PourAction } from '../changes/PourChangeSheet';

const POUR_ACTIONS: PourAction[] = ['move', 'hold', 'resume', 'replace', 'finish_early'];
const POUR_ACTION_ICONS: Record<PourAction, IconName> = {
  move: 'time',
  hold: 'pause',
  resume: 'play',
  replace: 'add-circle',
  finish_early: 'flag',
};

interface ActionsProps extends OrderWithLoads {
  onSelect(action: PourAction): void;
}

/** The action that the order is waiting for. It goes in the footer. */
function findPendingAction({ order, loads }: OrderWithLoads): PourAction | null {
  if (order.on_hold) return 'resume';
  return getMissingVolume(order, loads).greaterThan(0) ? 'replace' : null;
}

function RepeatOrderButton({ order, variant }: { order: Order } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useRepeatOrder(order.id);
  const openDraft = ({ id, number }: Order): void => {
    showSuccess(t('orders.repeat.done', { number }));
    navigation.navigate('OrderEditor', { orderId: id });
  };
  return (
    <Button
      variant={variant}
      icon="repeat"
      label={t('orders.repeat.action')}
      loading={isPending}
      onPress={() => mutate(undefined, { onSuccess: openDraft, onError: showError })}
    />
  );
}

export function MainActions({ order, loads, onSelect }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (order.state === 'cancelled') return <RepeatOrderButton order={order} />;
  const pendingAction = findPendingAction({ order, loads });
  return (
    <Row>
      <Button
        fill
        variant={pendingAction ? 'secondary' : 'primary'}
        icon="create-outline"
        label={t(order.state === 'draft' ? 'orders.detail.review' : 'orders.detail.edit')}
        onPress={() => navigation.navigate('OrderEditor', { orderId: order.id })}
      />
      {pendingAction && (
        <Button
          fill
          icon={POUR_ACTION_ICONS[pendingAction]}
          label={t(`orders.changes.${pendingAction}.action`)}
          onPress={() => onSelect(pendingAction)}
        />
      )}
    </Row>
  );
}

export function PourActions({ order, loads, onSelect }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const pendingAction = findPendingAction({ order, loads });
  const actions = POUR_ACTIONS.filter(
    (action) => action !== pendingAction && isPourChangeAllowed(action, order, loads),
  );
  if (actions.length === 0) return null;
  return (
    <Row style={{ flexWrap: 'wrap' }}>
      {actions.map((action) => (
        <Button
          key={action}
          fill
          variant="secondary"
          icon={POUR_ACTION_ICONS[action]}
          label={t(
            action === 'replace' && order.finished_early ? 'orders.changes.reopen' : `orders.changes.${action}.action`,
          )}
          onPress={() => onSelect(action)}
        />
      ))}
    </Row>
  );
}

export function OtherActions({ order }: { order: Order }): ReactNode {
  return (
    <>
      {order.state !== 'cancelled' && <RepeatOrderButton order={order} variant="secondary" />}
      {CANCELLABLE_ORDER_STATES.includes(order.state) && <CancelOrderButton order={order} />}
    </>
  );
}
