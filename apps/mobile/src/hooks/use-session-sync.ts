import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refetchOnSocketEvents } from '../services/realtime-refetch';
import { useRuntime } from './use-runtime';
import { useSession } from './use-session';

/** Connects the socket, and syncs the queue and the queries on start, on reconnect and on return to the foreground. */
export function useSessionSync(): void {
  const { device, queryClient, auth } = useRuntime();
  const { realtime, queue } = useSession();

  useQuery({ queryKey: ['profile'], queryFn: () => auth.reloadProfile().then(() => null) });

  useEffect(() => {
    const resumeSync = (): void => {
      realtime.connect();
      void queue.syncItems();
      void queryClient.invalidateQueries();
    };
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') resumeSync();
    });
    const removeReconnectListener = device.connectivity.addReconnectListener(resumeSync);
    const removeConnectListener = realtime.addConnectListener(queue.syncItems);
    const stopRefetching = refetchOnSocketEvents(realtime, queryClient);
    realtime.connect();
    void queue.syncItems();

    return () => {
      appStateSubscription.remove();
      removeReconnectListener();
      removeConnectListener();
      stopRefetching();
      realtime.disconnect();
    };
  }, [device, queryClient, realtime, queue]);
}
