import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../theme/theme';
import { Glow } from './Glow';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[cardStyles.surface, cardStyles.content, style]} {...props} />;
}

/** The card with the gradient and glow. A screen has at most one. */
export function HeroCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[cardStyles.surface, cardStyles.hero]} {...props}>
      <LinearGradient
        colors={[applyOpacity(colors.accent, 0.09), applyOpacity(colors.accent, 0)]}
        style={StyleSheet.absoluteFill}
      />
      <Glow color={colors.accent} opacity={0.3} height="100%" />
      <View style={[cardStyles.content, style]}>{children}</View>
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  surface: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderRadius: radii.card },
  content: { padding: spacing.lg, gap: spacing.md },
  hero: { borderColor: applyOpacity(colors.accent, 0.4), overflow: 'hidden' },
});
