import { isOrderFieldFixed, isPourChangeAllowed, listChangedFields } from '@pourpace/shared/rules/order-changes';
import { listDispatchedLoads } from '@pourpace/shared/rules/order-volume';
import { listRemainingLoads } from '@pourpace/shared/rules/reschedule';
import { addMinutes } from '@pourpace/shared/rules/time';
import { sumVolumes } from '@pourpace/shared/rules/volume';
import type { OrderInput, OrderState } from '@pourpace/shared/schemas/orders';
import type { PourChange } from '@pourpace/shared/schemas/pour-changes';
import type { Database } from '../../db/database.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import { ApiError, createFieldError, createInvalidStateError } from '../../http/api-error.ts';
import { assertFutureTime, assertValidEdit, getPourPlan } from './order-validation.ts';

async function hasOrderRow(
  db: Database,
  table: 'samples' | 'messages',
  companyId: string,
  orderId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom(table)
    .select('id')
    .where('company_id', '=', companyId)
    .where('order_id', '=', orderId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** A sample proves that a load has started, even while its driver is offline and the order is still confirmed. */
async function getEffectiveState(db: Database, { company_id, id, state }: OrderRow): Promise<OrderState> {
  return state === 'confirmed' && (await hasOrderRow(db, 'samples', company_id, id)) ? 'in_progress' : state;
}

async function assertFixedFieldsUnchanged(db: Database, order: OrderRow, values: Partial<OrderInput>): Promise<void> {
  const state = await getEffectiveState(db, order);
  const field = listChangedFields(order, values).find((name) => isOrderFieldFixed(state, name));
  if (!field) return;
  const message = `cannot change, because a load of order ${order.number} has started`;
  throw new ApiError('invalid_state', `${field}: ${message}`, {
    reason: 'order_started',
    fields: [{ field, message }],
  });
}

/** A new customer could otherwise read the previous customer's thread. */
async function assertThreadEmpty(db: Database, { company_id, id, number }: OrderRow): Promise<void> {
  if (await hasOrderRow(db, 'messages', company_id, id)) {
    throw createFieldError('customer_id', 'order_has_messages', `cannot change, because order ${number} has messages`);
  }
}

function assertVolumeCoversDispatchedLoads(volume: string, loads: LoadRow[]): void {
  const dispatchedVolume = sumVolumes(listDispatchedLoads(loads));
  if (dispatchedVolume.greaterThan(volume)) {
    throw createFieldError(
      'volume',
      'volume_below_dispatched',
      `${volume} is below the ${dispatchedVolume.toFixed(2)} of the active and delivered loads`,
    );
  }
}

/** Loads that are already overdue may move later by any amount, even if they are then still overdue. */
function assertValidMove(minutes: number, loads: LoadRow[], now: string): void {
  if (minutes === 0) throw createFieldError('minutes', 'value_required', 'expected a value other than 0');
  const movesIntoPast = listRemainingLoads(loads).some((load) => addMinutes(load.scheduled_at, minutes) <= now);
  if (minutes < 0 && movesIntoPast) {
    throw createFieldError('minutes', 'move_into_past', `${minutes} moves the next load to before ${now}`);
  }
}

export async function assertValidPourChange(
  transaction: Transaction,
  order: OrderRow,
  loads: LoadRow[],
  change: PourChange,
): Promise<void> {
  if (!isPourChangeAllowed(change.type, order, loads)) {
    throw createInvalidStateError(
      'order_state_changed',
      `type ${change.type} does not apply to the loads of order ${order.number} (${order.state}, on_hold ${order.on_hold})`,
    );
  }
  if (change.type === 'move') assertValidMove(change.minutes, loads, transaction.now);
  if (change.type === 'resume') assertFutureTime('next_arrival_at', change.next_arrival_at, transaction.now);
  if (change.type === 'edit') {
    const editedOrder = { ...order, ...change.values };
    const { volume } = getPourPlan(editedOrder);
    await assertFixedFieldsUnchanged(transaction.db, order, change.values);
    if (volume !== order.volume) assertVolumeCoversDispatchedLoads(volume, loads);
    await assertValidEdit(transaction, order, change.values);
    if (editedOrder.customer_id !== order.customer_id) await assertThreadEmpty(transaction.db, order);
  }
}
