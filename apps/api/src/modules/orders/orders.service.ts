import { planLoads } from '@pourpace/shared/rules/load-split';
import { findDefaultLoadSize } from '@pourpace/shared/rules/load-size';
import { isLoadUnstarted } from '@pourpace/shared/rules/order-state';
import type { Order, OrderChanges, OrderInput } from '@pourpace/shared/schemas/orders';
import type { ServerContext } from '../../context.ts';
import { updateCompanyRecord } from '../../db/company-records.ts';
import { allocateNumber } from '../../db/number-sequences.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createFieldError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getCompany } from '../company/company.queries.ts';
import { addLoads, changeLoads } from '../loads/load-changes.ts';
import { listLoadRows } from '../loads/loads.queries.ts';
import { listTrucks } from '../trucks/trucks.service.ts';
import { lockOrder } from './order-access.ts';
import { publishOrderUpdate } from './order-events.ts';
import {
  assertCurrentVersion,
  assertFutureTime,
  assertLoadCountWithinLimit,
  assertOrderState,
  assertValidReferences,
} from './order-validation.ts';
import { getOrder } from './orders.queries.ts';

export async function createOrder(context: ServerContext, user: CurrentUser, input: OrderInput): Promise<Order> {
  const company = await getCompany(context.db, user.company_id);
  const load_size = input.load_size ?? findDefaultLoadSize(await listTrucks(context, user));
  await assertValidReferences(context.db, company.id, input);
  assertFutureTime(input.requested_at, context.clock.getNow());
  assertLoadCountWithinLimit(input.volume, load_size);

  return runTransaction(context, async (transaction) => {
    const order = await transaction.db
      .insertInto('orders')
      .values({
        ...input,
        company_id: company.id,
        number: await allocateNumber(transaction, user, 'order'),
        load_size,
        conflict_window_minutes: input.conflict_window_minutes ?? company.conflict_window_minutes,
        created_by: user.id,
        created_at: transaction.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    publishOrderUpdate(transaction, order);
    return getOrder(transaction.db, user, order.id);
  });
}

export function updateOrder(
  context: ServerContext,
  user: CurrentUser,
  id: string,
  changes: OrderChanges,
): Promise<Order> {
  return runTransaction(context, async (transaction) => {
    const storedOrder = await lockOrder(transaction.db, user.company_id, id);
    assertCurrentVersion(storedOrder, changes.version);
    assertOrderState(storedOrder, ['draft']);

    const order = { ...storedOrder, ...changes, version: storedOrder.version + 1 };
    await assertValidReferences(transaction.db, user.company_id, order, storedOrder);
    if (order.requested_at !== storedOrder.requested_at) assertFutureTime(order.requested_at, transaction.now);
    assertLoadCountWithinLimit(order.volume, order.load_size);

    await updateCompanyRecord(transaction.db, 'orders', order, order);
    publishOrderUpdate(transaction, order);
    return getOrder(transaction.db, user, id);
  });
}

/** Splits a draft into planned loads, which makes it confirmed. */
export function confirmOrder(context: ServerContext, user: CurrentUser, id: string): Promise<Order> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction.db, user.company_id, id);
    assertOrderState(order, ['draft']);
    const { requested_at, load_size } = order;
    if (!requested_at) throw createFieldError('requested_at', 'value_required', 'required to confirm the order');
    if (!load_size) throw createFieldError('load_size', 'value_required', 'required to confirm the order');

    await addLoads(transaction, user, order, planLoads({ ...order, requested_at, load_size }));
    await updateCompanyRecord(transaction.db, 'orders', order, { version: order.version + 1 });
    return getOrder(transaction.db, user, id);
  });
}

export function cancelOrder(context: ServerContext, user: CurrentUser, id: string): Promise<Order> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction.db, user.company_id, id);
    assertOrderState(order, ['draft', 'confirmed']);

    const unstartedLoads = (await listLoadRows(transaction.db, order)).filter((load) => isLoadUnstarted(load.state));
    await changeLoads(
      transaction,
      user,
      order,
      unstartedLoads.map((load) => ({ load, changes: { state: 'cancelled' } })),
    );
    await updateCompanyRecord(transaction.db, 'orders', order, { state: 'cancelled', version: order.version + 1 });
    return getOrder(transaction.db, user, id);
  });
}
