import type { LoadStepTimes } from '@pourpace/shared/schemas/loads';
import type { CyclePhase, NamedTotal } from '@pourpace/shared/schemas/reports';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { getDayIndex, selectFinishedLoads, type ReportScope } from './report-scope.ts';

const ON_TIME_TOLERANCE_SECONDS = 15 * 60;

const loadCount = sql<number>`count(*)::integer`.as('load_count');
const totalVolume = sql<string>`sum(loads.volume)`.as('total_volume');

interface DurationSum {
  seconds: number;
  load_count: number;
}

/** The sums of one day's delivered loads or of its rejected loads. */
export interface LoadSums extends Record<CyclePhase | 'cycle', DurationSum> {
  day_index: number;
  state: string;
  load_count: number;
  total_volume: string;
}

export interface ArrivalCounts {
  day_index: number;
  arrived_order_count: number;
  on_time_order_count: number;
}

/** Leaves out a load that lacks either time, or whose phone's clock went back between them. */
function sumDuration(start: keyof LoadStepTimes, end: keyof LoadStepTimes): RawBuilder<DurationSum> {
  const filter = sql`filter (where ${sql.ref(end)} >= ${sql.ref(start)})`;
  return sql`json_build_object(
    'seconds', coalesce(extract(epoch from sum(${sql.ref(end)} - ${sql.ref(start)}) ${filter}), 0),
    'load_count', count(*) ${filter})`;
}

export function sumLoadsByDay(db: Database, scope: ReportScope): Promise<LoadSums[]> {
  return selectFinishedLoads(db, scope)
    .select([getDayIndex(scope, 'finished_at').as('day_index'), 'state', loadCount, totalVolume])
    .select([
      sumDuration('plant_arrived_at', 'finished_at').as('cycle'),
      sumDuration('plant_arrived_at', 'departed_at').as('plant'),
      sumDuration('departed_at', 'site_arrived_at').as('driving'),
      sumDuration('site_arrived_at', 'pour_started_at').as('waiting'),
      sumDuration('pour_started_at', 'finished_at').as('pouring'),
    ])
    .groupBy(['day_index', 'state'])
    .execute();
}

/** An order counts on the day of its earliest arrival at the site. */
export function countArrivalsByDay(db: Database, scope: ReportScope): Promise<ArrivalCounts[]> {
  const firstArrivals = db
    .selectFrom('loads')
    .select((eb) => ['order_id', eb.fn.min('site_arrived_at').as('arrived_at')])
    .where('company_id', '=', scope.companyId)
    .where('site_arrived_at', '>=', scope.startsAt)
    .where('site_arrived_at', '<', scope.endsAt)
    .groupBy('order_id');
  const isOnTime = sql`abs(extract(epoch from arrived_at - requested_at)) <= ${ON_TIME_TOLERANCE_SECONDS}`;
  const arrivals = db
    .selectFrom(firstArrivals.as('arrivals'))
    .innerJoin('orders', 'orders.id', 'arrivals.order_id')
    .select([
      getDayIndex(scope, 'arrived_at').as('day_index'),
      sql<number>`count(*)::integer`.as('arrived_order_count'),
      sql<number>`(count(*) filter (where ${isOnTime}))::integer`.as('on_time_order_count'),
    ])
    .where(
      sql<boolean>`not exists (select from loads where order_id = orders.id and site_arrived_at < ${scope.startsAt})`,
    )
    .groupBy('day_index');
  return (scope.plantId ? arrivals.where('orders.plant_id', '=', scope.plantId) : arrivals).execute();
}

export function sumLoadsByCustomer(db: Database, scope: ReportScope): Promise<NamedTotal[]> {
  return selectFinishedLoads(db, scope)
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .select(['customers.id', 'customers.name', loadCount, totalVolume])
    .where('loads.state', '=', 'delivered')
    .groupBy('customers.id')
    .orderBy('total_volume', 'desc')
    .orderBy('name')
    .execute();
}

export function sumLoadsByTruck(db: Database, scope: ReportScope): Promise<NamedTotal[]> {
  return selectFinishedLoads(db, scope)
    .innerJoin('trucks', 'trucks.id', 'loads.truck_id')
    .select(['trucks.id', 'trucks.plate as name', loadCount, totalVolume])
    .where('loads.state', '=', 'delivered')
    .groupBy('trucks.id')
    .orderBy('total_volume', 'desc')
    .orderBy('name')
    .execute();
}

/** Reasons that differ only in case are one reason. */
export function sumRejectionsByReason(db: Database, scope: ReportScope): Promise<NamedTotal[]> {
  const reasonKey = sql<string>`lower(rejection_reason)`;
  return selectFinishedLoads(db, scope)
    .select([
      reasonKey.as('id'),
      sql<string>`mode() within group (order by rejection_reason)`.as('name'),
      loadCount,
      totalVolume,
    ])
    .where('state', '=', 'rejected')
    .groupBy(reasonKey)
    .orderBy('total_volume', 'desc')
    .orderBy('name')
    .execute();
}
