import { isDeepStrictEqual } from 'node:util';
import { evaluateSamples } from '@pourpace/shared/rules/verdict';
import type { CertificateContent, SampleRecord } from '@pourpace/shared/schemas/certificates';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import { SPECIMEN_RECORD_COLUMNS, TEST_CRITERIA_COLUMNS } from '../specimens/specimens.queries.ts';

type OrderKey = Pick<OrderRow, 'company_id' | 'id'>;

/** The rows have a fixed order and no editable name, so unchanged records always equal their snapshot. */
async function listSampleRecords(db: Database, order: OrderKey): Promise<SampleRecord[]> {
  const orderSamples = db
    .selectFrom('samples')
    .where('samples.company_id', '=', order.company_id)
    .where('samples.order_id', '=', order.id);
  const samples = await orderSamples
    .innerJoin('loads', 'loads.id', 'samples.load_id')
    .select(['samples.id', 'label', 'ticket_no', 'taken_at', 'slump_mm', 'air_pct', 'temp_c', ...TEST_CRITERIA_COLUMNS])
    .select(sql<boolean>`loads.state = 'rejected'`.as('load_rejected'))
    .orderBy('taken_at')
    .orderBy('samples.id')
    .$narrowType<{ ticket_no: NotNull }>()
    .execute();
  const specimens = await orderSamples
    .innerJoin('specimens', 'specimens.sample_id', 'samples.id')
    .select(['sample_id', ...SPECIMEN_RECORD_COLUMNS])
    .orderBy('specimens.label')
    .execute();

  const recordsById = new Map<string, SampleRecord>();
  for (const { id, ...sample } of samples) recordsById.set(id, { ...sample, specimens: [] });
  for (const { sample_id, ...specimen } of specimens) recordsById.get(sample_id)?.specimens.push(specimen);
  return [...recordsById.values()];
}

/** What a certificate for the order would state now. */
export async function readCertificateContent(db: Database, order: OrderKey): Promise<CertificateContent> {
  const details = await db
    .selectFrom('orders')
    .innerJoin('companies', 'companies.id', 'orders.company_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .select(['companies.name as company_name', 'timezone', 'customers.name as customer_name'])
    .select(['sites.name as site_name', 'sites.address as site_address', 'mix_designs.code as mix_code'])
    .select(['orders.number as order_number', 'purchase_order'])
    .where('orders.company_id', '=', order.company_id)
    .where('orders.id', '=', order.id)
    .executeTakeFirstOrThrow();
  const samples = await listSampleRecords(db, order);
  return { ...details, samples, evaluation: evaluateSamples(samples) };
}

/** Compares the test records only: renaming a customer or a site does not invalidate a certificate. */
export function haveRecordsChanged(snapshot: CertificateContent, currentContent: CertificateContent): boolean {
  return !isDeepStrictEqual(snapshot.samples, currentContent.samples);
}
