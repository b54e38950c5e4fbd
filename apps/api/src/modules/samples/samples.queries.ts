import { addMinutes } from '@pourpace/shared/rules/time';
import type { Page } from '@pourpace/shared/schemas/common';
import type { Sample, SampleQuery, SampleSummary, SamplingLoad } from '@pourpace/shared/schemas/samples';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { matchNumberOrOrder } from '../orders/order-search.ts';
import { listSampleCorrections, listSampleSpecimens } from '../specimens/specimens.queries.ts';

type SampleSelection = SelectQueryBuilder<
  Tables,
  'samples' | 'loads' | 'orders' | 'sites' | 'mix_designs' | 'users',
  SampleSummary
>;

/** Covers a long weekend in either direction. */
const SAMPLING_WINDOW_MINUTES = 4 * 24 * 60;
/** Keeps the list within what the phone stores for offline use. */
const MAX_SAMPLING_LOAD_COUNT = 800;

const SEARCH_COLUMNS = { number: 'samples.label', orderId: 'samples.order_id' };
const UNTESTED_COUNT = sql<number>`(select count(*)::integer from specimens where sample_id = samples.id and awaiting_test)`;

function selectSamples(db: Database, user: CurrentUser): SampleSelection {
  return db
    .selectFrom('samples')
    .innerJoin('loads', 'loads.id', 'samples.load_id')
    .innerJoin('orders', 'orders.id', 'samples.order_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'samples.mix_id')
    .innerJoin('users', 'users.id', 'samples.taken_by')
    .selectAll('samples')
    .select(['ticket_no', 'sites.name as site_name', 'mix_designs.code as mix_code', 'users.name as taken_by_name'])
    .select([sql<boolean>`loads.state = 'rejected'`.as('load_rejected'), UNTESTED_COUNT.as('untested_count')])
    .where('samples.company_id', '=', user.company_id)
    .$narrowType<{ ticket_no: NotNull }>();
}

export async function getSample(db: Database, user: CurrentUser, id: string): Promise<Sample> {
  const sample = await selectSamples(db, user)
    .where('samples.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('samples', id));
  return {
    ...sample,
    specimens: await listSampleSpecimens(db, user, id),
    corrections: await listSampleCorrections(db, user, id),
  };
}

/** Lists samples, latest first. */
export async function listSamples(
  db: Database,
  user: CurrentUser,
  { order_id, search, ...page }: SampleQuery,
): Promise<Page<SampleSummary>> {
  let query = selectSamples(db, user);
  if (order_id) query = query.where('samples.order_id', '=', order_id);
  if (search) {
    query = query
      .innerJoin('customers', 'customers.id', 'orders.customer_id')
      .where(await matchNumberOrOrder(db, user.company_id, SEARCH_COLUMNS, search));
  }
  return fetchPage(query, page, {
    sortExpression: sql.ref('taken_at'),
    idColumn: 'samples.id',
    direction: 'desc',
    getSortValue: (sample) => sample.taken_at,
  });
}

/** The loads that sample entry offers: active ones first, then those scheduled nearest to `now`. */
export function listSamplingLoads(db: Database, user: CurrentUser, now: string): Promise<SamplingLoad[]> {
  const priority = sql`loads.state = 'active' desc, abs(date_part('epoch', scheduled_at - ${now}::timestamptz))`;
  // With the limit applied before the joins, PostgreSQL reads only these loads' orders.
  const nearestLoads = db
    .selectFrom('loads')
    .select(['id', 'order_id', 'truck_id', 'ticket_no', 'state', 'scheduled_at'])
    .where('company_id', '=', user.company_id)
    .where('state', 'in', ['assigned', 'active', 'delivered', 'rejected'])
    .where('scheduled_at', '>', addMinutes(now, -SAMPLING_WINDOW_MINUTES))
    .where('scheduled_at', '<', addMinutes(now, SAMPLING_WINDOW_MINUTES))
    .orderBy(priority)
    .limit(MAX_SAMPLING_LOAD_COUNT);
  return db
    .selectFrom(nearestLoads.as('loads'))
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .leftJoin('trucks', 'trucks.id', 'loads.truck_id')
    .select(['loads.id', 'ticket_no', 'loads.state', 'scheduled_at', 'trucks.plate as truck_plate'])
    .select(['sites.name as site_name', 'mix_designs.code as mix_code', 'mix_designs.slump_mm as target_slump_mm'])
    .orderBy(priority)
    .$narrowType<{ ticket_no: NotNull }>()
    .execute();
}
