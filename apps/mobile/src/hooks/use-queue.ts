import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedWriteType, QueueItem } from '../offline/queue-item';
import type { QueueState } from '../offline/queue-store';
import { useSession } from './use-session';

export function useQueueState(): QueueState {
  return useStore(useSession().queue.store);
}

export function useSyncQueue(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useSession().queue.syncItems });
}

export function useDismissItem(): (itemId: string) => Promise<void> {
  return useSession().queue.store.removeItem;
}

/** The queued writes of one type, oldest first, for showing them beside the server's records. */
export function usePendingItems<Type extends QueuedWriteType>(type: Type): QueueItem<Type>[] {
  const selectItems = useShallow(({ pendingItems }: QueueState) => pendingItems.filter((item) => item.type === type));
  return useStore(useSession().queue.store, selectItems) as QueueItem<Type>[];
}

/** Calls `listener` with the response to each accepted write of `type`, before the item leaves the queue. */
export function useSyncedWrite<Body>(type: QueuedWriteType, listener: (body: Body) => void): void {
  const { queue } = useSession();
  const handleResponse = useEffectEvent(listener);
  useEffect(
    () =>
      queue.addResponseListener(({ item, body, isAccepted }) => {
        if (isAccepted && item.type === type) handleResponse(body as Body);
      }),
    [queue, type],
  );
}
