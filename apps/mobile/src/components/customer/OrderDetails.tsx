import type { Order } from '@pourpace/shared/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Figure';
import { SectionTitle } from '../ui/SectionTitle';

export function OrderDetails({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatVolume } = useFormatter();
  const details = [
    { label: t('customerOrders.address'), value: order.site_address },
    { label: t('customerOrders.requestedAt'), value: order.requested_at && formatDateTime(order.requested_at) },
    { label: t('customerOrders.mix'), value: order.mix_code },
    {
      label: t('customerOrders.pourRate'),
      value: t('customerOrders.volumePerHour', { volume: formatVolume(order.pour_rate) }),
    },
    { label: t('customerOrders.purchaseOrder'), value: order.purchase_order },
  ];
  return (
    <>
      <SectionTitle title={t('customerOrders.details')} />
      <Card>
        {details.map(({ label, value }) => (value ? <DetailRow key={label} label={label} value={value} /> : null))}
      </Card>
    </>
  );
}
