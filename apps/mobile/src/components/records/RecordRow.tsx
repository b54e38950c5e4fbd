import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface RecordRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  color: string;
  active: boolean;
  /** The record's main figure, shown as a badge while it is active. */
  figure?: string;
  onPress(): void;
  children?: ReactNode;
}

export function RecordRow({ color, active, figure, ...rowProps }: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const tint = active ? color : colors.secondaryText;
  const badgeLabel = active ? figure : t('masterData.deactivated');
  return (
    <ListRow {...rowProps} iconColor={tint} trailing={badgeLabel ? <Badge label={badgeLabel} color={tint} /> : null} />
  );
}
