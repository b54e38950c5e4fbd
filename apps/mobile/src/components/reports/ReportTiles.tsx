import type { ReportFigures } from '@pourpace/shared/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { FigureTile } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { formatAverageMinutes, formatRate } from './format-period';

export function ReportTiles({ figures }: { figures: ReportFigures }): ReactNode {
  const { t } = useTranslation();
  const onTimeLabel = t('reports.onTimeOrders', {
    onTimeCount: figures.on_time_order_count,
    count: figures.arrived_order_count,
  });
  return (
    <>
      <Row gap="md">
        <FigureTile
          icon="cube"
          color={colors.info}
          value={formatNumber(figures.load_count)}
          label={t('reports.loadsDelivered')}
        />
        <FigureTile
          icon="sync"
          color={colors.violet}
          value={formatAverageMinutes(figures.average_cycle_minutes)}
          label={t('reports.averageCycle', { count: figures.cycle_load_count })}
        />
      </Row>
      <Row gap="md">
        <FigureTile
          icon="checkmark-done"
          color={colors.success}
          value={formatRate(figures.on_time_pct)}
          label={onTimeLabel}
        />
        <FigureTile
          icon="close-circle"
          color={colors.danger}
          value={formatNumber(figures.rejected_count)}
          label={t('reports.loadsRejected')}
        />
      </Row>
    </>
  );
}
