import type { Booking } from '@pourpace/shared/rules/conflicts';
import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { findAssignmentError, type AssignmentError } from '@pourpace/shared/rules/truck-choice';
import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import type { Truck } from '@pourpace/shared/schemas/trucks';
import { getRowHeight, LANE_HEIGHT, type BoardRow } from './board-layout';

/** One of the grid's two scrolling lists. Vertical positions are in points from the top of the grid. */
export interface GridSection {
  rows: BoardRow[];
  top: number;
  height: number;
  getScrollOffset(): number;
  scrollToOffset(offset: number): void;
}

export interface GridSections {
  unassigned: GridSection;
  trucks: GridSection;
}

export interface DropTarget {
  /** Null for the section of unassigned loads. */
  truck: Truck | null;
  /** Why the truck and its default driver cannot take the load. */
  error: AssignmentError | null;
  top: number;
  height: number;
}

export function listBookings(loads: BoardLoad[]): Booking[] {
  return loads.flatMap(({ id, state, truck_id, truck_plate, driver_id, driver_name, ...load }) =>
    !isLoadFinished(state) && truck_id && truck_plate && driver_id && driver_name
      ? { ...load, load_id: id, truck_id, truck_plate, driver_id, driver_name }
      : [],
  );
}

/** The current position of the lane that shows `load`. */
export function getLaneTop(load: BoardLoad, { unassigned, trucks }: GridSections): number {
  const section = load.truck_id ? trucks : unassigned;
  const lanes = section.rows.flatMap((row) => row.lanes);
  const laneIndex = lanes.findIndex((lane) => lane.some((block) => block.load.id === load.id));
  return section.top - section.getScrollOffset() + laneIndex * LANE_HEIGHT;
}

/** What is at position `y`. Null where a drop changes nothing: the load's own row, a deactivated truck, or no row. */
export function findDropTarget(
  load: BoardLoad,
  y: number,
  { unassigned, trucks }: GridSections,
  bookings: Booking[],
): DropTarget | null {
  if (y < trucks.top) {
    return load.truck_id ? { truck: null, error: null, top: unassigned.top, height: unassigned.height } : null;
  }
  let rowBottom = trucks.top - trucks.getScrollOffset();
  for (const row of trucks.rows) {
    const top = Math.max(rowBottom, trucks.top);
    rowBottom += getRowHeight(row);
    if (y >= rowBottom) continue;
    const { truck } = row;
    if (!truck?.active || truck.id === load.truck_id) return null;
    const error = findAssignmentError(load, truck, truck.default_driver_id, bookings);
    return { truck, error, top, height: rowBottom - top };
  }
  return null;
}
