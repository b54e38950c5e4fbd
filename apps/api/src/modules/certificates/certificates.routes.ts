import { certificateQuerySchema } from '@pourpace/shared/schemas/certificates';
import { idParamsSchema, reasonInputSchema } from '@pourpace/shared/schemas/common';
import { Router } from 'express';
import type { ServerContext } from '../../context.ts';
import { sendPdf } from '../../documents/send-pdf.ts';
import { getCurrentUser, requirePermission } from '../../http/authentication.ts';
import { getCertificateFile } from './certificate-files.ts';
import { getCertificate, listCertificates } from './certificates.queries.ts';
import { issueCertificate, voidCertificate } from './certificates.service.ts';

export function createCertificatesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/certificates', requirePermission('certificates:read'), async (request, response) => {
    const query = certificateQuerySchema.parse(request.query);
    response.json(await listCertificates(context.db, getCurrentUser(request), query));
  });

  router.get('/certificates/:id', requirePermission('certificates:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getCertificate(context.db, getCurrentUser(request), id));
  });

  router.get('/certificates/:id/pdf', requirePermission('certificates:read'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    sendPdf(response, await getCertificateFile(context.db, getCurrentUser(request), id));
  });

  router.post('/certificates/:id/issue', requirePermission('quality:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await issueCertificate(context, getCurrentUser(request), id));
  });

  router.post('/certificates/:id/void', requirePermission('quality:write'), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonInputSchema.parse(request.body);
    response.json(await voidCertificate(context, getCurrentUser(request), id, reason));
  });

  return router;
}
