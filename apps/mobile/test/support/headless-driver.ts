import { randomUUID } from 'node:crypto';
import { findCurrentTrip } from '../../src/offline/trip-projection';
import { enqueueStep } from '../../src/offline/trip-writes';
import { listSessionTrips } from '../../src/tracking/session-trips';
import { createPhone } from './phone';

/** A driver's phone with its trips cached. The app is not rendered; `tapNextStep` does what the button does. */
export async function createDriverPhone(driver) {
  const phone = await createPhone(driver);
  await phone.getSession().tripCache.refreshTrips();
  return phone;
}

export function getQueueState(phone) {
  return phone.getSession().queue.store.getState();
}

export function getTrips(phone) {
  return listSessionTrips(phone.getSession());
}

/** Stores the next step of `loadId` or the current trip, and resolves to its status and time. */
export async function tapNextStep(phone, { loadId, position = null, at = new Date().toISOString() } = {}) {
  const trip = loadId ? getTrips(phone).find(({ id }) => id === loadId) : findCurrentTrip(getTrips(phone));
  await enqueueStep(phone.getSession().queue, trip, {
    id: randomUUID(),
    status: trip.nextStatus,
    at,
    position,
    isOverrideRequested: false,
  });
  return { status_name: trip.nextStatus.name, at };
}

/** Waits for a sync that is already running, then runs one more. */
export async function syncQueue(phone) {
  await phone.getSession().queue.syncItems();
  await phone.getSession().queue.syncItems();
}

export async function restartProcess(phone) {
  phone.killApp();
  await phone.runtime.auth.restoreSession();
}
