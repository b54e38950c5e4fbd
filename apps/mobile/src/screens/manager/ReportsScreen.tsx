import type { Report } from '@pourpace/shared/schemas/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CyclePhasesCard } from '../../components/reports/CyclePhasesCard';
import { ExportButton } from '../../components/reports/ExportButton';
import { PeriodChart } from '../../components/reports/PeriodChart';
import { formatRange, getPresetRange, type DateRange, type RangePreset } from '../../components/reports/report-ranges';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { PeriodTable, TotalsTable } from '../../components/reports/ReportTables';
import { ReportTiles } from '../../components/reports/ReportTiles';
import { TrendCard } from '../../components/reports/TrendCard';
import { VolumeHeadline } from '../../components/reports/VolumeHeadline';
import { HeroCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useFormatter } from '../../hooks/use-formatter';
import { useReport } from '../../hooks/use-reports';
import { useToday } from '../../hooks/use-today';
import { colors } from '../../theme/theme';

function ReportSections({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  return (
    <>
      <HeroCard>
        <VolumeHeadline label={t('reports.delivered')} volume={report.total_volume} />
        {report.period_totals.length > 1 && (
          <PeriodChart
            report={report}
            label={t('reports.volumeChart')}
            color={colors.accent}
            getValue={(period) => Number(period.total_volume)}
            describeValue={(period) => formatVolume(period.total_volume)}
          />
        )}
      </HeroCard>
      <ReportTiles figures={report} />
      {report.period_totals.length > 1 && (
        <>
          <SectionTitle title={t('reports.trends')} />
          <TrendCard report={report} />
          <PeriodTable report={report} />
        </>
      )}
      <CyclePhasesCard phases={report.cycle_phases} />
      <TotalsTable title={t('reports.rejections')} nameHeader={t('form.reason')} totals={report.rejection_reasons} />
      <TotalsTable title={t('reports.byCustomer')} nameHeader={t('reports.customer')} totals={report.customer_totals} />
      <TotalsTable title={t('reports.byTruck')} nameHeader={t('reports.truck')} totals={report.truck_totals} />
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [selection, setSelection] = useState<RangePreset | DateRange>('last7Days');
  const [plantId, setPlantId] = useState<string>();
  const range = typeof selection === 'string' ? getPresetRange(selection, today) : selection;
  const query = { ...range, plant_id: plantId };
  const reportQuery = useReport(query);
  const hasLoads = reportQuery.data !== undefined && reportQuery.data.load_count + reportQuery.data.rejected_count > 0;
  return (
    <Screen title={t('menu.Reports')} subtitle={formatRange(range)} footer={hasLoads && <ExportButton query={query} />}>
      <ReportFilters
        selection={selection}
        range={range}
        plantId={plantId}
        onSelectionChange={setSelection}
        onPlantChange={setPlantId}
      />
      <QueryContent query={reportQuery}>
        {(report) => (
          <ScrollBody onRefresh={reportQuery.refetch}>
            {hasLoads ? (
              <ReportSections report={report} />
            ) : (
              <EmptyState
                icon="bar-chart-outline"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
              />
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
