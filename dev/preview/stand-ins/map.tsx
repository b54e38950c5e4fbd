import {
  getEnclosingRegion,
  METERS_PER_LATITUDE_DEGREE,
  type MapRegion,
} from '@pourpace/mobile/src/components/map/map-region';
import { getPinAnchor, getPinSize, MapPin } from '@pourpace/mobile/src/components/map/MapPin';
import type {
  MapCircleProps,
  MapLineProps,
  MapMarkerProps,
  MapService,
  MapViewProps,
} from '@pourpace/mobile/src/device/map';
import { colors } from '@pourpace/mobile/src/theme/theme';
import type { Coordinates } from '@pourpace/shared/schemas/common';
import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type ReactNode,
  type WheelEvent,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

const MAX_CLICK_MOVEMENT_PX = 4;

const gridStyle = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  userSelect: 'none',
  backgroundColor: colors.bar,
  backgroundImage: `linear-gradient(${colors.raised} 1px, transparent 1px), linear-gradient(90deg, ${colors.raised} 1px, transparent 1px)`,
  backgroundSize: '56px 56px',
  backgroundPosition: 'center',
} as const;

/** An equirectangular projection: the coordinates of the top left corner, and pixels per degree. */
interface Projection {
  origin: Coordinates;
  latitudeScale: number;
  longitudeScale: number;
}

const ProjectionContext = createContext<Projection>({
  origin: { lat: 0, lng: 0 },
  latitudeScale: 1,
  longitudeScale: 1,
});

function createProjection(region: MapRegion, { width, height }: { width: number; height: number }): Projection {
  const aspectRatio = Math.cos((region.latitude * Math.PI) / 180);
  const latitudeScale = Math.min(height / region.latitudeDelta, width / region.longitudeDelta / aspectRatio);
  const longitudeScale = latitudeScale * aspectRatio;
  const origin = {
    lat: region.latitude + height / 2 / latitudeScale,
    lng: region.longitude - width / 2 / longitudeScale,
  };
  return { origin, latitudeScale, longitudeScale };
}

function toPoint({ origin, latitudeScale, longitudeScale }: Projection, { lat, lng }: Coordinates): [number, number] {
  return [(lng - origin.lng) * longitudeScale, (origin.lat - lat) * latitudeScale];
}

/** Dragging pans, and the wheel zooms. */
function GridMapView({ ref, label, initialCoordinates, onPress, children }: MapViewProps): ReactNode {
  const [region, setRegion] = useState(() => getEnclosingRegion(initialCoordinates));
  const [size, setSize] = useState({ width: 0, height: 0 });
  const draggedPixels = useRef(0);
  useImperativeHandle(ref, () => ({ fitToCoordinates: (coordinates) => setRegion(getEnclosingRegion(coordinates)) }));
  const projection = createProjection(region, size);
  const { origin, latitudeScale, longitudeScale } = projection;

  const panRegion = ({ buttons, movementX, movementY }: MouseEvent): void => {
    if (buttons === 0) return;
    draggedPixels.current += Math.hypot(movementX, movementY);
    setRegion((previous) => ({
      ...previous,
      latitude: previous.latitude + movementY / latitudeScale,
      longitude: previous.longitude - movementX / longitudeScale,
    }));
  };
  const zoomRegion = ({ deltaY }: WheelEvent): void => {
    const factor = 2 ** (deltaY / 400);
    setRegion({
      ...region,
      latitudeDelta: region.latitudeDelta * factor,
      longitudeDelta: region.longitudeDelta * factor,
    });
  };
  const handleClick = ({ clientX, clientY, currentTarget }: MouseEvent): void => {
    if (draggedPixels.current > MAX_CLICK_MOVEMENT_PX) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress?.({
      lat: origin.lat - (clientY - top) / latitudeScale,
      lng: origin.lng + (clientX - left) / longitudeScale,
    });
  };

  return (
    <View style={{ flex: 1 }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <div
        role="group"
        aria-label={label}
        style={gridStyle}
        onMouseDown={() => (draggedPixels.current = 0)}
        onMouseMove={panRegion}
        onWheel={zoomRegion}
        onClick={handleClick}
      >
        {size.width > 0 && size.height > 0 && <ProjectionContext value={projection}>{children}</ProjectionContext>}
      </div>
    </View>
  );
}

function GridMarker({ coordinates, pin, label, zIndex = 0, onPress }: MapMarkerProps): ReactNode {
  const [x, y] = toPoint(useContext(ProjectionContext), coordinates);
  const { width, height } = getPinSize(pin.caption);
  const anchor = getPinAnchor(pin);
  const offset = { left: x - anchor.x * width, top: y - anchor.y * height };
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={() => onPress?.()}
      style={[styles.marker, offset, { zIndex: zIndex + 1 }]}
    >
      <MapPin {...pin} />
    </Pressable>
  );
}

function GridCircle({ center, radiusMeters, fillColor, strokeColor }: MapCircleProps): ReactNode {
  const projection = useContext(ProjectionContext);
  const [x, y] = toPoint(projection, center);
  const radius = (radiusMeters / METERS_PER_LATITUDE_DEGREE) * projection.latitudeScale;
  return (
    <Svg style={styles.layer}>
      <Circle cx={x} cy={y} r={radius} fill={fillColor} stroke={strokeColor} />
    </Svg>
  );
}

function GridLine({ points, color }: MapLineProps): ReactNode {
  const projection = useContext(ProjectionContext);
  const pixels = points.map((point) => toPoint(projection, point).join(',')).join(' ');
  return (
    <Svg style={styles.layer}>
      <Polyline
        points={pixels}
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', pointerEvents: 'box-none' },
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});

export const gridMap: MapService = {
  isAvailable: true,
  MapView: GridMapView,
  Marker: GridMarker,
  Circle: GridCircle,
  Line: GridLine,
};
