import { getDocumentName } from '@pourpace/shared/documents/document-model';
import { buildDeliveryTicket, buildTicketEntries } from '@pourpace/shared/rules/delivery-ticket';
import { hasTripStarted } from '@pourpace/shared/rules/order-state';
import { getEffectiveTime, listAcceptedSteps } from '@pourpace/shared/rules/trip-steps';
import { createLoadTicketSchema, type DeliveryTicket, type TicketInput } from '@pourpace/shared/schemas/tickets';
import type { TripUpdate } from '@pourpace/shared/schemas/trips';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import type { PdfFile } from '../../documents/send-pdf.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getCompany } from '../company/company.queries.ts';
import { publishOrderUpdate } from '../orders/order-events.ts';
import { isFormerDriver, lockLoadForWrite } from '../trips/trip-access.ts';
import { findTrip, getTrip } from '../trips/trips.queries.ts';
import { buildTicketDocument } from './ticket-document.ts';
import { findTruckPlate, listTickets, replaceTickets } from './tickets.queries.ts';

/** Replaces `driver`'s own ticket for the load. It is accepted in any load state and never changes that state. */
export function saveTicket(
  context: ServerContext,
  driver: CurrentUser,
  loadId: string,
  input: TicketInput,
): Promise<TripUpdate> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { order, load } = await lockLoadForWrite(db, driver, loadId);
    // The volume that a former driver carried may differ from the load's current one.
    if (!isFormerDriver(driver, load)) createLoadTicketSchema(load.volume).parse(input);

    const entries = buildTicketEntries(input, getEffectiveTime({ at: input.at ?? now, received_at: now }));
    const storedTickets = await listTickets(db, driver.company_id, [load.id]);
    const otherTickets = storedTickets.filter((ticket) => ticket.driver_id !== driver.id);
    await replaceTickets(db, load, [...otherTickets, { driver_id: driver.id, entries }]);
    publishOrderUpdate(transaction, order, [driver.id]);
    return { trip: await findTrip(db, driver, load.id) };
  });
}

export async function getDeliveryTicket(db: Database, user: CurrentUser, loadId: string): Promise<DeliveryTicket> {
  const trip = await getTrip(db, user, loadId);
  // A customer's view of a finished load omits the truck, but the ticket records which truck delivered.
  const truck_plate = hasTripStarted(trip.state) ? await findTruckPlate(db, user.company_id, loadId) : trip.truck_plate;
  return buildDeliveryTicket({ ...trip, truck_plate }, listAcceptedSteps(trip));
}

export async function renderTicketPdf(db: Database, user: CurrentUser, loadId: string): Promise<PdfFile> {
  const ticket = await getDeliveryTicket(db, user, loadId);
  const document = buildTicketDocument(ticket, await getCompany(db, user.company_id));
  return { name: getDocumentName(document), content: await renderPdf(document) };
}
