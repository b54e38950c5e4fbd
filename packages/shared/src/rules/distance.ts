import { getDistance } from 'geolib';
import type { Coordinates } from '../schemas/common.ts';

/** The usual ratio of road distance to straight-line distance. */
export const ROAD_DISTANCE_FACTOR = 1.3;

/** The great-circle distance, in whole metres. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}
