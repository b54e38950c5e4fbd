import { idParamsSchema } from '@pourpace/shared/schemas/common';
import { userChangesSchema, userInvitationSchema } from '@pourpace/shared/schemas/users';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createSinglePage } from '../../http/pagination.ts';
import { inviteUser, resendInvitation } from './invitations.service.ts';
import { getUser } from './users.queries.ts';
import { deleteUser, issueResetCode, listUsers, updateUser } from './users.service.ts';

export function createUsersRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/users', requirePermission('settings:read'), async (request, response) => {
    response.json(createSinglePage(await listUsers(context, getCurrentUser(request))));
  });

  router.get('/users/:id', requirePermission('settings:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getUser(context.db, getCurrentUser(request).company_id, id));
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

  router.delete('/users/:id', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteUser(context, getCurrentUser(request), id);
    response.status(204).end();
  });

  router.post('/users/:id/invitation', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await resendInvitation(context, getCurrentUser(request), id));
  });

  router.post('/users/:id/password-reset', requirePermission('settings:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await issueResetCode(context, getCurrentUser(request), id));
  });

  return router;
}
