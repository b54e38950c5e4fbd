import type { PeriodTotal, Report } from '@pourpace/shared/schemas/reports';
import { useState, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { applyOpacity, colors } from '../../theme/theme';
import { Chart } from '../charts/Chart';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { formatAxisLabels } from './format-period';
import { formatRange } from './report-ranges';

const MAX_BAR_WIDTH = 32;
const BAR_SHARE_OF_BAND = 0.7;

interface PeriodChartProps {
  report: Report;
  label: string;
  color: string;
  getValue(period: PeriodTotal): number | null;
  describeValue(period: PeriodTotal): string;
}

/** One bar per day, week or month. A tap shows its value; until then the highest bar's is shown. */
export function PeriodChart({
  report: { period_totals, grouping },
  label,
  color,
  getValue,
  describeValue,
}: PeriodChartProps): ReactNode {
  const [tappedDate, setTappedDate] = useState<string>();
  const values = period_totals.map((period) => getValue(period) ?? 0);
  const tappedIndex = period_totals.findIndex(({ date }) => date === tappedDate);
  const selectedIndex = tappedIndex === -1 ? values.lastIndexOf(Math.max(...values)) : tappedIndex;
  const selectedPeriod = period_totals[selectedIndex];
  if (!selectedPeriod) return null;

  const periodText = formatRange({ from: selectedPeriod.date, to: selectedPeriod.last_date });
  return (
    <>
      <Chart
        label={label}
        categoryLabels={formatAxisLabels(period_totals, grouping)}
        axisValues={[0, ...values]}
        selectedIndex={selectedIndex}
        selectionText={`${periodText}: ${describeValue(selectedPeriod)}`}
        onSelect={(index) => setTappedDate(period_totals[index]?.date)}
      >
        {({ bandWidth, bottom, getX, getY }) => {
          const width = Math.min(MAX_BAR_WIDTH, bandWidth * BAR_SHARE_OF_BAND);
          return values.map((value, index) => (
            <Rect
              key={index}
              x={getX(index) - width / 2}
              y={getY(value)}
              width={width}
              height={bottom - getY(value)}
              rx={width / 5}
              fill={index === selectedIndex ? color : applyOpacity(color, 0.5)}
            />
          ));
        }}
      </Chart>
      <Row justify="space-between">
        <AppText variant="caption" color={colors.secondaryText}>
          {periodText}
        </AppText>
        <AppText variant="captionStrong" color={color} align="right">
          {describeValue(selectedPeriod)}
        </AppText>
      </Row>
    </>
  );
}
