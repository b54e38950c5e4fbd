import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { truckChangesSchema, newTruckSchema, unfinishedLoadQuerySchema } from '@pourpace/shared/schemas/trucks';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { createTruck, deleteTruck, getTruck, listTrucks, updateTruck } from './trucks.service.ts';
import { listUnfinishedLoads } from './unfinished-loads.service.ts';

export function createTrucksRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/trucks', requirePermission('settings:read'), async (request, response) => {
    response.json(createSinglePage(await listTrucks(context, getCurrentUser(request))));
  });

  router.post('/trucks', requirePermission('settings:write'), async (request, response) => {
    const input = newTruckSchema.parse(request.body);
    response.status(201).json(await createTruck(context, getCurrentUser(request), input));
  });

  router.get('/trucks/:id', requirePermission('settings:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getTruck(context, getCurrentUser(request), id));
  });

  router.patch('/trucks/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = truckChangesSchema.parse(request.body);
    response.json(await updateTruck(context, getCurrentUser(request), id, changes));
  });

  router.delete('/trucks/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteTruck(context, getCurrentUser(request), id);
    response.status(204).end();
  });

  router.get('/unfinished-loads', requirePermission('settings:read'), async (request, response) => {
    const query = unfinishedLoadQuerySchema.parse(request.query);
    response.json(createSinglePage(await listUnfinishedLoads(context, getCurrentUser(request), query)));
  });

  return router;
}
