import { Decimal } from 'decimal.js';
import type { Truck } from '../schemas/trucks.ts';

/** The most common capacity among the active trucks. A tie goes to the smaller one, which more trucks can carry. */
export function findDefaultLoadSize(trucks: Pick<Truck, 'capacity' | 'active'>[]): string | null {
  const capacities = trucks.filter((truck) => truck.active).map((truck) => truck.capacity);
  const candidates = [...new Set(capacities)].map((capacity) => ({
    capacity,
    truckCount: capacities.filter((other) => other === capacity).length,
  }));
  candidates.sort((a, b) => b.truckCount - a.truckCount || new Decimal(a.capacity).comparedTo(b.capacity));
  return candidates[0]?.capacity ?? null;
}
