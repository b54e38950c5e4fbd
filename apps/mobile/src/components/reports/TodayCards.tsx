import type { TodaySummary } from '@pourpace/shared/schemas/reports';
import { Decimal } from 'decimal.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { formatNumber } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { VolumeProgress } from '../orders/VolumeProgress';
import { HeroCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { ShareCard } from './ShareCard';
import { VolumeHeadline } from './VolumeHeadline';

export function DayVolumeCard({ summary }: { summary: TodaySummary }): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const { volume, delivered_volume, active_volume, unassigned_load_count } = summary;
  return (
    <HeroCard>
      <VolumeHeadline
        label={t('reports.today.delivered')}
        volume={delivered_volume}
        suffix={t('reports.today.ofOrdered', { volume: formatVolume(volume) })}
      />
      <VolumeProgress volumes={summary} />
      <Row align="flex-start">
        <Figure label={t('reports.today.onTheWay')} value={formatVolume(active_volume)} />
        <Figure
          label={t('reports.today.toLoad')}
          value={formatVolume(Decimal.sub(volume, delivered_volume).minus(active_volume))}
        />
        <Figure
          label={t('reports.today.toAssign')}
          value={t('reports.loadCount', { count: unassigned_load_count })}
          color={unassigned_load_count > 0 ? colors.warning : colors.text}
        />
      </Row>
    </HeroCard>
  );
}

export function TruckStatusCard({ summary }: { summary: TodaySummary }): ReactNode {
  const { t } = useTranslation();
  const idleTrucks = { name: t('reports.today.idle'), color: colors.mutedText, truck_count: summary.idle_truck_count };
  const shares = [...summary.trucks_by_status, idleTrucks].map(({ name, color, truck_count }) => ({
    label: name,
    color,
    size: truck_count,
    valueText: formatNumber(truck_count),
  }));
  return <ShareCard title={t('reports.today.trucks')} shares={shares} />;
}
