import type { PeriodTotal, Report } from '@pourpace/shared/schemas/reports';
import { t } from 'i18next';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { formatAverageMinutes, formatRate } from './format-period';
import { PeriodChart } from './PeriodChart';

const METRIC_NAMES = ['loads', 'cycle', 'onTime', 'rejected'] as const;
type MetricName = (typeof METRIC_NAMES)[number];

function describeLoadCount(count: PeriodTotal['load_count']): string {
  return t('reports.loadCount', { count });
}

const METRICS: Record<MetricName, Pick<ComponentProps<typeof PeriodChart>, 'color' | 'getValue' | 'describeValue'>> = {
  loads: {
    color: colors.info,
    getValue: (period) => period.load_count,
    describeValue: (period) => describeLoadCount(period.load_count),
  },
  cycle: {
    color: colors.violet,
    getValue: (period) => period.average_cycle_minutes,
    describeValue: (period) =>
      joinDetails(formatAverageMinutes(period.average_cycle_minutes), describeLoadCount(period.cycle_load_count)),
  },
  onTime: {
    color: colors.success,
    getValue: (period) => period.on_time_pct,
    describeValue: (period) =>
      joinDetails(formatRate(period.on_time_pct), t('reports.orderCount', { count: period.arrived_order_count })),
  },
  rejected: {
    color: colors.danger,
    getValue: (period) => period.rejected_count,
    describeValue: (period) => describeLoadCount(period.rejected_count),
  },
};

export function TrendCard({ report }: { report: Report }): ReactNode {
  const [selectedName, setSelectedName] = useState<MetricName>('cycle');
  return (
    <>
      <ChipGroup>
        {METRIC_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`reports.metrics.${name}`)}
            selected={name === selectedName}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </ChipGroup>
      <Card>
        <PeriodChart report={report} label={t(`reports.metrics.${selectedName}`)} {...METRICS[selectedName]} />
      </Card>
    </>
  );
}
