import type { Geofence } from '@pourpace/shared/rules/geofence';
import type { ReactNode } from 'react';
import { useDevice } from '../../hooks/use-runtime';
import { applyOpacity, colors } from '../../theme/theme';
import type { IconName } from '../ui/Icon';

interface NamedGeofence extends Geofence {
  name: string;
}

interface GeofenceMarkerProps {
  geofence: NamedGeofence;
  icon: IconName;
  color: string;
}

/** The caption is above the pin, so that the plate of a truck inside the geofence does not cover it. */
function GeofenceMarker({ geofence, icon, color }: GeofenceMarkerProps): ReactNode {
  const { Circle, Marker } = useDevice().map;
  return (
    <>
      <Circle
        center={geofence}
        radiusMeters={geofence.geofence_m}
        fillColor={applyOpacity(color, 0.13)}
        strokeColor={applyOpacity(color, 0.55)}
      />
      <Marker
        coordinates={geofence}
        label={geofence.name}
        pin={{ icon, color, caption: geofence.name, captionAbove: true }}
      />
    </>
  );
}

export function PlantMarker({ plant }: { plant: NamedGeofence }): ReactNode {
  return <GeofenceMarker geofence={plant} icon="business" color={colors.secondaryText} />;
}

export function SiteMarker({ site }: { site: NamedGeofence }): ReactNode {
  return <GeofenceMarker geofence={site} icon="flag" color={colors.success} />;
}
