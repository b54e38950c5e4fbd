import { checkGeofence } from '@pourpace/shared/rules/geofence';
import { isPositionStale } from '@pourpace/shared/rules/staleness';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { Eta, FleetLoad, FleetQuery } from '@pourpace/shared/schemas/fleet';
import type { PositionEvent } from '@pourpace/shared/schemas/positions';
import type { ServerContext } from '../../context.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getVisibleOrderRow } from '../orders/order-access.ts';
import { listLatestPositions } from '../positions/positions.queries.ts';
import { estimateRemainingMinutes } from './eta-estimator.ts';
import { getRecentRoutes, listFleetRows, type FleetRow } from './fleet.queries.ts';
import type { TripHistoryCache } from './trip-history-cache.ts';

type LocatedLoad = Omit<FleetLoad, 'eta'>;

/** A company can delete the departure status; leaving the plant's geofence then marks the departure. */
function locateLoad({ has_departure_status, plant, ...load }: FleetRow, position: PositionEvent | null): LocatedLoad {
  const hasLeftPlant = !has_departure_status && position && checkGeofence(plant, position).result === 'outside';
  return { ...load, position, phase: load.phase === 'at_plant' && hasLeftPlant ? 'on_the_way' : load.phase };
}

export async function listFleetLoads(
  { db, clock }: ServerContext,
  historyCache: TripHistoryCache,
  user: CurrentUser,
  query: FleetQuery,
): Promise<FleetLoad[]> {
  if (query.order_id) await getVisibleOrderRow(db, user, query.order_id);
  const [rows, positions] = await Promise.all([listFleetRows(db, user, query), listLatestPositions(db, user)]);
  const positionsByLoadId = new Map(positions.map((position) => [position.load_id, position]));
  const loads = rows.map((row) => locateLoad(row, positionsByLoadId.get(row.id) ?? null));
  const travellingLoadIds = loads.filter(({ phase }) => phase === 'on_the_way').map(({ id }) => id);
  const recentRoutes = await getRecentRoutes(db, user.company_id, travellingLoadIds);

  async function estimateArrival({ id, plant_id, site, position }: LocatedLoad): Promise<Eta | null> {
    const route = recentRoutes.get(id);
    if (!route || !position) return null;
    const history = await historyCache.getTripHistory(user.company_id, plant_id, site.id);
    return {
      arrives_at: addMinutes(position.at, estimateRemainingMinutes({ site, position, route }, history)),
      is_stale: isPositionStale(position.at, clock.getNow()),
    };
  }
  return Promise.all(loads.map(async (load) => ({ ...load, eta: await estimateArrival(load) })));
}
