import { reportQuerySchema } from '@pourpace/shared/schemas/reports';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { createDailyTable } from './daily-export.ts';
import { resolveReportScope } from './report-scope.ts';
import { getReport } from './reports.service.ts';
import { sendCsv } from './send-csv.ts';
import { createTicketTable } from './ticket-export.ts';
import { getTodaySummary } from './today.service.ts';

export function createReportsRouter({ db, clock }: ServerContext): Router {
  const router = Router();

  router.get('/reports', requirePermission('reports:read'), async (request, response) => {
    const scope = await resolveReportScope(db, getCurrentUser(request), reportQuerySchema.parse(request.query));
    response.json(await getReport(db, scope));
  });

  router.get('/reports/today', requirePermission('reports:read'), async (request, response) => {
    response.json(await getTodaySummary(db, getCurrentUser(request), clock.getNow()));
  });

  router.get('/reports/daily.csv', requirePermission('reports:read'), async (request, response) => {
    const scope = await resolveReportScope(db, getCurrentUser(request), reportQuerySchema.parse(request.query));
    await sendCsv(response, 'daily.csv', await createDailyTable(db, scope));
  });

  router.get('/reports/tickets.csv', requirePermission('reports:read'), async (request, response) => {
    const scope = await resolveReportScope(db, getCurrentUser(request), reportQuerySchema.parse(request.query));
    await sendCsv(response, 'tickets.csv', createTicketTable(db, scope));
  });

  return router;
}
