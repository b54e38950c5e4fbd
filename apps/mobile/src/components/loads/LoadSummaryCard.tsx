import { addMinutes } from '@pourpace/shared/rules/time';
import { listAcceptedSteps } from '@pourpace/shared/rules/trip-steps';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { usePermission } from '../../hooks/use-session';
import { NO_VALUE } from '../../i18n/formatter';
import { ChatButton } from '../messages/ChatButton';
import { Button, type ButtonProps } from '../ui/Button';
import { HeroCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';
import { StepProgress } from '../ui/ProgressBar';
import { LoadHeadline } from './LoadHeadline';

function LinkButton(props: ButtonProps): ReactNode {
  return <Button fill variant="secondary" {...props} />;
}

function LoadLinks({ trip: { id: loadId, order_id: orderId, state } }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canReadMessages = usePermission('messages:read');
  const canReadPositions = usePermission('positions:read');
  return (
    <Row style={{ flexWrap: 'wrap' }}>
      <LinkButton icon="receipt" label={t('loads.openOrder')} onPress={() => navigate('OrderDetail', { orderId })} />
      {canReadMessages && <ChatButton orderId={orderId} />}
      {canReadPositions && state === 'active' && (
        <LinkButton icon="map" label={t('loads.openMap')} onPress={() => navigate('LiveMap', { loadId })} />
      )}
    </Row>
  );
}

export function LoadSummaryCard({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatVolume } = useFormatter();
  const progress = { reachedCount: listAcceptedSteps(trip).length, stepCount: trip.workflow.items.length };
  const dischargeDueAt =
    trip.loading_started_at && addMinutes(trip.loading_started_at, trip.mix.discharge_limit_minutes);
  return (
    <HeroCard>
      <LoadHeadline
        load={trip}
        caption={t('loads.dayAndPlant', { day: formatDay(trip.scheduled_at), plant: trip.plant.name })}
      />
      <StepProgress label={t('format.stepProgress', progress)} {...progress} />
      <Row align="flex-start">
        <Figure label={t('loads.volume')} value={formatVolume(trip.volume)} />
        <Figure label={t('loads.dueOnSite')} value={formatTime(trip.scheduled_at)} />
        {dischargeDueAt ? (
          <Figure label={t('loads.pourBy')} value={formatTime(dischargeDueAt)} />
        ) : (
          <Figure label={t('loads.loadAt')} value={formatTime(trip.loading_due_at)} />
        )}
      </Row>
      <Row align="flex-start">
        <Figure label={t('loads.mix')} value={trip.mix.code} />
        <Figure label={t('loads.truck')} value={trip.truck_plate ?? NO_VALUE} />
        <Figure label={t('loads.driver')} value={trip.driver_name ?? NO_VALUE} />
      </Row>
      <LoadLinks trip={trip} />
    </HeroCard>
  );
}
