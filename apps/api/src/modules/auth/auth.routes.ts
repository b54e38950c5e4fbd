import {
  accountCodeInputSchema,
  invitationAcceptanceSchema,
  loginSchema,
  refreshTokenInputSchema,
} from '@pourpace/shared/schemas/auth';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { acceptInvitation, previewInvitation } from '../users/invitations.service.ts';
import { createAppLinksRouter } from './app-links.routes.ts';
import { signInWithPassword } from './login.service.ts';
import { endSession, refreshSession } from './sessions.service.ts';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/login', async (request, response) => {
    const login = loginSchema.parse(request.body);
    response.json(await signInWithPassword(context, login, String(request.ip)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refresh_token } = refreshTokenInputSchema.parse(request.body);
    response.json(await refreshSession(context, refresh_token));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refresh_token } = refreshTokenInputSchema.parse(request.body);
    await endSession(context, refresh_token);
    response.status(204).end();
  });

  router.post('/auth/preview-invitation', async (request, response) => {
    const { code } = accountCodeInputSchema.parse(request.body);
    response.json(await previewInvitation(context, code, String(request.ip)));
  });

  router.post('/auth/accept-invitation', async (request, response) => {
    const acceptance = invitationAcceptanceSchema.parse(request.body);
    response.json(await acceptInvitation(context, acceptance, String(request.ip)));
  });

  router.use(createAppLinksRouter());

  return router;
}
