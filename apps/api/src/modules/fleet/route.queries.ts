import type { RoutePoint } from '@pourpace/shared/schemas/fleet';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { isLoadVisibleTo } from '../loads/loads.queries.ts';

const MAX_ROUTE_POINT_COUNT = 300;
/** The time that steps and markers use too, which a device clock in the future does not distort. */
const EFFECTIVE_TIME = sql<string>`least(positions.at, positions.received_at)`;

/** A subquery for each row of `loads`: one position per 30 seconds from `start` to `end`, oldest first. */
export function selectSampledRoute(start: Expression<unknown>, end: Expression<unknown>): RawBuilder<RoutePoint[]> {
  const interval = sql`date_bin('30 seconds', ${EFFECTIVE_TIME}, ${end})`;
  return jsonArrayFrom(sql<RoutePoint>`(
    select distinct on (${interval}) positions.lat, positions.lng, ${EFFECTIVE_TIME} as at
    from positions
    where positions.company_id = loads.company_id and positions.load_id = loads.id
      and ${EFFECTIVE_TIME} between ${start} and ${end}
      -- Implied by the previous condition; it bounds the index scan.
      and positions.at >= ${start}
    order by ${interval}, positions.at
  )`);
}

/** The route of a load that is on the map for `user`, oldest point first. A long route is sampled evenly. */
export async function listRoutePoints(db: Database, user: CurrentUser, loadId: string): Promise<RoutePoint[]> {
  const load = await db
    .selectFrom('tracked_loads')
    .innerJoin('loads', 'loads.id', 'tracked_loads.load_id')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .select('loads.started_at')
    .where(isLoadVisibleTo(user))
    .where('loads.id', '=', loadId)
    .executeTakeFirstOrThrow(() => createNotFoundError('tracked_loads', loadId));

  const bucketedPositions = db
    .selectFrom('positions')
    .select(['lat', 'lng', EFFECTIVE_TIME.as('at')])
    .select(sql<number>`ntile(${MAX_ROUTE_POINT_COUNT}) over (order by ${EFFECTIVE_TIME}, at)`.as('bucket'))
    .where('company_id', '=', user.company_id)
    .where('load_id', '=', loadId)
    // An earlier position can be at the site of the truck's previous customer.
    .where(EFFECTIVE_TIME, '>=', load.started_at);
  return db
    .selectFrom(bucketedPositions.as('points'))
    .distinctOn('bucket')
    .select(['lat', 'lng', 'at'])
    .orderBy('bucket')
    .orderBy('at')
    .execute();
}
