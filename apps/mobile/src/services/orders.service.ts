import type { Page } from '@pourpace/shared/schemas/common';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { NewOrder, Order, OrderChanges, OrderQuery } from '@pourpace/shared/schemas/orders';
import type { PourChange, PourChangeResult } from '@pourpace/shared/schemas/pour-changes';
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

export function createOrder(api: ApiClient, input: NewOrder): Promise<Order> {
  return api.post('/orders', input);
}

export function updateOrder(api: ApiClient, orderId: string, changes: OrderChanges): Promise<Order> {
  return api.patch(`/orders/${orderId}`, changes);
}

export function confirmOrder(api: ApiClient, { id, version }: Order): Promise<Order> {
  return api.post(`/orders/${id}/confirm`, { version });
}

export function cancelOrder(api: ApiClient, orderId: string): Promise<Order> {
  return api.post(`/orders/${orderId}/cancel`);
}

export function repeatOrder(api: ApiClient, orderId: string): Promise<Order> {
  return api.post(`/orders/${orderId}/repeat`);
}

export function changePour(api: ApiClient, orderId: string, change: PourChange): Promise<PourChangeResult> {
  return api.post(`/orders/${orderId}/reschedule`, change);
}

export function previewPourChange(api: ApiClient, orderId: string, change: PourChange): Promise<PourChangeResult> {
  return api.post(`/orders/${orderId}/reschedule?dry_run=true`, change);
}
