import { APP_LINK_PATHS, APP_LINK_PREFIX, type AccountCodePurpose } from '@pourpace/shared/schemas/auth';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { renderPage } from './public-pages.ts';

const linkQuerySchema = z.object({ code: z.string().regex(/^[A-Z0-9]{4}(-[A-Z0-9]{4}){2}$/) });

function createLinkPageHandler(purpose: AccountCodePurpose, title: string): RequestHandler {
  return (request, response) => {
    const query = linkQuerySchema.safeParse(request.query);
    if (!query.success) {
      response
        .status(400)
        .send(renderPage('This link is incomplete', '<p>Type the code from the email into the app.</p>'));
      return;
    }
    const { code } = query.data;
    const bodyHtml = `<a href="${APP_LINK_PREFIX}${APP_LINK_PATHS[purpose]}?code=${code}">Open Pourpace</a>
<p>Is the app on another device? Type this code there:</p>
<code>${code}</code>`;
    response.send(renderPage(title, bodyHtml));
  };
}

/** Mails link to these pages, because most mail clients do not open a custom URL scheme. */
export function createAppLinksRouter(): Router {
  const router = Router();
  router.get(`/open/${APP_LINK_PATHS.invitation}`, createLinkPageHandler('invitation', 'Accept your invitation'));
  router.get(
    `/open/${APP_LINK_PATHS.password_reset}`,
    createLinkPageHandler('password_reset', 'Choose a new password'),
  );
  return router;
}
