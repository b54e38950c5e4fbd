import type { GeofenceCheck } from '@pourpace/shared/rules/geofence';
import { getNextStatus } from '@pourpace/shared/rules/trip-steps';
import type { ErrorCode } from '@pourpace/shared/schemas/errors';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { RefusalReason, StatusEvent } from '@pourpace/shared/schemas/trips';
import type { LoadRow } from '../../db/tables/orders.ts';
import { ApiError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { isFormerDriver } from './trip-access.ts';

const ERRORS_BY_REASON: Record<RefusalReason, { code: ErrorCode; message: string }> = {
  outside_geofence: {
    code: 'outside_geofence',
    message: 'lat and lng are outside the geofence that status_id requires',
  },
  behind_refused_step: { code: 'status_out_of_order', message: 'The event before status_id awaits an override' },
  step_skipped: { code: 'status_out_of_order', message: "status_id is not the load's next status" },
  step_repeated: { code: 'status_out_of_order', message: 'The load has already reached status_id' },
  load_cancelled: { code: 'invalid_state', message: 'The load is cancelled' },
  load_reassigned: { code: 'invalid_state', message: 'The load is unassigned or assigned to another driver' },
  load_rejected: { code: 'invalid_state', message: 'The load is rejected' },
};

interface StepAttempt {
  user: CurrentUser;
  load: LoadRow;
  events: StatusEvent[];
  statuses: TripStatus[];
  status: TripStatus;
  geofenceCheck: GeofenceCheck;
}

function checkLoadState({ user, load }: StepAttempt): RefusalReason | null {
  if (load.state === 'planned' || isFormerDriver(user, load)) return 'load_reassigned';
  if (load.state === 'cancelled') return 'load_cancelled';
  return load.state === 'rejected' ? 'load_rejected' : null;
}

function checkStep({ user, load, events, statuses, status, geofenceCheck }: StepAttempt): RefusalReason | null {
  const sameSteps = events.filter((event) => event.state === 'accepted' && event.status_id === status.id);
  if (sameSteps.length > 0) {
    const wasRecordedForDriver = user.role === 'driver' && sameSteps.every((event) => event.by !== user.id);
    return wasRecordedForDriver ? null : 'step_repeated';
  }
  if (getNextStatus(statuses, load.status_id)?.id === status.id) {
    return geofenceCheck.result === 'outside' ? 'outside_geofence' : null;
  }
  const waitingEvent = events.findLast((event) => event.awaiting_review && event.by === user.id);
  const followsWaitingEvent = waitingEvent && getNextStatus(statuses, waitingEvent.status_id)?.id === status.id;
  return followsWaitingEvent ? 'behind_refused_step' : 'step_skipped';
}

/** Null if the step is accepted. Other loads, windows and holds never matter: the step has already happened. */
export function findRefusalReason(attempt: StepAttempt): RefusalReason | null {
  return checkLoadState(attempt) ?? checkStep(attempt);
}

/** Whether accepting the refused event could change the load. */
export function needsReview(reason: RefusalReason): boolean {
  return reason !== 'step_repeated' && reason !== 'load_rejected';
}

export function createRefusalError(reason: RefusalReason, details: Record<string, unknown> = {}): ApiError {
  const { code, message } = ERRORS_BY_REASON[reason];
  return new ApiError(code, message, { ...details, reason });
}
