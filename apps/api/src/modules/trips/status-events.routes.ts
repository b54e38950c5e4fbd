import { idParamsSchema, reasonInputSchema } from '@pourpace/shared/schemas/common';
import { statusEventInputSchema, undoInputSchema } from '@pourpace/shared/schemas/trips';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { overrideStatusEvent } from './overrides.service.ts';
import { revertStatusEvent, undoStatusEvent } from './reverts.service.ts';
import { recordStatusEvent } from './status-events.service.ts';
import { getTrip } from './trips.queries.ts';

export function createStatusEventsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/loads/:id/status-events', requirePermission('trips:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { events } = await getTrip(context.db, getCurrentUser(request), id);
    response.json(createSinglePage(events));
  });

  router.post('/loads/:id/status-events', requirePermission('trips:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = statusEventInputSchema.parse(request.body);
    response.status(201).json(await recordStatusEvent(context, getCurrentUser(request), id, input));
  });

  router.post('/status-events/:id/undo', requirePermission('trips:drive'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { at } = undoInputSchema.parse(request.body);
    response.json(await undoStatusEvent(context, getCurrentUser(request), id, at));
  });

  router.post('/status-events/:id/override', requirePermission('loads:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonInputSchema.parse(request.body);
    response.json(await overrideStatusEvent(context, getCurrentUser(request), id, reason));
  });

  router.post('/status-events/:id/revert', requirePermission('loads:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonInputSchema.parse(request.body);
    response.json(await revertStatusEvent(context, getCurrentUser(request), id, reason));
  });

  return router;
}
