import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketForm } from '../../components/tickets/TicketForm';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { useDriverTrip } from '../../hooks/use-loads';
import type { RouteProps } from '../../navigation/routes';

export function TicketFormScreen({ route }: RouteProps<'TicketForm'>): ReactNode {
  const { t } = useTranslation();
  const tripQuery = useDriverTrip(route.params.loadId);
  if (tripQuery.data) return <TicketForm trip={tripQuery.data} />;
  return (
    <Screen title={t('tickets.title')}>
      <QueryContent query={tripQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
