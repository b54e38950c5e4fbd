import { Decimal } from 'decimal.js';
import type { Load } from '../schemas/loads.ts';
import type { Order } from '../schemas/orders.ts';
import { sumVolumes } from './volume.ts';

type LoadVolume = Pick<Load, 'state' | 'volume'>;

/**
 * The part of the order's volume that no load covers, because loads were rejected or cancelled. An order is short
 * while this is above zero. A draft, a cancelled order and an order that was finished early are never short.
 */
export function getMissingVolume(
  order: Pick<Order, 'state' | 'volume' | 'finished_early'>,
  loads: LoadVolume[],
): Decimal {
  if (order.state === 'draft' || order.state === 'cancelled' || order.finished_early) return new Decimal(0);
  const coveredVolume = sumVolumes(loads.filter(({ state }) => state !== 'rejected' && state !== 'cancelled'));
  return Decimal.max(0, Decimal.sub(order.volume, coveredVolume));
}
