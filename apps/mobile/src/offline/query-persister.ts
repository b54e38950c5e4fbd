import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { openUserStorage } from './user-storage';

const STORAGE_KEY = 'queries';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** Android allows 6 MB in all and about 2 MB per key; the offline queue must always have room. */
const MAX_STORED_CHARACTERS = 600_000;

type Entry = [key: string, json: string];

/** The leading entries that fit within the size limit. */
function takeEntriesWithinLimit(entries: Entry[]): Entry[] {
  let characterCount = 0;
  return entries.filter(([, json]) => {
    characterCount += json.length;
    return characterCount <= MAX_STORED_CHARACTERS;
  });
}

/** Stores the queries that set `meta.persisted` in the user's cache. The least recently saved are evicted. */
export function enableQueryPersistence(queryClient: QueryClient, userId: string): void {
  const storage = openUserStorage<Entry[]>(userId, 'cache');
  const mutex = new Mutex();
  const readEntries = async (): Promise<Entry[]> => (await storage.readValue(STORAGE_KEY)) ?? [];
  const replaceEntry = (key: string, newEntries: Entry[]): Promise<void> =>
    mutex.runExclusive(async () => {
      const otherEntries = (await readEntries()).filter(([entryKey]) => entryKey !== key);
      await storage.writeValue(
        STORAGE_KEY,
        takeEntriesWithinLimit([...takeEntriesWithinLimit(newEntries), ...otherEntries]),
      );
    });

  const { persisterFn } = experimental_createQueryPersister<string>({
    filters: { predicate: (query) => query.meta?.persisted === true },
    maxAge: MAX_AGE_MS,
    refetchOnRestore: 'always',
    storage: {
      getItem: async (key) => new Map(await readEntries()).get(key),
      setItem: (key, json) => replaceEntry(key, [[key, json]]),
      removeItem: (key) => replaceEntry(key, []),
    },
  });
  queryClient.setQueryDefaults([], { persister: persisterFn });
}
