import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { mixDesignChangesSchema, newMixDesignSchema } from '@pourpace/shared/schemas/mix-designs';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import {
  createMixDesign,
  deleteMixDesign,
  getMixDesign,
  listMixDesigns,
  updateMixDesign,
} from './mix-designs.service.ts';

export function createMixDesignsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/mix-designs', requirePermission('mixes:read'), async (request, response) => {
    response.json(createSinglePage(await listMixDesigns(context, getCurrentUser(request))));
  });

  router.post('/mix-designs', requirePermission('mixes:write'), async (request, response) => {
    const input = newMixDesignSchema.parse(request.body);
    response.status(201).json(await createMixDesign(context, getCurrentUser(request), input));
  });

  router.get('/mix-designs/:id', requirePermission('mixes:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getMixDesign(context, getCurrentUser(request), id));
  });

  router.patch('/mix-designs/:id', requirePermission('mixes:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = mixDesignChangesSchema.parse(request.body);
    response.json(await updateMixDesign(context, getCurrentUser(request), id, changes));
  });

  router.delete('/mix-designs/:id', requirePermission('mixes:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteMixDesign(context, getCurrentUser(request), id);
    response.status(204).end();
  });

  return router;
}
