import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentAccount } from '../../http/authentication.ts';
import { getProfile } from './profile.service.ts';

export function createProfileRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getProfile(context, getCurrentAccount(request)));
  });

  return router;
}
