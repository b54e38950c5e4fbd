import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderFilters, type OrderFilter } from '../../components/orders/OrderFilters';
import { OrderRow } from '../../components/orders/OrderRow';
import { useNewOrderAction } from '../../components/orders/use-new-order-action';
import { Button } from '../../components/ui/Button';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { useFormatter } from '../../hooks/use-formatter';
import { useOrders } from '../../hooks/use-orders';

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const newOrderAction = useNewOrderAction();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<OrderFilter>({});
  const ordersQuery = useOrders({ ...filter, search, sort: filter.from ? 'asc' : 'desc' });

  const hasFilter = Boolean(filter.state ?? filter.from);
  const noOrders: EmptyStateProps = {
    icon: 'receipt-outline',
    title: t(newOrderAction ? 'orders.list.empty' : 'orders.list.emptyReadOnly'),
    message: t(newOrderAction ? 'orders.list.emptyHint' : 'orders.list.emptyReadOnlyHint'),
  };
  const noMatches: EmptyStateProps = {
    icon: 'search',
    title: t('orders.list.noMatches'),
    message: t('orders.list.noMatchesHint'),
    action: hasFilter
      ? { label: t('orders.list.clearFilters'), variant: 'secondary', onPress: () => setFilter({}) }
      : undefined,
  };
  return (
    <Screen
      title={t('menu.Orders')}
      subtitle={t('orders.list.subtitle')}
      footer={newOrderAction && <Button {...newOrderAction} />}
    >
      <SearchBar placeholder={t('orders.list.search')} onSearch={setSearch} />
      <OrderFilters filter={filter} onChange={setFilter} />
      <QueryList
        // Another filter starts at the top of its list.
        key={JSON.stringify(filter)}
        query={ordersQuery}
        getSectionTitle={(order) => formatDay(order.requested_at ?? order.created_at)}
        renderItem={(order) => <OrderRow order={order} />}
        empty={hasFilter || search !== '' ? noMatches : noOrders}
      />
    </Screen>
  );
}
