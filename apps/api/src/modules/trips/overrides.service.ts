import { getOverrideEffect } from '@pourpace/shared/rules/event-review';
import type { StatusEvent, TripUpdate } from '@pourpace/shared/schemas/trips';
import type { ServerContext } from '../../context.ts';
import { allocateNumber } from '../../db/number-sequences.ts';
import type { LoadRow } from '../../db/tables/orders.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { addLoads } from '../loads/load-changes.ts';
import { moveTicket } from '../tickets/tickets.queries.ts';
import { getEventWithTrip, listWaitingEventsFrom, lockEvent, type LockedEvent } from './event-access.ts';
import { updateStatusEvents } from './status-events.queries.ts';
import { notifyDriver } from './trip-notifications.ts';
import { recomputeLoad } from './trip-progress.ts';

/** The load that receives the accepted events, and the changes that give it to their driver. */
interface OverrideTarget {
  load: LoadRow;
  assignment: Partial<LoadRow>;
}

/** The events that advance one status at a time from the first. An event after a gap needs its own override. */
function takeConsecutiveEvents(events: StatusEvent[]): StatusEvent[] {
  const consecutiveEvents: StatusEvent[] = [];
  for (const event of events) {
    const previous = consecutiveEvents.at(-1);
    if (!previous || event.status_position === previous.status_position + 1) consecutiveEvents.push(event);
  }
  return consecutiveEvents;
}

function assertCanOverride({ event, events }: LockedEvent): void {
  if (!event.awaiting_review)
    throw createInvalidStateError('event_already_reviewed', `Event ${event.id} does not await review`);
  const earlierEvent = events.find(
    (other) => other.by === event.by && other.awaiting_review && other.status_position < event.status_position,
  );
  if (earlierEvent) throw createInvalidStateError('earlier_event_waiting', `Override event ${earlierEvent.id} first`);
}

/** Adds a load to the order, and moves the events, the ticket and the later writes of the event's driver to it. */
async function moveTripToExtraLoad(
  transaction: Transaction,
  user: CurrentUser,
  { order, load, event, events }: LockedEvent,
): Promise<LoadRow> {
  const { db } = transaction;
  const [extraLoad] = await addLoads(transaction, user, order, [load]);
  if (!extraLoad) throw new Error(`addLoads returned no load for order ${order.id}`);
  const driverEvents = events.filter((other) => other.by === event.by);
  await updateStatusEvents(db, user.company_id, driverEvents, { load_id: extraLoad.id });
  await moveTicket(db, load, event.by, extraLoad.id);
  await db
    .updateTable('load_assignments')
    .set({ extra_load_id: extraLoad.id })
    .where((eb) => eb.and({ company_id: user.company_id, load_id: load.id, driver_id: event.by }))
    .execute();
  return extraLoad;
}

async function resolveTarget(
  transaction: Transaction,
  user: CurrentUser,
  lockedEvent: LockedEvent,
): Promise<OverrideTarget> {
  const { db, now } = transaction;
  const { company_id } = user;
  const { load, event, events } = lockedEvent;
  const effect = getOverrideEffect({ ...load, events }, event);
  if (effect === 'accept_steps') return { load, assignment: {} };
  if (effect === 'restore_load') return { load, assignment: { state: 'assigned' } };

  const driver_id = event.by;
  const { truck_id } = await db
    .selectFrom('load_assignments')
    .select('truck_id')
    .where((eb) => eb.and({ company_id, load_id: load.id, driver_id }))
    .executeTakeFirstOrThrow();
  const assignment: Partial<LoadRow> = { state: 'assigned', truck_id, driver_id };
  if (effect === 'return_load') return { load, assignment };

  const extraLoad = await moveTripToExtraLoad(transaction, user, lockedEvent);
  await db
    .insertInto('load_assignments')
    .values({ company_id, load_id: extraLoad.id, driver_id, truck_id, assigned_at: now })
    .execute();
  const ticket_no = await allocateNumber(transaction, user, 'ticket');
  return { load: extraLoad, assignment: { ...assignment, ticket_no, plant_id: load.plant_id } };
}

/** Accepts a refused event and those behind it, with their original times. */
export function overrideStatusEvent(
  context: ServerContext,
  user: CurrentUser,
  eventId: string,
  reason: string,
): Promise<StatusEvent & TripUpdate> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const lockedEvent = await lockEvent(db, user, eventId);
    const { order, event } = lockedEvent;
    assertCanOverride(lockedEvent);

    const { load, assignment } = await resolveTarget(transaction, user, lockedEvent);
    await updateStatusEvents(db, user.company_id, takeConsecutiveEvents(listWaitingEventsFrom(lockedEvent)), {
      load_id: load.id,
      state: 'accepted',
      awaiting_review: false,
      overridden_by: user.id,
      overridden_at: now,
      override_reason: reason,
    });
    await recomputeLoad(transaction, user, { order, load }, assignment);
    await notifyDriver(transaction, load, event.by, {
      type: 'override_decided',
      title: `“${event.status_name}” approved`,
      body: `${user.name}: ${reason}`,
    });
    return getEventWithTrip(db, user, eventId);
  });
}
