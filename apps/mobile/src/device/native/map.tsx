import type { Coordinates } from '@pourpace/shared/schemas/common';
import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarker,
  type MapStyleElement,
} from 'react-native-maps';
import { getEnclosingRegion, type MapRegion } from '../../components/map/map-region';
import { getPinAnchor, MapPin } from '../../components/map/MapPin';
import { colors } from '../../theme/theme';
import type { MapCircleProps, MapLineProps, MapMarkerProps, MapService, MapViewProps } from '../map';

const PIN_REDRAW_DURATION_MS = 500;

const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.card }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.mutedText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.strongBorder }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.background }] },
];

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function GoogleMapView({ ref, label, initialCoordinates, onPress, children }: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => getEnclosingRegion(initialCoordinates));
  const [fittedRegion, setFittedRegion] = useState<MapRegion>();
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => ({
    // The library's own fitToCoordinates zooms in without a limit on a single coordinate.
    fitToCoordinates: (coordinates) => setFittedRegion(getEnclosingRegion(coordinates)),
  }));
  useEffect(() => {
    // The native view ignores a camera command that arrives before it is ready.
    if (isReady && fittedRegion) mapRef.current?.animateToRegion(fittedRegion);
  }, [isReady, fittedRegion]);
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      customMapStyle={DARK_MAP_STYLE}
      initialRegion={initialRegion}
      // A pin's heading arrow assumes that north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
      style={{ flex: 1 }}
    >
      {children}
    </MapView>
  );
}

/** `tracksViewChanges` redraws the marker's bitmap on every frame, so it is set only briefly after `pin` changes. */
function GoogleMarker({ coordinates, pin, label, zIndex, onPress }: MapMarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  const pinKey = JSON.stringify(pin);
  const [drawnPinKey, setDrawnPinKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android tracks only layout changes, so it misses a new colour or heading.
      if (Platform.OS === 'android') markerRef.current?.redraw();
      setDrawnPinKey(pinKey);
    }, PIN_REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pinKey]);
  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={label}
      coordinate={toLatLng(coordinates)}
      anchor={getPinAnchor(pin)}
      zIndex={zIndex}
      tracksViewChanges={drawnPinKey !== pinKey}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <MapPin {...pin} />
    </Marker>
  );
}

function GoogleCircle({ center, radiusMeters, fillColor, strokeColor }: MapCircleProps): ReactNode {
  return <Circle center={toLatLng(center)} radius={radiusMeters} fillColor={fillColor} strokeColor={strokeColor} />;
}

function GoogleLine({ points, color }: MapLineProps): ReactNode {
  return <Polyline coordinates={points.map(toLatLng)} strokeColor={color} strokeWidth={4} />;
}

export const googleMap: MapService = {
  isAvailable: Constants.expoConfig?.extra?.hasMapsKey[Platform.OS] === true,
  MapView: GoogleMapView,
  Marker: GoogleMarker,
  Circle: GoogleCircle,
  Line: GoogleLine,
};
