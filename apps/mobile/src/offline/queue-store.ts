import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { QueuedWrite, QueueItem, QueueItemLabel } from './queue-item';
import type { JsonStorage } from './user-storage';

export interface QueueState {
  /** Waiting to be sent, oldest first. */
  pendingItems: QueueItem[];
  refusedItems: QueueItem[];
}

/** The queue's items, one storage key each. An item reaches the storage before it reaches the state. */
export interface QueueStore extends Omit<StoreApi<QueueState>, 'setState'> {
  /** Replaces the draft that has this `id`, if there is one. */
  addItem(write: QueuedWrite, label: QueueItemLabel, id?: string): Promise<void>;
  /** Writes only to the storage, so the item becomes pending if the app restarts before it is replaced or removed. */
  saveDraft(write: QueuedWrite, label: QueueItemLabel, id: string): Promise<void>;
  replaceItem(item: QueueItem): Promise<void>;
  /** The state changes first, so that a failing storage cannot keep a sent item at the head of the queue. */
  removeItem(id: string): Promise<void>;
}

function groupItems(items: QueueItem[]): QueueState {
  const sortedItems = [...items].sort((a, b) => a.sequence - b.sequence);
  return {
    pendingItems: sortedItems.filter((item) => item.refusal === null),
    refusedItems: sortedItems.filter((item) => item.refusal !== null),
  };
}

export async function openQueueStore(storage: JsonStorage<QueueItem>): Promise<QueueStore> {
  const itemsById = new Map((await storage.readAllValues()).map((item) => [item.id, item]));
  const { setState, ...readableStore } = createStore(() => groupItems([...itemsById.values()]));
  const mutex = new Mutex();

  function createItem(write: QueuedWrite, label: QueueItemLabel, id: string): QueueItem {
    const sequence = Math.max(0, ...Array.from(itemsById.values(), (item) => item.sequence)) + 1;
    return { ...write, format_version: 1, id, sequence, created_at: new Date().toISOString(), label, refusal: null };
  }

  async function saveItem(item: QueueItem): Promise<void> {
    await storage.writeValue(item.id, item);
    itemsById.set(item.id, item);
    setState(groupItems([...itemsById.values()]));
  }

  return {
    ...readableStore,
    addItem: (write, label, id = uuid.v4()) => mutex.runExclusive(() => saveItem(createItem(write, label, id))),
    saveDraft: (write, label, id) => mutex.runExclusive(() => storage.writeValue(id, createItem(write, label, id))),
    replaceItem: (item) => mutex.runExclusive(() => saveItem(item)),
    removeItem: (id) =>
      mutex.runExclusive(async () => {
        itemsById.delete(id);
        setState(groupItems([...itemsById.values()]));
        await storage.removeValue(id);
      }),
  };
}
