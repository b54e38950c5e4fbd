import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCertificates } from '../../components/certificates/OrderCertificates';
import { CustomerLoads } from '../../components/customer/CustomerLoads';
import { DeliveryCard } from '../../components/customer/DeliveryCard';
import { OrderDetails } from '../../components/customer/OrderDetails';
import { OrderMap } from '../../components/customer/OrderMap';
import { LivePositionsProvider } from '../../components/map/LivePositionsProvider';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useFleet } from '../../hooks/use-fleet';
import { useOrder, useOrderLoads } from '../../hooks/use-orders';
import { useDevice } from '../../hooks/use-runtime';
import { joinDetails } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';

export function CustomerOrderScreen({ route, navigation }: RouteProps<'CustomerOrder'>): ReactNode {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { map } = useDevice();
  const orderQuery = useOrder(orderId);
  const loadsQuery = useOrderLoads(orderId);
  const fleetQuery = useFleet({ order_id: orderId });
  const fleet = fleetQuery.data ?? [];
  const query = {
    data: orderQuery.data && loadsQuery.data && { order: orderQuery.data, loads: loadsQuery.data },
    error: orderQuery.error ?? loadsQuery.error,
    refetch: () => Promise.all([orderQuery.refetch(), loadsQuery.refetch(), fleetQuery.refetch()]),
  };

  const messageButton = (
    <Button
      variant="secondary"
      icon="chatbubbles"
      label={t('customerOrders.message')}
      onPress={() => navigation.navigate('Thread', { orderId })}
    />
  );
  return (
    <Screen
      title={orderQuery.data?.site_name ?? t('customerOrders.orderTitle')}
      subtitle={
        orderQuery.data &&
        joinDetails(t('customerOrders.orderNumber', { number: orderQuery.data.number }), orderQuery.data.mix_code)
      }
      footer={query.data && messageButton}
    >
      <LivePositionsProvider>
        <QueryContent query={query}>
          {({ order, loads }) => (
            <ScrollBody onRefresh={query.refetch}>
              {map.isAvailable && (order.state === 'confirmed' || order.state === 'in_progress') && (
                <OrderMap order={order} fleet={fleet} />
              )}
              {fleetQuery.isLoadingError && (
                <Notice
                  tone="warning"
                  title={t('customerOrders.trackingFailed')}
                  message={t('customerOrders.trackingFailedHint')}
                  onPress={fleetQuery.refetch}
                />
              )}
              <DeliveryCard order={order} loads={loads} fleet={fleet} />
              <CustomerLoads order={order} loads={loads} fleet={fleet} />
              <OrderCertificates orderId={orderId} />
              <OrderDetails order={order} />
            </ScrollBody>
          )}
        </QueryContent>
      </LivePositionsProvider>
    </Screen>
  );
}
