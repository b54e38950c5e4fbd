import type { Load } from '@pourpace/shared/schemas/loads';
import type { Order, OrderQuery } from '@pourpace/shared/schemas/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchOrder, fetchOrderLoads, fetchOrders } from '../services/orders.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useApi } from './use-session';

export function useOrders(filter: Partial<OrderQuery>): PagedQueryResult<Order> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['orders', filter],
    fetchPage: (cursor) => fetchOrders(api, { ...filter, cursor }),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', orderId],
    queryFn: () => fetchOrder(api, orderId),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useOrderLoads(orderId: string): UseQueryResult<Load[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', orderId, 'loads'],
    queryFn: () => fetchOrderLoads(api, orderId),
    meta: { refetchOn: ['dispatch:update'] },
  });
}
