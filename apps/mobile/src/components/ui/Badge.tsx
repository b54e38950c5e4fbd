import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  color?: string;
}

export function Badge({ label, color = colors.secondaryText }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.16) }]}>
      <AppText variant="smallStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: 150, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
