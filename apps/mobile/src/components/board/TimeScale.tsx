import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { applyOpacity, colors, radii } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import {
  AXIS_HEIGHT,
  getTimePosition,
  HOUR_WIDTH,
  listHourStarts,
  MAX_BOARD_FONT_SCALE,
  type BoardLayout,
} from './board-layout';

const CLOCK_INTERVAL_MS = 30_000;

function CurrentTimeLine({ dayStart }: { dayStart: string }): ReactNode {
  const now = useNow(CLOCK_INTERVAL_MS);
  if (now < dayStart) return null;
  return (
    <View style={[styles.currentTimeLine, { left: getTimePosition(now, dayStart) }]}>
      <View style={styles.currentTimeMark} />
    </View>
  );
}

/** The grid's background: the hour labels, the hour lines and the current-time line. */
export const TimeScale = memo(function TimeScale({
  dayStart,
  hourCount,
}: Pick<BoardLayout, 'dayStart' | 'hourCount'>): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scale]}>
      {listHourStarts(dayStart, hourCount).map((hourStart) => (
        <View key={hourStart} style={[styles.hour, { left: getTimePosition(hourStart, dayStart) }]}>
          <View style={styles.hourLabel}>
            <AppText variant="small" color={colors.secondaryText} maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}>
              {formatTime(hourStart)}
            </AppText>
          </View>
          <View style={styles.hourColumn} />
        </View>
      ))}
      <CurrentTimeLine dayStart={dayStart} />
    </View>
  );
});

const styles = StyleSheet.create({
  scale: { overflow: 'hidden' },
  hour: { position: 'absolute', top: 0, bottom: 0, width: HOUR_WIDTH },
  hourLabel: { height: AXIS_HEIGHT - 1, justifyContent: 'center' },
  hourColumn: { flex: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: applyOpacity(colors.border, 0.7) },
  currentTimeLine: {
    position: 'absolute',
    top: AXIS_HEIGHT - 5,
    bottom: 0,
    width: 2,
    alignItems: 'center',
    backgroundColor: colors.secondaryText,
  },
  currentTimeMark: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.text },
});
