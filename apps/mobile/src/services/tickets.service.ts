import type { DeliveryTicket } from '@pourpace/shared/schemas/tickets';
import type { ApiClient } from './api-client';

export function fetchTicket(api: ApiClient, loadId: string): Promise<DeliveryTicket> {
  return api.get(`/loads/${loadId}/ticket`);
}

export function downloadTicketPdf(api: ApiClient, loadId: string): Promise<Uint8Array<ArrayBuffer>> {
  return api.downloadFile(`/loads/${loadId}/ticket.pdf`);
}
