import type { Evaluation, ResultGroup } from '@pourpace/shared/schemas/certificates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { formatStrength, formatTestMethod } from '../quality/format-quality';
import { StrengthFigure } from '../quality/StrengthFigure';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Layout';

function GroupFigures({ group, badge }: { group: ResultGroup; badge: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <StrengthFigure label={t('certificates.average')} strengthMpa={group.average_mpa} badge={badge} />
      <Row>
        <Figure label={t('quality.target')} value={formatStrength(group.target_strength_mpa)} />
        <Figure label={t('certificates.minimum')} value={formatStrength(group.minimum_mpa)} />
        <Figure label={t('certificates.resultCount')} value={String(group.result_count)} />
      </Row>
      <AppText variant="caption" color={colors.secondaryText}>
        {formatTestMethod(group)}
      </AppText>
    </Column>
  );
}

/** The last-age figures of each group that has a result. `badge` is the status of the whole certificate. */
export function EvaluationCard({ evaluation, badge }: { evaluation: Evaluation; badge: ReactNode }): ReactNode {
  const groups = evaluation.groups.filter((group) => group.result_count > 0);
  if (groups.length === 0) return null;
  return (
    <HeroCard>
      {groups.map((group, index) => (
        <GroupFigures key={index} group={group} badge={index === 0 && badge} />
      ))}
    </HeroCard>
  );
}
