import type { Specimen } from '@pourpace/shared/schemas/specimens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { formatStrength, getRatingAppearance } from './format-quality';

function SpecimenBadge({ specimen }: { specimen: Specimen }): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatter();
  const { strength_mpa, void_reason, due_on } = specimen;
  if (void_reason !== null) return <Badge label={t('quality.tests.void')} />;
  if (strength_mpa !== null) {
    return <Badge label={formatStrength(strength_mpa)} color={getRatingAppearance(strength_mpa, specimen).color} />;
  }
  if (due_on < getToday()) return <Badge label={t('quality.tests.overdue')} color={colors.danger} />;
  return <Badge label={formatDate(due_on)} color={due_on === getToday() ? colors.warning : undefined} />;
}

interface SpecimenRowProps {
  specimen: Specimen;
  subtitle: string;
  onPress?(): void;
  children?: ReactNode;
}

/** More compact than a `ListRow`, so that the label and the badge fit side by side on a small phone. */
export function SpecimenRow({ specimen, subtitle, onPress, children }: SpecimenRowProps): ReactNode {
  const card = (
    <Card style={styles.card}>
      <Row>
        <IconTile
          size={36}
          icon={specimen.specimen_shape === 'cube' ? 'cube' : 'flask'}
          color={specimen.void_reason === null ? colors.teal : colors.mutedText}
        />
        <Column fill>
          <AppText variant="bodyStrong" style={styles.label}>
            {specimen.label}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
        <SpecimenBadge specimen={specimen} />
      </Row>
      {children}
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  label: { letterSpacing: -0.3 },
});
