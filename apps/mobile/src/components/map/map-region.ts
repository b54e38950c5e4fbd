import type { Geofence } from '@pourpace/shared/rules/geofence';
import type { Coordinates } from '@pourpace/shared/schemas/common';

export const METERS_PER_LATITUDE_DEGREE = 111_320;
/** About 650 m of latitude. */
const MIN_SPAN_DEGREES = 0.006;
/** Leaves room for the captions of the outermost markers. */
const PADDING_FACTOR = 1.5;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const WORLD_REGION: MapRegion = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 180 };

function measureRange(degrees: number[], maxSpan: number): { center: number; span: number } {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const paddedSpan = Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES);
  return { center: (min + max) / 2, span: Math.min(paddedSpan, maxSpan) };
}

export function getEnclosingRegion(coordinates: Coordinates[]): MapRegion {
  if (coordinates.length === 0) return WORLD_REGION;
  const latitudes = coordinates.map(({ lat }) => lat);
  const longitudes = coordinates.map(({ lng }) => lng);
  const vertical = measureRange(latitudes, WORLD_REGION.latitudeDelta);
  const horizontal = measureRange(longitudes, WORLD_REGION.longitudeDelta);
  return {
    latitude: vertical.center,
    longitude: horizontal.center,
    latitudeDelta: vertical.span,
    longitudeDelta: horizontal.span,
  };
}

/** Two opposite corners of the square around a geofence; fitting them shows the whole circle. */
export function getGeofenceCorners({ lat, lng, geofence_m }: Geofence): Coordinates[] {
  const latitudeRadius = geofence_m / METERS_PER_LATITUDE_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos((lat * Math.PI) / 180);
  return [
    { lat: lat - latitudeRadius, lng: lng - longitudeRadius },
    { lat: lat + latitudeRadius, lng: lng + longitudeRadius },
  ];
}
