import { isTripInProgress } from '@pourpace/shared/rules/event-review';
import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { getEffectiveTime } from '@pourpace/shared/rules/trip-steps';
import type { RejectionInput, TripUpdate } from '@pourpace/shared/schemas/trips';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { changeLoads } from '../loads/load-changes.ts';
import { appendNote, storeNote } from './load-notes.service.ts';
import { listStatusEvents } from './status-events.queries.ts';
import { isFormerDriver, lockLoadForWrite } from './trip-access.ts';
import { findTrip } from './trips.queries.ts';

/** Repeating the request changes nothing. A driver's rejection that cannot apply is kept as a note, then refused. */
export async function rejectLoad(
  context: ServerContext,
  user: CurrentUser,
  loadId: string,
  { reason, at }: RejectionInput,
): Promise<TripUpdate> {
  const trip = await runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { order, load } = await lockLoadForWrite(db, user, loadId);
    const noteText = `Rejected: ${reason}`;
    const events = await listStatusEvents(db, user.company_id, [load.id]);
    if (!isFormerDriver(user, load) && isTripInProgress({ ...load, events })) {
      const finished_at = getEffectiveTime({ at: at ?? now, received_at: now });
      const notes = appendNote(load, user, noteText);
      await changeLoads(transaction, user, order, [
        { load, changes: { state: 'rejected', rejection_reason: reason, finished_at, notes } },
      ]);
    } else if (user.role === 'driver') {
      await storeNote(transaction, user, { order, load }, noteText);
    }
    return findTrip(db, user, load.id);
  });
  if (trip?.state !== 'rejected') {
    throw new ApiError('invalid_state', `Load ${loadId} is not the caller's running trip`, {
      reason: 'load_state_changed',
      trip,
    });
  }
  return { trip };
}

export function cancelLoad(
  context: ServerContext,
  user: CurrentUser,
  loadId: string,
  reason: string,
): Promise<TripUpdate> {
  return runTransaction(context, async (transaction) => {
    const { order, load } = await lockLoadForWrite(transaction.db, user, loadId);
    if (isLoadFinished(load.state))
      throw createInvalidStateError('load_state_changed', `Load ${loadId} is already ${load.state}`);
    const notes = appendNote(load, user, `Cancelled: ${reason}`);
    await changeLoads(transaction, user, order, [{ load, changes: { state: 'cancelled', notes } }]);
    return { trip: await findTrip(transaction.db, user, loadId) };
  });
}
