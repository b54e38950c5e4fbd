import {
  checkDischargeLimit,
  checkLateness,
  checkLocationSharing,
  compareUrgency,
} from '@pourpace/shared/rules/attention';
import { getMissingVolume } from '@pourpace/shared/rules/order-volume';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { AttentionItem, AttentionReason } from '@pourpace/shared/schemas/dispatch';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { listStatusEvents } from '../trips/status-events.queries.ts';
import { listActiveTrips, listLoadIdsAwaitingReview, listOrdersWithRejection } from './attention.queries.ts';
import { listBoardLoads } from './board.queries.ts';

/** Longer than loading and driving take, so a load that is scheduled later than this cannot be late yet. */
const MAX_LEAD_MINUTES = 180;
/** A rejection that nobody replaces leaves the list after this long. */
const SHORT_ORDER_MINUTES = 24 * 60;

interface LoadCheck {
  loadId: string;
  /** Null if the load passed the check. */
  reason: AttentionReason | null;
}

async function checkOverrideRequests(db: Database, companyId: string): Promise<LoadCheck[]> {
  const loadIds = await listLoadIdsAwaitingReview(db, companyId);
  if (loadIds.length === 0) return [];
  const events = await listStatusEvents(db, companyId, loadIds);
  return loadIds.map((loadId) => {
    const event = events.find(({ load_id, awaiting_review }) => load_id === loadId && awaiting_review);
    if (!event) return { loadId, reason: null };
    const { at, status_name, by_name } = event;
    return { loadId, reason: { kind: 'override_requested', at, status_name, driver_name: by_name } };
  });
}

async function checkActiveTrips(db: Database, companyId: string, now: string): Promise<LoadCheck[]> {
  return (await listActiveTrips(db, companyId)).flatMap((trip) => [
    { loadId: trip.load_id, reason: checkDischargeLimit(trip, now) },
    { loadId: trip.load_id, reason: checkLocationSharing(trip, now) },
  ]);
}

async function checkSchedules(db: Database, companyId: string, now: string): Promise<LoadCheck[]> {
  const expectedLoads = await listBoardLoads(db, companyId, (eb) =>
    eb.and([
      eb('loads.state', 'in', ['planned', 'assigned', 'active']),
      eb('scheduled_at', '<', addMinutes(now, MAX_LEAD_MINUTES)),
      eb('site_arrived_at', 'is', null),
      eb('pour_started_at', 'is', null),
    ]),
  );
  return expectedLoads.map((load) => ({ loadId: load.id, reason: checkLateness(load, now) }));
}

async function checkOrderVolumes(db: Database, companyId: string, now: string): Promise<LoadCheck[]> {
  const orders = await listOrdersWithRejection(db, companyId, addMinutes(now, -SHORT_ORDER_MINUTES));
  return orders.map((order) => {
    const missingVolume = getMissingVolume(order, order.loads);
    const reason = { kind: 'order_short', at: order.rejected_at, missing_volume: missingVolume.toFixed(2) } as const;
    return { loadId: order.rejected_load_id, reason: missingVolume.isZero() ? null : reason };
  });
}

/** Everything that needs a dispatcher now, most urgent first. A load appears once per reason. */
export async function listAttentionItems(
  { db, clock }: ServerContext,
  { company_id }: CurrentUser,
): Promise<AttentionItem[]> {
  const now = clock.getNow();
  const checks = await Promise.all([
    checkOverrideRequests(db, company_id),
    checkActiveTrips(db, company_id, now),
    checkSchedules(db, company_id, now),
    checkOrderVolumes(db, company_id, now),
  ]);
  const failedChecks = checks.flat().filter(({ reason }) => reason !== null);
  if (failedChecks.length === 0) return [];

  const loadIds = failedChecks.map(({ loadId }) => loadId);
  const loads = await listBoardLoads(db, company_id, (eb) => eb('loads.id', 'in', loadIds));
  const loadsById = new Map(loads.map((load) => [load.id, load]));
  return failedChecks
    .flatMap(({ loadId, reason }) => {
      const load = loadsById.get(loadId);
      return reason && load ? { ...reason, id: `${reason.kind}:${loadId}`, load } : [];
    })
    .sort(compareUrgency);
}
