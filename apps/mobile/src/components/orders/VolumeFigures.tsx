import type { Order } from '@pourpace/shared/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';

export function VolumeFigures({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  return (
    <Row align="flex-start">
      <Figure label={t('orders.detail.delivered')} value={formatVolume(order.delivered_volume)} />
      <Figure label={t('orders.detail.onTheWay')} value={formatVolume(order.active_volume)} />
      <Figure label={t('orders.detail.ordered')} value={formatVolume(order.volume)} />
    </Row>
  );
}
