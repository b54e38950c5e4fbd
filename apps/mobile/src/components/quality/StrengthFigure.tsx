import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_VALUE } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

interface StrengthFigureProps {
  label: string;
  strengthMpa: string | null;
  badge?: ReactNode;
}

/** The large figure of a `HeroCard`. */
export function StrengthFigure({ label, strengthMpa, badge }: StrengthFigureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible aria-live="polite" justify="space-between" style={{ flexWrap: 'wrap' }}>
      <Column>
        <AppText variant="overline" color={colors.secondaryText}>
          {label}
        </AppText>
        <AppText variant="display">
          {strengthMpa ?? NO_VALUE}
          <AppText color={colors.secondaryText}> {t('units.megapascals')}</AppText>
        </AppText>
      </Column>
      {badge}
    </Row>
  );
}
