import { hasTripStarted, isLoadUnstarted } from '@pourpace/shared/rules/order-state';
import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import { t } from 'i18next';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormatter } from '../../hooks/use-formatter';
import { useDevice } from '../../hooks/use-runtime';
import { joinDetails } from '../../i18n/formatter';
import { applyOpacity, colors, radii, sizes } from '../../theme/theme';
import { getLoadAppearance } from '../loads/LoadBadge';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { BLOCK_MARGIN, LABEL_WIDTH, MAX_BOARD_FONT_SCALE, type Block } from './board-layout';
import { useGridContext } from './grid-context';

/** A finger that moves sooner than this scrolls the board. */
const DRAG_DELAY_MS = 350;
/** Shorter than `DRAG_DELAY_MS`, because the start of the drag cancels the press. */
const LONG_PRESS_DELAY_MS = 300;

function getBlockStatus(load: BoardLoad): { label: string; color: string } {
  if (load.on_hold && isLoadUnstarted(load.state)) return { label: t('orderStates.on_hold'), color: colors.mutedText };
  if (load.state === 'planned') return { label: t('board.toAssign'), color: colors.warning };
  return getLoadAppearance(load);
}

/** Moves a block's text to the right while the start of the block is scrolled behind the label column. */
function useTextOffset({ left, right }: Block): Animated.AnimatedInterpolation<number> {
  const { scrollX } = useGridContext();
  return useMemo(
    () =>
      scrollX.interpolate({
        inputRange: [left - LABEL_WIDTH, right - LABEL_WIDTH],
        outputRange: [0, right - left],
        extrapolate: 'clamp',
      }),
    [scrollX, left, right],
  );
}

/** `color` replaces the colour of the load's status. */
export function BlockContent({ block, color }: { block: Block; color?: string }): ReactNode {
  const { load } = block;
  const textOffset = useTextOffset(block);
  const { formatTime, formatVolume } = useFormatter();
  const status = getBlockStatus(load);
  const tintColor = color ?? status.color;
  const details =
    hasTripStarted(load.state) || load.on_hold
      ? joinDetails(status.label, load.status_at && formatTime(load.status_at))
      : joinDetails(formatTime(load.scheduled_at), formatVolume(load.volume));
  const tint = { backgroundColor: applyOpacity(tintColor, 0.16), borderColor: applyOpacity(tintColor, 0.6) };
  return (
    <View style={styles.opaqueBase}>
      <View style={[styles.content, tint, load.state === 'planned' && styles.unassigned]}>
        <Animated.View style={{ transform: [{ translateX: textOffset }] }}>
          <AppText
            variant="smallStrong"
            color={tintColor}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}
          >
            {load.site_name}
          </AppText>
          <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}>
            {details}
          </AppText>
        </Animated.View>
      </View>
    </View>
  );
}

function DraggableBlock({ block, children }: { block: Block; children: ReactNode }): ReactNode {
  const { dragRef } = useGridContext();
  const [isDragged, setIsDragged] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(DRAG_DELAY_MS)
        .onStart(() => {
          setIsDragged(true);
          dragRef?.current?.startDrag(block);
        })
        .onUpdate(({ translationY }) => dragRef?.current?.moveDrag(translationY))
        .onEnd((_event, isReleased) => {
          if (isReleased) dragRef?.current?.dropLoad();
          dragRef?.current?.endDrag();
          setIsDragged(false);
        }),
    [block, dragRef],
  );
  // A live update can unmount the block during a drag, which its gesture does not report.
  useEffect(() => (isDragged ? dragRef?.current?.endDrag : undefined), [isDragged, dragRef]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isDragged && styles.dragged}>
        {children}
      </View>
    </GestureDetector>
  );
}

export function LoadBlock({ block }: { block: Block }): ReactNode {
  const { dragRef, openLoad } = useGridContext();
  const { haptics } = useDevice();
  const { formatTime, formatVolume } = useFormatter();
  const { load, left, right, isOtherPlant } = block;
  const isDraggable = dragRef !== null && isLoadUnstarted(load.state);
  const labelParts = [
    load.site_name,
    formatTime(load.scheduled_at),
    formatVolume(load.volume),
    getBlockStatus(load).label,
    load.truck_plate,
    isOtherPlant && t('board.otherPlant'),
  ];
  const button = (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openLoad(load)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={isDraggable ? () => haptics.playFeedback('selection') : undefined}
    >
      <BlockContent block={block} color={isOtherPlant ? colors.mutedText : undefined} />
    </Touchable>
  );
  return (
    <View style={[styles.block, { left, width: right - left }]}>
      {isDraggable ? <DraggableBlock block={block}>{button}</DraggableBlock> : button}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', top: BLOCK_MARGIN },
  // Hides the grid lines and the current-time line, which pass behind the block.
  opaqueBase: { borderRadius: radii.tile, backgroundColor: colors.background },
  content: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: 7,
    paddingRight: 2,
    borderRadius: radii.tile,
    borderWidth: 1,
    overflow: 'hidden',
  },
  unassigned: { borderStyle: 'dashed' },
  dragged: { opacity: 0.35 },
});
