import type { OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import { getOrderRooms, getStaffRooms } from '../../realtime/rooms.ts';

/** Tells staff, `driverIds` and, unless the order is a draft, its customer to refetch it. */
export function publishOrderUpdate({ publishEvent }: Transaction, order: OrderRow, driverIds: string[] = []): void {
  const rooms =
    order.state === 'draft'
      ? getStaffRooms(order.company_id, 'orders:read')
      : getOrderRooms(order, 'orders:read', driverIds);
  publishEvent(rooms, 'dispatch:update', { order_id: order.id });
}
