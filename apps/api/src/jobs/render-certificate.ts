import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import { ensureCertificateFile } from '../modules/certificates/certificate-files.ts';

const payloadSchema = z.object({ company_id: z.uuid(), id: z.uuid() });

export async function renderCertificate({ db }: ServerContext, payload: unknown): Promise<void> {
  await ensureCertificateFile(db, payloadSchema.parse(payload));
}
