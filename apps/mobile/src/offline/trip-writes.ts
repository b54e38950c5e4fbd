import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { t } from 'i18next';
import type { DevicePosition } from '../device/location';
import type { OfflineQueue } from './offline-queue';
import type { QueuedWrite, QueueItemLabel } from './queue-item';
import type { TripStep } from './trip-projection';

export interface StepAttempt {
  /** Identifies both the status event and its queue item. */
  id: string;
  status: TripStatus;
  /** The device time of the tap. */
  at: string;
  position: DevicePosition | null;
  isOverrideRequested: boolean;
}

function createStepWrite(trip: Trip, { id, status, at, position, isOverrideRequested }: StepAttempt): QueuedWrite {
  const body = {
    id,
    status_id: status.id,
    workflow_version: trip.workflow.workflow_version,
    at,
    lat: position?.lat,
    lng: position?.lng,
    accuracy_m: position?.accuracy_m,
  };
  return { type: 'step', load_id: trip.id, body, override_requested: isOverrideRequested };
}

function createStepLabel(trip: Trip, { status }: StepAttempt): QueueItemLabel {
  return { title: status.name, subtitle: trip.site_name };
}

/** If the app is killed before `enqueueStep` or `discardStepDraft`, the draft is sent after the restart. */
export function saveStepDraft(queue: OfflineQueue, trip: Trip, attempt: StepAttempt): Promise<void> {
  return queue.store.saveDraft(createStepWrite(trip, attempt), createStepLabel(trip, attempt), attempt.id);
}

export function discardStepDraft(queue: OfflineQueue, attempt: StepAttempt): Promise<void> {
  return queue.store.removeItem(attempt.id);
}

export function enqueueStep(queue: OfflineQueue, trip: Trip, attempt: StepAttempt): Promise<void> {
  return queue.enqueueWrite(createStepWrite(trip, attempt), createStepLabel(trip, attempt), attempt.id);
}

export function enqueueUndo(queue: OfflineQueue, trip: Trip, step: TripStep): Promise<void> {
  return queue.enqueueWrite(
    { type: 'undo', load_id: trip.id, event_id: step.event_id, body: { at: new Date().toISOString() } },
    { title: t('driver.undoStep', { status: step.status.name }), subtitle: trip.site_name },
  );
}

export function enqueueRejection(queue: OfflineQueue, trip: Trip, reason: string): Promise<void> {
  return queue.enqueueWrite(
    { type: 'rejection', load_id: trip.id, body: { reason, at: new Date().toISOString() } },
    { title: t('driver.rejectionLabel', { reason }), subtitle: trip.site_name },
  );
}

export function enqueueNote(queue: OfflineQueue, trip: Trip, text: string): Promise<void> {
  return queue.enqueueWrite(
    { type: 'note', load_id: trip.id, body: { text } },
    { title: t('driver.noteLabel', { text }), subtitle: trip.site_name },
  );
}
