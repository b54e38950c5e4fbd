import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { getNextStatus } from '@pourpace/shared/rules/trip-steps';
import type { LoadState } from '@pourpace/shared/schemas/loads';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { isTripProgressItem, type QueueItem } from './queue-item';

export interface TripStep {
  event_id: string;
  status: TripStatus;
  at: string;
  isOwn: boolean;
  /** Still in the offline queue. */
  isPending: boolean;
  /** Needs, or follows a step that needs, the dispatcher's override. */
  isWaiting: boolean;
}

/** A trip as its driver sees it: the server's version with the queued writes applied. */
export interface DriverTrip extends Trip {
  steps: TripStep[];
  /** Undefined once the trip has ended. */
  nextStatus: TripStatus | undefined;
}

/** One step for each status that has an accepted event or, failing that, one that awaits review. */
function listSyncedSteps({ workflow, events, driver_id }: Trip): TripStep[] {
  const steps: TripStep[] = [];
  for (const status of workflow.items) {
    const statusEvents = events.filter((event) => event.status_id === status.id);
    const event =
      statusEvents.find(({ state }) => state === 'accepted') ?? statusEvents.find((other) => other.awaiting_review);
    if (!event) continue;
    const isOwn = event.by === driver_id;
    steps.push({ event_id: event.id, status, at: event.at, isOwn, isPending: false, isWaiting: event.awaiting_review });
  }
  return steps;
}

function addQueuedStep(trip: Trip, steps: TripStep[], { body, override_requested }: QueueItem<'step'>): TripStep[] {
  const status = trip.workflow.items.find(({ id }) => id === body.status_id);
  if (!status || steps.some((step) => step.status.id === status.id)) return steps;
  const isWaiting = override_requested || steps.some((step) => step.isWaiting);
  return [...steps, { event_id: body.id, status, at: body.at, isOwn: true, isPending: true, isWaiting }];
}

function deriveState(trip: Trip, steps: TripStep[]): LoadState {
  if (trip.state === 'rejected' || trip.state === 'cancelled') return trip.state;
  if (steps.some((step) => step.status.is_terminal)) return 'delivered';
  return steps.length > 0 ? 'active' : 'assigned';
}

export function projectTrip(trip: Trip, pendingItems: QueueItem[]): DriverTrip {
  const items = pendingItems.filter(isTripProgressItem).filter((item) => item.load_id === trip.id);
  let steps = listSyncedSteps(trip);
  for (const item of items) {
    if (item.type === 'step') steps = addQueuedStep(trip, steps, item);
    if (item.type === 'undo') steps = steps.filter((step) => step.event_id !== item.event_id);
  }
  const rejection = items.find((item) => item.type === 'rejection');
  const state = rejection ? 'rejected' : deriveState(trip, steps);
  const currentStatus = steps.at(-1)?.status;
  return {
    ...trip,
    state,
    steps,
    status_id: currentStatus?.id ?? null,
    status_name: currentStatus?.name ?? null,
    status_color: currentStatus?.color ?? null,
    rejection_reason: rejection?.body.reason ?? trip.rejection_reason,
    nextStatus: isLoadFinished(state) ? undefined : getNextStatus(trip.workflow.items, currentStatus?.id ?? null),
  };
}

/** In order of arrival at the site. */
export function projectTrips(trips: Trip[], pendingItems: QueueItem[]): DriverTrip[] {
  return trips
    .map((trip) => projectTrip(trip, pendingItems))
    .sort((a, b) => a.scheduled_at.localeCompare(b.scheduled_at));
}

/** The trip that the driver is running, for which the location is shared. */
export function findActiveTrip(trips: DriverTrip[]): DriverTrip | undefined {
  const getStartTime = (trip: DriverTrip): string => trip.steps[0]?.at ?? '';
  const activeTrips = trips.filter((trip) => trip.state === 'active');
  return activeTrips.sort((a, b) => getStartTime(a).localeCompare(getStartTime(b))).at(-1);
}

/** The one trip that the app offers: the active one, else the next that is not on hold, else the next. */
export function findCurrentTrip(trips: DriverTrip[]): DriverTrip | undefined {
  const assignedTrips = trips.filter((trip) => trip.state === 'assigned');
  return findActiveTrip(trips) ?? assignedTrips.find((trip) => !trip.order.on_hold) ?? assignedTrips[0];
}
