import { getLoadingDueTime } from '@pourpace/shared/rules/loading-time';
import type { BoardLoad } from '@pourpace/shared/schemas/dispatch';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { LoadFilter } from '../loads/loads.queries.ts';

/** A custom status has no time column on the load, so an active load's time comes from its event. */
const STATUS_TIME = sql<string | null>`case
  when loads.state <> 'active' then loads.finished_at
  else (select max(at) from status_events where load_id = loads.id and status_id = loads.status_id and state = 'accepted')
end`;

/** The company's loads that match `filter`, by scheduled time. A day has hundreds, so they omit most `Load` fields. */
export async function listBoardLoads(
  db: Database,
  companyId: string,
  filter: LoadFilter,
  limit: number | null = null,
): Promise<BoardLoad[]> {
  const rows = await db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .where('loads.company_id', '=', companyId)
    .where(filter)
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('plants', 'plants.id', 'loads.plant_id')
    .leftJoin('trucks', 'trucks.id', 'loads.truck_id')
    .leftJoin('users as drivers', 'drivers.id', 'loads.driver_id')
    .leftJoin('trip_statuses as statuses', (join) =>
      join
        .on('statuses.company_id', '=', companyId)
        .onRef('statuses.workflow_version', '=', 'loads.workflow_version')
        .onRef('statuses.id', '=', 'loads.status_id'),
    )
    .select(['loads.id', 'seq', 'loads.volume', 'loads.state', 'loads.plant_id', 'scheduled_at', 'window_ends_at'])
    .select(['order_id', 'orders.number as order_number', 'on_hold', 'sites.name as site_name'])
    .select(['truck_id', 'trucks.plate as truck_plate', 'driver_id', 'drivers.name as driver_name'])
    .select(['statuses.name as status_name', 'statuses.color as status_color', STATUS_TIME.as('status_at')])
    .select(['plants.lat as plant_lat', 'plants.lng as plant_lng', 'sites.lat as site_lat', 'sites.lng as site_lng'])
    .orderBy('scheduled_at')
    .orderBy('orders.number')
    .orderBy('seq')
    .limit(limit)
    .execute();

  return rows.map(({ plant_lat, plant_lng, site_lat, site_lng, ...load }) => ({
    ...load,
    loading_due_at: getLoadingDueTime(
      load.scheduled_at,
      { lat: plant_lat, lng: plant_lng },
      { lat: site_lat, lng: site_lng },
    ),
  }));
}
