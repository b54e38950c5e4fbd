import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { userChangesSchema, userInvitationSchema } from '@pourpace/shared/schemas/users';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { inviteUser } from './invitations.service.ts';
import { listUsers, updateUser } from './users.service.ts';

export function createUsersRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/users', requirePermission('settings:read'), async (request, response) => {
    response.json(createSinglePage(await listUsers(context, getCurrentUser(request))));
  });

  router.post('/users', requirePermission('settings:write'), async (request, response) => {
    const invitation = userInvitationSchema.parse(request.body);
    response.status(201).json(await inviteUser(context, getCurrentUser(request), invitation));
  });

  router.patch('/users/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = userChangesSchema.parse(request.body);
    response.json(await updateUser(context, getCurrentUser(request), id, changes));
  });

  return router;
}
