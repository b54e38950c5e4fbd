import { pageQuerySchema } from '@pourpace/shared/schemas/common';
import { pushTokenInputSchema, readMarkerSchema } from '@pourpace/shared/schemas/notifications';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentAccount, getCurrentUser } from '../../http/authentication.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  storePushToken,
} from './notifications.service.ts';

export function createNotificationsRouter({ db, clock }: ServerContext): Router {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listNotifications(db, getCurrentUser(request), query));
  });

  router.get('/notifications/unread-counts', async (request, response) => {
    response.json(await countUnreadNotifications(db, getCurrentUser(request)));
  });

  router.post('/notifications/read', async (request, response) => {
    const marker = readMarkerSchema.parse(request.body);
    await markNotificationsRead(db, getCurrentUser(request), marker, clock.getNow());
    response.status(204).end();
  });

  router.put('/me/push-token', async (request, response) => {
    const { push_token } = pushTokenInputSchema.parse(request.body);
    await storePushToken(db, getCurrentAccount(request).id, push_token);
    response.json({ push_token });
  });

  return router;
}
