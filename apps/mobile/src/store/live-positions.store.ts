import { isPositionStale } from '@pourpace/shared/rules/staleness';
import { getMinutesBetween } from '@pourpace/shared/rules/time';
import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { PositionEvent } from '@pourpace/shared/schemas/positions';
import { createStore, type StoreApi } from 'zustand';

/** What changes between two fetches of the fleet. It is outside the query cache, so that an event renders one marker. */
export interface LivePositions {
  /** The latest `position` event of each load. */
  eventsByLoadId: Record<string, PositionEvent>;
  now: string;
}

export type Signal = 'live' | 'stale' | 'location_off' | 'no_position';

export function createLivePositionsStore(): StoreApi<LivePositions> {
  return createStore(() => ({ eventsByLoadId: {}, now: new Date().toISOString() }));
}

function pickNewerPosition(first: PositionEvent | undefined, second: PositionEvent): PositionEvent {
  return first && first.at >= second.at ? first : second;
}

export function storePositionEvent(store: StoreApi<LivePositions>, event: PositionEvent): void {
  store.setState(({ eventsByLoadId }) => ({
    eventsByLoadId: { ...eventsByLoadId, [event.load_id]: pickNewerPosition(eventsByLoadId[event.load_id], event) },
  }));
}

/** The newer of the load's fetched position and its latest event. */
export function selectPosition({ eventsByLoadId }: LivePositions, load: FleetLoad): PositionEvent | undefined {
  const event = eventsByLoadId[load.id];
  return load.position ? pickNewerPosition(event, load.position) : event;
}

export function selectSignal(state: LivePositions, load: FleetLoad): Signal {
  if (load.location_off) return 'location_off';
  const position = selectPosition(state, load);
  if (!position) return 'no_position';
  return isPositionStale(position.at, state.now) ? 'stale' : 'live';
}

/** The whole minutes since the load's position, or 0 without one. */
export function selectPositionAgeMinutes(state: LivePositions, load: FleetLoad): number {
  const position = selectPosition(state, load);
  return position ? Math.max(0, Math.floor(getMinutesBetween(position.at, state.now))) : 0;
}
