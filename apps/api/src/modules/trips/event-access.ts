import type { StatusEvent, TripUpdate } from '@pourpace/shared/schemas/trips';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { lockLoad, type LockedLoad } from '../loads/loads.queries.ts';
import { listStatusEvents } from './status-events.queries.ts';
import { findTrip } from './trips.queries.ts';

interface EventWithSiblings {
  event: StatusEvent;
  /** All events of the same load, `event` included, in the order received. */
  events: StatusEvent[];
}

export type LockedEvent = LockedLoad & EventWithSiblings;

/** A driver can read only own events. */
async function readEvent(db: Database, user: CurrentUser, id: string): Promise<EventWithSiblings> {
  const { load_id } = await getCompanyRecord(db, 'status_events', { company_id: user.company_id, id });
  const events = await listStatusEvents(db, user.company_id, [load_id]);
  const event = events.find((candidate) => candidate.id === id);
  if (!event || (user.role === 'driver' && event.by !== user.id)) throw createNotFoundError('status_events', id);
  return { event, events };
}

/** Locks the event's order, then reads the event again, because an override can move it to another load. */
export async function lockEvent(db: Database, user: CurrentUser, id: string): Promise<LockedEvent> {
  const { company_id } = user;
  const { load_id } = await getCompanyRecord(db, 'status_events', { company_id, id });
  const { order } = await lockLoad(db, company_id, load_id);
  const { event, events } = await readEvent(db, user, id);
  return { order, load: await getCompanyRecord(db, 'loads', { company_id, id: event.load_id }), event, events };
}

export async function getEventWithTrip(db: Database, user: CurrentUser, id: string): Promise<StatusEvent & TripUpdate> {
  const { event } = await readEvent(db, user, id);
  return { ...event, trip: await findTrip(db, user, event.load_id) };
}

/** `event` and the same driver's later events, as far as they await review. */
export function listWaitingEventsFrom({ event, events }: EventWithSiblings): StatusEvent[] {
  return events.slice(events.indexOf(event)).filter((later) => later.by === event.by && later.awaiting_review);
}
