import type { CertificateContent } from '@pourpace/shared/schemas/certificates';
import type { OrderRow } from '../../db/tables/orders.ts';
import type { CertificateRow } from '../../db/tables/quality.ts';
import type { Transaction } from '../../db/transaction.ts';
import { notifyUsers } from '../notifications/notify-users.ts';

const OUTCOME_TEXTS = {
  conforming: 'is conforming',
  non_conforming: 'is non-conforming',
  interim: 'has an interim certificate, without a verdict',
};

/** Tells the customer and, if the certificate is non-conforming, the quality users. */
export async function notifyCertificateIssued(
  transaction: Transaction,
  order: OrderRow,
  { id, number, verdict, replaces_number }: CertificateRow,
  { mix_code, site_name }: CertificateContent,
): Promise<void> {
  const outcome = `Order ${order.number} (${mix_code}, ${site_name}) ${OUTCOME_TEXTS[verdict ?? 'interim']}.`;
  const body = replaces_number ? `${outcome} Certificate ${replaces_number} is no longer valid.` : outcome;
  const content = { body, subject_type: 'certificate', subject_id: id } as const;
  await notifyUsers(
    transaction,
    { companyId: order.company_id, customerId: order.customer_id },
    { ...content, type: 'certificate_issued', title: `Certificate ${number} is ready` },
  );
  if (verdict === 'non_conforming') {
    await notifyUsers(
      transaction,
      { companyId: order.company_id, roles: ['quality'] },
      { ...content, type: 'certificate_non_conforming', title: `Non-conforming certificate ${number}` },
    );
  }
}

/** For a certificate whose replacement is not issued at once. The subject is the order, which the customer can open. */
export function notifyCertificateVoided(
  transaction: Transaction,
  order: OrderRow,
  { number }: CertificateRow,
  reason: string,
): Promise<void> {
  return notifyUsers(
    transaction,
    { companyId: order.company_id, customerId: order.customer_id },
    {
      type: 'certificate_voided',
      title: `Certificate ${number} is no longer valid`,
      body: `Order ${order.number}: ${reason}`,
      subject_type: 'order',
      subject_id: order.id,
    },
  );
}
