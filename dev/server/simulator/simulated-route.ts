import { getDistanceMeters } from '@pourpace/shared/rules/distance';
import { addMinutes, getMinutesBetween } from '@pourpace/shared/rules/time';
import type { Coordinates } from '@pourpace/shared/schemas/common';
import type { PositionInput } from '@pourpace/shared/schemas/positions';
import type { Trip } from '@pourpace/shared/schemas/trips';

/** About 45 m between the trucks of one order, so that parked markers differ and stay inside the geofence. */
const PARKING_OFFSET_DEGREES = 0.0004;
/** How far the route bends away from the straight line, as a fraction of that line's length. */
const BEND_RATIO = 0.12;
const SPEED_INTERVAL_MINUTES = 0.25;

/** 0 until the truck leaves the plant, and 1 from its arrival at the site. */
function getProgress({ departed_at, site_arrived_at, scheduled_at }: Trip, at: string): number {
  const arrivalTime = site_arrived_at ?? scheduled_at;
  if (!departed_at || at <= departed_at) return 0;
  if (at >= arrivalTime) return 1;
  return getMinutesBetween(departed_at, at) / getMinutesBetween(departed_at, arrivalTime);
}

/** A point on an S-shaped route from the plant to the site. */
function getCoordinates(trip: Trip, at: string): Coordinates {
  const { plant, site, seq } = trip;
  const progress = getProgress(trip, at);
  const bend = BEND_RATIO * Math.sin(2 * Math.PI * progress);
  const latDelta = site.lat - plant.lat;
  const lngDelta = site.lng - plant.lng;
  return {
    lat: plant.lat + latDelta * progress + lngDelta * bend + PARKING_OFFSET_DEGREES * ((seq % 3) - 1),
    lng: plant.lng + lngDelta * progress - latDelta * bend,
  };
}

function getHeading(from: Coordinates, to: Coordinates): number {
  const eastDelta = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return Math.round((Math.atan2(eastDelta, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

/** What the driver's phone reports at time `at`, given the trip's steps so far. */
export function getSimulatedPosition(trip: Trip, at: string): PositionInput {
  const previous = getCoordinates(trip, addMinutes(at, -SPEED_INTERVAL_MINUTES));
  const current = getCoordinates(trip, at);
  const speed_kmh = Math.round(getDistanceMeters(previous, current) / 1000 / (SPEED_INTERVAL_MINUTES / 60));
  return { ...current, at, speed_kmh, heading: speed_kmh > 0 ? getHeading(previous, current) : null, accuracy_m: 8 };
}
