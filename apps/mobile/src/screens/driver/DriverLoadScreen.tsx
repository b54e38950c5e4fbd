import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepTimes } from '../../components/driver/StepTimes';
import { TripCard } from '../../components/driver/TripCard';
import { TripInformation } from '../../components/driver/TripInformation';
import { TripNotes } from '../../components/driver/TripNotes';
import { TicketRow } from '../../components/tickets/TicketRow';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDriverTrips } from '../../hooks/use-driver-trips';
import { useTrip } from '../../hooks/use-loads';
import type { RouteProps } from '../../navigation/routes';
import { projectTrip, type DriverTrip } from '../../offline/trip-projection';

function TripDetails({ trip }: { trip: DriverTrip }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <TripCard trip={trip} />
      {trip.rejection_reason && (
        <Notice tone="danger" title={t('loadStates.rejected')} message={trip.rejection_reason} />
      )}
      <TripInformation trip={trip} />
      {trip.steps.length > 0 && (
        <>
          <SectionTitle title={t('driver.steps')} />
          <StepTimes trip={trip} />
          <TicketRow trip={trip} />
        </>
      )}
      <TripNotes trip={trip} />
    </ScrollBody>
  );
}

/** A load from before today, which the phone has not cached. */
function PastTripDetails({ loadId }: { loadId: string }): ReactNode {
  const tripQuery = useTrip(loadId);
  return <QueryContent query={tripQuery}>{(trip) => <TripDetails trip={projectTrip(trip, [])} />}</QueryContent>;
}

export function DriverLoadScreen({ route }: RouteProps<'DriverLoad'>): ReactNode {
  const { t } = useTranslation();
  const { loadId } = route.params;
  const cachedTrip = useDriverTrips().data?.find((trip) => trip.id === loadId);
  return (
    <Screen title={t('driver.loadTitle')}>
      {cachedTrip ? <TripDetails trip={cachedTrip} /> : <PastTripDetails loadId={loadId} />}
    </Screen>
  );
}
