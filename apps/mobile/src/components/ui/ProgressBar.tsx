import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** Each segment's width is proportional to its `size`; empty segments are left out. */
  segments: { size: number; color: string }[];
}

export function ProgressBar({ label, segments }: ProgressBarProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.bar}>
      {segments.map(
        ({ size, color }, index) =>
          size > 0 && <View key={index} style={[styles.segment, { flexGrow: size * 100, backgroundColor: color }]} />,
      )}
    </View>
  );
}

interface StepProgressProps {
  label: string;
  stepCount: number;
  /** How many steps have been reached; the last of them is the current one. */
  reachedCount: number;
}

export function StepProgress({ label, stepCount, reachedCount }: StepProgressProps): ReactNode {
  const getStepColor = (stepNumber: number): string => {
    if (stepNumber > reachedCount) return colors.strongBorder;
    return stepNumber === reachedCount && reachedCount < stepCount ? colors.accent : colors.success;
  };
  const segments = Array.from({ length: stepCount }, (_, index) => ({ size: 1, color: getStepColor(index + 1) }));
  return <ProgressBar label={label} segments={segments} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { height: 8, minWidth: 4, borderRadius: radii.pill },
});
