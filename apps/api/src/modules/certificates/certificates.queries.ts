import { hasPermission } from '@pourpace/shared/rules/permissions';
import type { Certificate, CertificateQuery, CertificateSummary } from '@pourpace/shared/schemas/certificates';
import type { Page } from '@pourpace/shared/schemas/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import type { CertificateRow } from '../../db/tables/quality.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { matchNumberOrOrder } from '../orders/order-search.ts';
import { haveRecordsChanged, readCertificateContent } from './certificate-content.ts';

type CertificateSelection = SelectQueryBuilder<
  Tables,
  'certificates' | 'orders' | 'customers' | 'sites' | 'mix_designs',
  CertificateSummary
>;

const LIST_TIME = sql<string>`coalesce(certificates.issued_at, certificates.created_at)`;
const SEARCH_COLUMNS = { number: 'certificates.number', orderId: 'certificates.order_id' };
const PDF_PATH = sql<string | null>`
  case when certificates.state <> 'pending' then '/certificates/' || certificates.id || '/pdf' end
`;

/** Staff see every certificate; a customer sees the issued certificates of its own orders. */
function selectVisibleCertificates(db: Database, user: CurrentUser): CertificateSelection {
  const query = db
    .selectFrom('certificates')
    .innerJoin('orders', 'orders.id', 'certificates.order_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .select(['certificates.id', 'certificates.state', 'certificates.number', 'verdict', PDF_PATH.as('pdf_path')])
    .select(['order_id', 'orders.number as order_number', 'customers.name as customer_name'])
    .select(['sites.name as site_name', 'mix_designs.code as mix_code', 'replaces_number', 'requires_manual_issue'])
    .select(['certificates.created_at', 'issued_at', 'voided_at', 'void_reason'])
    .where('certificates.company_id', '=', user.company_id);
  if (hasPermission(user.role, 'quality:read')) return query;
  return query.where('orders.customer_id', '=', user.customer_id).where('certificates.state', '=', 'issued');
}

/** Lists certificates, latest first. */
export async function listCertificates(
  db: Database,
  user: CurrentUser,
  { order_id, state, verdict, search, ...page }: CertificateQuery,
): Promise<Page<CertificateSummary>> {
  let query = selectVisibleCertificates(db, user);
  if (order_id) query = query.where('order_id', '=', order_id);
  if (state) query = query.where('certificates.state', '=', state);
  if (verdict) query = query.where('verdict', '=', verdict);
  if (search) query = query.where(await matchNumberOrOrder(db, user.company_id, SEARCH_COLUMNS, search));
  return fetchPage(query, page, {
    sortExpression: LIST_TIME,
    idColumn: 'certificates.id',
    direction: 'desc',
    getSortValue: (certificate) => certificate.issued_at ?? certificate.created_at,
  });
}

export function getVisibleCertificate(
  db: Database,
  user: CurrentUser,
  id: string,
): Promise<CertificateSummary & Pick<CertificateRow, 'snapshot'>> {
  return selectVisibleCertificates(db, user)
    .select('snapshot')
    .where('certificates.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('certificates', id));
}

export async function getCertificate(db: Database, user: CurrentUser, id: string): Promise<Certificate> {
  const { snapshot, ...summary } = await getVisibleCertificate(db, user, id);
  const order = { company_id: user.company_id, id: summary.order_id };
  if (!snapshot) return { ...summary, content: await readCertificateContent(db, order), outdated: false };

  const outdated =
    summary.state === 'issued' &&
    hasPermission(user.role, 'quality:read') &&
    haveRecordsChanged(snapshot, await readCertificateContent(db, order));
  return { ...summary, content: snapshot, outdated };
}

/** The order's pending or issued certificate. */
export function findCurrentCertificate(db: Database, order: OrderRow): Promise<CertificateRow | undefined> {
  return db
    .selectFrom('certificates')
    .selectAll()
    .where('company_id', '=', order.company_id)
    .where('order_id', '=', order.id)
    .where('state', '<>', 'void')
    .executeTakeFirst();
}
