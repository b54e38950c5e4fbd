import type { Trip } from '@pourpace/shared/schemas/trips';
import type { TripStep } from '../offline/trip-projection';
import {
  discardStepDraft,
  enqueueNote,
  enqueueRejection,
  enqueueStep,
  enqueueUndo,
  saveStepDraft,
  type StepAttempt,
} from '../offline/trip-writes';
import { useSession } from './use-session';

interface TripWrites {
  saveStepDraft(trip: Trip, attempt: StepAttempt): Promise<void>;
  discardStepDraft(attempt: StepAttempt): Promise<void>;
  enqueueStep(trip: Trip, attempt: StepAttempt): Promise<void>;
  enqueueUndo(trip: Trip, step: TripStep): Promise<void>;
  enqueueRejection(trip: Trip, reason: string): Promise<void>;
  enqueueNote(trip: Trip, text: string): Promise<void>;
}

/** A driver's writes on a trip. Each resolves once it is stored in the offline queue. */
export function useTripWrites(): TripWrites {
  const { queue } = useSession();
  return {
    saveStepDraft: (trip, attempt) => saveStepDraft(queue, trip, attempt),
    discardStepDraft: (attempt) => discardStepDraft(queue, attempt),
    enqueueStep: (trip, attempt) => enqueueStep(queue, trip, attempt),
    enqueueUndo: (trip, step) => enqueueUndo(queue, trip, step),
    enqueueRejection: (trip, reason) => enqueueRejection(queue, trip, reason),
    enqueueNote: (trip, text) => enqueueNote(queue, trip, text),
  };
}
