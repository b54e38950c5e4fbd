import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { colors } from '../../theme/theme';
import {
  AXIS_HEIGHT,
  getDefaultFocusTime,
  getFocusScrollX,
  HOUR_WIDTH,
  LABEL_WIDTH,
  LANE_HEIGHT,
  sumRowHeights,
  type BoardLayout,
} from './board-layout';
import { DragLayer } from './DragLayer';
import type { DropTarget } from './drop-target';
import { GridContext, type DragController } from './grid-context';
import { RowLabel, StickyView } from './RowLabel';
import { RowList, useRowSection } from './RowList';
import { TimeScale } from './TimeScale';

const MAX_UNASSIGNED_HEIGHT_RATIO = 0.33;

/** When the lanes do not all fit, half a lane shows that the section scrolls. */
function getUnassignedHeight({ unassignedRows }: BoardLayout, gridHeight: number): number {
  const wholeLaneCount = Math.max(1, Math.floor((gridHeight * MAX_UNASSIGNED_HEIGHT_RATIO) / LANE_HEIGHT));
  return Math.min(sumRowHeights(unassignedRows), (wholeLaneCount + 0.5) * LANE_HEIGHT);
}

interface BoardGridProps {
  layout: BoardLayout;
  /** The timestamp that the timeline opens at. */
  focusTime?: string;
  /** It must be a stable function; otherwise every block re-renders with the grid. */
  onOpenLoad(load: BoardLoad): void;
  onOpenUnassigned(): void;
  /** Without it, the board is read-only. */
  onDropLoad?(load: BoardLoad, target: DropTarget): void;
}

/** The timeline. The unassigned loads stay on top while the trucks scroll, so that any truck is within a drag. */
export function BoardGrid({ layout, focusTime, onOpenLoad, onOpenUnassigned, onDropLoad }: BoardGridProps): ReactNode {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [isDragging, setIsDragging] = useState(false);
  // Animated's native driver moves the labels in the same frame as the scroll view, as it does for sticky headers.
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const dragRef = useRef<DragController>(null);

  const unassigned = useRowSection(layout.unassignedRows, AXIS_HEIGHT, getUnassignedHeight(layout, size.height));
  const trucksTop = unassigned.top + unassigned.height;
  const trucks = useRowSection(layout.truckRows, trucksTop, size.height - trucksTop);

  // Makes the largest scroll offset a whole hour too.
  const endPadding = (size.width - LABEL_WIDTH) % HOUR_WIDTH;
  const unassignedCount = layout.unassignedLoads.length;
  const isReadOnly = !onDropLoad;
  const contextValue = useMemo(
    () => ({ scrollX, dragRef: isReadOnly ? null : dragRef, openLoad: onOpenLoad }),
    [scrollX, isReadOnly, onOpenLoad],
  );
  const handleScroll = useMemo(
    () => Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true }),
    [scrollX],
  );
  const scrollToInitialTime = (contentWidth: number): void => {
    if (hasScrolledRef.current || contentWidth === 0) return;
    const initialTime = focusTime ?? getDefaultFocusTime(layout, new Date().toISOString());
    scrollViewRef.current?.scrollTo({ x: getFocusScrollX(initialTime, layout.dayStart), animated: false });
    hasScrolledRef.current = true;
  };

  return (
    <GridContext value={contextValue}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        snapToInterval={HOUR_WIDTH}
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        scrollEnabled={!isDragging}
        scrollEventThrottle={1}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onContentSizeChange={scrollToInitialTime}
      >
        <View style={{ width: LABEL_WIDTH + layout.hourCount * HOUR_WIDTH + endPadding }}>
          <TimeScale dayStart={layout.dayStart} hourCount={layout.hourCount} />
          <StickyView style={styles.labelColumn} />
          <View style={{ marginTop: unassigned.top, height: unassigned.height }}>
            <RowLabel
              title={t('board.toAssign')}
              subtitle={t('board.loadCount', { count: unassignedCount })}
              onPress={unassignedCount > 0 ? onOpenUnassigned : undefined}
            />
            <RowList section={unassigned} scrollEnabled={!isDragging} />
            <View style={styles.divider} />
          </View>
          <View style={styles.trucks}>
            <RowList section={trucks} scrollEnabled={!isDragging} />
          </View>
          {onDropLoad && (
            <DragLayer
              ref={dragRef}
              sections={{ unassigned, trucks }}
              loads={layout.allLoads}
              dayStart={layout.dayStart}
              viewportWidth={size.width}
              onDraggingChange={setIsDragging}
              onDrop={onDropLoad}
            />
          )}
        </View>
      </Animated.ScrollView>
    </GridContext>
  );
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, backgroundColor: colors.strongBorder },
  labelColumn: { top: 0, bottom: 0, zIndex: 0, width: LABEL_WIDTH, backgroundColor: colors.background },
  trucks: { flex: 1 },
});
