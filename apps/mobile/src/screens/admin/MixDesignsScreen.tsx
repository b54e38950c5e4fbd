import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordRow } from '../../components/records/RecordRow';
import { SearchableList } from '../../components/records/SearchableList';
import { useLocalSearch } from '../../components/records/use-local-search';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useMixDesigns } from '../../hooks/use-mix-designs';
import { usePermission } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

export function MixDesignsScreen({ navigation }: RouteProps<'MixDesigns'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('mixes:write');
  const mixes = useLocalSearch(useMixDesigns(), (mix) => [mix.code, mix.target_strength_mpa]);
  return (
    <Screen
      title={t('menu.MixDesigns')}
      subtitle={t('masterData.mixes.subtitle')}
      footer={
        canWrite && (
          <Button label={t('masterData.mixes.add')} icon="add" onPress={() => navigation.navigate('MixDesignEditor')} />
        )
      }
    >
      <SearchableList
        {...mixes}
        searchLabel={t('masterData.mixes.search')}
        renderItem={(mix) => (
          <RecordRow
            icon="layers"
            color={colors.teal}
            title={mix.code}
            subtitle={t('masterData.mixes.summary', { slump: mix.slump_mm, aggregate: mix.max_aggregate_mm })}
            figure={`${mix.target_strength_mpa} ${t('units.megapascals')}`}
            active={mix.active}
            onPress={() => navigation.navigate('MixDesignEditor', { mixId: mix.id })}
          />
        )}
        empty={{
          icon: 'layers-outline',
          title: t('masterData.mixes.emptyTitle'),
          message: t('masterData.mixes.emptyMessage'),
        }}
      />
    </Screen>
  );
}
