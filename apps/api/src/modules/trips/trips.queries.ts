import { addDays, getDayEnd, getDayStart, getLocalDate } from '@pourpace/shared/rules/time';
import type { Page, PageQuery } from '@pourpace/shared/schemas/common';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Workflow } from '@pourpace/shared/schemas/trip-statuses';
import type { StatusEvent, Trip } from '@pourpace/shared/schemas/trips';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { listLoads, type LoadFilter } from '../loads/loads.queries.ts';
import { listTickets, type StoredTicket } from '../tickets/tickets.queries.ts';
import { getWorkflow } from '../trip-statuses/trip-statuses.queries.ts';
import { listStatusEvents } from './status-events.queries.ts';

type TripRecords = Pick<Trip, 'id' | 'order' | 'plant' | 'site' | 'mix'>;

function listTripRecords(db: Database, companyId: string, loadIds: string[]): Promise<TripRecords[]> {
  // Decimals are cast to text, because JSON would make them floating-point numbers.
  const cumulativeVolume = sql`select coalesce(sum(counted.volume), 0.00) from loads counted
    where counted.order_id = loads.order_id and counted.seq <= loads.seq
      and counted.state not in ('cancelled', 'rejected')`;
  const order = sql<Trip['order']>`jsonb_build_object(
    'customer_name', customers.name, 'purchase_order', orders.purchase_order, 'on_hold', orders.on_hold,
    'notes', orders.notes, 'volume', orders.volume::text, 'cumulative_volume', (${cumulativeVolume})::text)`;
  const mix = sql<Trip['mix']>`to_jsonb(mix_designs)
    || jsonb_build_object('target_strength_mpa', mix_designs.target_strength_mpa::text)`;
  return db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('plants', 'plants.id', 'loads.plant_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .select(['loads.id', order.as('order'), mix.as('mix')])
    .select([sql<Trip['plant']>`to_jsonb(plants)`.as('plant'), sql<Trip['site']>`to_jsonb(sites)`.as('site')])
    .where('loads.company_id', '=', companyId)
    .where('loads.id', 'in', loadIds)
    .execute();
}

/** The version that the driver's first event fixed, even if that event still awaits review. Null before it. */
export function findTripVersion(
  load: Pick<Load, 'driver_id' | 'workflow_version'>,
  events: StatusEvent[],
  driverId: string | null,
): number | null {
  if (driverId === load.driver_id && load.workflow_version !== null) return load.workflow_version;
  return events.find((event) => event.awaiting_review && event.by === driverId)?.workflow_version ?? null;
}

/** A driver sees the trip's accepted steps and own events, but not the refused attempts of another driver. */
function isEventVisibleTo(user: CurrentUser, event: StatusEvent): boolean {
  return user.role !== 'driver' || event.by === user.id || event.state === 'accepted';
}

function selectTickets(
  user: CurrentUser,
  load: Load,
  allTickets: StoredTicket[],
): Pick<Trip, 'ticket' | 'former_driver_tickets'> {
  const tickets = allTickets.filter(({ load_id }) => load_id === load.id);
  const currentTicket = tickets.find((ticket) => ticket.driver_id === ticket.load_driver_id);
  const formerTickets = user.role === 'driver' ? [] : tickets.filter((ticket) => ticket !== currentTicket);
  return {
    ticket: currentTicket?.entries ?? null,
    former_driver_tickets: formerTickets.map(({ driver_id, driver_name, entries }) => ({
      ...entries,
      driver_id,
      driver_name,
    })),
  };
}

async function listTrips(db: Database, user: CurrentUser, filter: LoadFilter): Promise<Trip[]> {
  const loads = await listLoads(db, user, filter);
  if (loads.length === 0) return [];
  const loadIds = loads.map((load) => load.id);
  const allRecords = await listTripRecords(db, user.company_id, loadIds);
  const allEvents = await listStatusEvents(db, user.company_id, loadIds);
  const allTickets = await listTickets(db, user.company_id, loadIds);
  const workflowsByVersion = new Map<number | null, Workflow>();

  const trips: Trip[] = [];
  for (const load of loads) {
    const records = allRecords.find(({ id }) => id === load.id);
    if (!records) throw createNotFoundError('loads', load.id);
    const events = allEvents.filter((event) => event.load_id === load.id && isEventVisibleTo(user, event));
    const version = findTripVersion(load, events, load.driver_id);
    const workflow = workflowsByVersion.get(version) ?? (await getWorkflow(db, user.company_id, version));
    workflowsByVersion.set(version, workflow);
    trips.push({ ...load, ...records, ...selectTickets(user, load, allTickets), workflow, events });
  }
  return trips;
}

export async function findTrip(db: Database, user: CurrentUser, loadId: string): Promise<Trip | null> {
  const [trip] = await listTrips(db, user, (eb) => eb('loads.id', '=', loadId));
  return trip ?? null;
}

export async function getTrip(db: Database, user: CurrentUser, loadId: string): Promise<Trip> {
  const trip = await findTrip(db, user, loadId);
  if (!trip) throw createNotFoundError('loads', loadId);
  return trip;
}

/** Unfinished loads and those finished today. Tomorrow's are included, so that a shift can start without signal. */
export function listDriverTrips(db: Database, driver: CurrentUser, now: string): Promise<Trip[]> {
  const today = getLocalDate(now, driver.timezone);
  return listTrips(db, driver, (eb) =>
    eb.or([
      eb('loads.state', '=', 'active'),
      eb('loads.state', '=', 'assigned').and('scheduled_at', '<', getDayEnd(addDays(today, 1), driver.timezone)),
      eb('finished_at', '>=', getDayStart(today, driver.timezone)),
    ]),
  );
}

/** The driver's delivered and rejected loads, latest first. */
export async function listDriverHistory(db: Database, driver: CurrentUser, pageQuery: PageQuery): Promise<Page<Load>> {
  const finishedLoads = db
    .selectFrom('loads')
    .select(['id', 'finished_at'])
    .where('company_id', '=', driver.company_id)
    .where('driver_id', '=', driver.id)
    .where('finished_at', 'is not', null)
    .$narrowType<{ finished_at: string }>();
  const page = await fetchPage(finishedLoads, pageQuery, {
    sortExpression: sql.ref('finished_at'),
    idColumn: 'id',
    direction: 'desc',
    getSortValue: (load) => load.finished_at,
  });
  const loadIds = page.items.map((load) => load.id);
  const loads = await listLoads(db, driver, (eb) => eb('loads.id', '=', eb.fn.any(eb.val(loadIds))));
  return { ...page, items: loads.sort((a, b) => loadIds.indexOf(a.id) - loadIds.indexOf(b.id)) };
}
