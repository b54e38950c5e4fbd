import type { Page } from '@pourpace/shared/schemas/common';
import { sql } from 'kysely';
import { IANAZone } from 'luxon';
import type { Database } from '../../db/database.ts';
import { fetchPage } from '../../http/pagination.ts';
import { selectFinishedLoads, type ReportScope } from './report-scope.ts';
import type { CsvTable } from './send-csv.ts';

const BATCH_SIZE = 1000;
const MINUTE_MS = 60_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const TIME_COLUMNS = [
  'scheduled_at',
  'plant_arrived_at',
  'loading_started_at',
  'departed_at',
  'site_arrived_at',
  'pour_started_at',
  'finished_at',
] as const;

/** In milliseconds since the epoch. Parsing them from text would take a third of the export's time. */
type TicketTimes = Record<(typeof TIME_COLUMNS)[number], number | null>;

/** Formats as "2027-01-08 09:20:00". Looking up an offset is slow, so it is cached per quarter of an hour. */
function createLocalTimeFormatter(timezone: string): (time: number) => string {
  const zone = IANAZone.create(timezone);
  const offsetsByQuarterHour = new Map<number, number>();
  return (time) => {
    const quarterHour = Math.floor(time / QUARTER_HOUR_MS);
    const offsetMinutes = offsetsByQuarterHour.get(quarterHour) ?? zone.offset(time);
    offsetsByQuarterHour.set(quarterHour, offsetMinutes);
    return new Date(time + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19).replace('T', ' ');
  };
}

function fetchTicketBatch(db: Database, scope: ReportScope, cursor: string | undefined): Promise<Page<TicketTimes>> {
  const tickets = selectFinishedLoads(db, scope)
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'orders.mix_id')
    .innerJoin('plants', 'plants.id', 'loads.plant_id')
    .leftJoin('trucks', 'trucks.id', 'loads.truck_id')
    .leftJoin('tickets', 'tickets.load_id', 'loads.id')
    .select(['loads.id', 'ticket_no', 'loads.volume', 'rejection_reason'])
    .select(
      TIME_COLUMNS.map((column) => sql<number | null>`round(date_part('epoch', ${sql.ref(column)}) * 1000)`.as(column)),
    )
    .select(['orders.number', 'purchase_order', 'customers.name as customer', 'tax_id', 'sites.name as site'])
    .select(['mix_designs.code as mix', 'plants.name as plant', 'plate', 'returned_volume', 'receiver_name'])
    .select(sql<string>`initcap(loads.state)`.as('outcome'));
  return fetchPage(
    tickets,
    { limit: BATCH_SIZE, cursor },
    {
      sortExpression: sql.ref('loads.finished_at'),
      idColumn: 'loads.id',
      direction: 'asc',
      getSortValue: (row) => new Date(Number(row.finished_at)).toISOString(),
    },
  );
}

/** Reads one batch at a time, so memory stays constant and a slow download holds no database connection. */
async function* generateTicketRows(db: Database, scope: ReportScope): AsyncGenerator<object> {
  const formatLocalTime = createLocalTimeFormatter(scope.timezone);
  let cursor: string | undefined;
  do {
    const batch = await fetchTicketBatch(db, scope, cursor);
    for (const ticket of batch.items) {
      const { site_arrived_at, finished_at } = ticket;
      const site_minutes = site_arrived_at && finished_at && Math.round((finished_at - site_arrived_at) / MINUTE_MS);
      // With the spread first, V8 creates a hidden class for each row, which adds 40 MB to the export of a year.
      const row: Record<string, unknown> = { site_minutes, ...ticket };
      for (const column of TIME_COLUMNS) row[column] = ticket[column] && formatLocalTime(ticket[column]);
      yield row;
    }
    cursor = batch.next_cursor ?? undefined;
  } while (cursor);
}

export function createTicketTable(db: Database, scope: ReportScope): CsvTable {
  return {
    columns: {
      ticket_no: 'Ticket',
      outcome: 'Outcome',
      number: 'Order',
      customer: 'Customer',
      tax_id: 'Tax ID',
      purchase_order: 'Purchase order',
      site: 'Site',
      plant: 'Plant',
      mix: 'Mix',
      volume: `Volume (${scope.volumeUnit})`,
      returned_volume: `Returned volume (${scope.volumeUnit})`,
      plate: 'Truck',
      scheduled_at: 'Due on site',
      plant_arrived_at: 'Arrival at plant',
      loading_started_at: 'Loading',
      departed_at: 'Departure',
      site_arrived_at: 'Arrival on site',
      pour_started_at: 'Pour start',
      finished_at: 'Finished',
      site_minutes: 'Minutes on site',
      receiver_name: 'Received by',
      rejection_reason: 'Rejection reason',
    },
    rows: generateTicketRows(db, scope),
  };
}
