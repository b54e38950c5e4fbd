import { companyChangesSchema, companyInputSchema } from '@pourpace/shared/schemas/company';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentAccount, getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { getCompany } from './company.queries.ts';
import { createCompany, updateCompany } from './company.service.ts';
import { getSetupSummary } from './setup-summary.ts';

export function createCompanyRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/company', async (request, response) => {
    const input = companyInputSchema.parse(request.body);
    response.status(201).json(await createCompany(context, getCurrentAccount(request), input));
  });

  router.get('/company', requirePermission('settings:read'), async (request, response) => {
    response.json(await getCompany(context.db, getCurrentUser(request).company_id));
  });

  router.get('/company/setup', requirePermission('settings:read'), async (request, response) => {
    response.json(await getSetupSummary(context.db, getCurrentUser(request).company_id));
  });

  router.patch('/company', requirePermission('settings:write'), async (request, response) => {
    const changes = companyChangesSchema.parse(request.body);
    response.json(await updateCompany(context, getCurrentUser(request), changes));
  });

  return router;
}
