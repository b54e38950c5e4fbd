import type { Load } from '../schemas/loads.ts';
import { orderInputSchema, type Order, type OrderField, type OrderState } from '../schemas/orders.ts';
import type { PourChange } from '../schemas/pour-changes.ts';
import { isLoadUnstarted } from './order-state.ts';
import { getUncoveredVolume } from './order-volume.ts';

type OrderValues = Pick<Order, OrderField>;

export const CANCELLABLE_ORDER_STATES: OrderState[] = ['draft', 'confirmed'];

const FIXED_FIELDS_BY_STATE: Partial<Record<OrderState, OrderField[]>> = {
  in_progress: ['customer_id', 'site_id', 'mix_id'],
  completed: ['customer_id', 'site_id', 'mix_id', 'requested_at'],
};

export function isOrderFieldFixed(state: OrderState, field: OrderField): boolean {
  return FIXED_FIELDS_BY_STATE[state]?.includes(field) ?? false;
}

/** The fields to which `values` gives another value than `order` has. */
export function listChangedFields(order: OrderValues, values: Partial<OrderValues>): OrderField[] {
  return orderInputSchema
    .keyof()
    .options.filter((field) => values[field] !== undefined && values[field] !== order[field]);
}

/** The server refuses, and the app does not offer, a change for which this is false. */
export function isPourChangeAllowed(
  type: PourChange['type'],
  order: Pick<Order, 'state' | 'volume' | 'on_hold' | 'finished_early'>,
  loads: Pick<Load, 'state' | 'volume'>[],
): boolean {
  if (order.state === 'draft' || order.state === 'cancelled') return false;
  const hasRemainingLoads = loads.some((load) => isLoadUnstarted(load.state));
  const hasUncoveredVolume = getUncoveredVolume(order.volume, loads).greaterThan(0);
  switch (type) {
    case 'edit':
      return true;
    case 'move':
    case 'hold':
      return hasRemainingLoads && !order.on_hold;
    case 'resume':
      return order.on_hold;
    case 'finish_early':
      return order.state !== 'confirmed' && (hasRemainingLoads || (hasUncoveredVolume && !order.finished_early));
    case 'replace':
      return hasUncoveredVolume;
  }
}
