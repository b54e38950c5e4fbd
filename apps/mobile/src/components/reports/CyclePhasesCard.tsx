import type { CyclePhase, Report } from '@pourpace/shared/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { formatAverageMinutes } from './format-period';
import { ShareCard } from './ShareCard';

const PHASE_COLORS: Record<CyclePhase, string> = {
  plant: colors.violet,
  driving: colors.info,
  waiting: colors.warning,
  pouring: colors.teal,
};

export function CyclePhasesCard({ phases }: { phases: Report['cycle_phases'] }): ReactNode {
  const { t } = useTranslation();
  const shares = phases.map(({ phase, average_minutes, load_count }) => ({
    label: t(`reports.phases.${phase}`),
    color: PHASE_COLORS[phase],
    size: average_minutes ?? 0,
    note: t('reports.loadCount', { count: load_count }),
    valueText: formatAverageMinutes(average_minutes),
  }));
  return <ShareCard title={t('reports.phasesTitle')} shares={shares} />;
}
