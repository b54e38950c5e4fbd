import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listMissingRecords, MissingRecords } from '../../components/orders/editor/MissingRecords';
import { OrderForm } from '../../components/orders/editor/OrderForm';
import { PendingScreen } from '../../components/records/PendingScreen';
import { RecordLoader } from '../../components/records/RecordLoader';
import { Screen } from '../../components/ui/Screen';
import { useOrderOptions } from '../../hooks/use-order-options';
import { useOrder } from '../../hooks/use-orders';
import type { RouteProps } from '../../navigation/routes';

function NewOrderEditor(): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = useOrderOptions();
  if (!optionsQuery.data) return <PendingScreen title={t('orders.newOrder')} query={optionsQuery} />;

  const missingRecords = listMissingRecords(optionsQuery.data);
  if (missingRecords.length === 0) return <OrderForm options={optionsQuery.data} />;
  return (
    <Screen title={t('orders.newOrder')}>
      <MissingRecords kinds={missingRecords} onRefresh={optionsQuery.refetch} />
    </Screen>
  );
}

function StoredOrderEditor({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const orderQuery = useOrder(orderId);
  const optionsQuery = useOrderOptions();
  const title = t('orders.editor.editTitle');
  const options = optionsQuery.data;
  if (!options) return <PendingScreen title={title} query={optionsQuery} />;
  return (
    <RecordLoader title={title} id={orderId} query={orderQuery}>
      {(order) => <OrderForm order={order} options={options} />}
    </RecordLoader>
  );
}

export function OrderEditorScreen({ route }: RouteProps<'OrderEditor'>): ReactNode {
  const orderId = route.params?.orderId;
  return orderId ? <StoredOrderEditor key={orderId} orderId={orderId} /> : <NewOrderEditor />;
}
