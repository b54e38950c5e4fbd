import type { PlannedLoad } from '@pourpace/shared/rules/load-split';
import { deriveOrderState, isLoadUnstarted } from '@pourpace/shared/rules/order-state';
import { addMinutes } from '@pourpace/shared/rules/time';
import { getCompanyRecord, updateCompanyRecord } from '../../db/company-records.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import { getOrderRooms } from '../../realtime/rooms.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { reconcileCertificate } from '../certificates/reconcile-certificate.ts';
import { notifyLoadChange, notifyOrderCompleted } from '../notifications/load-notifications.ts';
import { publishOrderUpdate } from '../orders/order-events.ts';
import { listLoadRows } from './loads.queries.ts';

export interface LoadChange {
  load: LoadRow;
  changes: Partial<LoadRow>;
}

export const UNASSIGNED_LOAD: Partial<LoadRow> = { state: 'planned', truck_id: null, driver_id: null };

function getDriverIds(loads: LoadRow[]): string[] {
  return loads.flatMap((load) => load.driver_id ?? []);
}

/** Stores the state that the order's loads imply, and tells everyone who sees the order or saw `previousLoads`. */
async function updateOrderState(
  transaction: Transaction,
  user: CurrentUser,
  orderId: string,
  previousLoads: LoadRow[],
): Promise<void> {
  const order = await getCompanyRecord(transaction.db, 'orders', { company_id: user.company_id, id: orderId });
  const loads = await listLoadRows(transaction.db, order);
  const state = deriveOrderState(
    order.state,
    loads.map((load) => load.state),
  );
  // A hold ends when no load is left to start.
  const on_hold = order.on_hold && loads.some((load) => isLoadUnstarted(load.state));
  if (state !== order.state || on_hold !== order.on_hold) {
    await updateCompanyRecord(transaction.db, 'orders', order, { state, on_hold });
    if (state === 'completed') await notifyOrderCompleted(transaction, user, order, loads);
  }
  publishOrderUpdate(transaction, { ...order, state }, getDriverIds([...previousLoads, ...loads]));
}

function publishStatusChange(
  { publishEvent, now }: Transaction,
  order: OrderRow,
  previous: LoadRow,
  current: LoadRow,
): void {
  const { id, state, status_id } = current;
  if (state === previous.state && status_id === previous.status_id) return;
  const rooms = getOrderRooms(order, 'loads:read', getDriverIds([previous, current]));
  publishEvent(rooms, 'load:status', { load_id: id, order_id: order.id, state, status_id, at: now });
}

function changesRejection({ load, changes }: LoadChange): boolean {
  const state = changes.state ?? load.state;
  return (state === 'rejected') !== (load.state === 'rejected');
}

/**
 * The one function that changes loads. It derives the order's state, keeps the certificate current, and produces the
 * socket events and notifications. The caller holds the order's lock. Returns the changed rows.
 */
export async function changeLoads(
  transaction: Transaction,
  user: CurrentUser,
  order: OrderRow,
  loadChanges: LoadChange[],
): Promise<LoadRow[]> {
  const changedLoads: LoadRow[] = [];
  for (const { load: previous, changes } of loadChanges) {
    const current = await updateCompanyRecord(transaction.db, 'loads', previous, changes);
    publishStatusChange(transaction, order, previous, current);
    await notifyLoadChange(transaction, user, { order, previous, current });
    changedLoads.push(current);
  }
  await updateOrderState(
    transaction,
    user,
    order.id,
    loadChanges.map(({ load }) => load),
  );
  if (loadChanges.some(changesRejection)) await reconcileCertificate(transaction, user, order);
  return changedLoads;
}

/** Appends planned loads to the order and returns them. The caller holds the order's lock. */
export async function addLoads(
  transaction: Transaction,
  user: CurrentUser,
  order: OrderRow,
  plannedLoads: PlannedLoad[],
): Promise<LoadRow[]> {
  if (plannedLoads.length === 0) return [];
  const lastSeq = (await listLoadRows(transaction.db, order)).at(-1)?.seq ?? 0;
  const rows = plannedLoads.map(({ volume, scheduled_at }, index) => ({
    company_id: order.company_id,
    order_id: order.id,
    plant_id: order.plant_id,
    seq: lastSeq + index + 1,
    volume,
    scheduled_at,
    window_ends_at: addMinutes(scheduled_at, order.conflict_window_minutes),
  }));
  const loads = await transaction.db.insertInto('loads').values(rows).returningAll().execute();
  await updateOrderState(transaction, user, order.id, []);
  return loads;
}
