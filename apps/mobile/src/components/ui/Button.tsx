import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { color: colors.textOnAccent, backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { color: colors.text, backgroundColor: colors.raised, borderColor: colors.strongBorder },
  danger: {
    color: colors.danger,
    backgroundColor: applyOpacity(colors.danger, 0.12),
    borderColor: applyOpacity(colors.danger, 0.4),
  },
  text: { color: colors.accent, backgroundColor: 'transparent', borderColor: 'transparent' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  fill,
  style,
}: ButtonProps): ReactNode {
  const { color, ...surfaceColors } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, surfaceColors, fill && styles.fill, style]}
    >
      {loading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant={variant === 'primary' ? 'subtitle' : 'bodyStrong'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
