import type { Page } from '@pourpace/shared/schemas/common';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Order, OrderQuery } from '@pourpace/shared/schemas/orders';
import type { ApiClient } from './api-client';

export function fetchOrders(api: ApiClient, query: Partial<OrderQuery>): Promise<Page<Order>> {
  return api.get('/orders', { ...query, state: query.state?.join(',') });
}

export function fetchOrder(api: ApiClient, orderId: string): Promise<Order> {
  return api.get(`/orders/${orderId}`);
}

export async function fetchOrderLoads(api: ApiClient, orderId: string): Promise<Load[]> {
  return (await api.get<Page<Load>>(`/orders/${orderId}/loads`)).items;
}
