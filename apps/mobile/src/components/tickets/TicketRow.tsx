import type { Trip } from '@pourpace/shared/schemas/trips';
import type { ReactNode } from 'react';

// TODO: the row on the driver's screens that shows the ticket's state and opens it
export function TicketRow({ trip }: { trip: Trip }): ReactNode {
  void trip;
  return null;
}
