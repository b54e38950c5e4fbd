import type { LoadState } from '../schemas/loads.ts';
import type { OrderState } from '../schemas/orders.ts';

export function isLoadUnstarted(state: LoadState): boolean {
  return state === 'planned' || state === 'assigned';
}

export function isLoadFinished(state: LoadState): boolean {
  return state === 'delivered' || state === 'rejected' || state === 'cancelled';
}

export function hasTripStarted(state: LoadState): boolean {
  return state === 'active' || state === 'delivered' || state === 'rejected';
}

/** The state that an order's loads imply. A cancelled order changes only if a trip turns out to have happened. */
export function deriveOrderState(currentState: OrderState, loadStates: LoadState[]): OrderState {
  if (loadStates.some(hasTripStarted)) {
    return loadStates.every(isLoadFinished) ? 'completed' : 'in_progress';
  }
  if (loadStates.some(isLoadUnstarted)) return 'confirmed';
  if (currentState === 'draft') return 'draft';
  // Every load is cancelled.
  return currentState === 'in_progress' || currentState === 'completed' ? 'completed' : 'cancelled';
}
