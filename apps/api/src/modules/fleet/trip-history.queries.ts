import type { Coordinates } from '@pourpace/shared/schemas/common';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PLANT_TRIP_COUNT, SITE_TRIP_COUNT, type PlantTrip, type SiteTrip } from './eta-estimator.ts';
import { selectSampledRoute } from './route.queries.ts';

export function listPlantTrips(db: Database, companyId: string, plantId: string): Promise<PlantTrip[]> {
  return db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('plants', 'plants.id', 'loads.plant_id')
    .select(['departed_at', 'site_arrived_at'])
    .select(sql<Coordinates>`json_build_object('lat', plants.lat, 'lng', plants.lng)`.as('plant'))
    .select(sql<Coordinates>`json_build_object('lat', sites.lat, 'lng', sites.lng)`.as('site'))
    .where('loads.company_id', '=', companyId)
    .where('loads.plant_id', '=', plantId)
    .where('departed_at', 'is not', null)
    .where('site_arrived_at', 'is not', null)
    .orderBy('site_arrived_at', 'desc')
    .limit(PLANT_TRIP_COUNT)
    .$narrowType<{ departed_at: NotNull; site_arrived_at: NotNull }>()
    .execute();
}

export function listSiteTrips(db: Database, companyId: string, siteId: string): Promise<SiteTrip[]> {
  // Limiting the orders first keeps the cost constant for a site with thousands of loads.
  const latestOrderIds = db
    .selectFrom('orders')
    .select('id')
    .where('company_id', '=', companyId)
    .where('site_id', '=', siteId)
    .where('state', 'in', ['in_progress', 'completed'])
    .orderBy('requested_at', 'desc')
    .limit(SITE_TRIP_COUNT);
  const latestLoads = db
    .selectFrom('loads')
    .select(['id', 'company_id', 'departed_at', 'site_arrived_at'])
    .where('order_id', 'in', latestOrderIds)
    .where('site_arrived_at', 'is not', null)
    .orderBy('site_arrived_at', 'desc')
    .limit(SITE_TRIP_COUNT);
  return db
    .selectFrom(latestLoads.as('loads'))
    .select('site_arrived_at')
    .select((eb) => selectSampledRoute(eb.ref('departed_at'), eb.ref('site_arrived_at')).as('route'))
    .$narrowType<{ site_arrived_at: NotNull }>()
    .execute();
}
