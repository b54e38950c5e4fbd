import { positionBatchSchema } from '@pourpace/shared/schemas/positions';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { getBearerToken } from '../../http/authentication.ts';
import { authenticateToken } from '../auth/accounts.ts';
import { ingestPositions } from './positions.service.ts';

export function createPositionIngestRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/positions', async (request, response) => {
    const accessToken = getBearerToken(request);
    const batch = positionBatchSchema.safeParse(request.body);
    const receipt = batch.success ? await ingestPositions(context, accessToken, batch.data) : null;
    if (receipt) {
      response.json(receipt);
      return;
    }

    // Only a refused request reads the account, to report its errors in the same order as every other route.
    const { role } = await authenticateToken(context, accessToken);
    if (role !== 'driver') throw new ApiError('forbidden', `Role ${role} cannot send positions`);
    throw batch.success ? createNotFoundError('loads', batch.data.load_id) : batch.error;
  });

  return router;
}
