import { countLoads, MAX_LOADS_PER_ORDER, type PourPlan } from '@pourpace/shared/rules/load-split';
import type { OrderInput, OrderState } from '@pourpace/shared/schemas/orders';
import { assertRecordActive, getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import { createFieldError, createInvalidStateError } from '../../http/api-error.ts';

const REFERENCES = [
  { field: 'customer_id', table: 'customers' },
  { field: 'site_id', table: 'sites' },
  { field: 'plant_id', table: 'plants' },
  { field: 'mix_id', table: 'mix_designs' },
] as const;

type OrderReferences = Pick<OrderInput, (typeof REFERENCES)[number]['field']>;

/** A reference that differs from `storedOrder` must be an active record of the company. */
export async function assertValidReferences(
  db: Database,
  company_id: string,
  order: OrderReferences,
  storedOrder?: OrderReferences,
): Promise<void> {
  for (const { field, table } of REFERENCES) {
    if (order[field] === storedOrder?.[field]) continue;
    assertRecordActive(await getCompanyRecord(db, table, { company_id, id: order[field] }), field);
  }
  const site = await getCompanyRecord(db, 'sites', { company_id, id: order.site_id });
  if (site.customer_id !== order.customer_id) {
    throw createFieldError(
      'site_id',
      'site_of_other_customer',
      `site ${site.id} does not belong to customer ${order.customer_id}`,
    );
  }
}

export function assertFutureTime(field: string, timestamp: string | null, now: string): void {
  if (timestamp !== null && timestamp <= now) {
    throw createFieldError(field, 'time_in_past', `${timestamp} is not in the future`);
  }
}

export function assertLoadCountWithinLimit(volume: string, loadSize: string | null): void {
  if (loadSize !== null && countLoads(volume, loadSize) > MAX_LOADS_PER_ORDER) {
    throw createFieldError(
      'load_size',
      'too_many_loads',
      `${loadSize} splits volume ${volume} into more than ${MAX_LOADS_PER_ORDER} loads`,
    );
  }
}

export function assertOrderState(order: OrderRow, expectedStates: OrderState[]): void {
  if (!expectedStates.includes(order.state)) {
    throw createInvalidStateError(
      'order_state_changed',
      `Order ${order.number} is ${order.state}; expected ${expectedStates.join(' or ')}`,
    );
  }
}

export async function assertValidEdit(
  { db, now }: Transaction,
  storedOrder: OrderRow,
  values: Partial<OrderInput>,
): Promise<void> {
  const order = { ...storedOrder, ...values };
  await assertValidReferences(db, order.company_id, order, storedOrder);
  if (order.requested_at !== storedOrder.requested_at) assertFutureTime('requested_at', order.requested_at, now);
  assertLoadCountWithinLimit(order.volume, order.load_size);
}

/** Refuses an order that lacks a field which only a draft may leave empty. */
export function getPourPlan({ volume, pour_rate, requested_at, load_size }: OrderRow): PourPlan {
  if (!requested_at) throw createFieldError('requested_at', 'value_required', 'required for a confirmed order');
  if (!load_size) throw createFieldError('load_size', 'value_required', 'required for a confirmed order');
  return { volume, pour_rate, requested_at, load_size };
}
