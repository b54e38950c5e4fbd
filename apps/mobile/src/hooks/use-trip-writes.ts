import type { Trip } from '@pourpace/shared/schemas/trips';
import type { TripStep } from '../offline/trip-projection';
import { enqueueNote, enqueueRejection, enqueueStep, enqueueUndo, type StepAttempt } from '../offline/trip-writes';
import { useSession } from './use-session';

interface TripWrites {
  enqueueStep(trip: Trip, attempt: StepAttempt): Promise<void>;
  enqueueUndo(trip: Trip, step: TripStep): Promise<void>;
  enqueueRejection(trip: Trip, reason: string): Promise<void>;
  enqueueNote(trip: Trip, text: string): Promise<void>;
}

/** A driver's writes on a trip. Each resolves once it is stored in the offline queue. */
export function useTripWrites(): TripWrites {
  const { queue } = useSession();
  return {
    enqueueStep: (trip, attempt) => enqueueStep(queue, trip, attempt),
    enqueueUndo: (trip, step) => enqueueUndo(queue, trip, step),
    enqueueRejection: (trip, reason) => enqueueRejection(queue, trip, reason),
    enqueueNote: (trip, text) => enqueueNote(queue, trip, text),
  };
}
