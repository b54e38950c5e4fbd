import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/device-services';
import type { DevicePosition } from '../device/location';
import { findActiveTrip, type DriverTrip } from '../offline/trip-projection';
import type { AuthManager, AuthState } from '../session/auth-manager';
import { selectDuePositions } from './position-filter';
import { listSessionTrips } from './session-trips';
import { isSharingOn, readAllowedMode, startLocationUpdates, type SharingState } from './sharing-mode';
import { createTripReporter, type TripReporter } from './trip-reporter';

/** Shares the location while the signed-in driver has an active trip. It needs no React tree. */
export interface Tracker {
  store: StoreApi<SharingState>;
  /** Receives the positions of the background location task. */
  handlePositions(positions: DevicePosition[]): Promise<void>;
  /** Starts or stops location updates to match the trips and the phone's settings, then sends what is unsent. */
  syncSharing(options?: { restartUpdates: boolean }): Promise<void>;
}

export function createTracker(auth: AuthManager, device: DeviceServices): Tracker {
  const { location } = device;
  const store = createStore<SharingState>(() => ({ mode: 'stopped', position: null }));
  const updatesMutex = new Mutex();
  let reporter: TripReporter | undefined;

  function findSharedTrip(): DriverTrip | undefined {
    return reporter && findActiveTrip(listSessionTrips(reporter.session));
  }

  /** A failed keychain or storage read is not a sign-out, so it must not stop a running trip's updates. */
  function isSessionKnown(): boolean {
    const { status } = auth.store.getState();
    return status === 'signed_in' || status === 'signed_out';
  }

  async function startSharing(restartUpdates: boolean): Promise<void> {
    const mode = await readAllowedMode(location).catch(() => 'start_failed' as const);
    const needsStart = isSharingOn(mode) && (restartUpdates || !isSharingOn(store.getState().mode));
    const hasStartFailed = needsStart && !(await startLocationUpdates(location));
    store.setState({ mode: hasStartFailed ? 'start_failed' : mode });
  }

  async function stopSharing(): Promise<void> {
    store.setState({ mode: 'stopped', position: null });
    if (await location.hasStartedUpdates()) await location.stopUpdates();
  }

  async function syncSharing({ restartUpdates } = { restartUpdates: false }): Promise<void> {
    if (!isSessionKnown()) return;
    await updatesMutex.runExclusive(() => (findSharedTrip() ? startSharing(restartUpdates) : stopSharing()));
    await reporter?.sendReports();
  }

  async function handlePositions(positions: DevicePosition[]): Promise<void> {
    await auth.restoreSession();
    const trip = findSharedTrip();
    if (!trip) return syncSharing();

    const duePositions = selectDuePositions(store.getState().position, positions);
    if (duePositions.length === 0) return;
    store.setState({ position: duePositions.at(-1) });
    await reporter?.recordPositions(trip, duePositions);
    // Location may have been switched on again while the app was in the background.
    if (!isSharingOn(store.getState().mode)) await syncSharing();
  }

  function followSession(state: AuthState): void {
    const session = state.status === 'signed_in' && state.profile.role === 'driver' ? state.session : undefined;
    if (session !== reporter?.session) {
      reporter?.close();
      reporter = session && createTripReporter(session, device, () => store.getState().mode);
      session?.queue.store.subscribe(() => void syncSharing());
      session?.tripCache.store.subscribe(() => void syncSharing());
    }
    void syncSharing();
  }

  auth.store.subscribe(followSession);
  return { store, handlePositions, syncSharing };
}
