import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepTimes } from '../../components/driver/StepTimes';
import { TripCard } from '../../components/driver/TripCard';
import { TripInformation } from '../../components/driver/TripInformation';
import { TripNotes } from '../../components/driver/TripNotes';
import { TicketRow } from '../../components/tickets/TicketRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDriverTrip } from '../../hooks/use-loads';
import type { RouteProps } from '../../navigation/routes';
import type { DriverTrip } from '../../offline/trip-projection';
import { hasErrorCode } from '../../services/api-errors';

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

export function DriverLoadScreen({ route }: RouteProps<'DriverLoad'>): ReactNode {
  const { t } = useTranslation();
  const tripQuery = useDriverTrip(route.params.loadId);
  return (
    <Screen title={t('driver.loadTitle')}>
      {hasErrorCode(tripQuery.error, 'not_found') ? (
        <EmptyState icon="swap-horizontal" title={t('driver.loadRemoved')} message={t('driver.loadRemovedHint')} />
      ) : (
        <QueryContent query={tripQuery}>{(trip) => <TripDetails trip={trip} />}</QueryContent>
      )}
    </Screen>
  );
}
