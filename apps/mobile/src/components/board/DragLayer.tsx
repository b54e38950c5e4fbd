import type { Booking } from '@pourpace/shared/rules/conflicts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { applyOpacity, colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { BLOCK_MARGIN, getTimePosition, LANE_HEIGHT } from './board-layout';
import type { DropTarget } from './drop-target';
import { describeAssignmentError } from './load-texts';
import { BlockContent } from './LoadBlock';
import { StickyView } from './RowLabel';
import { useLoadDrag, type LoadDragOptions } from './use-load-drag';

/** From the hint's top to the dragged block's centre, so that the finger does not cover the hint. */
const HINT_OFFSET = 84;

function getTargetColor({ truck, error }: DropTarget): string {
  if (error) return colors.danger;
  return truck ? colors.success : colors.warning;
}

function DropHint({ target }: { target: DropTarget }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = getTargetColor(target);
  const action = target.truck ? t('board.dropToAssign', { plate: target.truck.plate }) : t('board.dropToUnassign');
  return (
    <View role="alert" style={[styles.hint, { borderColor: color }]}>
      <AppText variant="captionStrong" color={color} numberOfLines={2}>
        {target.error ? describeAssignmentError(target.error, formatter) : action}
      </AppText>
    </View>
  );
}

interface ConflictOutlineProps {
  booking: Booking;
  target: DropTarget;
  dayStart: string;
}

/** Marks, in the target's row, the period in which its truck or driver is booked. */
function ConflictOutline({ booking, target, dayStart }: ConflictOutlineProps): ReactNode {
  const left = getTimePosition(booking.scheduled_at, dayStart);
  const width = getTimePosition(booking.window_ends_at, dayStart) - left;
  const frame = { left, width, top: target.top + BLOCK_MARGIN, height: target.height - 2 * BLOCK_MARGIN };
  return <View style={[styles.conflict, frame]} />;
}

interface DragLayerProps extends LoadDragOptions {
  dayStart: string;
  viewportWidth: number;
}

/** Draws the dragged block, the row below it, and what a drop there would do. */
export function DragLayer({ dayStart, viewportWidth, ...dragOptions }: DragLayerProps): ReactNode {
  const preview = useLoadDrag(dragOptions);
  if (!preview) return null;

  const { block, centerY, target } = preview;
  const color = target ? getTargetColor(target) : colors.accent;
  const blockFrame = {
    left: block.left,
    width: block.right - block.left,
    top: centerY - LANE_HEIGHT / 2 + BLOCK_MARGIN,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {target && (
        <View style={{ top: target.top, height: target.height, backgroundColor: applyOpacity(color, 0.14) }} />
      )}
      {target?.error && 'booking' in target.error && (
        <ConflictOutline booking={target.error.booking} target={target} dayStart={dayStart} />
      )}
      <View style={[styles.block, blockFrame]}>
        <BlockContent block={block} color={color} />
      </View>
      {target && (
        <StickyView style={[styles.hintRow, { width: viewportWidth, top: Math.max(0, centerY - HINT_OFFSET) }]}>
          <DropHint target={target} />
        </StickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', zIndex: 2 },
  block: { position: 'absolute', borderRadius: radii.tile, boxShadow: `0 4px 16px ${colors.backdrop}` },
  conflict: {
    position: 'absolute',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: applyOpacity(colors.danger, 0.2),
  },
  hintRow: { alignItems: 'center', paddingHorizontal: spacing.lg },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
});
