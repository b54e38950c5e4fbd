import { workflowInputSchema } from '@pourpace/shared/schemas/trip-statuses';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { getWorkflow } from './trip-statuses.queries.ts';
import { saveWorkflow } from './trip-statuses.service.ts';

export function createTripStatusesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/trip-statuses', requirePermission('trips:read'), async (request, response) => {
    response.json(await getWorkflow(context.db, getCurrentUser(request).company_id, null));
  });

  router.put('/trip-statuses', requirePermission('settings:write'), async (request, response) => {
    const input = workflowInputSchema.parse(request.body);
    response.json(await saveWorkflow(context, getCurrentUser(request), input));
  });

  return router;
}
