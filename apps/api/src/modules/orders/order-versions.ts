import { updateCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockOrder } from './order-access.ts';
import { publishOrderUpdate } from './order-events.ts';

/** Locks the order, and refuses a `version` other than its current one. A request without `version` skips the check. */
export async function lockOrderAtVersion(
  db: Database,
  companyId: string,
  id: string,
  version: number | undefined,
): Promise<OrderRow> {
  const order = await lockOrder(db, companyId, id);
  if (version !== undefined && version !== order.version) {
    const message = `version is ${version}, but order ${order.number} is at version ${order.version}`;
    throw new ApiError('version_conflict', message, { current_version: order.version });
  }
  return order;
}

/** Stores `values` and increments the version. It tells those who saw `order`, which includes a replaced customer. */
export function storeNextVersion(
  transaction: Transaction,
  order: OrderRow,
  values: Partial<OrderRow>,
): Promise<OrderRow> {
  publishOrderUpdate(transaction, order);
  return updateCompanyRecord(transaction.db, 'orders', order, { ...values, version: order.version + 1 });
}
