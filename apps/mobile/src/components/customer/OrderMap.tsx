import type { Coordinates } from '@pourpace/shared/schemas/common';
import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { Order } from '@pourpace/shared/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLivePositions, useLivePositionsStore } from '../../hooks/use-live-positions';
import { selectPosition } from '../../store/live-positions.store';
import { spacing } from '../../theme/theme';
import { SiteMarker } from '../map/GeofenceMarkers';
import { getGeofenceCorners } from '../map/map-region';
import { RouteLine } from '../map/RouteLine';
import { TrackingMap } from '../map/TrackingMap';
import { TruckMarker } from '../map/TruckMarker';
import { findNextTruck } from './next-truck';

/** The order's site, its trucks, and the route of the one that arrives next. */
export function OrderMap({ order, fleet }: { order: Order; fleet: FleetLoad[] }): ReactNode {
  const { t } = useTranslation();
  const store = useLivePositionsStore();
  const locatedLoads = useLivePositions((state) => fleet.filter((load) => selectPosition(state, load)));
  const nextTruck = findNextTruck(fleet);
  const site = { lat: order.site_lat, lng: order.site_lng, geofence_m: order.site_geofence_m };
  const getFitCoordinates = (): Coordinates[] => [
    ...getGeofenceCorners(site),
    ...fleet.flatMap((load) => selectPosition(store.getState(), load) ?? []),
  ];
  return (
    <View style={styles.map}>
      <TrackingMap
        label={t('customerOrders.mapLabel')}
        fitKey={locatedLoads.map(({ id }) => id).join()}
        getFitCoordinates={getFitCoordinates}
      >
        <SiteMarker site={{ ...site, name: t('customerOrders.yourSite') }} />
        {nextTruck && <RouteLine load={nextTruck} />}
        {locatedLoads.map((load) => (
          <TruckMarker key={load.id} load={load} />
        ))}
      </TrackingMap>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 248, marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
});
