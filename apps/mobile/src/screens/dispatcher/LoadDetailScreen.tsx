import type { Trip } from '@pourpace/shared/schemas/trips';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFooter, LoadSecondaryActions } from '../../components/loads/LoadActionButtons';
import { LoadActionSheet, type LoadAction } from '../../components/loads/LoadActionSheet';
import { LoadNotes } from '../../components/loads/LoadNotes';
import { LoadNotices } from '../../components/loads/LoadNotices';
import { LoadSteps } from '../../components/loads/LoadSteps';
import { LoadSummaryCard } from '../../components/loads/LoadSummaryCard';
import { FormerDriverTicketRow } from '../../components/tickets/FormerDriverTicketRow';
import { TicketRow } from '../../components/tickets/TicketRow';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useTrip } from '../../hooks/use-loads';
import { usePermission } from '../../hooks/use-session';
import { joinDetails } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';

function LoadDetails({ trip, onRefresh }: { trip: Trip; onRefresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('loads:write');
  const [action, setAction] = useState<LoadAction | null>(null);
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <LoadNotices trip={trip} />
        <LoadSummaryCard trip={trip} />
        <LoadSteps trip={trip} onRevert={(event) => setAction({ type: 'revert', event })} />
        {trip.ticket_no !== null && <TicketRow trip={trip} />}
        {trip.former_driver_tickets.map((ticket) => (
          <FormerDriverTicketRow key={ticket.driver_id} ticket={ticket} />
        ))}
        <SectionTitle title={t('loads.notes')} />
        <LoadNotes trip={trip} />
        {canWrite && <LoadSecondaryActions trip={trip} onSelect={setAction} />}
      </ScrollBody>
      {canWrite && <LoadFooter trip={trip} onSelect={setAction} />}
      {action && <LoadActionSheet trip={trip} action={action} onClose={() => setAction(null)} />}
    </>
  );
}

export function LoadDetailScreen({ route }: RouteProps<'LoadDetail'>): ReactNode {
  const { t } = useTranslation();
  const tripQuery = useTrip(route.params.loadId);
  const load = tripQuery.data;
  return (
    <Screen
      title={load ? t('orders.load', { seq: load.seq }) : t('loads.title')}
      subtitle={load && joinDetails(t('orders.numberedTitle', { number: load.order_number }), load.order.customer_name)}
    >
      <QueryContent query={tripQuery}>
        {(trip) => <LoadDetails trip={trip} onRefresh={tripQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
