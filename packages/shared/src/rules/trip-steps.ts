import type { LoadStepTimes } from '../schemas/loads.ts';
import type { StatusKind, TripStatus } from '../schemas/trip-statuses.ts';
import type { StatusEvent, Trip } from '../schemas/trips.ts';
import { addMinutes } from './time.ts';

const UNDO_WINDOW_MINUTES = 2;

/** The status after `currentStatusId`, or the first one for null. Undefined after the terminal status. */
export function getNextStatus(statuses: TripStatus[], currentStatusId: string | null): TripStatus | undefined {
  return statuses[statuses.findIndex((status) => status.id === currentStatusId) + 1];
}

/** `step.at` and `undoneAt` are both device times, so an undo that syncs late is still in time. */
export function canUndoStep(step: Pick<StatusEvent, 'at' | 'is_terminal'>, undoneAt: string): boolean {
  return !step.is_terminal && undoneAt <= addMinutes(step.at, UNDO_WINDOW_MINUTES);
}

/** The earlier of the device's and the server's time, so that a clock in the future distorts nothing. */
export function getEffectiveTime({ at, received_at }: { at: string; received_at: string }): string {
  return at < received_at ? at : received_at;
}

function findEarliestTime(events: StatusEvent[]): string | null {
  return events.map(getEffectiveTime).sort()[0] ?? null;
}

export interface ReachedStep {
  status: TripStatus;
  at: string;
}

/** One step for each status that has an accepted event, in workflow order. */
export function listAcceptedSteps({ workflow, events }: Trip): ReachedStep[] {
  return workflow.items.flatMap((status) => {
    const at = findEarliestTime(events.filter((event) => event.state === 'accepted' && event.status_id === status.id));
    return at ? [{ status, at }] : [];
  });
}

export function deriveStepTimes(acceptedEvents: StatusEvent[]): LoadStepTimes {
  const findKindTime = (kind: StatusKind): string | null =>
    findEarliestTime(acceptedEvents.filter((event) => event.status_kind === kind));
  return {
    started_at: findEarliestTime(acceptedEvents),
    plant_arrived_at: findKindTime('plant_arrival'),
    loading_started_at: findKindTime('loading'),
    departed_at: findKindTime('departure'),
    site_arrived_at: findKindTime('site_arrival'),
    pour_started_at: findKindTime('pour_start'),
    finished_at: findEarliestTime(acceptedEvents.filter((event) => event.is_terminal)),
  };
}
