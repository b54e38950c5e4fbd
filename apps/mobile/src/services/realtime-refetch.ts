import type { SocketEventName } from '@pourpace/shared/schemas/socket-events';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { RealtimeClient } from './realtime-client';

const REFETCH_EVENT_NAMES: SocketEventName[] = ['dispatch:update', 'load:status', 'message:new', 'notification:new'];
const BATCH_DELAY_MS = 200;

/**
 * Refetches the queries whose `meta.refetchOn` names an event, and every query on connect. Events are batched, and one
 * batch is refetched at a time, so a busy day cannot starve a slow connection. Returns the function that stops this.
 */
export function refetchOnSocketEvents(realtime: RealtimeClient, queryClient: QueryClient): () => void {
  const triggers = new Set<SocketEventName | 'connect'>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  async function refetchBatch(): Promise<void> {
    const batch = new Set(triggers);
    triggers.clear();
    const isAffected = (query: Query): boolean =>
      batch.has('connect') || (query.meta?.refetchOn ?? []).some((name) => batch.has(name));
    // A request that is already running may have been answered before the event.
    const runningQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching', predicate: isAffected });
    await Promise.allSettled(runningQueries.map((query) => query.promise));
    await queryClient.invalidateQueries({ predicate: isAffected });
    batchTimer = triggers.size > 0 ? setTimeout(refetchBatch, BATCH_DELAY_MS) : undefined;
  }

  function addTrigger(trigger: SocketEventName | 'connect'): void {
    triggers.add(trigger);
    batchTimer ??= setTimeout(refetchBatch, BATCH_DELAY_MS);
  }

  const listenerRemovers = [
    realtime.addConnectListener(() => addTrigger('connect')),
    ...REFETCH_EVENT_NAMES.map((name) => realtime.addEventListener(name, () => addTrigger(name))),
  ];
  return () => {
    listenerRemovers.forEach((removeListener) => removeListener());
    triggers.clear();
    clearTimeout(batchTimer);
  };
}
