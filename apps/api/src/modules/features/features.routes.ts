import type { Features } from '@pourpace/shared/schemas/features';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';

function getFeatures({ mailer, geocoder, config }: ServerContext): Features {
  return { mail: mailer !== null, sso: config.SSO_PROVIDERS.length > 0, geocoding: geocoder !== null };
}

export function createFeaturesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/features', (_request, response) => {
    response.json(getFeatures(context));
  });

  return router;
}
