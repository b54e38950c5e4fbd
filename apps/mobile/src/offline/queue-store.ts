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
  addItem(write: QueuedWrite, label: QueueItemLabel): Promise<void>;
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

  async function saveItem(item: QueueItem): Promise<void> {
    await storage.writeValue(item.id, item);
    itemsById.set(item.id, item);
    setState(groupItems([...itemsById.values()]));
  }

  return {
    ...readableStore,
    addItem: (write, label) =>
      mutex.runExclusive(() => {
        const sequence = Math.max(0, ...Array.from(itemsById.values(), (item) => item.sequence)) + 1;
        const created_at = new Date().toISOString();
        return saveItem({ ...write, format_version: 1, id: uuid.v4(), sequence, created_at, label, refusal: null });
      }),
    replaceItem: (item) => mutex.runExclusive(() => saveItem(item)),
    removeItem: (id) =>
      mutex.runExclusive(async () => {
        itemsById.delete(id);
        setState(groupItems([...itemsById.values()]));
        await storage.removeValue(id);
      }),
  };
}
