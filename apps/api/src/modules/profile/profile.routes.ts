import { passwordChangeSchema } from '@pourpace/shared/schemas/auth';
import { profileChangesSchema } from '@pourpace/shared/schemas/users';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentAccount } from '../../http/authentication.ts';
import { changePassword } from '../auth/passwords.service.ts';
import { getProfile, updateProfile } from './profile.service.ts';

export function createProfileRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getProfile(context, getCurrentAccount(request)));
  });

  router.patch('/me', async (request, response) => {
    const changes = profileChangesSchema.parse(request.body);
    response.json(await updateProfile(context, getCurrentAccount(request), changes));
  });

  router.put('/me/password', async (request, response) => {
    const change = passwordChangeSchema.parse(request.body);
    await changePassword(context, getCurrentAccount(request), change, String(request.ip));
    response.status(204).end();
  });

  return router;
}
