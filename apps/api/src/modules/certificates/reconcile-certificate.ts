import type { OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { publishOrderUpdate } from '../orders/order-events.ts';
import { haveRecordsChanged, readCertificateContent } from './certificate-content.ts';
import { notifyCertificateVoided } from './certificate-notifications.ts';
import { insertPendingCertificate, issuePendingCertificate, voidIssuedCertificate } from './certificate-transitions.ts';
import { findCurrentCertificate } from './certificates.queries.ts';

const RECORDS_CHANGED_REASON = 'The test records changed after the certificate was issued.';

/**
 * Keeps the order's certificate consistent with its test records: creates it, issues it, or replaces it.
 * Call it under the order's lock after every change to a sample, a specimen or a load's rejection.
 */
export async function reconcileCertificate(
  transaction: Transaction,
  user: CurrentUser,
  order: OrderRow,
): Promise<void> {
  const content = await readCertificateContent(transaction.db, order);
  if (content.samples.length === 0) return;
  publishOrderUpdate(transaction, order);

  let certificate =
    (await findCurrentCertificate(transaction.db, order)) ?? (await insertPendingCertificate(transaction, order));
  const { outstanding_count, verdict } = content.evaluation;
  if (outstanding_count > 0) return;

  if (certificate.snapshot && haveRecordsChanged(certificate.snapshot, content)) {
    // Without a verdict the replacement stays pending, so no notification of its issue follows.
    if (verdict === null) await notifyCertificateVoided(transaction, order, certificate, RECORDS_CHANGED_REASON);
    const cause = { void_reason: RECORDS_CHANGED_REASON, requires_manual_issue: false };
    certificate = await voidIssuedCertificate(transaction, user, { order, certificate }, cause);
  }
  if (certificate.state === 'pending' && verdict !== null && !certificate.requires_manual_issue) {
    await issuePendingCertificate(transaction, user, { order, certificate }, content);
  }
}
