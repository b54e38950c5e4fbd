import { Decimal } from 'decimal.js';
import type { Load } from '../schemas/loads.ts';
import type { Order } from '../schemas/orders.ts';
import { sumVolumes } from './volume.ts';

type LoadVolume = Pick<Load, 'state' | 'volume'>;

/** The loads that are on their way or delivered. */
export function listDispatchedLoads<Item extends LoadVolume>(loads: Item[]): Item[] {
  return loads.filter(({ state }) => state === 'active' || state === 'delivered');
}

/** The part of `orderVolume` that no load covers, because loads were rejected or cancelled. */
export function getUncoveredVolume(orderVolume: string, loads: LoadVolume[]): Decimal {
  const coveredVolume = sumVolumes(loads.filter(({ state }) => state !== 'rejected' && state !== 'cancelled'));
  return Decimal.max(0, Decimal.sub(orderVolume, coveredVolume));
}

/** An order is short while this is above zero. A draft, a cancelled order and one finished early are never short. */
export function getMissingVolume(
  order: Pick<Order, 'state' | 'volume' | 'finished_early'>,
  loads: LoadVolume[],
): Decimal {
  if (order.state === 'draft' || order.state === 'cancelled' || order.finished_early) return new Decimal(0);
  return getUncoveredVolume(order.volume, loads);
}
