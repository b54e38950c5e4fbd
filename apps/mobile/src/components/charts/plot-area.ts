import { formatNumber } from '../../i18n/formatter';
import { spacing } from '../../theme/theme';

/** The approximate width of one character of an axis label, in points. */
export const LABEL_CHARACTER_WIDTH = 7;
const CATEGORY_AXIS_HEIGHT = 24;

/** The rectangle inside a chart's axes. Each item has a vertical band of `bandWidth`. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
  bandWidth: number;
  /** The centre of the item's band. */
  getX(index: number): number;
  getY(value: number): number;
}

export function createPlotArea(size: { width: number; height: number }, ticks: number[], itemCount: number): PlotArea {
  const minimum = Math.min(...ticks);
  const maximum = Math.max(...ticks);
  const left = formatNumber(maximum).length * LABEL_CHARACTER_WIDTH + spacing.md;
  const top = spacing.sm;
  const bottom = size.height - CATEGORY_AXIS_HEIGHT;
  const bandWidth = (size.width - left) / itemCount;
  return {
    left,
    right: size.width,
    top,
    bottom,
    bandWidth,
    getX: (index) => left + (index + 0.5) * bandWidth,
    getY: (value) => bottom - ((value - minimum) / (maximum - minimum)) * (bottom - top),
  };
}
