import type { CertificateContent } from '@pourpace/shared/schemas/certificates';
import { updateCompanyRecord } from '../../db/company-records.ts';
import { allocateNumber } from '../../db/number-sequences.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import type { CertificateRow } from '../../db/tables/quality.ts';
import type { Transaction } from '../../db/transaction.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { notifyCertificateIssued } from './certificate-notifications.ts';

/** A certificate that was read under its order's lock. */
export interface LockedCertificate {
  order: OrderRow;
  certificate: CertificateRow;
}

export function insertPendingCertificate(
  { db, now }: Transaction,
  order: OrderRow,
  replacement?: Pick<CertificateRow, 'replaces_number' | 'requires_manual_issue'>,
): Promise<CertificateRow> {
  return db
    .insertInto('certificates')
    .values({ ...replacement, company_id: order.company_id, order_id: order.id, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function issuePendingCertificate(
  transaction: Transaction,
  user: CurrentUser,
  { order, certificate }: LockedCertificate,
  snapshot: CertificateContent,
): Promise<void> {
  const { db, now } = transaction;
  const issuedCertificate = await updateCompanyRecord(db, 'certificates', certificate, {
    state: 'issued',
    number: await allocateNumber(transaction, user, 'certificate'),
    verdict: snapshot.evaluation.verdict,
    snapshot,
    issued_at: now,
    issued_by: user.id,
  });
  await enqueueJob(db, 'render_certificate', { company_id: certificate.company_id, id: certificate.id });
  await notifyCertificateIssued(transaction, order, issuedCertificate, snapshot);
}

/** Returns the pending replacement, so that an order with samples always has one certificate that is not void. */
export async function voidIssuedCertificate(
  transaction: Transaction,
  user: CurrentUser,
  { order, certificate }: LockedCertificate,
  { void_reason, requires_manual_issue }: { void_reason: string; requires_manual_issue: boolean },
): Promise<CertificateRow> {
  await updateCompanyRecord(transaction.db, 'certificates', certificate, {
    state: 'void',
    void_reason,
    voided_at: transaction.now,
    voided_by: user.id,
  });
  return insertPendingCertificate(transaction, order, { replaces_number: certificate.number, requires_manual_issue });
}
