import { emailInputSchema, passwordResetSchema } from '@pourpace/shared/schemas/auth';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { requestPasswordReset, resetPassword } from './passwords.service.ts';

export function createPasswordResetRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/forgot-password', async (request, response) => {
    const { email } = emailInputSchema.parse(request.body);
    await requestPasswordReset(context, email);
    response.status(204).end();
  });

  router.post('/auth/reset-password', async (request, response) => {
    const reset = passwordResetSchema.parse(request.body);
    response.json(await resetPassword(context, reset, String(request.ip)));
  });

  return router;
}
