import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { SharingMode, SharingState } from '../tracking/sharing-mode';
import { useRuntime } from './use-runtime';
import { usePermission } from './use-session';

/** Android's quick settings switch location off without any event, and a finished trip's backlog has no task left. */
const SYNC_INTERVAL_MS = 15_000;

/** Checks a driver's location settings while the app is open, and restarts the updates on return to the foreground. */
export function useLocationSharing(): void {
  const { tracker, device } = useRuntime();
  const isDriver = usePermission('trips:drive');

  useEffect(() => {
    if (!isDriver) return;
    const syncSharing = (): void => void tracker.syncSharing();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void tracker.syncSharing({ restartUpdates: true });
    });
    const removeReconnectListener = device.connectivity.addReconnectListener(syncSharing);
    const timer = setInterval(syncSharing, SYNC_INTERVAL_MS);
    // After a background launch the updates run without Android's foreground service.
    void tracker.syncSharing({ restartUpdates: true });

    return () => {
      appStateSubscription.remove();
      removeReconnectListener();
      clearInterval(timer);
    };
  }, [tracker, device, isDriver]);
}

export function useSharingState(): SharingState {
  return useStore(useRuntime().tracker.store);
}

/** Returns the function that opens the system prompt or the settings page that corrects `mode`. */
export function useSharingRepair(): (mode: SharingMode) => Promise<void> {
  const { tracker, device } = useRuntime();
  return async (mode) => {
    if (mode === 'permission_undetermined') await device.location.requestPermission();
    if (mode === 'permission_denied' || mode === 'approximate') await device.location.openPermissionSettings();
    if (mode === 'services_off') await device.location.openServiceSettings();
    await tracker.syncSharing();
  };
}
