import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { sampleInputSchema, sampleQuerySchema } from '@pourpace/shared/schemas/samples';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { getMixStrength } from './mix-strength.queries.ts';
import { getSample, listSamples, listSamplingLoads } from './samples.queries.ts';
import { createSample } from './samples.service.ts';

export function createSamplesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/samples', requirePermission('quality:read'), async (request, response) => {
    const query = sampleQuerySchema.parse(request.query);
    response.json(await listSamples(context.db, getCurrentUser(request), query));
  });

  router.post('/samples', requirePermission('quality:write'), async (request, response) => {
    const input = sampleInputSchema.parse(request.body);
    response.status(201).json(await createSample(context, getCurrentUser(request), input));
  });

  router.get('/samples/:id', requirePermission('quality:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getSample(context.db, getCurrentUser(request), id));
  });

  router.get('/sampling-loads', requirePermission('quality:read'), async (request, response) => {
    const loads = await listSamplingLoads(context.db, getCurrentUser(request), context.clock.getNow());
    response.json(createSinglePage(loads));
  });

  router.get('/mix-designs/:id/strength', requirePermission('quality:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getMixStrength(context.db, getCurrentUser(request), id));
  });

  return router;
}
