import { buildCertificateDocument, getCertificateFileName } from '@pourpace/shared/documents/certificate-document';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { CertificateRow } from '../../db/tables/quality.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import type { PdfFile } from '../../documents/send-pdf.ts';
import { createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getVisibleCertificate } from './certificates.queries.ts';

/**
 * Returns the PDF for the certificate's current state, and renders and stores it if it is missing.
 * Of concurrent renderings only the first is stored, so every caller gets the same bytes.
 */
export async function ensureCertificateFile(
  db: Database,
  key: Pick<CertificateRow, 'company_id' | 'id'>,
): Promise<PdfFile> {
  const certificate = await getCompanyRecord(db, 'certificates', key);
  const { company_id, id, state, snapshot } = certificate;
  if (!snapshot) throw createInvalidStateError('certificate_pending', `Certificate ${id} is pending, so it has no PDF`);

  const fileQuery = db
    .selectFrom('certificate_files')
    .select('content')
    .where('company_id', '=', company_id)
    .where('certificate_id', '=', id)
    .where('state', '=', state);
  let file = await fileQuery.executeTakeFirst();
  if (!file) {
    const content = await renderPdf(buildCertificateDocument({ ...certificate, content: snapshot }));
    await db
      .insertInto('certificate_files')
      .values({ company_id, certificate_id: id, state, content })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    file = await fileQuery.executeTakeFirstOrThrow();
  }
  return { name: getCertificateFileName(certificate), content: file.content };
}

export async function getCertificateFile(db: Database, user: CurrentUser, id: string): Promise<PdfFile> {
  const certificate = await getVisibleCertificate(db, user, id);
  return ensureCertificateFile(db, { company_id: user.company_id, id: certificate.id });
}
