import { getMissingVolume, getUncoveredVolume } from '@pourpace/shared/rules/order-volume';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import type { OrderWithLoads } from '../../../hooks/use-orders';
import { Notice } from '../../ui/Notice';

export function OrderNotices({ order, loads }: OrderWithLoads): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const uncoveredVolume = getUncoveredVolume(order.volume, loads);
  const volume = formatVolume(uncoveredVolume);
  return (
    <>
      {order.on_hold && (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          title={t('orders.detail.holdTitle')}
          message={t('orders.detail.holdMessage')}
        />
      )}
      {getMissingVolume(order, loads).greaterThan(0) && (
        <Notice
          tone="danger"
          title={t('orders.detail.shortTitle', { volume })}
          message={t('orders.detail.shortMessage')}
        />
      )}
      {order.finished_early && uncoveredVolume.greaterThan(0) && (
        <Notice
          tone="info"
          icon="flag-outline"
          title={t('orders.detail.finishedEarlyTitle')}
          message={t('orders.detail.finishedEarlyMessage', { volume })}
        />
      )}
    </>
  );
}
