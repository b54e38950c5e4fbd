import type { Truck } from '@pourpace/shared/schemas/trucks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordRow } from '../../components/records/RecordRow';
import { SearchableList } from '../../components/records/SearchableList';
import { useLocalSearch } from '../../components/records/use-local-search';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useFormatter } from '../../hooks/use-formatter';
import { usePlants } from '../../hooks/use-plants';
import { usePermission } from '../../hooks/use-session';
import { useTrucks } from '../../hooks/use-trucks';
import { useUsers } from '../../hooks/use-users';
import { joinDetails } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

export function TrucksScreen({ navigation }: RouteProps<'Trucks'>): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const canWrite = usePermission('settings:write');
  const { data: plants } = usePlants();
  const { data: users } = useUsers();
  const describeTruck = (truck: Truck): string =>
    joinDetails(
      plants?.find(({ id }) => id === truck.plant_id)?.name,
      users?.find(({ id }) => id === truck.default_driver_id)?.name,
    );
  const trucks = useLocalSearch(useTrucks(), (truck) => [truck.plate, describeTruck(truck)]);
  return (
    <Screen
      title={t('masterData.trucks.title')}
      subtitle={t('masterData.trucks.subtitle')}
      footer={
        canWrite && (
          <Button label={t('masterData.trucks.add')} icon="add" onPress={() => navigation.navigate('TruckEditor')} />
        )
      }
    >
      <SearchableList
        {...trucks}
        searchLabel={t('masterData.trucks.search')}
        renderItem={(truck) => (
          <RecordRow
            icon="bus"
            color={colors.accent}
            title={truck.plate}
            subtitle={describeTruck(truck)}
            figure={formatVolume(truck.capacity)}
            active={truck.active}
            onPress={() => navigation.navigate('TruckEditor', { truckId: truck.id })}
          />
        )}
        empty={{
          icon: 'bus-outline',
          title: t('masterData.trucks.emptyTitle'),
          message: t('masterData.trucks.emptyMessage'),
        }}
      />
    </Screen>
  );
}
