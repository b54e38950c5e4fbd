import { formatTimestamp } from '@pourpace/shared/rules/time';
import type { StrengthPoint } from '@pourpace/shared/schemas/mix-strength';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useFormatter } from '../../hooks/use-formatter';
import { applyOpacity, colors, spacing } from '../../theme/theme';
import { Chart } from '../charts/Chart';
import type { PlotArea } from '../charts/plot-area';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { formatStrength } from './format-quality';

/** Keeps the lowest and highest marks off the edges of the plot. */
const AXIS_MARGIN_MPA = 1;
const TARGET_STROKE = { stroke: colors.success, strokeWidth: 1.5, strokeDasharray: '6 4' };
const AVERAGE_STROKE = { stroke: colors.accent, strokeWidth: 2.5 };

interface StrengthMarksProps {
  points: StrengthPoint[];
  targetMpa: number;
  selectedPoint: StrengthPoint;
}

function StrengthMarks({ plot, points, targetMpa, selectedPoint }: StrengthMarksProps & { plot: PlotArea }): ReactNode {
  const { left, right, top, bottom, getX, getY } = plot;
  const selectedX = getX(points.indexOf(selectedPoint));
  const averageCoordinates = points.flatMap(({ moving_average_mpa }, index) =>
    moving_average_mpa === null ? [] : `${getX(index)},${getY(Number(moving_average_mpa))}`,
  );
  return (
    <>
      <Line x1={selectedX} x2={selectedX} y1={top} y2={bottom} stroke={applyOpacity(colors.text, 0.3)} />
      <Line {...TARGET_STROKE} x1={left} x2={right} y1={getY(targetMpa)} y2={getY(targetMpa)} />
      {averageCoordinates.length > 1 && (
        <Polyline {...AVERAGE_STROKE} points={averageCoordinates.join(' ')} fill="none" strokeLinejoin="round" />
      )}
      {points.map((point, index) => (
        <Circle
          key={point.sample_id}
          cx={getX(index)}
          cy={getY(Number(point.mean_mpa))}
          r={point === selectedPoint ? 5.5 : 3}
          fill={Number(point.mean_mpa) < targetMpa ? colors.danger : colors.text}
        />
      ))}
    </>
  );
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      <Svg width={16} height={8}>
        {children}
      </Svg>
      <AppText variant="small" color={colors.secondaryText}>
        {label}
      </AppText>
    </Row>
  );
}

export function StrengthChart({
  onSelect,
  ...marks
}: StrengthMarksProps & { onSelect(index: number): void }): ReactNode {
  const { t } = useTranslation();
  const { timezone, formatDay } = useFormatter();
  const { points, targetMpa, selectedPoint } = marks;
  const values = [targetMpa, ...points.map((point) => Number(point.mean_mpa))];
  return (
    <>
      <Chart
        label={t('quality.mixStrength.chartLabel')}
        categoryLabels={points.map((point) => formatTimestamp(point.taken_at, timezone, 'd MMM'))}
        axisValues={[Math.min(...values) - AXIS_MARGIN_MPA, Math.max(...values) + AXIS_MARGIN_MPA]}
        selectedIndex={points.indexOf(selectedPoint)}
        selectionText={`${formatDay(selectedPoint.taken_at)}, ${formatStrength(selectedPoint.mean_mpa)}`}
        onSelect={onSelect}
      >
        {(plot) => <StrengthMarks {...marks} plot={plot} />}
      </Chart>
      <Row justify="center" style={styles.legend}>
        <LegendEntry label={t('quality.samples.title')}>
          <Circle cx={10} cy={4} r={3} fill={colors.text} />
        </LegendEntry>
        <LegendEntry label={t('quality.mixStrength.movingAverage')}>
          <Line {...AVERAGE_STROKE} x1={0} x2={16} y1={4} y2={4} />
        </LegendEntry>
        <LegendEntry label={t('quality.target')}>
          <Line {...TARGET_STROKE} x1={0} x2={16} y1={4} y2={4} />
        </LegendEntry>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: spacing.md },
});
