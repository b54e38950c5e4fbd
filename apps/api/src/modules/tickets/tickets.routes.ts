import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { ticketInputSchema } from '@pourpace/shared/schemas/tickets';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { sendPdf } from '../../documents/send-pdf.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { getDeliveryTicket, renderTicketPdf, saveTicket } from './tickets.service.ts';

export function createTicketsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/loads/:id/ticket', requirePermission('loads:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getDeliveryTicket(context.db, getCurrentUser(request), id));
  });

  router.get('/loads/:id/ticket.pdf', requirePermission('loads:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    sendPdf(response, await renderTicketPdf(context.db, getCurrentUser(request), id));
  });

  router.put('/loads/:id/ticket', requirePermission('trips:drive'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = ticketInputSchema.parse(request.body);
    response.json(await saveTicket(context, getCurrentUser(request), id, input));
  });

  return router;
}
