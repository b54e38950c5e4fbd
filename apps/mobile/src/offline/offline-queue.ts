import type { ApiClient } from '../services/api-client';
import { getBackoffDelay } from '../services/backoff';
import { checkServerReachable } from '../services/health.service';
import { getOrderingKey, type QueuedWrite, type QueueItem, type QueueItemLabel } from './queue-item';
import type { QueueStore } from './queue-store';
import { isRefusal, isRefusalExpected } from './refusals';
import { sendQueueItem } from './send-queue-item';

/** Until an item has failed this often it holds back the whole queue; afterwards, only items with its ordering key. */
const BLOCKING_FAILURE_LIMIT = 3;

/** `body` is the response, or the `details` of a refusal. It runs before the item leaves `pendingItems`. */
type ResponseListener = (response: { item: QueueItem; body: object; isAccepted: boolean }) => unknown;

export interface OfflineQueue {
  store: QueueStore;
  /** Resolves as soon as the write is stored on the phone; it is sent in the background. */
  enqueueWrite(write: QueuedWrite, label: QueueItemLabel, draftId?: string): Promise<void>;
  /** Sends the pending items in order. It never rejects: what fails stays queued and is retried with backoff. */
  syncItems(): Promise<void>;
  addResponseListener(listener: ResponseListener): () => void;
  close(): void;
}

export function createOfflineQueue(store: QueueStore, api: ApiClient): OfflineQueue {
  const responseListeners = new Set<ResponseListener>();
  const failureCounts = new WeakMap<QueueItem, number>();
  // These are sent with the `offline` flag: they have waited through a restart or a failed sync.
  const delayedItems = new WeakSet(store.getState().pendingItems);
  let runningSync: Promise<void> | null = null;
  let failedSyncCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function notifyListeners(item: QueueItem, body: object, isAccepted: boolean): Promise<void> {
    await Promise.all(Array.from(responseListeners, (listener) => listener({ item, body, isAccepted })));
  }

  async function deliverItem(item: QueueItem): Promise<void> {
    try {
      await notifyListeners(item, await sendQueueItem(api, item, delayedItems.has(item)), true);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await notifyListeners(item, error.details, false);
      const refusal = { code: error.code, details: { ...error.details, trip: undefined } };
      if (!isRefusalExpected(item, error)) return store.replaceItem({ ...item, refusal });
    }
    await store.removeItem(item.id);
  }

  async function deliverPendingItems(): Promise<void> {
    const blockedKeys = new Set<string>();
    while (!isClosed) {
      const item = store.getState().pendingItems.find((candidate) => !blockedKeys.has(getOrderingKey(candidate)));
      if (!item) return;
      try {
        await deliverItem(item);
      } catch {
        // An outage is not the item's failure; counting it would let later items overtake it when the signal returns.
        if (isClosed || !(await checkServerReachable(api))) return;
        const failureCount = (failureCounts.get(item) ?? 0) + 1;
        failureCounts.set(item, failureCount);
        if (failureCount < BLOCKING_FAILURE_LIMIT) return;
        blockedKeys.add(getOrderingKey(item));
      }
    }
  }

  function finishSync(): void {
    runningSync = null;
    const { pendingItems } = store.getState();
    pendingItems.forEach((item) => delayedItems.add(item));
    failedSyncCount = pendingItems.length > 0 ? failedSyncCount + 1 : 0;
    if (failedSyncCount > 0 && !isClosed) retryTimer = setTimeout(syncItems, getBackoffDelay(failedSyncCount));
  }

  function syncItems(): Promise<void> {
    clearTimeout(retryTimer);
    runningSync ??= deliverPendingItems().finally(finishSync);
    return runningSync;
  }

  return {
    store,
    syncItems,
    async enqueueWrite(write, label, draftId) {
      await store.addItem(write, label, draftId);
      void syncItems();
    },
    addResponseListener(listener) {
      responseListeners.add(listener);
      return () => void responseListeners.delete(listener);
    },
    close() {
      isClosed = true;
      responseListeners.clear();
      clearTimeout(retryTimer);
    },
  };
}
