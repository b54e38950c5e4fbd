import { importQuerySchema, MAX_IMPORT_BYTES } from '@pourpace/shared/schemas/imports';
import express, { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { importCustomers } from './imports.service.ts';

const fileBodySchema = z.instanceof(Buffer, { message: 'Expected the bytes of a CSV file' }).default(Buffer.alloc(0));

export function createImportsRouter(context: ServerContext): Router {
  const router = Router();
  const readFileBody = express.raw({ type: () => true, limit: MAX_IMPORT_BYTES });

  router.post('/imports/customers', requirePermission('customers:write'), readFileBody, async (request, response) => {
    const query = importQuerySchema.parse(request.query);
    const bytes = fileBodySchema.parse(request.body);
    response.json(await importCustomers(context, getCurrentUser(request), bytes, query));
  });

  return router;
}
