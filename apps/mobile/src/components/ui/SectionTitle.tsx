import type { ReactNode } from 'react';
import { colors, spacing } from '../../theme/theme';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color={colors.secondaryText} style={{ marginTop: spacing.xs }}>
      {title}
    </AppText>
  );
}
