import type { ReactNode } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { LABEL_WIDTH, LANE_HEIGHT, MAX_BOARD_FONT_SCALE } from './board-layout';
import { useGridContext } from './grid-context';

/** Keeps its position on the screen while the grid scrolls horizontally. */
export function StickyView({ style, ...props }: ViewProps): ReactNode {
  const { scrollX } = useGridContext();
  return <Animated.View style={[styles.sticky, style, { transform: [{ translateX: scrollX }] }]} {...props} />;
}

interface RowLabelProps {
  title: string;
  subtitle: string;
  onPress?(): void;
}

export function RowLabel({ title, subtitle, onPress }: RowLabelProps): ReactNode {
  const subtitleColor = onPress ? colors.accent : colors.secondaryText;
  const texts = (
    <View style={styles.texts}>
      <AppText variant="smallStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="small" color={subtitleColor} numberOfLines={1} maxFontSizeMultiplier={MAX_BOARD_FONT_SCALE}>
        {subtitle}
      </AppText>
    </View>
  );
  return (
    <StickyView style={styles.label}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.button}>
          {texts}
        </Touchable>
      ) : (
        texts
      )}
    </StickyView>
  );
}

const styles = StyleSheet.create({
  sticky: { position: 'absolute', left: 0, zIndex: 1 },
  label: {
    top: 0,
    bottom: 0,
    width: LABEL_WIDTH,
    backgroundColor: colors.bar,
    borderColor: colors.border,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  button: { flex: 1 },
  texts: { height: LANE_HEIGHT, justifyContent: 'center', paddingLeft: spacing.lg },
});
