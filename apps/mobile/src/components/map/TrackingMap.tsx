import type { Coordinates } from '@pourpace/shared/schemas/common';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MapViewHandle, MapViewProps } from '../../device/map';
import { useDevice } from '../../hooks/use-runtime';
import { colors, radii, spacing } from '../../theme/theme';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';

interface TrackingMapProps extends Pick<MapViewProps, 'label' | 'onPress' | 'children'> {
  getFitCoordinates(): Coordinates[];
  /** The camera is fitted again when this changes. Otherwise it stays where the user left it. */
  fitKey: string;
}

/** A map with a button that fits the camera to the trucks. */
export function TrackingMap({ getFitCoordinates, fitKey, ...mapProps }: TrackingMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice().map;
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCoordinates] = useState(getFitCoordinates);
  const fitCamera = (): void => mapRef.current?.fitToCoordinates(getFitCoordinates());
  const handleFitKeyChange = useEffectEvent(fitCamera);
  useEffect(() => handleFitKeyChange(), [fitKey]);
  return (
    <Column fill>
      <MapView ref={mapRef} initialCoordinates={initialCoordinates} {...mapProps} />
      <IconButton icon="scan-outline" label={t('tracking.fitMap')} onPress={fitCamera} style={styles.fitButton} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fitButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
  },
});
