import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { locationSharingSchema } from '@pourpace/shared/schemas/positions';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { listLatestPositions } from './positions.queries.ts';
import { setLocationOff } from './positions.service.ts';

export function createPositionsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/positions', requirePermission('positions:read'), async (request, response) => {
    response.json(createSinglePage(await listLatestPositions(context.db, getCurrentUser(request))));
  });

  router.put('/loads/:id/location-sharing', requirePermission('trips:drive'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { location_off } = locationSharingSchema.parse(request.body);
    response.json(await setLocationOff(context, getCurrentUser(request), id, location_off));
  });

  return router;
}
