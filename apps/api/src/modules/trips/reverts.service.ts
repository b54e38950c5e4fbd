import { isAwaitingReviewFor } from '@pourpace/shared/rules/event-review';
import { canUndoStep } from '@pourpace/shared/rules/trip-steps';
import type { StatusEvent, TripUpdate } from '@pourpace/shared/schemas/trips';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getEventWithTrip, listWaitingEventsFrom, lockEvent, type LockedEvent } from './event-access.ts';
import { updateStatusEvents } from './status-events.queries.ts';
import { notifyDriver } from './trip-notifications.ts';
import { recomputeLoad } from './trip-progress.ts';

async function markReverted(
  transaction: Transaction,
  user: CurrentUser,
  lockedEvent: LockedEvent,
  events: StatusEvent[],
  reason: string | null,
): Promise<void> {
  await updateStatusEvents(transaction.db, user.company_id, events, {
    state: 'reverted',
    awaiting_review: false,
    reverted_by: user.id,
    reverted_at: transaction.now,
    revert_reason: reason,
  });
  await recomputeLoad(transaction, user, lockedEvent);
}

function hasLaterStep({ event, events }: LockedEvent): boolean {
  const laterEvents = events.filter((other) => other.status_position > event.status_position);
  const isAcceptedStep = (other: StatusEvent): boolean => event.state === 'accepted' && other.state === 'accepted';
  const isOwnWaitingStep = (other: StatusEvent): boolean => other.by === event.by && other.awaiting_review;
  return laterEvents.some((other) => isAcceptedStep(other) || isOwnWaitingStep(other));
}

/** A driver takes back their last step. Repeating the request changes nothing. */
export function undoStatusEvent(
  context: ServerContext,
  driver: CurrentUser,
  eventId: string,
  undoneAt: string,
): Promise<StatusEvent & TripUpdate> {
  return runTransaction(context, async (transaction) => {
    const lockedEvent = await lockEvent(transaction.db, driver, eventId);
    const { event } = lockedEvent;
    if (event.state !== 'reverted') {
      if (!canUndoStep(event, undoneAt) || hasLaterStep(lockedEvent)) {
        throw createInvalidStateError(
          'undo_expired',
          `Event ${eventId} is terminal, has a later step, or is over 2 minutes older than at`,
        );
      }
      await markReverted(transaction, driver, lockedEvent, [event], null);
    }
    return getEventWithTrip(transaction.db, driver, eventId);
  });
}

/** A dispatcher reverts an accepted step or declines a refused one, in both cases with the steps after it. */
export function revertStatusEvent(
  context: ServerContext,
  user: CurrentUser,
  eventId: string,
  reason: string,
): Promise<StatusEvent & TripUpdate> {
  return runTransaction(context, async (transaction) => {
    const lockedEvent = await lockEvent(transaction.db, user, eventId);
    const { load, event, events } = lockedEvent;
    const body = `${user.name}: ${reason}`;

    if (event.awaiting_review) {
      await markReverted(transaction, user, lockedEvent, listWaitingEventsFrom(lockedEvent), reason);
      await notifyDriver(transaction, load, event.by, {
        type: 'override_decided',
        title: `“${event.status_name}” declined`,
        body,
      });
    } else if (event.state === 'accepted' && load.driver_id) {
      const steps = events
        .filter((other) => other.state === 'accepted' || isAwaitingReviewFor(load, other))
        .filter((other) => other.status_position >= event.status_position);
      await markReverted(transaction, user, lockedEvent, steps, reason);
      await notifyDriver(transaction, load, load.driver_id, {
        type: 'load_changed',
        title: `“${event.status_name}” was taken back`,
        body,
      });
    } else {
      throw createInvalidStateError(
        'event_already_reviewed',
        `Event ${eventId} is neither accepted nor awaiting review`,
      );
    }
    return getEventWithTrip(transaction.db, user, eventId);
  });
}
