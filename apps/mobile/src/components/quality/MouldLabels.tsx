import type { PlannedSpecimen } from '@pourpace/shared/rules/specimens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { formatAge } from './format-quality';

/** The labels and due dates of specimens that the server has not stored yet. */
export function MouldLabels({ specimens }: { specimens: PlannedSpecimen[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <>
      <SectionTitle title={t('quality.samples.mouldLabels')} />
      {specimens.map(({ label, age_days, due_on }) => (
        <ListRow
          key={label}
          icon="pricetag"
          iconColor={colors.teal}
          title={label}
          subtitle={joinDetails(formatAge(age_days), formatDate(due_on))}
        />
      ))}
    </>
  );
}
