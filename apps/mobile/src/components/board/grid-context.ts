import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import { createContext, useContext, type RefObject } from 'react';
import type { Animated } from 'react-native';
import type { Block } from './board-layout';

/** `translationY` is the distance that the finger has moved down since the drag started. */
export interface DragController {
  startDrag(block: Block): void;
  moveDrag(translationY: number): void;
  dropLoad(): void;
  endDrag(): void;
}

/** Every member keeps its identity, so that the context never re-renders a row. */
export interface GridContextValue {
  scrollX: Animated.Value;
  /** Null on a read-only board. */
  dragRef: RefObject<DragController | null> | null;
  openLoad(load: BoardLoad): void;
}

export const GridContext = createContext<GridContextValue | null>(null);

export function useGridContext(): GridContextValue {
  const value = useContext(GridContext);
  if (!value) throw new Error('useGridContext requires a GridContext provider');
  return value;
}
