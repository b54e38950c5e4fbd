import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FleetView } from '../../components/map/FleetView';
import { LivePositionsProvider } from '../../components/map/LivePositionsProvider';
import { IconButton } from '../../components/ui/IconButton';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { useFleet } from '../../hooks/use-fleet';
import { useDevice } from '../../hooks/use-runtime';
import type { RouteProps } from '../../navigation/routes';

export function LiveMapScreen({ route, navigation }: RouteProps<'LiveMap'>): ReactNode {
  const { t } = useTranslation();
  const isMapAvailable = useDevice().map.isAvailable;
  const fleetQuery = useFleet();
  const [showsMap, setShowsMap] = useState(isMapAvailable);
  const selectLoad = useCallback(
    (loadId: string | undefined) => {
      Keyboard.dismiss();
      navigation.setParams({ loadId });
      if (loadId) setShowsMap(isMapAvailable);
    },
    [navigation, isMapAvailable],
  );

  const viewButton = (
    <IconButton
      icon={showsMap ? 'list' : 'map-outline'}
      label={t(showsMap ? 'tracking.showList' : 'tracking.showMap')}
      onPress={() => setShowsMap(!showsMap)}
    />
  );
  return (
    <Screen
      title={t('tracking.title')}
      subtitle={fleetQuery.data && t('tracking.truckCount', { count: fleetQuery.data.length })}
      actions={isMapAvailable && viewButton}
    >
      <LivePositionsProvider>
        <QueryContent query={fleetQuery}>
          {(fleet) => (
            <FleetView
              fleet={fleet}
              showsMap={showsMap}
              selectedLoadId={route.params?.loadId}
              onSelect={selectLoad}
              onShowList={() => setShowsMap(false)}
              onRefresh={fleetQuery.refetch}
            />
          )}
        </QueryContent>
      </LivePositionsProvider>
    </Screen>
  );
}
