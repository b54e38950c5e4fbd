import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCertificates } from '../../components/certificates/OrderCertificates';
import { PourActionSheet } from '../../components/orders/changes/PourActionSheet';
import type { PourAction } from '../../components/orders/changes/PourChangeSheet';
import { MainActions, OtherActions, PourActions } from '../../components/orders/detail/OrderActions';
import { OrderLoads } from '../../components/orders/detail/OrderLoads';
import { OrderNotices } from '../../components/orders/detail/OrderNotices';
import { OrderSummary } from '../../components/orders/detail/OrderSummary';
import { OrderValues } from '../../components/orders/OrderValues';
import { SplitPreview } from '../../components/orders/SplitPreview';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useOrderWithLoads } from '../../hooks/use-orders';
import { usePermission } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';

const DETAIL_FIELDS = [
  'customer_id',
  'mix_id',
  'plant_id',
  'pour_rate',
  'load_size',
  'conflict_window_minutes',
  'purchase_order',
  'notes',
] as const;

export function OrderDetailScreen({ route }: RouteProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('orders:write');
  const query = useOrderWithLoads(route.params.orderId);
  const [action, setAction] = useState<PourAction | null>(null);
  return (
    <Screen
      title={query.data ? t('orders.numberedTitle', { number: query.data.order.number }) : t('orders.title')}
      subtitle={query.data?.order.customer_name}
      footer={canWrite && query.data && <MainActions {...query.data} onSelect={setAction} />}
    >
      <QueryContent key={route.params.orderId} query={query}>
        {({ order, loads }) => (
          <ScrollBody onRefresh={query.refetch}>
            <OrderNotices order={order} loads={loads} />
            <OrderSummary order={order} loads={loads} />
            {canWrite && <PourActions order={order} loads={loads} onSelect={setAction} />}
            {order.state === 'draft' && <SplitPreview values={order} />}
            {loads.length > 0 && <OrderLoads loads={loads} />}
            <OrderCertificates orderId={order.id} />
            <OrderValues
              title={t('orders.detail.information')}
              order={order}
              fields={DETAIL_FIELDS.filter((field) => order[field])}
            />
            {canWrite && <OtherActions order={order} />}
          </ScrollBody>
        )}
      </QueryContent>
      {action && query.data && <PourActionSheet {...query.data} action={action} onClose={() => setAction(null)} />}
    </Screen>
  );
}
