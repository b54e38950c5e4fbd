import { getDistanceMeters } from '@pourpace/shared/rules/distance';
import { positionInputSchema } from '@pourpace/shared/schemas/positions';
import type { DevicePosition } from '../device/location';

const INTERVAL_MS = 15_000;
/** Without it, a fix that arrives after 14.9 s would be skipped and the interval would become 20 s. */
const INTERVAL_TOLERANCE_MS = 1000;
const DISTANCE_METERS = 50;

/** One invalid position would make the server refuse its whole batch. */
function isValidPosition(position: DevicePosition): boolean {
  return positionInputSchema.safeParse(position).success;
}

/** The difference is absolute, so that a clock that is set back does not suspend sharing. */
function hasIntervalElapsed(previous: DevicePosition, position: DevicePosition): boolean {
  return Math.abs(Date.parse(position.at) - Date.parse(previous.at)) >= INTERVAL_MS - INTERVAL_TOLERANCE_MS;
}

/** A displacement within the accuracy of the fix is noise. */
function hasTruckMoved(previous: DevicePosition, position: DevicePosition): boolean {
  return getDistanceMeters(previous, position) >= Math.max(DISTANCE_METERS, position.accuracy_m ?? 0);
}

/** The positions that are 15 s or 50 m from the one selected before them, starting from `lastSelected`. */
export function selectDuePositions(lastSelected: DevicePosition | null, positions: DevicePosition[]): DevicePosition[] {
  const duePositions: DevicePosition[] = [];
  for (const position of positions.filter(isValidPosition)) {
    const previous = duePositions.at(-1) ?? lastSelected;
    if (!previous || hasIntervalElapsed(previous, position) || hasTruckMoved(previous, position)) {
      duePositions.push(position);
    }
  }
  return duePositions;
}
