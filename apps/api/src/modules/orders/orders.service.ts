import { findDefaultLoadSize } from '@pourpace/shared/rules/load-size';
import { planLoads } from '@pourpace/shared/rules/load-split';
import { CANCELLABLE_ORDER_STATES } from '@pourpace/shared/rules/order-changes';
import { listRemainingLoads } from '@pourpace/shared/rules/reschedule';
import type { NewOrder, Order, OrderChanges, OrderField, OrderVersion } from '@pourpace/shared/schemas/orders';
import type { Insertable } from 'kysely';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Tables } from '../../db/database.ts';
import { allocateNumber } from '../../db/number-sequences.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getCompany } from '../company/company.queries.ts';
import { addLoads, changeLoads } from '../loads/load-changes.ts';
import { listLoadRows } from '../loads/loads.queries.ts';
import { listTrucks } from '../trucks/trucks.service.ts';
import { publishOrderUpdate } from './order-events.ts';
import { notifyOrderCancelled } from './order-notifications.ts';
import {
  assertFutureTime,
  assertLoadCountWithinLimit,
  assertOrderState,
  assertValidEdit,
  assertValidReferences,
  getPourPlan,
} from './order-validation.ts';
import { lockOrderAtVersion, storeNextVersion } from './order-versions.ts';
import { findOrder, getOrder } from './orders.queries.ts';
import { rescheduleOrder } from './rescheduling.service.ts';

type DraftValues = Pick<Insertable<Tables['orders']>, OrderField | 'id'>;

function insertDraft(context: ServerContext, user: CurrentUser, values: DraftValues): Promise<Order> {
  return runTransaction(context, async (transaction) => {
    const number = await allocateNumber(transaction, user, 'order');
    const order = await transaction.db
      .insertInto('orders')
      .values({ ...values, company_id: user.company_id, number, created_by: user.id, created_at: transaction.now })
      .returningAll()
      .executeTakeFirstOrThrow();
    publishOrderUpdate(transaction, order);
    return getOrder(transaction.db, user, order.id);
  });
}

/** Repeating an `id` returns that order as it is now, so a retry after a lost response creates no second order. */
export async function createOrder(context: ServerContext, user: CurrentUser, input: NewOrder): Promise<Order> {
  const existingOrder = input.id && (await findOrder(context.db, user, input.id));
  if (existingOrder) return existingOrder;

  const company = await getCompany(context.db, user.company_id);
  const load_size = input.load_size ?? findDefaultLoadSize(await listTrucks(context, user));
  const conflict_window_minutes = input.conflict_window_minutes ?? company.conflict_window_minutes;
  await assertValidReferences(context.db, company.id, input);
  assertFutureTime('requested_at', input.requested_at, context.clock.getNow());
  assertLoadCountWithinLimit(input.volume, load_size);
  try {
    return await insertDraft(context, user, { ...input, load_size, conflict_window_minutes });
  } catch (error) {
    // A retry can overlap the request that it repeats.
    const concurrentOrder = input.id && (await findOrder(context.db, user, input.id));
    if (concurrentOrder) return concurrentOrder;
    throw error;
  }
}

/** Copies an order into a draft without a requested time. A deactivated reference is refused only on confirming. */
export async function repeatOrder(context: ServerContext, user: CurrentUser, id: string): Promise<Order> {
  const order = await getCompanyRecord(context.db, 'orders', { company_id: user.company_id, id });
  return insertDraft(context, user, {
    customer_id: order.customer_id,
    site_id: order.site_id,
    plant_id: order.plant_id,
    mix_id: order.mix_id,
    volume: order.volume,
    pour_rate: order.pour_rate,
    load_size: order.load_size,
    conflict_window_minutes: order.conflict_window_minutes,
    purchase_order: order.purchase_order,
    notes: order.notes,
  });
}

export function updateOrder(
  context: ServerContext,
  user: CurrentUser,
  id: string,
  { version, ...values }: OrderChanges,
): Promise<Order> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrderAtVersion(transaction.db, user.company_id, id, version);
    if (order.state === 'draft') {
      await assertValidEdit(transaction, order, values);
      await storeNextVersion(transaction, order, values);
    } else {
      await rescheduleOrder(transaction, user, order, { type: 'edit', values });
    }
    return getOrder(transaction.db, user, id);
  });
}

/** Splits a draft into planned loads, which makes it confirmed. */
export async function confirmOrder(
  context: ServerContext,
  user: CurrentUser,
  id: string,
  { version }: OrderVersion,
): Promise<Order> {
  const defaultLoadSize = findDefaultLoadSize(await listTrucks(context, user));
  return runTransaction(context, async (transaction) => {
    const draft = await lockOrderAtVersion(transaction.db, user.company_id, id, version);
    assertOrderState(draft, ['draft']);
    await assertValidReferences(transaction.db, user.company_id, draft);
    const plan = getPourPlan({ ...draft, load_size: draft.load_size ?? defaultLoadSize });
    assertLoadCountWithinLimit(plan.volume, plan.load_size);

    const order = await storeNextVersion(transaction, draft, { load_size: plan.load_size });
    await addLoads(transaction, user, order, planLoads(plan));
    return getOrder(transaction.db, user, id);
  });
}

export function cancelOrder(
  context: ServerContext,
  user: CurrentUser,
  id: string,
  { version }: OrderVersion,
): Promise<Order> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrderAtVersion(transaction.db, user.company_id, id, version);
    assertOrderState(order, CANCELLABLE_ORDER_STATES);

    if (order.state === 'confirmed') {
      const loads = listRemainingLoads(await listLoadRows(transaction.db, order));
      const cancellations = loads.map((load) => ({ load, changes: { state: 'cancelled' as const } }));
      await changeLoads(transaction, user, order, cancellations);
      await notifyOrderCancelled(transaction, order);
    }
    await storeNextVersion(transaction, order, { state: 'cancelled' });
    return getOrder(transaction.db, user, id);
  });
}
