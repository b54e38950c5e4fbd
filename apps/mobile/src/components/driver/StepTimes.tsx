import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import type { DriverTrip, TripStep } from '../../offline/trip-projection';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';

function StepRow({ name, step }: { name: string; step: TripStep | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <Row gap="md" accessible>
      <Icon
        name={step ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={step?.status.color ?? colors.strongBorder}
      />
      <AppText color={step ? colors.text : colors.mutedText} style={{ flex: 1 }}>
        {name}
      </AppText>
      {step?.isPending && <Badge label={t('driver.pending')} color={colors.warning} />}
      {step?.isWaiting && !step.isPending && <Badge label={t('driver.waiting')} color={colors.info} />}
      {step && <AppText variant="bodyStrong">{formatTime(step.at)}</AppText>}
    </Row>
  );
}

export function StepTimes({ trip }: { trip: DriverTrip }): ReactNode {
  return (
    <Card>
      {trip.workflow.items.map(({ id, name }) => (
        <StepRow key={id} name={name} step={trip.steps.find((step) => step.status.id === id)} />
      ))}
    </Card>
  );
}
