import type { TicketEntries } from '@pourpace/shared/schemas/tickets';

interface TicketsTable extends TicketEntries {
  company_id: string;
  load_id: string;
  driver_id: string;
}

export interface TicketTables {
  tickets: TicketsTable;
  former_driver_tickets: TicketsTable;
}
