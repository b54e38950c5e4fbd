import { listEventsToReview } from '@pourpace/shared/rules/event-review';
import { isLoadUnstarted } from '@pourpace/shared/rules/order-state';
import type { Trip } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';
import { describeRefusalCause } from './describe-event';

function ReviewNotice({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const [event, ...laterEvents] = listEventsToReview(trip.events);
  if (!event?.refusal_reason) return null;
  const cause = describeRefusalCause(event.refusal_reason, event);
  const message = t('loads.reviewMessage', { status: event.status_name, cause });
  return (
    <Notice
      tone="warning"
      icon="hand-left-outline"
      title={t('loads.reviewTitle', { name: event.by_name })}
      message={laterEvents.length > 0 ? `${message} ${t('loads.laterSteps', { count: laterEvents.length })}` : message}
    />
  );
}

export function LoadNotices({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReviewNotice trip={trip} />
      {trip.location_off && (
        <Notice
          tone="warning"
          icon="location-outline"
          title={t('loads.locationOff')}
          message={t('loads.locationOffMessage')}
        />
      )}
      {trip.order.on_hold && isLoadUnstarted(trip.state) && (
        <Notice tone="info" icon="pause-circle-outline" title={t('loads.onHold')} message={t('loads.onHoldMessage')} />
      )}
      {trip.rejection_reason && (
        <Notice tone="danger" title={t('loadStates.rejected')} message={trip.rejection_reason} />
      )}
    </>
  );
}
