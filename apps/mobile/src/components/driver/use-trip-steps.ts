import { checkGeofence, getRequiredGeofence } from '@pourpace/shared/rules/geofence';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import type { LocationService } from '../../device/location';
import { useDevice } from '../../hooks/use-runtime';
import { useTripWrites } from '../../hooks/use-trip-writes';
import type { DriverTrip, TripStep } from '../../offline/trip-projection';
import type { StepAttempt } from '../../offline/trip-writes';
import { requestConfirmation } from '../../store/dialog.store';
import { findPosition, findRecentPosition } from '../../tracking/find-position';
import { describeDistance } from '../sync/describe-refusal';
import { showToast } from '../ui/Toast';

/** The buttons ignore taps for this long after a step, so that a double tap advances once. */
const COOLDOWN_MS = 800;

interface TripStepActions {
  phase: 'idle' | 'storing' | 'cooldown';
  recordStep(trip: DriverTrip, status: TripStatus): Promise<void>;
  undoStep(trip: DriverTrip, step: TripStep): Promise<void>;
}

async function requestLocationPermission(location: LocationService): Promise<void> {
  if ((await location.getPermission()) !== 'undetermined') return;
  const isAccepted = await requestConfirmation({
    title: t('driver.permissionTitle'),
    message: t('driver.permissionMessage'),
    confirmLabel: t('driver.permissionContinue'),
    cancelLabel: t('driver.permissionLater'),
  });
  if (isAccepted) await location.requestPermission();
}

function confirmTerminalStep(status: TripStatus): Promise<boolean> {
  return requestConfirmation({
    title: t('driver.finishTitle'),
    message: t('driver.finishMessage', { status: status.name }),
    confirmLabel: t('driver.finish'),
  });
}

function confirmOverrideRequest(status: TripStatus, distanceMeters: number): Promise<boolean> {
  return requestConfirmation({
    title: describeDistance(status.requires_geofence, distanceMeters),
    message: t('driver.outsideMessage', { status: status.name }),
    confirmLabel: t('driver.askDispatcher'),
    cancelLabel: t('driver.notThereYet'),
  });
}

export function useTripSteps(): TripStepActions {
  const { location, haptics } = useDevice();
  const { saveStepDraft, discardStepDraft, enqueueStep, enqueueUndo } = useTripWrites();
  const [phase, setPhase] = useState<TripStepActions['phase']>('idle');
  // A second tap can arrive before the render that disables the button.
  const isLocked = useRef(false);

  /** Adds the position to the draft and enqueues it. Resolves to false if the driver cancels. */
  async function completeStepDraft(trip: DriverTrip, attempt: StepAttempt): Promise<boolean> {
    const { status } = attempt;
    // A step never depends on the permission, so a failed prompt counts as a denial.
    if (trip.steps.length === 0) await requestLocationPermission(location).catch(() => undefined);

    const geofence = getRequiredGeofence(status.requires_geofence, trip);
    const position = await (geofence ? findPosition(location) : findRecentPosition(location));
    const check = checkGeofence(geofence, position ?? {});
    if (check.result === 'outside') {
      await discardStepDraft(attempt);
      haptics.playFeedback('warning');
      if (!(await confirmOverrideRequest(status, check.distance_m))) return false;
    }
    await enqueueStep(trip, { ...attempt, position, isOverrideRequested: check.result === 'outside' });
    return true;
  }

  /** Resolves to false if the driver cancels. */
  async function storeStep(trip: DriverTrip, status: TripStatus): Promise<boolean> {
    const attempt = { id: uuid.v4(), status, at: new Date().toISOString(), position: null, isOverrideRequested: false };
    if (status.is_terminal && !(await confirmTerminalStep(status))) return false;
    await saveStepDraft(trip, attempt);
    try {
      return await completeStepDraft(trip, attempt);
    } catch (error) {
      await discardStepDraft(attempt);
      throw error;
    }
  }

  function unlockButtons(): void {
    isLocked.current = false;
    setPhase('idle');
  }

  async function runLocked(storeWrite: () => Promise<boolean>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setPhase('storing');
    try {
      if (!(await storeWrite())) return unlockButtons();
      haptics.playFeedback('success');
      setPhase('cooldown');
      setTimeout(unlockButtons, COOLDOWN_MS);
    } catch {
      showToast({ tone: 'danger', title: t('driver.storeFailed') });
      unlockButtons();
    }
  }

  return {
    phase,
    recordStep: (trip, status) => runLocked(() => storeStep(trip, status)),
    undoStep: (trip, step) => runLocked(() => enqueueUndo(trip, step).then(() => true)),
  };
}
