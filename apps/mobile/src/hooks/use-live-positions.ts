import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { PositionEvent } from '@pourpace/shared/schemas/positions';
import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  selectPosition,
  selectPositionAgeMinutes,
  selectSignal,
  type LivePositions,
  type Signal,
} from '../store/live-positions.store';

export const LivePositionsContext = createContext<StoreApi<LivePositions> | null>(null);

export interface LiveTruck {
  position: PositionEvent | undefined;
  signal: Signal;
  ageMinutes: number;
}

export function useLivePositionsStore(): StoreApi<LivePositions> {
  const store = useContext(LivePositionsContext);
  if (!store) throw new Error('useLivePositionsStore requires a LivePositionsProvider');
  return store;
}

/** The component renders again only when a field or an element of the selected value changes. */
export function useLivePositions<Value>(selectValue: (state: LivePositions) => Value): Value {
  return useStore(useLivePositionsStore(), useShallow(selectValue));
}

export function useLiveTruck(load: FleetLoad): LiveTruck {
  return useLivePositions((state) => ({
    position: selectPosition(state, load),
    signal: selectSignal(state, load),
    ageMinutes: selectPositionAgeMinutes(state, load),
  }));
}
