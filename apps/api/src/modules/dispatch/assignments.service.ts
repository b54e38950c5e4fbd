import type { LoadWindow } from '@pourpace/shared/rules/conflicts';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { AssignmentItem } from '@pourpace/shared/schemas/dispatch';
import type { Load, LoadAssignment, LoadState } from '@pourpace/shared/schemas/loads';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { allocateNumber } from '../../db/number-sequences.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { changeLoads, UNASSIGNED_LOAD, type LoadChange } from '../loads/load-changes.ts';
import { lockTrucksAndDrivers } from '../loads/load-conflicts.ts';
import { getLoad, listLoads, lockLoad, type LockedLoad } from '../loads/loads.queries.ts';
import { assertActiveDriver } from '../users/drivers.ts';
import { assertLoadState, assertTruckCanCarry, assertWindowsFree } from './assignment-validation.ts';

const UNSTARTED_STATES: LoadState[] = ['planned', 'assigned'];

type AssignmentRequest = LoadAssignment & { load_id: string };

interface LockedAssignment extends LockedLoad {
  window: LoadWindow;
}

/** Locks the orders, trucks and drivers of `requests`, and reads each load as it is under those locks. */
async function lockAssignments(
  db: Database,
  companyId: string,
  requests: AssignmentRequest[],
): Promise<LockedAssignment[]> {
  const loadIds = requests.map((request) => request.load_id);
  const requestedLoads = db.selectFrom('loads').where('company_id', '=', companyId).where('id', 'in', loadIds);
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('id', 'in', requestedLoads.select('order_id'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await lockTrucksAndDrivers(db, companyId, requests);
  const loads = await requestedLoads.selectAll().execute();

  return requests.map((request) => {
    const load = loads.find(({ id }) => id === request.load_id);
    const order = orders.find(({ id }) => id === load?.order_id);
    if (!load || !order) throw createNotFoundError('loads', request.load_id);
    const scheduled_at = request.scheduled_at ?? load.scheduled_at;
    const window_ends_at = addMinutes(scheduled_at, order.conflict_window_minutes);
    return { order, load, window: { ...request, scheduled_at, window_ends_at } };
  });
}

async function recordAssignmentHistory(
  { db, now }: Transaction,
  company_id: string,
  windows: LoadWindow[],
): Promise<void> {
  await db
    .insertInto('load_assignments')
    .values(
      windows.map(({ load_id, driver_id, truck_id }) => ({
        company_id,
        load_id,
        driver_id,
        truck_id,
        assigned_at: now,
      })),
    )
    .onConflict((duplicate) =>
      duplicate
        .columns(['load_id', 'driver_id'])
        .doUpdateSet((eb) => ({ truck_id: eb.ref('excluded.truck_id'), assigned_at: now })),
    )
    .execute();
}

async function storeAssignments(
  transaction: Transaction,
  user: CurrentUser,
  assignments: LockedAssignment[],
): Promise<void> {
  const loadChanges: LoadChange[] = [];
  for (const { load, window } of assignments) {
    const { truck_id, driver_id, scheduled_at, window_ends_at } = window;
    const ticket_no = load.ticket_no ?? (await allocateNumber(transaction, user, 'ticket'));
    loadChanges.push({
      load,
      changes: { state: 'assigned', ticket_no, truck_id, driver_id, scheduled_at, window_ends_at },
    });
  }
  for (const order of new Set(assignments.map((assignment) => assignment.order))) {
    const orderChanges = loadChanges.filter(({ load }) => load.order_id === order.id);
    await changeLoads(transaction, user, order, orderChanges);
  }
}

async function applyAssignments(
  transaction: Transaction,
  user: CurrentUser,
  requests: AssignmentRequest[],
  expectedStates: LoadState[],
): Promise<void> {
  const { db } = transaction;
  const assignments = await lockAssignments(db, user.company_id, requests);
  const windows = assignments.map((assignment) => assignment.window);
  for (const { load, window } of assignments) {
    await assertTruckCanCarry(db, window.truck_id, load);
    await assertActiveDriver(db, user.company_id, window.driver_id, 'driver_id');
    assertLoadState(load, expectedStates);
  }
  await assertWindowsFree(db, user.company_id, windows);
  await recordAssignmentHistory(transaction, user.company_id, windows);
  await storeAssignments(transaction, user, assignments);
}

export function assignLoad(
  context: ServerContext,
  user: CurrentUser,
  loadId: string,
  assignment: LoadAssignment,
): Promise<Load> {
  return runTransaction(context, async (transaction) => {
    await applyAssignments(transaction, user, [{ ...assignment, load_id: loadId }], UNSTARTED_STATES);
    return getLoad(transaction.db, user, loadId);
  });
}

/** Assigns all of `items` or none. Each load must still be planned, so an outdated list overwrites no assignment. */
export function assignPlannedLoads(
  context: ServerContext,
  user: CurrentUser,
  items: AssignmentItem[],
): Promise<Load[]> {
  const loadIds = items.map((item) => item.load_id);
  return runTransaction(context, async (transaction) => {
    await applyAssignments(transaction, user, items, ['planned']);
    return listLoads(transaction.db, user, (eb) => eb('loads.id', 'in', loadIds));
  });
}

export function unassignLoad(context: ServerContext, user: CurrentUser, loadId: string): Promise<Load> {
  return runTransaction(context, async (transaction) => {
    const { order, load } = await lockLoad(transaction.db, user.company_id, loadId);
    assertLoadState(load, UNSTARTED_STATES);
    await changeLoads(transaction, user, order, [{ load, changes: UNASSIGNED_LOAD }]);
    return getLoad(transaction.db, user, loadId);
  });
}
