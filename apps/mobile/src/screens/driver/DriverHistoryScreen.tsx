import type { Load } from '@pourpace/shared/schemas/loads';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadAppearance, LoadBadge } from '../../components/loads/LoadBadge';
import { Figure } from '../../components/ui/Figure';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useDriverHistory } from '../../hooks/use-driver-trips';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails, NO_VALUE } from '../../i18n/formatter';

const STEP_TIME_FIELDS = ['started_at', 'departed_at', 'site_arrived_at', 'finished_at'] as const;

function PastLoadRow({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatVolume } = useFormatter();
  const { icon, color } = getLoadAppearance(load);
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={load.site_name}
      subtitle={joinDetails(load.ticket_no, formatVolume(load.volume))}
      trailing={<LoadBadge load={load} />}
      onPress={() => navigation.navigate('DriverLoad', { loadId: load.id })}
    >
      <Row>
        {STEP_TIME_FIELDS.map((field) => (
          <Figure
            key={field}
            label={t(`driver.stepTimes.${field}`)}
            value={load[field] ? formatTime(load[field]) : NO_VALUE}
          />
        ))}
      </Row>
    </ListRow>
  );
}

export function DriverHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const historyQuery = useDriverHistory();
  return (
    <Screen title={t('menu.DriverHistory')} subtitle={t('driver.historySubtitle')}>
      <QueryList
        query={historyQuery}
        getSectionTitle={(load) => formatDay(load.finished_at ?? load.scheduled_at)}
        renderItem={(load) => <PastLoadRow load={load} />}
        empty={{ icon: 'time-outline', title: t('driver.noHistory'), message: t('driver.noHistoryHint') }}
      />
    </Screen>
  );
}
