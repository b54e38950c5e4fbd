import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CategoryAxis, ValueAxis } from './Axes';
import { calculateAxisTicks } from './axis-ticks';
import { createPlotArea, type PlotArea } from './plot-area';

const HEIGHT = 190;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartProps {
  /** The accessibility label. */
  label: string;
  /** One per item, from left to right; not empty. */
  categoryLabels: string[];
  /** The value axis covers all of these. Include 0 for a bar chart. */
  axisValues: number[];
  selectedIndex: number;
  /** What a screen reader announces for the selected item. */
  selectionText: string;
  onSelect(index: number): void;
  /** Draws the data as SVG elements. */
  children(plot: PlotArea): ReactNode;
}

/** Two axes at the parent's width. A tap, or a screen reader's swipe, selects an item. */
export function Chart({
  label,
  categoryLabels,
  axisValues,
  selectedIndex,
  selectionText,
  onSelect,
  children,
}: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const ticks = calculateAxisTicks(Math.min(...axisValues), Math.max(...axisValues));
  const plot = createPlotArea({ width, height: HEIGHT }, ticks, categoryLabels.length);
  const selectIndex = (index: number): void => onSelect(Math.min(Math.max(index, 0), categoryLabels.length - 1));
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={selectionText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectIndex(Math.floor((nativeEvent.locationX - plot.left) / plot.bandWidth))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <ValueAxis plot={plot} ticks={ticks} />
            <CategoryAxis plot={plot} labels={categoryLabels} />
            {children(plot)}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched element, so no SVG shape may receive the touch.
  drawing: { height: HEIGHT, pointerEvents: 'none' },
});
