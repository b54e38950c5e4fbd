import { formatCoordinates } from '@pourpace/shared/rules/typed-coordinates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordRow } from '../../components/records/RecordRow';
import { SearchableList } from '../../components/records/SearchableList';
import { useLocalSearch } from '../../components/records/use-local-search';
import { Button } from '../../components/ui/Button';
import { DetailRow } from '../../components/ui/Figure';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { usePlants } from '../../hooks/use-plants';
import { usePermission } from '../../hooks/use-session';
import { formatDistance } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

export function PlantsScreen({ navigation }: RouteProps<'Plants'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('settings:write');
  const plants = useLocalSearch(usePlants(), (plant) => [plant.name, plant.address]);
  return (
    <Screen
      title={t('masterData.plants.title')}
      subtitle={t('masterData.plants.subtitle')}
      footer={
        canWrite && (
          <Button label={t('masterData.plants.add')} icon="add" onPress={() => navigation.navigate('PlantEditor')} />
        )
      }
    >
      <SearchableList
        {...plants}
        searchLabel={t('masterData.plants.search')}
        renderItem={(plant) => (
          <RecordRow
            icon="business"
            color={colors.accent}
            title={plant.name}
            subtitle={plant.address}
            active={plant.active}
            onPress={() => navigation.navigate('PlantEditor', { plantId: plant.id })}
          >
            <Column gap="xs">
              <DetailRow label={t('masterData.pins.coordinates')} value={formatCoordinates(plant)} />
              <DetailRow label={t('masterData.pins.radius')} value={formatDistance(plant.geofence_m)} />
            </Column>
          </RecordRow>
        )}
        empty={{
          icon: 'business-outline',
          title: t('masterData.plants.emptyTitle'),
          message: t('masterData.plants.emptyMessage'),
        }}
      />
    </Screen>
  );
}
