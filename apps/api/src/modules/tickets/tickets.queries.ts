import type { TicketEntries } from '@pourpace/shared/schemas/tickets';
import type { Database } from '../../db/database.ts';
import type { LoadRow } from '../../db/tables/orders.ts';

const TICKET_TABLES = ['tickets', 'former_driver_tickets'] as const;

interface DriverEntries {
  driver_id: string;
  entries: TicketEntries;
}

export interface StoredTicket extends DriverEntries {
  load_id: string;
  driver_name: string;
  /** The load's current driver. */
  load_driver_id: string | null;
}

/** The tickets of the current and former drivers of `loadIds`, which must not be empty. */
export async function listTickets(db: Database, companyId: string, loadIds: string[]): Promise<StoredTicket[]> {
  const allTickets = db.selectFrom('tickets').selectAll().unionAll(db.selectFrom('former_driver_tickets').selectAll());
  const rows = await db
    .selectFrom(allTickets.as('all_tickets'))
    .innerJoin('loads', 'loads.id', 'load_id')
    .innerJoin('users', 'users.id', 'all_tickets.driver_id')
    .select(['load_id', 'loads.driver_id as load_driver_id', 'all_tickets.driver_id', 'users.name as driver_name'])
    .select(['water_added', 'returned_volume', 'receiver_name', 'signature_path', 'unsigned_reason', 'completed_at'])
    .where('all_tickets.company_id', '=', companyId)
    .where('load_id', 'in', loadIds)
    .orderBy('completed_at')
    .execute();
  return rows.map(({ load_id, load_driver_id, driver_id, driver_name, ...entries }) => ({
    load_id,
    load_driver_id,
    driver_id,
    driver_name,
    entries,
  }));
}

/** Stores `tickets` as all of the load's tickets, each in the table that its driver implies. */
export async function replaceTickets(db: Database, load: LoadRow, tickets: DriverEntries[]): Promise<void> {
  const { company_id, id: load_id } = load;
  for (const table of TICKET_TABLES) {
    await db.deleteFrom(table).where('company_id', '=', company_id).where('load_id', '=', load_id).execute();
  }
  for (const { driver_id, entries } of tickets) {
    await db
      .insertInto(driver_id === load.driver_id ? 'tickets' : 'former_driver_tickets')
      .values({ ...entries, company_id, load_id, driver_id })
      .execute();
  }
}

/** Moves the load's tickets between the two tables, after its driver may have changed. */
export async function reconcileTickets(db: Database, load: LoadRow): Promise<void> {
  const tickets = await listTickets(db, load.company_id, [load.id]);
  if (tickets.length > 0) await replaceTickets(db, load, tickets);
}

export async function moveTicket(db: Database, load: LoadRow, driverId: string, targetLoadId: string): Promise<void> {
  for (const table of TICKET_TABLES) {
    await db
      .updateTable(table)
      .set({ load_id: targetLoadId })
      .where((eb) => eb.and({ company_id: load.company_id, load_id: load.id, driver_id: driverId }))
      .execute();
  }
}

export async function findTruckPlate(db: Database, companyId: string, loadId: string): Promise<string | null> {
  const truck = await db
    .selectFrom('loads')
    .innerJoin('trucks', 'trucks.id', 'loads.truck_id')
    .select('plate')
    .where('loads.company_id', '=', companyId)
    .where('loads.id', '=', loadId)
    .executeTakeFirst();
  return truck?.plate ?? null;
}
