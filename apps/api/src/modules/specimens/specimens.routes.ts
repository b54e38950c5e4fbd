import { idParamsSchema, reasonInputSchema } from '@pourpace/shared/schemas/common';
import { resultInputSchema, specimenQuerySchema } from '@pourpace/shared/schemas/specimens';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { countDueSpecimens, listSpecimens } from './specimens.queries.ts';
import { saveResult, voidSpecimen } from './specimens.service.ts';

export function createSpecimensRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/specimens', requirePermission('quality:read'), async (request, response) => {
    const query = specimenQuerySchema.parse(request.query);
    response.json(await listSpecimens(context.db, getCurrentUser(request), query, context.clock.getNow()));
  });

  router.get('/specimens/due-counts', requirePermission('quality:read'), async (request, response) => {
    response.json(await countDueSpecimens(context.db, getCurrentUser(request), context.clock.getNow()));
  });

  router.put('/specimens/:id/result', requirePermission('quality:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = resultInputSchema.parse(request.body);
    response.json(await saveResult(context, getCurrentUser(request), id, input));
  });

  router.post('/specimens/:id/void', requirePermission('quality:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonInputSchema.parse(request.body);
    response.json(await voidSpecimen(context, getCurrentUser(request), id, reason));
  });

  return router;
}
