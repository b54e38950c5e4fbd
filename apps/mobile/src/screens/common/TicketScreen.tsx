import { buildDeliveryTicket } from '@pourpace/shared/rules/delivery-ticket';
import type { DeliveryTicket } from '@pourpace/shared/schemas/tickets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketDetails } from '../../components/tickets/TicketDetails';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { showError } from '../../components/ui/Toast';
import { useDriverTrip } from '../../hooks/use-loads';
import { usePermission } from '../../hooks/use-session';
import { useShareTicket, useTicket, useTicketEntries } from '../../hooks/use-tickets';
import type { RouteProps } from '../../navigation/routes';
import type { DriverTrip } from '../../offline/trip-projection';

function ShareButton({ ticket }: { ticket: DeliveryTicket }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useShareTicket();
  return (
    <Button
      fill
      icon="share-outline"
      label={t('tickets.share')}
      loading={isPending}
      onPress={() => mutate(ticket, { onError: showError })}
    />
  );
}

interface TicketBodyProps {
  ticket: DeliveryTicket;
  onRefresh(): Promise<unknown>;
  /** The buttons of the footer. */
  children: ReactNode;
}

function TicketBody({ ticket, onRefresh, children }: TicketBodyProps): ReactNode {
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <TicketDetails ticket={ticket} />
      </ScrollBody>
      <ScreenFooter>
        <Row>{children}</Row>
      </ScreenFooter>
    </>
  );
}

/** The server renders the PDF, so a ticket can be shared only after it has synced. */
function DriverTicketBody({ trip, onRefresh }: { trip: DriverTrip; onRefresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, isPending } = useTicketEntries(trip);
  const ticket = { ...buildDeliveryTicket(trip, trip.steps), entries };
  return (
    <TicketBody ticket={ticket} onRefresh={onRefresh}>
      <Button
        fill
        variant={entries ? 'secondary' : 'primary'}
        label={t(entries ? 'tickets.correct' : 'tickets.complete')}
        onPress={() => navigation.navigate('TicketForm', { loadId: trip.id })}
      />
      {entries && !isPending && <ShareButton ticket={ticket} />}
    </TicketBody>
  );
}

/** Built from the trip on the driver's phone, so that it opens offline. */
function LocalTicket({ loadId }: { loadId: string }): ReactNode {
  const query = useDriverTrip(loadId);
  return (
    <QueryContent query={query}>{(trip) => <DriverTicketBody trip={trip} onRefresh={query.refetch} />}</QueryContent>
  );
}

function FetchedTicket({ loadId }: { loadId: string }): ReactNode {
  const query = useTicket(loadId);
  return (
    <QueryContent query={query}>
      {(ticket) => (
        <TicketBody ticket={ticket} onRefresh={query.refetch}>
          <ShareButton ticket={ticket} />
        </TicketBody>
      )}
    </QueryContent>
  );
}

export function TicketScreen({ route }: RouteProps<'Ticket'>): ReactNode {
  const { t } = useTranslation();
  const { loadId } = route.params;
  const isDriver = usePermission('trips:drive');
  return (
    <Screen title={t('tickets.title')}>
      {isDriver ? <LocalTicket loadId={loadId} /> : <FetchedTicket loadId={loadId} />}
    </Screen>
  );
}
