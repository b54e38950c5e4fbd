import type { Order } from '@pourpace/shared/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../hooks/use-orders';
import { requestConfirmation } from '../../store/dialog.store';
import { Button } from '../ui/Button';
import { showError, showSuccess } from '../ui/Toast';

interface CancelOrderButtonProps {
  order: Order;
  /** Called when the user has confirmed, before the request is sent. */
  onConfirmed?(): void;
  onCancelled?(): void;
}

export function CancelOrderButton({ order, onConfirmed, onCancelled }: CancelOrderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useCancelOrder(order.id);
  const { number, state } = order;

  const cancelOrder = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('orders.cancel.title', { number }),
      message: t(state === 'draft' ? 'orders.cancel.draftMessage' : 'orders.cancel.message'),
      confirmLabel: t('orders.cancel.action'),
      cancelLabel: t('orders.cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    mutate(undefined, {
      onSuccess() {
        showSuccess(t('orders.cancel.done', { number }));
        onCancelled?.();
      },
      onError: showError,
    });
  };
  return <Button variant="danger" label={t('orders.cancel.action')} loading={isPending} onPress={cancelOrder} />;
}
