import type { Coordinates } from '@pourpace/shared/schemas/common';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { MapPinProps } from '../components/map/MapPin';

export interface MapViewHandle {
  /** Moves the camera so that all `coordinates` are visible. One coordinate is shown at street level. */
  fitToCoordinates(coordinates: Coordinates[]): void;
}

/** The view fills its parent. Its children are markers, circles and lines. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The accessibility label. */
  label: string;
  /** Fitted on mount; later changes are ignored. An empty array shows the world. */
  initialCoordinates: Coordinates[];
  /** Called for a tap outside every marker. */
  onPress?(coordinates: Coordinates): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  pin: MapPinProps;
  /** The accessibility label. */
  label: string;
  zIndex?: number;
  onPress?(): void;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusMeters: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapLineProps {
  points: Coordinates[];
  color: string;
}

export interface MapService {
  /** False in a build without a Maps key, where mounting `MapView` crashes the app. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
  Line: ComponentType<MapLineProps>;
}
