import { isAwaitingReviewFor } from '@pourpace/shared/rules/event-review';
import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { StatusEvent, Trip } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/use-session';
import { SectionTitle } from '../ui/SectionTitle';
import { EventTimeline } from './EventTimeline';

function listUpcomingStatuses(trip: Trip): TripStatus[] {
  if (isLoadFinished(trip.state)) return [];
  const { items } = trip.workflow;
  const waitingEvents = trip.events.filter((event) => isAwaitingReviewFor(trip, event));
  return items
    .slice(items.findIndex(({ id }) => id === trip.status_id) + 1)
    .filter(({ id }) => !waitingEvents.some((event) => event.status_id === id));
}

/** The load's events in the order received and its remaining statuses. Former drivers' events are listed apart. */
export function LoadSteps({ trip, onRevert }: { trip: Trip; onRevert(event: StatusEvent): void }): ReactNode {
  const { t } = useTranslation();
  const canRevert = usePermission('loads:write') && trip.state !== 'cancelled';
  const formerDriverEvents = trip.events.filter(
    (event) => event.refusal_reason === 'load_reassigned' && event.by !== trip.driver_id,
  );
  return (
    <>
      <SectionTitle title={t('loads.steps')} />
      <EventTimeline
        events={trip.events.filter((event) => !formerDriverEvents.includes(event))}
        upcomingStatuses={listUpcomingStatuses(trip)}
        scheduledAt={trip.scheduled_at}
        onRevert={canRevert ? onRevert : undefined}
      />
      {formerDriverEvents.length > 0 && (
        <>
          <SectionTitle title={t('loads.formerDriverSteps')} />
          <EventTimeline events={formerDriverEvents} scheduledAt={trip.scheduled_at} />
        </>
      )}
    </>
  );
}
