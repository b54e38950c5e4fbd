import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveTruck } from '../../hooks/use-live-positions';
import { useDevice } from '../../hooks/use-runtime';
import { formatDuration, joinDetails } from '../../i18n/formatter';
import { describeSignal } from './describe-truck';

/** The direction in which the unrotated `navigate` icon points. */
const ICON_HEADING = 45;

interface TruckMarkerProps {
  load: FleetLoad;
  selected?: boolean;
  onSelect?(loadId: string): void;
}

/** Follows its own load's positions, and draws nothing until there is one. */
export const TruckMarker = memo(function TruckMarker({ load, selected, onSelect }: TruckMarkerProps): ReactNode {
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  const truck = useLiveTruck(load);
  const { position, signal, ageMinutes } = truck;
  if (!position) return null;

  const warning = signal !== 'live' && describeSignal(truck);
  const shortWarning = signal === 'stale' ? t('tracking.ago', { age: formatDuration(ageMinutes) }) : warning;
  return (
    <Marker
      coordinates={position}
      label={joinDetails(load.truck_plate, load.status_name, warning)}
      pin={{
        icon: 'navigate',
        iconRotation: (position.heading ?? ICON_HEADING) - ICON_HEADING,
        color: load.status_color,
        caption: joinDetails(load.truck_plate, shortWarning),
        dimmed: signal !== 'live',
        selected,
      }}
      zIndex={selected ? 2 : 1}
      onPress={onSelect && (() => onSelect(load.id))}
    />
  );
});
