import { ssoCodeExchangeSchema, ssoRequestSchema } from '@pourpace/shared/schemas/auth';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { renderPage } from '../auth/public-pages.ts';
import { exchangeSsoCode } from './sso-codes.service.ts';
import { finishSignOn, SSO_CALLBACK_PATH, startSignOn } from './sso.service.ts';

const EXPIRED_PAGE = renderPage('This sign-on has expired', '<p>Close this page and sign in again from the app.</p>');

export function createSsoRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/sso/start', async (request, response) => {
    const ssoRequest = ssoRequestSchema.parse(request.body);
    response.json(await startSignOn(context, ssoRequest));
  });

  router.get(SSO_CALLBACK_PATH, async (request, response) => {
    const [, queryString] = request.url.split('?');
    const appUrl = await finishSignOn(context, new URLSearchParams(queryString));
    if (appUrl) response.redirect(appUrl);
    else response.status(400).send(EXPIRED_PAGE);
  });

  router.post('/auth/sso/token', async (request, response) => {
    const exchange = ssoCodeExchangeSchema.parse(request.body);
    response.json(await exchangeSsoCode(context, exchange));
  });

  return router;
}
