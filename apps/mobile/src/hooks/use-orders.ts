import type { Load } from '@pourpace/shared/schemas/loads';
import type { NewOrder, Order, OrderChanges, OrderQuery } from '@pourpace/shared/schemas/orders';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  cancelOrder,
  confirmOrder,
  createOrder,
  fetchOrder,
  fetchOrderLoads,
  fetchOrders,
  repeatOrder,
  updateOrder,
} from '../services/orders.service';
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

export interface OrderWithLoads {
  order: Order;
  loads: Load[];
}

/** One query, so that a changed order is never shown with its previous loads. */
export function useOrderWithLoads(orderId: string): UseQueryResult<OrderWithLoads> {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', orderId, 'with-loads'],
    async queryFn() {
      const [order, loads] = await Promise.all([fetchOrder(api, orderId), fetchOrderLoads(api, orderId)]);
      return { order, loads };
    },
    meta: { refetchOn: ['dispatch:update'] },
  });
}

type OrderMutation<Variables> = UseMutationResult<Order, Error, Variables>;

export function useCreateOrder(): OrderMutation<NewOrder> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => createOrder(api, input) });
}

export function useUpdateOrder(orderId: string): OrderMutation<OrderChanges> {
  const api = useApi();
  return useMutation({ mutationFn: (changes) => updateOrder(api, orderId, changes) });
}

export function useConfirmOrder(): OrderMutation<Order> {
  const api = useApi();
  return useMutation({ mutationFn: (draft) => confirmOrder(api, draft) });
}

export function useCancelOrder(orderId: string): OrderMutation<void> {
  const api = useApi();
  return useMutation({ mutationFn: () => cancelOrder(api, orderId) });
}

export function useRepeatOrder(orderId: string): OrderMutation<void> {
  const api = useApi();
  return useMutation({ mutationFn: () => repeatOrder(api, orderId) });
}

/** Reads the order after a `version_conflict`. It is a mutation, so that the outdated queries are refetched too. */
export function useReloadOrder(orderId: string): OrderMutation<void> {
  const api = useApi();
  return useMutation({ mutationFn: () => fetchOrder(api, orderId) });
}
