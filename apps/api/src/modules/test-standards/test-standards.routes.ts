import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { testStandardChangesSchema, newTestStandardSchema } from '@pourpace/shared/schemas/test-standards';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import {
  createTestStandard,
  deleteTestStandard,
  getTestStandard,
  listTestStandards,
  updateTestStandard,
} from './test-standards.service.ts';

export function createTestStandardsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/test-standards', requirePermission('settings:read'), async (request, response) => {
    response.json(createSinglePage(await listTestStandards(context, getCurrentUser(request))));
  });

  router.post('/test-standards', requirePermission('settings:write'), async (request, response) => {
    const input = newTestStandardSchema.parse(request.body);
    response.status(201).json(await createTestStandard(context, getCurrentUser(request), input));
  });

  router.get('/test-standards/:id', requirePermission('settings:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getTestStandard(context, getCurrentUser(request), id));
  });

  router.patch('/test-standards/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = testStandardChangesSchema.parse(request.body);
    response.json(await updateTestStandard(context, getCurrentUser(request), id, changes));
  });

  router.delete('/test-standards/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteTestStandard(context, getCurrentUser(request), id);
    response.status(204).end();
  });

  return router;
}
