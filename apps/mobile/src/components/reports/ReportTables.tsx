import type { NamedTotal, Report } from '@pourpace/shared/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { formatNumber, NO_VALUE } from '../../i18n/formatter';
import { formatPeriodName, formatRate } from './format-period';
import { TableCard } from './TableCard';

/** Latest first. */
export function PeriodTable({ report: { period_totals, grouping } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { volumeUnit } = useFormatter();
  const columns = [
    { header: t(`reports.periodHeaders.${grouping}`), weight: 4.6 },
    { header: volumeUnit, weight: 4 },
    { header: t('reports.metrics.loads'), weight: 2.8 },
    { header: t('reports.cycleHeader'), weight: 2.7 },
    { header: t('reports.metrics.onTime'), weight: 2.7 },
    { header: t('reports.rejectedHeader'), weight: 1.9 },
  ];
  const rows = period_totals.map((period) => [
    formatPeriodName(period, grouping),
    formatNumber(period.total_volume, 2),
    formatNumber(period.load_count),
    period.average_cycle_minutes === null ? NO_VALUE : formatNumber(period.average_cycle_minutes),
    formatRate(period.on_time_pct),
    formatNumber(period.rejected_count),
  ]);
  return <TableCard title={t(`reports.periodTitles.${grouping}`)} columns={columns} rows={rows.reverse()} />;
}

interface TotalsTableProps {
  title: string;
  nameHeader: string;
  totals: NamedTotal[];
}

export function TotalsTable({ title, nameHeader, totals }: TotalsTableProps): ReactNode {
  const { t } = useTranslation();
  const { volumeUnit } = useFormatter();
  const columns = [
    { header: nameHeader, weight: 7 },
    { header: t('reports.metrics.loads'), weight: 2.5 },
    { header: volumeUnit, weight: 3.5 },
  ];
  const rows = totals.map(({ name, load_count, total_volume }) => [
    name,
    formatNumber(load_count),
    formatNumber(total_volume, 2),
  ]);
  return <TableCard title={title} columns={columns} rows={rows} />;
}
