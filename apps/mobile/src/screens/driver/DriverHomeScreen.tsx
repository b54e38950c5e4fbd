import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { getLocalDate } from '@pourpace/shared/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectLoadButton } from '../../components/driver/RejectLoadButton';
import { TripCard } from '../../components/driver/TripCard';
import { TripControls } from '../../components/driver/TripControls';
import { TripInformation } from '../../components/driver/TripInformation';
import { TripNotes } from '../../components/driver/TripNotes';
import { TripSection } from '../../components/driver/TripSection';
import { TicketRow } from '../../components/tickets/TicketRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useDriverTrips } from '../../hooks/use-driver-trips';
import { useQueueState } from '../../hooks/use-queue';
import { useIsOffline } from '../../hooks/use-runtime';
import { useCompany } from '../../hooks/use-session';
import { findCurrentTrip, type DriverTrip } from '../../offline/trip-projection';
import { colors } from '../../theme/theme';

function CurrentTrip({ trip }: { trip: DriverTrip }): ReactNode {
  const isActive = trip.state === 'active';
  return (
    <>
      <TripCard trip={trip} />
      <TripInformation trip={trip} />
      {isActive && <TicketRow trip={trip} />}
      <TripNotes trip={trip} />
      {isActive && <RejectLoadButton key={trip.id} trip={trip} />}
    </>
  );
}

function NoCurrentTrip({ hasFinishedTrips }: { hasFinishedTrips: boolean }): ReactNode {
  const { t } = useTranslation();
  return hasFinishedTrips ? (
    <EmptyState
      icon="checkmark-done"
      color={colors.success}
      title={t('driver.allDone')}
      message={t('driver.noLoadsHint')}
    />
  ) : (
    <EmptyState icon="cube-outline" title={t('driver.noLoads')} message={t('driver.noLoadsHint')} />
  );
}

/** In the background only the location task syncs the queue, and that task ends with the trip. */
function UnsentTripNotice(): ReactNode {
  const { t } = useTranslation();
  const { pendingItems } = useQueueState();
  const isOffline = useIsOffline();
  if (!isOffline || pendingItems.length === 0) return null;
  return <Notice tone="info" title={t('driver.unsentTitle')} message={t('driver.unsentMessage')} />;
}

export function DriverHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { name: companyName, timezone } = useCompany();
  const tripsQuery = useDriverTrips();
  const trips = tripsQuery.data ?? [];
  const currentTrip = findCurrentTrip(trips);
  const finishedTrips = trips.filter((trip) => isLoadFinished(trip.state));
  const laterTrips = trips.filter((trip) => trip !== currentTrip && !isLoadFinished(trip.state));

  const describePosition = (trip: DriverTrip): string => {
    const date = getLocalDate(trip.scheduled_at, timezone);
    const dayTrips = trips.filter((other) => getLocalDate(other.scheduled_at, timezone) === date);
    return t('driver.position', {
      plate: trip.truck_plate ?? '',
      number: dayTrips.indexOf(trip) + 1,
      total: dayTrips.length,
    });
  };
  return (
    <Screen
      title={t('menu.DriverHome')}
      subtitle={currentTrip ? describePosition(currentTrip) : companyName}
      footer={currentTrip && <TripControls trip={currentTrip} />}
    >
      <QueryContent query={tripsQuery}>
        {() => (
          <ScrollBody onRefresh={tripsQuery.refetch}>
            {currentTrip?.state !== 'active' && <UnsentTripNotice />}
            {currentTrip ? (
              <CurrentTrip trip={currentTrip} />
            ) : (
              <NoCurrentTrip hasFinishedTrips={finishedTrips.length > 0} />
            )}
            <TripSection title={t('driver.upNext')} trips={laterTrips} />
            <TripSection title={t('driver.finished')} trips={finishedTrips} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
