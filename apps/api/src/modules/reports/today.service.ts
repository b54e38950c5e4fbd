import { getDayEnd, getDayStart, getLocalDate } from '@pourpace/shared/rules/time';
import { sumVolumes } from '@pourpace/shared/rules/volume';
import type { LoadState } from '@pourpace/shared/schemas/loads';
import type { TodaySummary } from '@pourpace/shared/schemas/reports';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { CurrentUser } from '../auth/accounts.ts';

const truckCount = sql<number>`count(*)::integer`.as('truck_count');

function listTodaysLoads(
  db: Database,
  { company_id, timezone }: CurrentUser,
  now: string,
): Promise<{ state: LoadState; volume: string }[]> {
  const today = getLocalDate(now, timezone);
  const dayStart = getDayStart(today, timezone);
  return db
    .selectFrom('loads')
    .select(['state', 'volume'])
    .where('company_id', '=', company_id)
    .where((eb) =>
      eb.or([
        eb('state', '=', 'active'),
        eb('state', '=', 'delivered').and('finished_at', '>=', dayStart),
        eb('state', 'in', ['planned', 'assigned'])
          .and('scheduled_at', '>=', dayStart)
          .and('scheduled_at', '<', getDayEnd(today, timezone)),
      ]),
    )
    .execute();
}

/** A truck has the status of its most recently started load. */
function countTrucksByStatus(db: Database, companyId: string): Promise<TodaySummary['trucks_by_status']> {
  const latestLoads = db
    .selectFrom('loads')
    .distinctOn('truck_id')
    .select(['workflow_version', 'status_id'])
    .where('company_id', '=', companyId)
    .where('state', '=', 'active')
    .orderBy('truck_id')
    .orderBy('started_at', 'desc');
  return db
    .selectFrom(latestLoads.as('loads'))
    .innerJoin('trip_statuses', 'trip_statuses.id', 'loads.status_id')
    .select(['name', 'color', truckCount])
    .where('trip_statuses.company_id', '=', companyId)
    .whereRef('trip_statuses.workflow_version', '=', 'loads.workflow_version')
    .groupBy(['name', 'color'])
    .orderBy((eb) => eb.fn.min('position'))
    .execute();
}

async function countIdleTrucks(db: Database, companyId: string): Promise<number> {
  const { truck_count } = await db
    .selectFrom('trucks')
    .select(truckCount)
    .where('company_id', '=', companyId)
    .where('active', '=', true)
    .where(sql<boolean>`not exists (select from loads where truck_id = trucks.id and state = 'active')`)
    .executeTakeFirstOrThrow();
  return truck_count;
}

export async function getTodaySummary(db: Database, user: CurrentUser, now: string): Promise<TodaySummary> {
  const loads = await listTodaysLoads(db, user, now);
  const filterLoads = (state: LoadState): typeof loads => loads.filter((load) => load.state === state);
  return {
    volume: sumVolumes(loads).toFixed(2),
    delivered_volume: sumVolumes(filterLoads('delivered')).toFixed(2),
    active_volume: sumVolumes(filterLoads('active')).toFixed(2),
    unassigned_load_count: filterLoads('planned').length,
    trucks_by_status: await countTrucksByStatus(db, user.company_id),
    idle_truck_count: await countIdleTrucks(db, user.company_id),
  };
}
