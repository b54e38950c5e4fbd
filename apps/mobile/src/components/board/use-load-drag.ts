import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { clamp } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { LANE_HEIGHT, sumRowHeights, type Block } from './board-layout';
import {
  findDropTarget,
  getLaneTop,
  listBookings,
  type DropTarget,
  type GridSection,
  type GridSections,
} from './drop-target';
import type { DragController } from './grid-context';

/** The truck list scrolls while the centre of the dragged block is this close to its top or bottom edge. */
const SCROLL_EDGE_HEIGHT = 16;
const SCROLL_STEP = 12;
const SCROLL_INTERVAL_MS = 32;

interface Drag {
  block: Block;
  /** The position of the block's centre when the drag started. */
  startY: number;
  startScrollOffset: number;
  translationY: number;
}

export interface LoadDragOptions {
  ref: Ref<DragController>;
  sections: GridSections;
  /** The loads of every plant, which conflicts are checked against. */
  loads: BoardLoad[];
  /** It must be a stable function, such as a state setter. */
  onDraggingChange(isDragging: boolean): void;
  onDrop(load: BoardLoad, target: DropTarget): void;
}

interface DragPreview {
  block: Block;
  centerY: number;
  target: DropTarget | null;
}

function getCenterY({ startY, translationY }: Drag, { unassigned, trucks }: GridSections): number {
  return clamp(startY + translationY, unassigned.top, trucks.top + trucks.height - 1);
}

function getScrollStep(centerY: number, { top, height }: GridSection): number {
  if (centerY > top + height - SCROLL_EDGE_HEIGHT) return SCROLL_STEP;
  return centerY >= top && centerY < top + SCROLL_EDGE_HEIGHT ? -SCROLL_STEP : 0;
}

function scrollAtEdge(drag: Drag, sections: GridSections): void {
  const { trucks } = sections;
  const step = getScrollStep(getCenterY(drag, sections), trucks);
  const offset = clamp(trucks.getScrollOffset() + step, 0, Math.max(0, sumRowHeights(trucks.rows) - trucks.height));
  // Further than one list height, the list would unmount the row that holds the gesture.
  const keepsSourceRow = !drag.block.load.truck_id || Math.abs(offset - drag.startScrollOffset) < trucks.height;
  if (step !== 0 && keepsSourceRow) trucks.scrollToOffset(offset);
}

/** Implements the `DragController` in `ref`. Returns what to draw, or null while nothing is dragged. */
export function useLoadDrag({ ref, sections, loads, onDraggingChange, onDrop }: LoadDragOptions): DragPreview | null {
  // A store, because a drop can follow the last move before React has rendered that move.
  const [store] = useState(() => createStore<{ drag: Drag | null }>(() => ({ drag: null })));
  const { drag } = useStore(store);
  const bookings = useMemo(() => listBookings(loads), [loads]);
  const isDragging = drag !== null;

  const getPreview = (currentDrag: Drag): DragPreview => {
    const { block } = currentDrag;
    const centerY = getCenterY(currentDrag, sections);
    return { block, centerY, target: findDropTarget(block.load, centerY, sections, bookings) };
  };

  useImperativeHandle(ref, () => ({
    startDrag(block) {
      const startY = getLaneTop(block.load, sections) + LANE_HEIGHT / 2;
      store.setState({
        drag: { block, startY, startScrollOffset: sections.trucks.getScrollOffset(), translationY: 0 },
      });
    },
    moveDrag: (translationY) => store.setState((state) => ({ drag: state.drag && { ...state.drag, translationY } })),
    dropLoad() {
      const finalDrag = store.getState().drag;
      const target = finalDrag && getPreview(finalDrag).target;
      if (target) onDrop(finalDrag.block.load, target);
    },
    endDrag: () => store.setState({ drag: null }),
  }));

  const continueScrolling = useEffectEvent(() => {
    if (drag) scrollAtEdge(drag, sections);
    // Scrolling moves another row under a finger that has not moved, so the preview is computed again.
    store.setState({});
  });
  useEffect(() => {
    onDraggingChange(isDragging);
    if (!isDragging) return;
    const timer = setInterval(() => continueScrolling(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging, onDraggingChange]);

  return drag && getPreview(drag);
}
