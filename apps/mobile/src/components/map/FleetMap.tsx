import type { Coordinates } from '@pourpace/shared/schemas/common';
import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { Plant } from '@pourpace/shared/schemas/plants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLivePositionsStore } from '../../hooks/use-live-positions';
import { selectPosition } from '../../store/live-positions.store';
import { PlantMarker, SiteMarker } from './GeofenceMarkers';
import { getGeofenceCorners } from './map-region';
import { RouteLine } from './RouteLine';
import { TrackingMap } from './TrackingMap';
import { TruckMarker } from './TruckMarker';

interface FleetMapProps {
  loads: FleetLoad[];
  plants: Plant[];
  selectedLoad: FleetLoad | undefined;
  /** The camera is fitted again when this or the selection changes, and when the first trip starts or the last ends. */
  fitKey: string;
  /** Receives undefined for a tap outside every marker. It must be a stable function. */
  onSelect(loadId: string | undefined): void;
}

export function FleetMap({ loads, plants, selectedLoad, fitKey, onSelect }: FleetMapProps): ReactNode {
  const { t } = useTranslation();
  const store = useLivePositionsStore();
  const sites = [...new Map(loads.map(({ site }) => [site.id, site])).values()];

  /** The selected trip from its plant to its site or, without a selection, everything. */
  const getFitCoordinates = (): Coordinates[] => {
    const fittedLoads = selectedLoad ? [selectedLoad] : loads;
    const fittedPlants = selectedLoad ? plants.filter(({ id }) => id === selectedLoad.plant_id) : plants;
    return [
      ...fittedLoads.flatMap((load) => selectPosition(store.getState(), load) ?? []),
      ...fittedLoads.flatMap(({ site }) => getGeofenceCorners(site)),
      ...fittedPlants.flatMap(getGeofenceCorners),
    ];
  };
  return (
    <TrackingMap
      label={t('tracking.mapLabel')}
      fitKey={[fitKey, plants.length, loads.length > 0, selectedLoad?.id].join()}
      getFitCoordinates={getFitCoordinates}
      onPress={() => onSelect(undefined)}
    >
      {plants.map((plant) => (
        <PlantMarker key={plant.id} plant={plant} />
      ))}
      {sites.map((site) => (
        <SiteMarker key={site.id} site={site} />
      ))}
      {selectedLoad && <RouteLine load={selectedLoad} />}
      {loads.map((load) => (
        <TruckMarker key={load.id} load={load} selected={load.id === selectedLoad?.id} onSelect={onSelect} />
      ))}
    </TrackingMap>
  );
}
