import type { Coordinates } from '../schemas/common.ts';
import { getDistanceMeters, ROAD_DISTANCE_FACTOR } from './distance.ts';
import { addMinutes } from './time.ts';

const LOADING_MINUTES = 10;
export const PLANNING_SPEED_KMH = 35;

/** When loading must start at `plant` for a truck to reach `site` at `scheduledAt`. */
export function getLoadingDueTime(scheduledAt: string, plant: Coordinates, site: Coordinates): string {
  const roadKilometers = (getDistanceMeters(plant, site) * ROAD_DISTANCE_FACTOR) / 1000;
  const drivingMinutes = Math.ceil((roadKilometers / PLANNING_SPEED_KMH) * 60);
  return addMinutes(scheduledAt, -(drivingMinutes + LOADING_MINUTES));
}
