import { checkGeofence, type GeofenceCheck } from '@pourpace/shared/rules/geofence';
import type { TripStatus, Workflow } from '@pourpace/shared/schemas/trip-statuses';
import type { StatusEvent, StatusEventInput, TripUpdate } from '@pourpace/shared/schemas/trips';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import type { LockedLoad } from '../loads/loads.queries.ts';
import { publishOrderUpdate } from '../orders/order-events.ts';
import { getWorkflow } from '../trip-statuses/trip-statuses.queries.ts';
import { createRefusalError, findRefusalReason, needsReview } from './event-refusals.ts';
import { listStatusEvents } from './status-events.queries.ts';
import { lockLoadForWrite } from './trip-access.ts';
import { notifyOverrideRequested } from './trip-notifications.ts';
import { recomputeLoad } from './trip-progress.ts';
import { findTrip, findTripVersion } from './trips.queries.ts';

/** Finds the status in the trip's version or, if a dispatcher started the trip on a newer list, in the phone's. */
async function resolveStatus(
  db: Database,
  companyId: string,
  tripVersion: number | null,
  input: StatusEventInput,
): Promise<{ workflow: Workflow; status: TripStatus }> {
  const phoneVersion = input.workflow_version ?? null;
  const isPhoneOutdated = phoneVersion !== null && tripVersion !== null && phoneVersion < tripVersion;
  const versions = isPhoneOutdated ? [tripVersion, phoneVersion] : [tripVersion ?? phoneVersion];
  for (const version of versions) {
    const workflow = await getWorkflow(db, companyId, version);
    const status = workflow.items.find((item) => item.id === input.status_id);
    if (status) return { workflow, status };
  }
  throw createNotFoundError('trip_statuses', input.status_id);
}

async function checkDriverPosition(
  db: Database,
  user: CurrentUser,
  { order, load }: LockedLoad,
  status: TripStatus,
  input: StatusEventInput,
): Promise<GeofenceCheck> {
  if (user.role !== 'driver' || status.requires_geofence === 'none') return { result: 'accepted' };
  const { company_id } = user;
  const geofence =
    status.requires_geofence === 'plant'
      ? await getCompanyRecord(db, 'plants', { company_id, id: load.plant_id })
      : await getCompanyRecord(db, 'sites', { company_id, id: order.site_id });
  return checkGeofence(geofence, input);
}

async function storeEvent(
  transaction: Transaction,
  user: CurrentUser,
  lockedLoad: LockedLoad,
  input: StatusEventInput,
): Promise<void> {
  const { db, now } = transaction;
  const { order, load } = lockedLoad;
  const events = await listStatusEvents(db, user.company_id, [load.id]);
  if (events.some((event) => event.id === input.id && event.by === user.id)) return;

  const driverId = user.role === 'driver' ? user.id : load.driver_id;
  const { workflow, status } = await resolveStatus(db, user.company_id, findTripVersion(load, events, driverId), input);
  const geofenceCheck = await checkDriverPosition(db, user, lockedLoad, status, input);
  const refusalReason = findRefusalReason({ user, load, events, statuses: workflow.items, status, geofenceCheck });
  if (refusalReason && user.role !== 'driver') throw createRefusalError(refusalReason);

  const awaitingReview = refusalReason !== null && needsReview(refusalReason);
  await db
    .insertInto('status_events')
    .values({
      ...input,
      company_id: user.company_id,
      load_id: load.id,
      workflow_version: workflow.workflow_version,
      by: user.id,
      received_at: now,
      state: refusalReason ? 'refused' : 'accepted',
      refusal_reason: refusalReason,
      awaiting_review: awaitingReview,
      unverified: geofenceCheck.result === 'unverified',
      distance_m: geofenceCheck.result === 'outside' ? geofenceCheck.distance_m : null,
    })
    .execute();

  if (!refusalReason) return recomputeLoad(transaction, user, lockedLoad);

  const hasOpenRequest = events.some((event) => event.awaiting_review && event.by === user.id);
  if (awaitingReview && !hasOpenRequest) await notifyOverrideRequested(transaction, user, load, status.name);
  publishOrderUpdate(transaction, order, [user.id]);
}

/** Stores the event once per id. A driver's refused event is committed, then reported with its 4xx error. */
export async function recordStatusEvent(
  context: ServerContext,
  user: CurrentUser,
  loadId: string,
  input: StatusEventInput,
): Promise<StatusEvent & TripUpdate> {
  const { events, trip } = await runTransaction(context, async (transaction) => {
    const lockedLoad = await lockLoadForWrite(transaction.db, user, loadId);
    await storeEvent(transaction, user, lockedLoad, input);
    const trip = await findTrip(transaction.db, user, lockedLoad.load.id);
    return {
      trip,
      events: trip?.events ?? (await listStatusEvents(transaction.db, user.company_id, [lockedLoad.load.id])),
    };
  });

  const event = events.find(({ id }) => id === input.id);
  if (!event) throw createNotFoundError('status_events', input.id);
  if (event.state === 'refused' && event.refusal_reason) {
    const { distance_m, awaiting_review } = event;
    const geofence = trip?.workflow.items.find((status) => status.id === event.status_id)?.requires_geofence;
    throw createRefusalError(event.refusal_reason, { distance_m, geofence, awaiting_review, trip });
  }
  return { ...event, trip };
}
