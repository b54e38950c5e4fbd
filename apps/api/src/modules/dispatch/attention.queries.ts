import type { ActiveTrip } from '@pourpace/shared/rules/attention';
import type { NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';

export async function listLoadIdsAwaitingReview(db: Database, companyId: string): Promise<string[]> {
  const events = await db
    .selectFrom('status_events')
    .select('load_id')
    .distinct()
    .where('company_id', '=', companyId)
    .where('awaiting_review', '=', true)
    .execute();
  return events.map((event) => event.load_id);
}

export function listActiveTrips(db: Database, companyId: string): Promise<(ActiveTrip & { load_id: string })[]> {
  return db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .leftJoin('latest_positions', 'latest_positions.load_id', 'loads.id')
    .select(['loads.id as load_id', 'loading_started_at', 'discharge_limit_minutes', 'location_off'])
    .select((eb) =>
      eb
        .case()
        .when('loads.id', 'in', db.selectFrom('tracked_loads').select('load_id').where('company_id', '=', companyId))
        .then(eb.fn.coalesce('latest_positions.at', 'loads.started_at'))
        .end()
        .as('last_seen_at'),
    )
    .where('loads.company_id', '=', companyId)
    .where('loads.state', '=', 'active')
    .execute();
}

interface OrderWithRejection extends Pick<OrderRow, 'state' | 'volume' | 'finished_early'> {
  /** The order's most recently rejected load. */
  rejected_load_id: string;
  rejected_at: string;
  loads: Pick<LoadRow, 'state' | 'volume'>[];
}

export function listOrdersWithRejection(db: Database, companyId: string, since: string): Promise<OrderWithRejection[]> {
  return db
    .selectFrom('loads as rejected')
    .innerJoin('orders', 'orders.id', 'rejected.order_id')
    .distinctOn('orders.id')
    .select(['orders.state', 'orders.volume', 'orders.finished_early'])
    .select(['rejected.id as rejected_load_id', 'rejected.finished_at as rejected_at'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('loads')
          .select((loads) => ['loads.state', loads.cast<string>('loads.volume', 'text').as('volume')])
          .whereRef('loads.order_id', '=', 'orders.id'),
      ).as('loads'),
    )
    .where('rejected.company_id', '=', companyId)
    .where('rejected.state', '=', 'rejected')
    .where('rejected.finished_at', '>=', since)
    .orderBy('orders.id')
    .orderBy('rejected.finished_at', 'desc')
    .$narrowType<{ rejected_at: NotNull }>()
    .execute();
}
