import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { formatNumber } from '../../i18n/formatter';
import { applyOpacity, colors, spacing, typography } from '../../theme/theme';
import { LABEL_CHARACTER_WIDTH, type PlotArea } from './plot-area';

const { fontFamily, fontSize } = typography.small;
const LABEL_PROPS = { fontFamily, fontSize, fill: colors.secondaryText };
const GRID_COLOR = applyOpacity(colors.text, 0.1);

/** A grid line and a label for each tick. */
export function ValueAxis({ plot, ticks }: { plot: PlotArea; ticks: number[] }): ReactNode {
  return ticks.map((tick) => (
    <G key={tick}>
      <Line x1={plot.left} x2={plot.right} y1={plot.getY(tick)} y2={plot.getY(tick)} stroke={GRID_COLOR} />
      <Text {...LABEL_PROPS} x={plot.left - spacing.sm} y={plot.getY(tick) + fontSize / 3} textAnchor="end">
        {formatNumber(tick)}
      </Text>
    </G>
  ));
}

/** Shows as many evenly spaced `labels` as fit without overlapping. */
export function CategoryAxis({ plot, labels }: { plot: PlotArea; labels: string[] }): ReactNode {
  const labelWidth = Math.max(...labels.map((label) => label.length)) * LABEL_CHARACTER_WIDTH + spacing.md;
  const bandsPerLabel = Math.ceil(labelWidth / plot.bandWidth);
  return Array.from({ length: Math.floor(labels.length / bandsPerLabel) }, (_, labelNumber) => {
    const index = labelNumber * bandsPerLabel + Math.floor((bandsPerLabel - 1) / 2);
    return (
      <Text
        {...LABEL_PROPS}
        key={index}
        x={plot.getX(index)}
        y={plot.bottom + spacing.sm + fontSize}
        textAnchor="middle"
      >
        {labels[index]}
      </Text>
    );
  });
}
