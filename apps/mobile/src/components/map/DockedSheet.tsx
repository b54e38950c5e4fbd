import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useBackButton } from '../../hooks/use-back-button';
import { colors, radii, spacing } from '../../theme/theme';
import { Entrance } from '../ui/Entrance';

const CLOSING_SWIPE_DISTANCE = 40;

interface DockedSheetProps {
  onClose(): void;
  children: ReactNode;
}

/** A non-modal sheet that a downward swipe closes. It is laid out below the map, which must keep its logo visible. */
export function DockedSheet({ onClose, children }: DockedSheetProps): ReactNode {
  useBackButton(onClose);
  const swipeDown = Gesture.Pan()
    .activeOffsetY(CLOSING_SWIPE_DISTANCE)
    .runOnJS(true)
    .onStart(() => onClose());
  return (
    <Entrance offset={48}>
      <GestureDetector gesture={swipeDown}>
        <View style={styles.sheet}>
          <View style={styles.handle} />
          {children}
        </View>
      </GestureDetector>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.strongBorder,
  },
  handle: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
});
