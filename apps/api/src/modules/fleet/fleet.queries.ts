import type { Geofence } from '@pourpace/shared/rules/geofence';
import type { FleetLoad, FleetQuery, RoutePoint, TripPhase } from '@pourpace/shared/schemas/fleet';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { isLoadVisibleTo } from '../loads/loads.queries.ts';
import { RECENT_SPEED_MINUTES } from './eta-estimator.ts';
import { selectSampledRoute } from './route.queries.ts';

export interface FleetRow extends Omit<FleetLoad, 'position' | 'eta'> {
  has_departure_status: boolean;
  plant: Geofence;
}

const phaseFromSteps = sql<TripPhase>`case
  when loads.site_arrived_at is not null or loads.pour_started_at is not null then 'on_site'
  when loads.departed_at is not null then 'on_the_way'
  else 'at_plant'
end`;

const lastSeq = sql<number>`(
  select max(seq) from loads siblings where siblings.order_id = loads.order_id and siblings.state <> 'cancelled'
)`;

/** Each truck's most recently started active load, if `user` may see it, by plate. */
export function listFleetRows(db: Database, user: CurrentUser, { order_id }: FleetQuery): Promise<FleetRow[]> {
  const workflows = db
    .selectFrom('trip_statuses')
    .select(['workflow_version', sql<number>`count(*)::integer`.as('status_count')])
    .select(sql<boolean>`bool_or(kind = 'departure')`.as('has_departure_status'))
    .where('company_id', '=', user.company_id)
    .groupBy('workflow_version');
  const query = db
    .selectFrom('tracked_loads')
    .innerJoin('loads', 'loads.id', 'tracked_loads.load_id')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('plants', 'plants.id', 'loads.plant_id')
    .innerJoin('trucks', 'trucks.id', 'loads.truck_id')
    .innerJoin('users as drivers', 'drivers.id', 'loads.driver_id')
    .innerJoin(workflows.as('workflows'), 'workflows.workflow_version', 'loads.workflow_version')
    .innerJoin('trip_statuses as status', (join) =>
      join
        .onRef('status.company_id', '=', 'loads.company_id')
        .onRef('status.workflow_version', '=', 'loads.workflow_version')
        .onRef('status.id', '=', 'loads.status_id'),
    )
    .select(['loads.id', 'order_id', 'seq', lastSeq.as('last_seq'), 'loads.volume', 'location_off'])
    .select(['scheduled_at', 'site_arrived_at', phaseFromSteps.as('phase')])
    .select([
      'trucks.plate as truck_plate',
      'drivers.name as driver_name',
      'loads.plant_id',
      'plants.name as plant_name',
    ])
    .select(['status.name as status_name', 'status.color as status_color', 'status.position as status_position'])
    .select(['status_count', 'has_departure_status'])
    .select(({ ref }) => [
      jsonBuildObject({ lat: ref('plants.lat'), lng: ref('plants.lng'), geofence_m: ref('plants.geofence_m') }).as(
        'plant',
      ),
      jsonBuildObject({
        id: ref('sites.id'),
        name: ref('sites.name'),
        lat: ref('sites.lat'),
        lng: ref('sites.lng'),
        geofence_m: ref('sites.geofence_m'),
      }).as('site'),
    ])
    .where('tracked_loads.company_id', '=', user.company_id)
    .where(isLoadVisibleTo(user))
    .orderBy('trucks.plate');
  return (order_id ? query.where('order_id', '=', order_id) : query).execute();
}

/** By load id, the route of the last `RECENT_SPEED_MINUTES` before its latest position, but not before its departure. */
export async function getRecentRoutes(
  db: Database,
  companyId: string,
  loadIds: string[],
): Promise<Map<string, RoutePoint[]>> {
  const start = sql`greatest(loads.departed_at, latest.at - make_interval(mins => ${RECENT_SPEED_MINUTES}))`;
  const rows = await db
    .selectFrom('loads')
    .innerJoin('latest_positions as latest', 'latest.load_id', 'loads.id')
    .select((eb) => ['loads.id', selectSampledRoute(start, eb.ref('latest.at')).as('route')])
    .where('loads.company_id', '=', companyId)
    .where('loads.id', '=', sql<string>`any(${loadIds})`)
    .execute();
  return new Map(rows.map(({ id, route }) => [id, route]));
}
