import { buildTicketEntries } from '@pourpace/shared/rules/delivery-ticket';
import type { DeliveryTicket, TicketEntries, TicketInput } from '@pourpace/shared/schemas/tickets';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { downloadTicketPdf, fetchTicket } from '../services/tickets.service';
import { usePendingItems } from './use-queue';
import { useDevice } from './use-runtime';
import { useApi, useSession } from './use-session';

export function useTicket(loadId: string): UseQueryResult<DeliveryTicket> {
  const api = useApi();
  return useQuery({
    queryKey: ['loads', loadId, 'ticket'],
    queryFn: () => fetchTicket(api, loadId),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

/** The entries of the latest ticket that is queued for `trip` or, if none is, those on the server. */
export function useTicketEntries(trip: Trip): { entries: TicketEntries | null; isPending: boolean } {
  const queuedItem = usePendingItems('ticket')
    .filter((item) => item.load_id === trip.id)
    .at(-1);
  if (!queuedItem) return { entries: trip.ticket, isPending: false };
  return { entries: buildTicketEntries(queuedItem.body, queuedItem.created_at), isPending: true };
}

export function useEnqueueTicket(trip: Trip): (input: TicketInput) => Promise<void> {
  const { queue } = useSession();
  return (input) =>
    queue.enqueueWrite(
      { type: 'ticket', load_id: trip.id, body: { ...input, at: new Date().toISOString() } },
      { title: t('tickets.title'), subtitle: trip.site_name },
    );
}

export function useShareTicket(): UseMutationResult<void, Error, DeliveryTicket> {
  const api = useApi();
  const { files } = useDevice();
  return useMutation({
    async mutationFn({ load_id, ticket_no }) {
      const name = [t('tickets.title'), ticket_no].filter(Boolean).join(' ');
      await files.shareFile({ name, type: 'pdf', bytes: await downloadTicketPdf(api, load_id) });
    },
    meta: { skipRefetch: true },
  });
}
