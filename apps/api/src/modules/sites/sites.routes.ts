import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { siteChangesSchema, newSiteSchema, siteQuerySchema } from '@pourpace/shared/schemas/sites';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSite, deleteSite, getSite, listSites, updateSite } from './sites.service.ts';

export function createSitesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/sites', requirePermission('customers:read'), async (request, response) => {
    const query = siteQuerySchema.parse(request.query);
    response.json(await listSites(context, getCurrentUser(request), query));
  });

  router.post('/sites', requirePermission('customers:write'), async (request, response) => {
    const input = newSiteSchema.parse(request.body);
    response.status(201).json(await createSite(context, getCurrentUser(request), input));
  });

  router.get('/sites/:id', requirePermission('customers:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getSite(context, getCurrentUser(request), id));
  });

  router.patch('/sites/:id', requirePermission('customers:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = siteChangesSchema.parse(request.body);
    response.json(await updateSite(context, getCurrentUser(request), id, changes));
  });

  router.delete('/sites/:id', requirePermission('customers:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteSite(context, getCurrentUser(request), id);
    response.status(204).end();
  });

  return router;
}
