import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/records/PendingScreen';
import { TicketForm } from '../../components/tickets/TicketForm';
import { useDriverTrip } from '../../hooks/use-loads';
import type { RouteProps } from '../../navigation/routes';

export function TicketFormScreen({ route }: RouteProps<'TicketForm'>): ReactNode {
  const { t } = useTranslation();
  const tripQuery = useDriverTrip(route.params.loadId);
  if (tripQuery.data) return <TicketForm trip={tripQuery.data} />;
  return <PendingScreen title={t('tickets.title')} query={tripQuery} />;
}
