import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverTrip } from '../../offline/trip-projection';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

interface InformationCardProps {
  icon: IconName;
  color: string;
  title: string;
  text: string;
}

/** Unlike a `ListRow`, it never truncates its text. */
function InformationCard({ icon, color, title, text }: InformationCardProps): ReactNode {
  return (
    <Card style={{ padding: 14 }}>
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <Column fill>
          <AppText variant="subtitle">{title}</AppText>
          {text !== '' && <AppText color={colors.secondaryText}>{text}</AppText>}
        </Column>
      </Row>
    </Card>
  );
}

/** Steps that wait for the dispatcher, the plant to load at, and the instructions for the site and the order. */
export function TripInformation({ trip: { steps, plant, site, order } }: { trip: DriverTrip }): ReactNode {
  const { t } = useTranslation();
  const waitingNames = steps.filter((step) => step.isWaiting).map((step) => step.status.name);
  return (
    <>
      {waitingNames.length > 0 && (
        <Notice
          tone="info"
          icon="hourglass-outline"
          title={t('driver.waitingTitle')}
          message={t('driver.waitingMessage', { steps: waitingNames.join(', ') })}
        />
      )}
      {steps.length === 0 && (
        <InformationCard
          icon="business"
          color={colors.warning}
          title={t('driver.loadAtPlant', { plant: plant.name })}
          text={plant.address}
        />
      )}
      {site.instructions !== '' && (
        <InformationCard
          icon="information-circle"
          color={colors.info}
          title={t('driver.siteInstructions')}
          text={site.instructions}
        />
      )}
      {order.notes !== '' && (
        <InformationCard icon="document-text" color={colors.violet} title={t('driver.orderNotes')} text={order.notes} />
      )}
    </>
  );
}
