import { isLoadUnstarted } from '@pourpace/shared/rules/order-state';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { Load, LoadAssignment } from '@pourpace/shared/schemas/loads';
import { Decimal } from 'decimal.js';
import type { ServerContext } from '../../context.ts';
import { assertRecordActive, getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import { allocateNumber } from '../../db/number-sequences.ts';
import type { LoadRow } from '../../db/tables/orders.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { ApiError, createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { changeLoads, UNASSIGNED_LOAD } from '../loads/load-changes.ts';
import { createConflictError, findStoredConflict, lockTrucksAndDrivers } from '../loads/load-conflicts.ts';
import { getLoad, lockLoad, type LockedLoad } from '../loads/loads.queries.ts';
import { assertActiveDriver } from '../users/drivers.ts';

function assertLoadUnstarted(load: LoadRow): void {
  if (!isLoadUnstarted(load.state)) {
    throw createInvalidStateError(
      'load_state_changed',
      `Load ${load.id} is ${load.state}; expected planned or assigned`,
    );
  }
}

async function assertTruckCanCarry(db: Database, truckId: string, { company_id, volume }: LoadRow): Promise<void> {
  const truck = await getCompanyRecord(db, 'trucks', { company_id, id: truckId });
  assertRecordActive(truck, 'truck_id');
  if (new Decimal(volume).greaterThan(truck.capacity)) {
    const details = { truck_plate: truck.plate, capacity: truck.capacity, volume };
    throw new ApiError(
      'capacity_exceeded',
      `volume ${volume} exceeds capacity ${truck.capacity} of truck ${truck.plate}`,
      details,
    );
  }
}

/** The caller holds the locks of the order, the truck and the driver. */
async function applyAssignment(
  transaction: Transaction,
  user: CurrentUser,
  { order, load }: LockedLoad,
  assignment: LoadAssignment,
): Promise<void> {
  const { db, now } = transaction;
  const { truck_id, driver_id, scheduled_at = load.scheduled_at } = assignment;
  await assertTruckCanCarry(db, truck_id, load);
  await assertActiveDriver(db, user.company_id, driver_id, 'driver_id');
  assertLoadUnstarted(load);

  const window = {
    truck_id,
    driver_id,
    scheduled_at,
    window_ends_at: addMinutes(scheduled_at, order.conflict_window_minutes),
  };
  const conflict = await findStoredConflict(db, user.company_id, { ...window, load_id: load.id });
  if (conflict) throw createConflictError(conflict);

  await db
    .insertInto('load_assignments')
    .values({ company_id: user.company_id, load_id: load.id, driver_id, truck_id, assigned_at: now })
    .onConflict((duplicate) => duplicate.columns(['load_id', 'driver_id']).doUpdateSet({ truck_id, assigned_at: now }))
    .execute();
  const ticket_no = load.ticket_no ?? (await allocateNumber(transaction, user, 'ticket'));
  await changeLoads(transaction, user, order, [{ load, changes: { ...window, ticket_no, state: 'assigned' } }]);
}

export function assignLoad(
  context: ServerContext,
  user: CurrentUser,
  loadId: string,
  assignment: LoadAssignment,
): Promise<Load> {
  return runTransaction(context, async (transaction) => {
    const lockedLoad = await lockLoad(transaction.db, user.company_id, loadId);
    await lockTrucksAndDrivers(transaction.db, user.company_id, [assignment]);
    await applyAssignment(transaction, user, lockedLoad, assignment);
    return getLoad(transaction.db, user, loadId);
  });
}

export function unassignLoad(context: ServerContext, user: CurrentUser, loadId: string): Promise<Load> {
  return runTransaction(context, async (transaction) => {
    const { order, load } = await lockLoad(transaction.db, user.company_id, loadId);
    assertLoadUnstarted(load);
    await changeLoads(transaction, user, order, [{ load, changes: UNASSIGNED_LOAD }]);
    return getLoad(transaction.db, user, loadId);
  });
}
