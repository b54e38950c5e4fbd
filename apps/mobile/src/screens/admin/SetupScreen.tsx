import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SetupChecklist } from '../../components/setup/SetupChecklist';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useCompany } from '../../hooks/use-session';
import { useSetupSummary } from '../../hooks/use-setup-summary';
import { formatNumber } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

const RECORD_LISTS = [
  { route: 'Plants', countField: 'plant_count', icon: 'business', color: colors.accent },
  { route: 'Trucks', countField: 'truck_count', icon: 'bus', color: colors.accent },
  { route: 'Users', countField: 'user_count', icon: 'person', color: colors.info },
  { route: 'Customers', countField: 'customer_count', icon: 'people', color: colors.info },
  { route: 'MixDesigns', countField: 'mix_count', icon: 'layers', color: colors.teal },
  { route: 'TripStatuses', countField: 'trip_status_count', icon: 'git-commit', color: colors.success },
  { route: 'TestStandards', countField: 'test_standard_count', icon: 'flask', color: colors.teal },
] as const;

function RecordListRow({ list, count }: { list: (typeof RECORD_LISTS)[number]; count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={list.icon}
      iconColor={list.color}
      title={t(`company.lists.${list.route}.title`)}
      subtitle={t(`company.lists.${list.route}.hint`)}
      trailing={
        <Row gap="xs">
          <AppText variant="bodyStrong" color={colors.secondaryText}>
            {formatNumber(count)}
          </AppText>
          <Icon name="chevron-forward" color={colors.mutedText} />
        </Row>
      }
      onPress={() => navigation.navigate(list.route)}
    />
  );
}

export function SetupScreen({ navigation }: RouteProps<'Setup'>): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const summaryQuery = useSetupSummary();
  return (
    <Screen title={t('menu.Setup')} subtitle={company.name}>
      <QueryContent query={summaryQuery}>
        {(summary) => (
          <ScrollBody onRefresh={summaryQuery.refetch}>
            <SetupChecklist />
            <ListRow
              icon="settings"
              iconColor={colors.violet}
              title={t('company.settings')}
              subtitle={t('company.settingsHint')}
              onPress={() => navigation.navigate('CompanySettings')}
            />
            {RECORD_LISTS.map((list) => (
              <RecordListRow key={list.route} list={list} count={summary[list.countField]} />
            ))}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
