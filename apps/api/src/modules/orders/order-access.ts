import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';

/** The condition on `orders`: staff see all, a customer its own except drafts, a driver those with an own load. */
export function isOrderVisibleTo(user: CurrentUser): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'orders'>();
  const isInCompany = eb('orders.company_id', '=', user.company_id);
  const orderLoads = eb
    .selectFrom('loads as order_loads')
    .select('order_loads.id')
    .whereRef('order_loads.order_id', '=', 'orders.id');
  if (user.role === 'customer') {
    // Only an order that was confirmed has loads, so this also excludes a cancelled draft.
    return eb.and([isInCompany, eb('orders.customer_id', '=', user.customer_id), eb.exists(orderLoads)]);
  }
  if (user.role === 'driver')
    return eb.and([isInCompany, eb.exists(orderLoads.where('order_loads.driver_id', '=', user.id))]);
  return isInCompany;
}

export function getVisibleOrderRow(db: Database, user: CurrentUser, id: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where(isOrderVisibleTo(user))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('orders', id));
}

/**
 * The order's lock also covers its loads, events, samples and certificates.
 * To avoid deadlocks, lock rows in this order: orders, trucks, drivers, number sequences; each kind by ascending id.
 */
export function lockOrder(db: Database, companyId: string, id: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('orders', id));
}
