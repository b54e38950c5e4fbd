import type { StatusEvent, Trip } from '../schemas/trips.ts';

type LoadWithEvents = Pick<Trip, 'state' | 'driver_id' | 'started_at' | 'events'>;

/** Whether `event` awaits review and is by the load's current driver. */
export function isAwaitingReviewFor(load: Pick<Trip, 'driver_id'>, event: StatusEvent): boolean {
  return event.awaiting_review && event.by === load.driver_id;
}

/** A trip whose first step awaits review is in progress, although its load is still `assigned`. */
export function isTripInProgress(load: LoadWithEvents): boolean {
  if (load.state !== 'assigned') return load.state === 'active';
  return load.events.some((event) => isAwaitingReviewFor(load, event));
}

/** The waiting events of the driver who has waited longest, in workflow order. A review applies to the first. */
export function listEventsToReview(events: StatusEvent[]): StatusEvent[] {
  const waitingEvents = events.filter((event) => event.awaiting_review);
  return waitingEvents
    .filter((event) => event.by === waitingEvents[0]?.by)
    .sort((a, b) => a.status_position - b.status_position);
}

type OverrideEffect = 'accept_steps' | 'restore_load' | 'return_load' | 'add_extra_load';

/** What overriding `event` does to a load that may have been cancelled or reassigned since the step. */
export function getOverrideEffect(load: LoadWithEvents, event: StatusEvent): OverrideEffect {
  if (event.by === load.driver_id) return load.state === 'cancelled' ? 'restore_load' : 'accept_steps';
  const isStartedByOtherDriver = load.started_at !== null || load.state === 'rejected' || isTripInProgress(load);
  return isStartedByOtherDriver ? 'add_extra_load' : 'return_load';
}
