import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { fleetQuerySchema } from '@pourpace/shared/schemas/fleet';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { listFleetLoads } from './fleet.service.ts';
import { listRoutePoints } from './route.queries.ts';
import { createTripHistoryCache } from './trip-history-cache.ts';

export function createFleetRouter(context: ServerContext): Router {
  const router = Router();
  const historyCache = createTripHistoryCache(context.db);

  router.get('/fleet', requirePermission('positions:read'), async (request, response) => {
    const query = fleetQuerySchema.parse(request.query);
    response.json(createSinglePage(await listFleetLoads(context, historyCache, getCurrentUser(request), query)));
  });

  router.get('/loads/:id/route', requirePermission('positions:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(createSinglePage(await listRoutePoints(context.db, getCurrentUser(request), id)));
  });

  return router;
}
