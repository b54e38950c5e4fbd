import type { Load } from '@pourpace/shared/schemas/loads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';
import { LoadBadge, type LoadProgress } from './LoadBadge';

interface LoadHeadlineProps {
  load: LoadProgress & Pick<Load, 'ticket_no' | 'site_name'>;
  caption: string;
}

/** The top of a load's `HeroCard`: its ticket number, state and site. */
export function LoadHeadline({ load, caption }: LoadHeadlineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row justify="space-between">
        <AppText variant="overline" color={colors.secondaryText}>
          {load.ticket_no ? t('driver.ticket', { number: load.ticket_no }) : t('loads.noTicketNumber')}
        </AppText>
        <LoadBadge load={load} />
      </Row>
      <Column>
        <AppText variant="headline" numberOfLines={3}>
          {load.site_name}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {caption}
        </AppText>
      </Column>
    </>
  );
}
