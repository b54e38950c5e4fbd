import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { addMinutes, getDayEnd, getDayStart, getMinutesBetween } from '@pourpace/shared/rules/time';
import type { Board, BoardLoad } from '@pourpace/shared/schemas/dispatch';
import type { Truck } from '@pourpace/shared/schemas/trucks';
import { sizes, spacing } from '../../theme/theme';

export const HOUR_WIDTH = 78;
export const LABEL_WIDTH = 88;
export const AXIS_HEIGHT = 28;
export const BLOCK_MARGIN = spacing.xs;
export const LANE_HEIGHT = sizes.touchTarget + 2 * BLOCK_MARGIN;
/** Lanes have a fixed height, which holds two lines of text up to this scale. */
export const MAX_BOARD_FONT_SCALE = 1.3;
/** Keeps a load with a short window readable and easy to tap. */
const MIN_BLOCK_WIDTH = HOUR_WIDTH;

/** Horizontal positions are in points from the left edge of the grid, which includes the label column. */
export interface Block {
  load: BoardLoad;
  /** The position of the loading time. */
  leadLeft: number;
  left: number;
  right: number;
  /** The load belongs to a plant other than the selected one; it is shown because it occupies the truck. */
  isOtherPlant: boolean;
}

export interface BoardRow {
  id: string;
  /** Null in a row of unassigned loads. */
  truck: Truck | null;
  /** Blocks that would cover each other are in separate lanes. There is at least one lane. */
  lanes: Block[][];
}

export interface BoardLayout {
  dayStart: string;
  dayEnd: string;
  /** The hours of the day, and those after midnight that its last blocks reach into. */
  hourCount: number;
  /** One lane each. */
  unassignedRows: BoardRow[];
  truckRows: BoardRow[];
  /** The loads of the selected plant. */
  plantLoads: BoardLoad[];
  /** Those of `plantLoads` that have no truck. */
  unassignedLoads: BoardLoad[];
  /** The loads of every plant. */
  allLoads: BoardLoad[];
}

/** A time before `dayStart` is at the start of the timeline. */
export function getTimePosition(timestamp: string, dayStart: string): number {
  return LABEL_WIDTH + Math.round((Math.max(0, getMinutesBetween(dayStart, timestamp)) * HOUR_WIDTH) / 60);
}

/** Hours are elapsed time, so a daylight-saving day skips or repeats a clock hour. */
export function listHourStarts(dayStart: string, hourCount: number): string[] {
  return Array.from({ length: hourCount }, (_, index) => addMinutes(dayStart, index * 60));
}

export function getRowHeight(row: BoardRow): number {
  return row.lanes.length * LANE_HEIGHT;
}

export function sumRowHeights(rows: BoardRow[]): number {
  return rows.reduce((total, row) => total + getRowHeight(row), 0);
}

function createBlock(load: BoardLoad, dayStart: string, isOtherPlant: boolean): Block {
  const left = getTimePosition(load.scheduled_at, dayStart);
  const right = Math.max(getTimePosition(load.window_ends_at, dayStart), left + MIN_BLOCK_WIDTH);
  return { load, leadLeft: getTimePosition(load.loading_due_at, dayStart), left, right, isOtherPlant };
}

/** A finished load no longer occupies its truck, so its block ends where the truck's next one starts. */
function trimFinishedBlocks(blocks: Block[]): Block[] {
  return blocks.map((block, index) => {
    const nextBlock = blocks[index + 1];
    if (!nextBlock || !isLoadFinished(block.load.state)) return block;
    return { ...block, right: Math.max(Math.min(block.right, nextBlock.left), block.left + MIN_BLOCK_WIDTH) };
  });
}

/** Puts each of `blocks`, which are ordered by `left`, in the first lane that has room for it. */
function distributeIntoLanes(blocks: Block[]): Block[][] {
  const lanes: Block[][] = [[]];
  for (const block of blocks) {
    const freeLane = lanes.find((lane) => lane.every((other) => other.right <= block.left));
    if (freeLane) freeLane.push(block);
    else lanes.push([block]);
  }
  return lanes;
}

/** A plant's board has the trucks that are based there, have no home plant, or carry one of its loads. */
export function buildBoardLayout({ date, trucks, loads }: Board, timezone: string, plantId?: string): BoardLayout {
  const dayStart = getDayStart(date, timezone);
  const dayEnd = getDayEnd(date, timezone);
  const isAtPlant = ({ plant_id }: BoardLoad | Truck): boolean => !plantId || !plant_id || plant_id === plantId;
  const plantLoads = loads.filter(isAtPlant);
  const usedTruckIds = new Set(plantLoads.map((load) => load.truck_id));
  const blocks = loads.map((load) => createBlock(load, dayStart, !isAtPlant(load)));

  const unassignedLoads = plantLoads.filter((load) => load.state === 'planned');
  const unassignedLanes = distributeIntoLanes(unassignedLoads.map((load) => createBlock(load, dayStart, false)));
  const unassignedRows = unassignedLanes.map((lane, index) => ({ id: String(index), truck: null, lanes: [lane] }));
  const truckRows = trucks
    .filter((truck) => isAtPlant(truck) || usedTruckIds.has(truck.id))
    .map((truck) => {
      const truckBlocks = blocks.filter(({ load }) => load.truck_id === truck.id);
      return { id: truck.id, truck, lanes: distributeIntoLanes(trimFinishedBlocks(truckBlocks)) };
    });

  const right = Math.max(getTimePosition(dayEnd, dayStart), ...blocks.map((block) => block.right));
  const hourCount = Math.ceil((right - LABEL_WIDTH) / HOUR_WIDTH);
  return { dayStart, dayEnd, hourCount, unassignedRows, truckRows, plantLoads, unassignedLoads, allLoads: loads };
}

/** `now` between the day's first and last load; otherwise the nearer of the two or, on a past day, the first. */
export function getDefaultFocusTime({ dayEnd, plantLoads }: BoardLayout, now: string): string {
  const [firstLoad] = plantLoads;
  const lastLoad = plantLoads.at(-1);
  if (!firstLoad || !lastLoad) return now;
  if (now < firstLoad.loading_due_at || now >= dayEnd) return firstLoad.scheduled_at;
  return now < lastLoad.window_ends_at ? now : lastLoad.scheduled_at;
}

/** The offset of the whole hour that is about one hour before `focusTime`. */
export function getFocusScrollX(focusTime: string, dayStart: string): number {
  const focusHour = Math.round(getMinutesBetween(dayStart, focusTime) / 60);
  return Math.max(0, focusHour - 1) * HOUR_WIDTH;
}
