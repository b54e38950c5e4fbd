import { isAwaitingReviewFor } from '@pourpace/shared/rules/event-review';
import { deriveStepTimes } from '@pourpace/shared/rules/trip-steps';
import type { LoadState } from '@pourpace/shared/schemas/loads';
import type { StatusEvent } from '@pourpace/shared/schemas/trips';
import type { Database } from '../../db/database.ts';
import type { LoadRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { changeLoads, UNASSIGNED_LOAD } from '../loads/load-changes.ts';
import { findStoredConflict, lockTrucksAndDrivers } from '../loads/load-conflicts.ts';
import type { LockedLoad } from '../loads/loads.queries.ts';
import { reconcileTickets } from '../tickets/tickets.queries.ts';
import { listStatusEvents, updateStatusEvents } from './status-events.queries.ts';

function findFurthestEvent(events: StatusEvent[]): StatusEvent | undefined {
  return (
    events.find((event) => event.is_terminal) ?? events.toSorted((a, b) => b.status_position - a.status_position)[0]
  );
}

function deriveLoadState(currentState: LoadState, furthestEvent: StatusEvent | undefined): LoadState {
  if (currentState === 'planned' || currentState === 'rejected' || currentState === 'cancelled') return currentState;
  if (!furthestEvent) return 'assigned';
  return furthestEvent.is_terminal ? 'delivered' : 'active';
}

async function isWindowTaken(db: Database, load: LoadRow): Promise<boolean> {
  const { company_id, truck_id, driver_id } = load;
  if (!truck_id || !driver_id) return false;
  await lockTrucksAndDrivers(db, company_id, [{ truck_id, driver_id }]);
  return (await findStoredConflict(db, company_id, { ...load, load_id: load.id, truck_id, driver_id })) !== null;
}

/** The driver's refused attempt at a step needs no review once the load has an accepted event for that step. */
function closeSupersededReviews(db: Database, load: LoadRow, events: StatusEvent[]): Promise<void> {
  const reachedStatusIds = events.filter((event) => event.state === 'accepted').map((event) => event.status_id);
  const supersededEvents = events.filter(
    (event) => isAwaitingReviewFor(load, event) && reachedStatusIds.includes(event.status_id),
  );
  return updateStatusEvents(db, load.company_id, supersededEvents, { awaiting_review: false });
}

/** Applies `assignment` to the load, then recomputes its state, status and step times from its accepted events. */
export async function recomputeLoad(
  transaction: Transaction,
  user: CurrentUser,
  { order, load }: LockedLoad,
  assignment: Partial<LoadRow> = {},
): Promise<void> {
  const events = await listStatusEvents(transaction.db, load.company_id, [load.id]);
  const acceptedEvents = events.filter((event) => event.state === 'accepted');
  const furthestEvent = findFurthestEvent(acceptedEvents);
  const state = deriveLoadState(assignment.state ?? load.state, furthestEvent);
  const returnsToTakenWindow =
    state === 'assigned' && load.state !== 'assigned' && (await isWindowTaken(transaction.db, load));

  const changes: Partial<LoadRow> = {
    ...assignment,
    ...deriveStepTimes(acceptedEvents),
    state,
    status_id: furthestEvent?.status_id ?? null,
    workflow_version: furthestEvent?.workflow_version ?? null,
    ...(state === 'rejected' && { finished_at: load.finished_at }),
    ...(returnsToTakenWindow && UNASSIGNED_LOAD),
  };
  await changeLoads(transaction, user, order, [{ load, changes }]);

  const changedLoad = { ...load, ...changes };
  await closeSupersededReviews(transaction.db, changedLoad, events);
  // A load can change its driver only before it starts.
  if (load.started_at === null) await reconcileTickets(transaction.db, changedLoad);
}
