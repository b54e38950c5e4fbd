import { hasPermission } from '@pourpace/shared/rules/permissions';
import { idParamsSchema, pageQuerySchema, reasonInputSchema } from '@pourpace/shared/schemas/common';
import { loadNoteInputSchema, rejectionInputSchema } from '@pourpace/shared/schemas/trips';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { getLoad } from '../loads/loads.queries.ts';
import { addLoadNote } from './load-notes.service.ts';
import { cancelLoad, rejectLoad } from './load-outcomes.service.ts';
import { getTrip, listDriverHistory, listDriverTrips } from './trips.queries.ts';

export function createTripsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/driver/loads', requirePermission('trips:drive'), async (request, response) => {
    response.json(createSinglePage(await listDriverTrips(context.db, getCurrentUser(request), context.clock.getNow())));
  });

  router.get('/driver/history', requirePermission('trips:drive'), async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listDriverHistory(context.db, getCurrentUser(request), query));
  });

  router.get('/loads/:id', requirePermission('loads:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const user = getCurrentUser(request);
    const getDetails = hasPermission(user.role, 'trips:read') ? getTrip : getLoad;
    response.json(await getDetails(context.db, user, id));
  });

  router.post('/loads/:id/notes', requirePermission('trips:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { text } = loadNoteInputSchema.parse(request.body);
    response.json(await addLoadNote(context, getCurrentUser(request), id, text));
  });

  router.post('/loads/:id/reject', requirePermission('trips:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const rejection = rejectionInputSchema.parse(request.body);
    response.json(await rejectLoad(context, getCurrentUser(request), id, rejection));
  });

  router.post('/loads/:id/cancel', requirePermission('loads:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonInputSchema.parse(request.body);
    response.json(await cancelLoad(context, getCurrentUser(request), id, reason));
  });

  return router;
}
