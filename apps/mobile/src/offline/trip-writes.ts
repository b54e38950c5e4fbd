import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { t } from 'i18next';
import uuid from 'react-native-uuid';
import type { DevicePosition } from '../device/location';
import type { OfflineQueue } from './offline-queue';
import type { TripStep } from './trip-projection';

export interface StepAttempt {
  status: TripStatus;
  /** The device time of the tap. */
  at: string;
  position: DevicePosition | null;
  isOverrideRequested: boolean;
}

export function enqueueStep(
  queue: OfflineQueue,
  trip: Trip,
  { status, at, position, isOverrideRequested }: StepAttempt,
): Promise<void> {
  const body = {
    id: uuid.v4(),
    status_id: status.id,
    workflow_version: trip.workflow.workflow_version,
    at,
    lat: position?.lat,
    lng: position?.lng,
    accuracy_m: position?.accuracy_m,
  };
  return queue.enqueueWrite(
    { type: 'step', load_id: trip.id, body, override_requested: isOverrideRequested },
    { title: status.name, subtitle: trip.site_name },
  );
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
