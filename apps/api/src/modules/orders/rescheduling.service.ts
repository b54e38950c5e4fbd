import { compareLoads, markUnassignedLoads } from '@pourpace/shared/rules/load-effects';
import { getLoadingDueTime } from '@pourpace/shared/rules/loading-time';
import { getEarliestArrival, reschedulePour } from '@pourpace/shared/rules/reschedule';
import { getMinutesBetween } from '@pourpace/shared/rules/time';
import type { LoadEffects, PourChange, PourChangeQuery, PourChangeResult } from '@pourpace/shared/schemas/pour-changes';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { addLoads, changeLoads, UNASSIGNED_LOAD, type LoadChange } from '../loads/load-changes.ts';
import { listBookings, lockTrucksAndDrivers } from '../loads/load-conflicts.ts';
import { listLoadRows } from '../loads/loads.queries.ts';
import { notifyPourChange } from './order-notifications.ts';
import { getPourPlan } from './order-validation.ts';
import { lockOrderAtVersion, storeNextVersion } from './order-versions.ts';
import { getOrder } from './orders.queries.ts';
import { assertValidPourChange } from './pour-change-validation.ts';

async function findEarliestArrival({ db, now }: Transaction, order: OrderRow): Promise<string> {
  const { company_id, plant_id, site_id } = order;
  const plant = await getCompanyRecord(db, 'plants', { company_id, id: plant_id });
  const site = await getCompanyRecord(db, 'sites', { company_id, id: site_id });
  return getEarliestArrival(now, getMinutesBetween(getLoadingDueTime(now, plant, site), now));
}

/** Locks the trucks and drivers of the changed loads, then marks the loads that cannot keep them. */
async function checkAssignments(
  db: Database,
  companyId: string,
  loads: LoadRow[],
  effects: LoadEffects,
): Promise<LoadEffects> {
  const windowBounds = effects.changed_loads
    .flatMap(({ previous, planned }) => [previous, planned])
    .flatMap((plan) => [plan.scheduled_at, plan.window_ends_at])
    .sort();
  const [start, end] = [windowBounds.at(0), windowBounds.at(-1)];
  if (!start || !end) return effects;

  const pairs = loads.flatMap(({ state, truck_id, driver_id }) =>
    state === 'assigned' && truck_id && driver_id ? { truck_id, driver_id } : [],
  );
  await lockTrucksAndDrivers(db, companyId, pairs);
  const trucks = await db.selectFrom('trucks').selectAll().where('company_id', '=', companyId).execute();
  return markUnassignedLoads(effects, await listBookings(db, companyId, start, end), trucks);
}

function listLoadChanges(loads: LoadRow[], { changed_loads, cancelled_loads }: LoadEffects): LoadChange[] {
  return loads.flatMap((load): LoadChange[] => {
    if (cancelled_loads.some(({ id }) => id === load.id)) return [{ load, changes: { state: 'cancelled' } }];
    const changedLoad = changed_loads.find(({ id }) => id === load.id);
    if (!changedLoad) return [];
    return [{ load, changes: { ...changedLoad.planned, ...(changedLoad.unassignment && UNASSIGNED_LOAD) } }];
  });
}

/**
 * The one function that changes an order that has loads. It never changes a started load, and with `dry_run` it
 * changes nothing. The caller holds the order's lock.
 */
export async function rescheduleOrder(
  transaction: Transaction,
  user: CurrentUser,
  storedOrder: OrderRow,
  change: PourChange,
  { dry_run }: PourChangeQuery = { dry_run: false },
): Promise<LoadEffects> {
  const loads = await listLoadRows(transaction.db, storedOrder);
  await assertValidPourChange(transaction, storedOrder, loads, change);

  const editedOrder = change.type === 'edit' ? { ...storedOrder, ...change.values } : storedOrder;
  const earliestArrival = await findEarliestArrival(transaction, editedOrder);
  const schedule = reschedulePour({ plan: getPourPlan(storedOrder), loads, earliestArrival }, change);
  const uncheckedEffects = compareLoads(loads, schedule.remainingLoads, {
    conflictWindowMinutes: editedOrder.conflict_window_minutes,
    plantId: editedOrder.plant_id === storedOrder.plant_id ? undefined : editedOrder.plant_id,
  });
  const effects = await checkAssignments(transaction.db, user.company_id, loads, uncheckedEffects);
  if (dry_run) return effects;

  const order = await storeNextVersion(transaction, storedOrder, schedule.orderValues);
  await changeLoads(transaction, user, order, listLoadChanges(loads, effects));
  await addLoads(transaction, user, order, effects.added_loads);
  await notifyPourChange(transaction, user, { type: change.type, previous: storedOrder, current: order });
  return effects;
}

export function changePour(
  context: ServerContext,
  user: CurrentUser,
  id: string,
  change: PourChange,
  query: PourChangeQuery,
): Promise<PourChangeResult> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrderAtVersion(transaction.db, user.company_id, id, change.version);
    const effects = await rescheduleOrder(transaction, user, order, change, query);
    return { ...effects, order: await getOrder(transaction.db, user, id) };
  });
}
