import type { Certificate, CertificateState } from '@pourpace/shared/schemas/certificates';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { lockOrder } from '../orders/order-access.ts';
import { publishOrderUpdate } from '../orders/order-events.ts';
import { readCertificateContent } from './certificate-content.ts';
import { notifyCertificateVoided } from './certificate-notifications.ts';
import { issuePendingCertificate, voidIssuedCertificate, type LockedCertificate } from './certificate-transitions.ts';
import { getCertificate } from './certificates.queries.ts';

/** Locks the certificate's order, then checks the certificate's state under that lock. */
async function lockCertificate(
  db: Database,
  { company_id }: CurrentUser,
  id: string,
  expectedState: CertificateState,
): Promise<LockedCertificate> {
  const { order_id } = await getCompanyRecord(db, 'certificates', { company_id, id });
  const order = await lockOrder(db, company_id, order_id);
  const certificate = await getCompanyRecord(db, 'certificates', { company_id, id });
  if (certificate.state !== expectedState) {
    const message = `Certificate ${id} is ${certificate.state}; expected ${expectedState}`;
    throw createInvalidStateError('certificate_state_changed', message);
  }
  return { order, certificate };
}

/** Issues a pending certificate by hand. While a last-age result is outstanding, it is an interim certificate. */
export function issueCertificate(context: ServerContext, user: CurrentUser, id: string): Promise<Certificate> {
  return runTransaction(context, async (transaction) => {
    const { order, certificate } = await lockCertificate(transaction.db, user, id, 'pending');
    const content = await readCertificateContent(transaction.db, order);
    await issuePendingCertificate(transaction, user, { order, certificate }, content);
    publishOrderUpdate(transaction, order);
    return getCertificate(transaction.db, user, id);
  });
}

export function voidCertificate(
  context: ServerContext,
  user: CurrentUser,
  id: string,
  reason: string,
): Promise<Certificate> {
  return runTransaction(context, async (transaction) => {
    const { order, certificate } = await lockCertificate(transaction.db, user, id, 'issued');
    const cause = { void_reason: reason, requires_manual_issue: true };
    await voidIssuedCertificate(transaction, user, { order, certificate }, cause);
    await notifyCertificateVoided(transaction, order, certificate, reason);
    publishOrderUpdate(transaction, order);
    return getCertificate(transaction.db, user, id);
  });
}
