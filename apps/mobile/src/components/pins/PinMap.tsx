import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapViewHandle } from '../../device/map';
import { usePlants } from '../../hooks/use-plants';
import { useDevice } from '../../hooks/use-runtime';
import { applyOpacity, colors, radii, spacing } from '../../theme/theme';
import { PlantMarker, SiteMarker } from '../map/GeofenceMarkers';
import { getGeofenceCorners } from '../map/map-region';
import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { usePin, useSetPin, type PinValues } from './pin-form';

/** Without a pin, the map shows this distance around the company's plants. */
const DELIVERY_AREA_METERS = 8000;
/** The map zooms in steps of this radius, so that the circle visibly grows and shrinks between them. */
const ZOOM_STEP_METERS = 300;

export interface PinMapProps {
  kind: 'plant' | 'site';
  readOnly: boolean;
}

/** The pin and its geofence circle. A tap moves the pin. */
export function PinMap({ kind, readOnly }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice().map;
  const mapRef = useRef<MapViewHandle>(null);
  const name = useWatch<PinValues, 'name'>({ name: 'name' });
  const pin = usePin();
  const setPin = useSetPin();
  const { data: plants } = usePlants();

  const visibleCoordinates = useMemo(() => {
    if (!pin)
      return (plants ?? []).flatMap((plant) => getGeofenceCorners({ ...plant, geofence_m: DELIVERY_AREA_METERS }));
    const stepCount = Math.max(1, Math.ceil(pin.geofence_m / ZOOM_STEP_METERS));
    return getGeofenceCorners({ ...pin, geofence_m: stepCount * ZOOM_STEP_METERS });
  }, [pin, plants]);
  useEffect(() => {
    mapRef.current?.fitToCoordinates(visibleCoordinates);
  }, [visibleCoordinates]);

  return (
    <View style={[cardStyles.surface, styles.frame]}>
      <MapView
        ref={mapRef}
        label={t('masterData.pins.map')}
        initialCoordinates={visibleCoordinates}
        onPress={readOnly ? undefined : setPin}
      >
        {pin && (kind === 'plant' ? <PlantMarker plant={{ ...pin, name }} /> : <SiteMarker site={{ ...pin, name }} />)}
      </MapView>
      {!readOnly && (
        <View style={styles.hint}>
          <AppText variant="smallStrong" color={colors.secondaryText}>
            {t(pin ? 'masterData.pins.tapToMove' : 'masterData.pins.tapToPlace')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 230, overflow: 'hidden' },
  hint: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.background, 0.9),
    pointerEvents: 'none',
  },
});
