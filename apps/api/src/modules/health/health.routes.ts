import { Router } from 'express';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';

export function createHealthRouter({ db }: ServerContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await sql`select 1`.execute(db);
    response.json({ status: 'ok' });
  });

  return router;
}
