import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { plantChangesSchema, newPlantSchema } from '@pourpace/shared/schemas/plants';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { createPlant, deletePlant, getPlant, listPlants, updatePlant } from './plants.service.ts';

export function createPlantsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/plants', requirePermission('settings:read'), async (request, response) => {
    response.json(createSinglePage(await listPlants(context, getCurrentUser(request))));
  });

  router.post('/plants', requirePermission('settings:write'), async (request, response) => {
    const input = newPlantSchema.parse(request.body);
    response.status(201).json(await createPlant(context, getCurrentUser(request), input));
  });

  router.get('/plants/:id', requirePermission('settings:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getPlant(context, getCurrentUser(request), id));
  });

  router.patch('/plants/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = plantChangesSchema.parse(request.body);
    response.json(await updatePlant(context, getCurrentUser(request), id, changes));
  });

  router.delete('/plants/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deletePlant(context, getCurrentUser(request), id);
    response.status(204).end();
  });

  return router;
}
