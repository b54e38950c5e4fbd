import { geocodingQuerySchema } from '@pourpace/shared/schemas/geocoding';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { findAddressMatches } from './geocoding.service.ts';

export function createGeocodingRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/geocoding', requirePermission('customers:write'), async (request, response) => {
    const { address } = geocodingQuerySchema.parse(request.query);
    response.json(createSinglePage(await findAddressMatches(context, address)));
  });

  return router;
}
