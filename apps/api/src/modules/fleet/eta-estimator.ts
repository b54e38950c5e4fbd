import { getDistanceMeters, ROAD_DISTANCE_FACTOR } from '@pourpace/shared/rules/distance';
import { PLANNING_SPEED_KMH } from '@pourpace/shared/rules/loading-time';
import { getMinutesBetween } from '@pourpace/shared/rules/time';
import type { Coordinates } from '@pourpace/shared/schemas/common';
import type { RoutePoint } from '@pourpace/shared/schemas/fleet';

export const RECENT_SPEED_MINUTES = 5;
export const PLANT_TRIP_COUNT = 50;
export const SITE_TRIP_COUNT = 5;

const MIN_SPEED_KMH = 5;
/** No mixer truck is faster; a higher speed comes from a GPS error or from steps that were recorded afterwards. */
const MAX_SPEED_KMH = 120;
const RECENT_SPEED_WEIGHT = 0.3;
const ROUTE_MATCH_METERS = 300;
const ROUTE_MATCH_LATITUDE_DEGREES = ROUTE_MATCH_METERS / 111_000;

/** An earlier trip from the same plant. */
export interface PlantTrip {
  plant: Coordinates;
  site: Coordinates;
  departed_at: string;
  site_arrived_at: string;
}

/** An earlier trip to the same site. */
export interface SiteTrip {
  route: RoutePoint[];
  site_arrived_at: string;
}

export interface TripHistory {
  /** `getTypicalSpeedKmh` of the plant's last `PLANT_TRIP_COUNT` trips. */
  typicalSpeedKmh: number;
  /** The last `SITE_TRIP_COUNT` trips to the site. */
  siteTrips: SiteTrip[];
}

export interface CurrentTrip {
  site: Coordinates;
  position: RoutePoint;
  /** Oldest first. Only the last `RECENT_SPEED_MINUTES` are used. */
  route: RoutePoint[];
}

function getMedian(values: number[]): number | null {
  const sortedValues = values.toSorted((a, b) => a - b);
  const lower = sortedValues[Math.ceil(values.length / 2) - 1];
  const upper = sortedValues[Math.floor(values.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

function getRoadKilometers(from: Coordinates, to: Coordinates): number {
  return (getDistanceMeters(from, to) * ROAD_DISTANCE_FACTOR) / 1000;
}

/** The median of the trips' plausible speeds or, without any, the speed that loading times are planned with. */
export function getTypicalSpeedKmh(trips: PlantTrip[]): number {
  const speeds = trips.map(({ plant, site, departed_at, site_arrived_at }) => {
    const hours = getMinutesBetween(departed_at, site_arrived_at) / 60;
    return getRoadKilometers(plant, site) / hours;
  });
  return getMedian(speeds.filter((speed) => speed >= MIN_SPEED_KMH && speed <= MAX_SPEED_KMH)) ?? PLANNING_SPEED_KMH;
}

/** The mean speed along the recent route, stops included. Null with fewer than two recent points. */
function getRecentSpeedKmh({ position, route }: CurrentTrip): number | null {
  const points = route.filter(({ at }) => getMinutesBetween(at, position.at) <= RECENT_SPEED_MINUTES);
  let kilometers = 0;
  let hours = 0;
  for (const [index, point] of points.entries()) {
    const previousPoint = points[index - 1] ?? point;
    kilometers += getDistanceMeters(previousPoint, point) / 1000;
    hours += getMinutesBetween(previousPoint.at, point.at) / 60;
  }
  return hours > 0 ? Math.min(Math.max(kilometers / hours, MIN_SPEED_KMH), MAX_SPEED_KMH) : null;
}

/** How long `trip` took from its point nearest to `position`. Null if it never came within `ROUTE_MATCH_METERS`. */
function findRemainingMinutes(trip: SiteTrip, position: Coordinates): number | null {
  const [nearest] = trip.route
    // Comparing latitudes first avoids most of the distance calculations.
    .filter(({ lat }) => Math.abs(lat - position.lat) <= ROUTE_MATCH_LATITUDE_DEGREES)
    .map((point) => ({ at: point.at, meters: getDistanceMeters(point, position) }))
    .sort((a, b) => a.meters - b.meters);
  return nearest && nearest.meters <= ROUTE_MATCH_METERS ? getMinutesBetween(nearest.at, trip.site_arrived_at) : null;
}

/**
 * The minutes from `trip.position` to the site: the road distance at a blend of the recent and the typical speed,
 * averaged with the time that earlier trips took from the same location, if any passed it.
 */
export function estimateRemainingMinutes(trip: CurrentTrip, { typicalSpeedKmh, siteTrips }: TripHistory): number {
  const recentSpeedKmh = getRecentSpeedKmh(trip) ?? typicalSpeedKmh;
  const speedKmh = RECENT_SPEED_WEIGHT * recentSpeedKmh + (1 - RECENT_SPEED_WEIGHT) * typicalSpeedKmh;
  const minutesFromSpeed = (getRoadKilometers(trip.position, trip.site) / speedKmh) * 60;
  const minutesFromHistory = getMedian(
    siteTrips.flatMap((siteTrip) => findRemainingMinutes(siteTrip, trip.position) ?? []),
  );
  return minutesFromHistory === null ? minutesFromSpeed : (minutesFromSpeed + minutesFromHistory) / 2;
}
