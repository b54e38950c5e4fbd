import { countLoads, MAX_LOADS_PER_ORDER } from '@pourpace/shared/rules/load-split';
import type { OrderInput, OrderState } from '@pourpace/shared/schemas/orders';
import { assertRecordActive, getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import { ApiError, createFieldError, createInvalidStateError } from '../../http/api-error.ts';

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

export function assertFutureTime(requestedAt: string | null, now: string): void {
  if (requestedAt !== null && requestedAt <= now) {
    throw createFieldError('requested_at', 'time_in_past', `${requestedAt} is not in the future`);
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

/** A request without `version` skips the check. */
export function assertCurrentVersion(order: OrderRow, version: number | undefined): void {
  if (version !== undefined && version !== order.version) {
    throw new ApiError(
      'version_conflict',
      `version is ${version}, but order ${order.number} is at version ${order.version}`,
    );
  }
}
