import { getLoadingDueTime } from '@pourpace/shared/rules/loading-time';
import type { Load } from '@pourpace/shared/schemas/loads';
import { expressionBuilder, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database, Tables } from '../../db/database.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getVisibleOrderRow, lockOrder } from '../orders/order-access.ts';

export type LoadFilter = (eb: ExpressionBuilder<Tables, 'loads' | 'orders'>) => Expression<SqlBool>;

/** The condition on `loads` joined to `orders`: staff see all, a customer its orders' loads, a driver own loads. */
export function isLoadVisibleTo(user: CurrentUser): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'loads' | 'orders'>();
  const isInCompany = eb('loads.company_id', '=', user.company_id);
  if (user.role === 'customer') return isInCompany.and('orders.customer_id', '=', user.customer_id);
  if (user.role === 'driver') return isInCompany.and('loads.driver_id', '=', user.id);
  return isInCompany;
}

function redactForCustomer(load: Load): Load {
  const publicLoad = { ...load, notes: undefined };
  if (load.state === 'active') return publicLoad;
  return { ...publicLoad, truck_id: null, truck_plate: null, driver_id: null, driver_name: null };
}

/** The loads that match `filter` and that `user` may see, by scheduled time. */
export async function listLoads(db: Database, user: CurrentUser, filter: LoadFilter): Promise<Load[]> {
  const rows = await db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .where(isLoadVisibleTo(user))
    .where(filter)
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('plants', 'plants.id', 'loads.plant_id')
    .leftJoin('trucks', 'trucks.id', 'loads.truck_id')
    .leftJoin('users as drivers', 'drivers.id', 'loads.driver_id')
    .leftJoin('trip_statuses as statuses', (join) =>
      join
        .onRef('statuses.company_id', '=', 'loads.company_id')
        .onRef('statuses.workflow_version', '=', 'loads.workflow_version')
        .onRef('statuses.id', '=', 'loads.status_id'),
    )
    .selectAll('loads')
    .select(['orders.number as order_number', 'trucks.plate as truck_plate', 'drivers.name as driver_name'])
    .select(['sites.name as site_name', 'statuses.name as status_name', 'statuses.color as status_color'])
    .select(['plants.lat as plant_lat', 'plants.lng as plant_lng', 'sites.lat as site_lat', 'sites.lng as site_lng'])
    .orderBy('loads.scheduled_at')
    .orderBy('loads.id')
    .execute();

  const loads = rows.map(({ plant_lat, plant_lng, site_lat, site_lng, ...load }) => {
    const plant = { lat: plant_lat, lng: plant_lng };
    const site = { lat: site_lat, lng: site_lng };
    return {
      ...load,
      loading_due_at: getLoadingDueTime(load.scheduled_at, plant, site),
      location_off: load.location_off && load.state === 'active',
    };
  });
  return user.role === 'customer' ? loads.map(redactForCustomer) : loads;
}

export async function getLoad(db: Database, user: CurrentUser, id: string): Promise<Load> {
  const [load] = await listLoads(db, user, (eb) => eb('loads.id', '=', id));
  if (!load) throw createNotFoundError('loads', id);
  return load;
}

export async function listOrderLoads(db: Database, user: CurrentUser, orderId: string): Promise<Load[]> {
  const order = await getVisibleOrderRow(db, user, orderId);
  const loads = await listLoads(db, user, (eb) => eb('loads.order_id', '=', order.id));
  return loads.sort((a, b) => a.seq - b.seq);
}

/** All of the order's stored loads, by `seq`. */
export function listLoadRows(db: Database, order: Pick<OrderRow, 'id' | 'company_id'>): Promise<LoadRow[]> {
  return db
    .selectFrom('loads')
    .selectAll()
    .where('company_id', '=', order.company_id)
    .where('order_id', '=', order.id)
    .orderBy('seq')
    .execute();
}

export interface LockedLoad {
  order: OrderRow;
  load: LoadRow;
}

/** Locks the load's order, then reads the load as it is under that lock. */
export async function lockLoad(db: Database, company_id: string, id: string): Promise<LockedLoad> {
  const { order_id } = await getCompanyRecord(db, 'loads', { company_id, id });
  const order = await lockOrder(db, company_id, order_id);
  return { order, load: await getCompanyRecord(db, 'loads', { company_id, id }) };
}
