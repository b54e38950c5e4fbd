import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, selected = false, trailingIcon }: ChipProps): ReactNode {
  const color = selected ? colors.accent : colors.secondaryText;
  return (
    <Touchable aria-label={label} aria-selected={selected} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={[styles.chip, selected && styles.selected]}>
        <AppText variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: applyOpacity(colors.accent, 0.6), backgroundColor: applyOpacity(colors.accent, 0.16) },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, alignItems: 'center' },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
