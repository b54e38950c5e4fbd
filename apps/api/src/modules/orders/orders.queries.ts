import { getDayEnd, getDayStart } from '@pourpace/shared/rules/time';
import type { Page } from '@pourpace/shared/schemas/common';
import type { LoadState } from '@pourpace/shared/schemas/loads';
import type { Order, OrderQuery } from '@pourpace/shared/schemas/orders';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { isOrderVisibleTo } from './order-access.ts';
import { matchOrderSearch } from './order-search.ts';

type OrderSelection = SelectQueryBuilder<Tables, 'orders' | 'customers' | 'sites' | 'plants' | 'mix_designs', Order>;

/** A draft without a requested time is listed at the time it was created. */
const LIST_TIME = sql<string>`coalesce(orders.requested_at, orders.created_at)`;

function sumLoadVolumes(state: LoadState): RawBuilder<string> {
  return sql`(select coalesce(sum(volume), 0.00) from loads where order_id = orders.id and state = ${state})`;
}

function selectVisibleOrders(db: Database, user: CurrentUser): OrderSelection {
  return db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('plants', 'plants.id', 'orders.plant_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .select(['orders.id', 'number', 'state', 'version', 'on_hold', 'purchase_order', 'created_by', 'created_at'])
    .select(['volume', 'requested_at', 'pour_rate', 'load_size', 'conflict_window_minutes', 'finished_early'])
    .select(['orders.customer_id', 'customers.name as customer_name', 'plant_id', 'plants.name as plant_name'])
    .select(['site_id', 'sites.name as site_name', 'sites.address as site_address'])
    .select(['sites.lat as site_lat', 'sites.lng as site_lng', 'sites.geofence_m as site_geofence_m'])
    .select(['mix_id', 'mix_designs.code as mix_code'])
    .select([sumLoadVolumes('delivered').as('delivered_volume'), sumLoadVolumes('active').as('active_volume')])
    .$if(user.role !== 'customer', (query) => query.select('orders.notes'))
    .where(isOrderVisibleTo(user));
}

export function findOrder(db: Database, user: CurrentUser, id: string): Promise<Order | undefined> {
  return selectVisibleOrders(db, user).where('orders.id', '=', id).executeTakeFirst();
}

export async function getOrder(db: Database, user: CurrentUser, id: string): Promise<Order> {
  const order = await findOrder(db, user, id);
  if (!order) throw createNotFoundError('orders', id);
  return order;
}

export async function listOrders(
  db: Database,
  user: CurrentUser,
  { state, from, to, site_id, search, sort, ...page }: OrderQuery,
): Promise<Page<Order>> {
  let query = selectVisibleOrders(db, user);
  if (state) query = query.where('state', 'in', state);
  if (from) query = query.where(LIST_TIME, '>=', getDayStart(from, user.timezone));
  if (to) query = query.where(LIST_TIME, '<', getDayEnd(to, user.timezone));
  if (site_id) query = query.where('site_id', '=', site_id);
  if (search) query = query.where(await matchOrderSearch(db, user.company_id, search));
  return fetchPage(query, page, {
    sortExpression: LIST_TIME,
    idColumn: 'orders.id',
    direction: sort,
    getSortValue: (order) => order.requested_at ?? order.created_at,
  });
}
