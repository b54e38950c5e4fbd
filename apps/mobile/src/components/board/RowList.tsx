import { memo, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { colors } from '../../theme/theme';
import { LANE_HEIGHT, sumRowHeights, type Block, type BoardRow } from './board-layout';
import type { GridSection } from './drop-target';
import { formatCapacity } from './load-texts';
import { LoadBlock } from './LoadBlock';
import { RowLabel } from './RowLabel';

/** In list heights: the visible rows, and as many above and below them. */
const RENDER_WINDOW_SIZE = 3;
const LEAD_MARK_SIZE = 5;

/** Runs from the loading time to the block. */
function LeadLine({ block }: { block: Block }): ReactNode {
  return (
    <View style={[styles.leadLine, { left: block.leadLeft, width: block.left - block.leadLeft }]}>
      <View style={styles.leadMark} />
    </View>
  );
}

/** The query keeps the identity of an unchanged `row`, so an event re-renders only the rows that it changed. */
const TimelineRow = memo(function TimelineRow({ row }: { row: BoardRow }): ReactNode {
  const formatter = useFormatter();
  return (
    <View>
      {row.truck && (
        <>
          <RowLabel title={row.truck.plate} subtitle={formatCapacity(row.truck, formatter)} />
          <View style={styles.separator} />
        </>
      )}
      {row.lanes.map((lane, index) => (
        <View key={index} style={styles.lane}>
          {lane.map((block) => (
            <LeadLine key={block.load.id} block={block} />
          ))}
          {lane.map((block) => (
            <LoadBlock key={block.load.id} block={block} />
          ))}
        </View>
      ))}
    </View>
  );
});

function renderRow({ item }: ListRenderItemInfo<BoardRow>): ReactElement {
  return <TimelineRow row={item} />;
}

interface RowSection extends GridSection {
  listRef: RefObject<FlatList<BoardRow> | null>;
  scrollOffsetRef: RefObject<number>;
}

export function useRowSection(rows: BoardRow[], top: number, height: number): RowSection {
  const listRef = useRef<FlatList<BoardRow>>(null);
  const scrollOffsetRef = useRef(0);
  return {
    rows,
    top,
    height,
    listRef,
    scrollOffsetRef,
    getScrollOffset: () => scrollOffsetRef.current,
    scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
  };
}

export function RowList({ section, scrollEnabled }: { section: RowSection; scrollEnabled: boolean }): ReactNode {
  const { rows, height, listRef, scrollOffsetRef } = section;
  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_rows, index) => ({
        index,
        offset: sumRowHeights(rows.slice(0, index)),
        length: sumRowHeights(rows.slice(index, index + 1)),
      })}
      initialNumToRender={Math.max(1, Math.ceil(height / LANE_HEIGHT))}
      windowSize={RENDER_WINDOW_SIZE}
      // Android detaches a clipped row, which cancels the drag of its block.
      removeClippedSubviews={false}
      scrollEnabled={scrollEnabled}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  lane: { height: LANE_HEIGHT },
  separator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, backgroundColor: colors.border },
  leadLine: {
    position: 'absolute',
    top: LANE_HEIGHT / 2,
    height: 1,
    justifyContent: 'center',
    backgroundColor: colors.mutedText,
  },
  leadMark: {
    width: LEAD_MARK_SIZE,
    height: LEAD_MARK_SIZE,
    borderRadius: LEAD_MARK_SIZE,
    backgroundColor: colors.mutedText,
  },
});
