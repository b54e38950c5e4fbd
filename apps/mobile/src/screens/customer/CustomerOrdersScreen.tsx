import type { Order, OrderQuery } from '@pourpace/shared/schemas/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerOrderRow } from '../../components/customer/CustomerOrderRow';
import { LivePositionsProvider } from '../../components/map/LivePositionsProvider';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useFleet } from '../../hooks/use-fleet';
import { useOrders } from '../../hooks/use-orders';
import { useCompany } from '../../hooks/use-session';

const CURRENT_ORDERS: Partial<OrderQuery> = { state: ['in_progress', 'confirmed'], sort: 'asc' };
const PAST_ORDERS: Partial<OrderQuery> = { state: ['completed', 'cancelled'], sort: 'desc' };

function isOrderRunning(order: Order): boolean {
  return order.state === 'in_progress';
}

function sortRunningFirst(orders: Order[]): Order[] {
  return [...orders.filter(isOrderRunning), ...orders.filter((order) => !isOrderRunning(order))];
}

function CurrentOrders(): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const ordersQuery = useOrders(CURRENT_ORDERS);
  const fleet = useFleet().data ?? [];
  return (
    <LivePositionsProvider>
      <QueryList
        query={{ ...ordersQuery, data: ordersQuery.data && sortRunningFirst(ordersQuery.data) }}
        getSectionTitle={(order) => t(isOrderRunning(order) ? 'customerOrders.running' : 'customerOrders.upcoming')}
        renderItem={(order) => <CustomerOrderRow order={order} fleet={fleet} />}
        empty={{
          icon: 'calendar-outline',
          title: t('customerOrders.noCurrentOrders'),
          message: t('customerOrders.noCurrentOrdersHint', { company: company.name }),
        }}
      />
    </LivePositionsProvider>
  );
}

function PastOrders(): ReactNode {
  const { t } = useTranslation();
  const ordersQuery = useOrders(PAST_ORDERS);
  return (
    <QueryList
      query={ordersQuery}
      renderItem={(order) => <CustomerOrderRow order={order} fleet={[]} />}
      empty={{
        icon: 'receipt-outline',
        title: t('customerOrders.noPastOrders'),
        message: t('customerOrders.noPastOrdersHint'),
      }}
    />
  );
}

export function CustomerOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const [showsPast, setShowsPast] = useState(false);
  return (
    <Screen title={t('customerOrders.title')} subtitle={company.name}>
      <ChipBar>
        <Chip label={t('customerOrders.current')} selected={!showsPast} onPress={() => setShowsPast(false)} />
        <Chip label={t('customerOrders.past')} selected={showsPast} onPress={() => setShowsPast(true)} />
      </ChipBar>
      {showsPast ? <PastOrders /> : <CurrentOrders />}
    </Screen>
  );
}
