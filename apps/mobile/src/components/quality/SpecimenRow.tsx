import type { Specimen } from '@pourpace/shared/schemas/specimens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { colors } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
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

export function SpecimenRow({ specimen, ...rowProps }: SpecimenRowProps): ReactNode {
  return (
    <ListRow
      icon={specimen.specimen_shape === 'cube' ? 'cube' : 'flask'}
      iconColor={specimen.void_reason === null ? colors.teal : colors.mutedText}
      title={specimen.label}
      trailing={<SpecimenBadge specimen={specimen} />}
      {...rowProps}
    />
  );
}
