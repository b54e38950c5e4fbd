import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { getWorkflow } from './trip-statuses.queries.ts';

export function createTripStatusesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/trip-statuses', requirePermission('trips:read'), async (request, response) => {
    response.json(await getWorkflow(context.db, getCurrentUser(request).company_id, null));
  });

  return router;
}
