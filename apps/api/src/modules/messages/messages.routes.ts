import { idParamsSchema, pageQuerySchema } from '@pourpace/shared/schemas/common';
import { messageInputSchema } from '@pourpace/shared/schemas/messages';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { listMessages } from './messages.queries.ts';
import { sendMessage } from './messages.service.ts';
import { getThread, listInboxThreads } from './threads.queries.ts';

export function createMessagesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/threads', requirePermission('messages:read'), async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listInboxThreads(context.db, getCurrentUser(request), query));
  });

  router.get('/threads/:id', requirePermission('messages:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getThread(context.db, getCurrentUser(request), id));
  });

  router.get('/orders/:id/messages', requirePermission('messages:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = pageQuerySchema.parse(request.query);
    response.json(await listMessages(context.db, getCurrentUser(request), id, query));
  });

  router.post('/orders/:id/messages', requirePermission('messages:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = messageInputSchema.parse(request.body);
    response.status(201).json(await sendMessage(context, getCurrentUser(request), id, input));
  });

  return router;
}
