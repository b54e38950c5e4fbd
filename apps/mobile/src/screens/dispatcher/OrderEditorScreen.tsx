import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listMissingRecords, MissingRecords } from '../../components/orders/editor/MissingRecords';
import { OrderForm } from '../../components/orders/editor/OrderForm';
import { QueryContent, type QueryState } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { useOrderOptions } from '../../hooks/use-order-options';
import { useOrder } from '../../hooks/use-orders';
import type { RouteProps } from '../../navigation/routes';

/** The loading or error state of a query that has no data yet. */
function PendingScreen({ title, query }: { title: string; query: QueryState<unknown> }): ReactNode {
  return (
    <Screen title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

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
  if (!orderQuery.data) return <PendingScreen title={t('orders.editor.editTitle')} query={orderQuery} />;
  if (!optionsQuery.data) return <PendingScreen title={t('orders.editor.editTitle')} query={optionsQuery} />;
  return <OrderForm order={orderQuery.data} options={optionsQuery.data} />;
}

export function OrderEditorScreen({ route }: RouteProps<'OrderEditor'>): ReactNode {
  const orderId = route.params?.orderId;
  return orderId ? <StoredOrderEditor key={orderId} orderId={orderId} /> : <NewOrderEditor />;
}
