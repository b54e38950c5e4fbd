import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordRow } from '../../components/records/RecordRow';
import { SearchableList } from '../../components/records/SearchableList';
import { useLocalSearch } from '../../components/records/use-local-search';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { usePermission } from '../../hooks/use-session';
import { useTestStandards } from '../../hooks/use-test-standards';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

export function TestStandardsScreen({ navigation }: RouteProps<'TestStandards'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('settings:write');
  const standards = useLocalSearch(useTestStandards(), (standard) => [standard.code]);
  const addStandard = (): void => navigation.navigate('TestStandardEditor');
  return (
    <Screen
      title={t('masterData.standards.title')}
      subtitle={t('masterData.standards.subtitle')}
      footer={canWrite && <Button label={t('masterData.standards.add')} icon="add" onPress={addStandard} />}
    >
      <SearchableList
        {...standards}
        searchLabel={t('masterData.standards.search')}
        renderItem={({ id, code, specimen, ages_days, acceptance_pct, active }) => (
          <RecordRow
            icon={specimen === 'cube' ? 'cube' : 'server'}
            color={colors.teal}
            title={code}
            subtitle={t('masterData.standards.summary', { ages: ages_days.join(', '), percent: acceptance_pct })}
            figure={t(`masterData.standards.specimens.${specimen}`)}
            active={active}
            onPress={() => navigation.navigate('TestStandardEditor', { standardId: id })}
          />
        )}
        empty={{
          icon: 'flask-outline',
          title: t('masterData.standards.emptyTitle'),
          message: t('masterData.standards.emptyMessage'),
        }}
      />
    </Screen>
  );
}
