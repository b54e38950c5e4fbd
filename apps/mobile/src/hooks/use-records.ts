import {
  matchMutation,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import uuid from 'react-native-uuid';
import { deleteRecord, fetchRecord, patchRecord, postRecord, type RecordPath } from '../services/records.service';
import { useApi } from './use-session';

/** What plants, trucks, customers, sites, mix designs and test standards have in common. */
export interface MasterRecord {
  id: string;
  active: boolean;
}

/** Requests nothing while `id` is empty. */
export function useRecord<Item>(path: RecordPath, id: string | null | undefined): UseQueryResult<Item> {
  const api = useApi();
  return useQuery({ queryKey: [path, id], queryFn: id ? () => fetchRecord<Item>(api, path, id) : skipToken });
}

/** Creates one record. Every attempt sends the same id, so a retry after a lost response creates no second one. */
export function useCreateRecord(path: RecordPath): UseMutationResult<MasterRecord, Error, object> {
  const api = useApi();
  const recordId = useRef<string | null>(null);

  async function createRecord(input: object): Promise<MasterRecord> {
    const isRetry = recordId.current !== null;
    recordId.current ??= uuid.v4();
    const record = await postRecord<MasterRecord>(api, path, { ...input, id: recordId.current });
    // An earlier attempt may have stored values that the user has since changed.
    return isRetry ? patchRecord(api, path, record.id, input) : record;
  }

  return useMutation({ mutationKey: [path, 'create'], mutationFn: createRecord });
}

export function useUpdateRecord(
  path: RecordPath,
): UseMutationResult<MasterRecord, Error, { id: string; changes: object }> {
  const api = useApi();
  return useMutation({ mutationFn: ({ id, changes }) => patchRecord(api, path, id, changes) });
}

export function useDeleteRecord(path: RecordPath): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (id) => deleteRecord(api, path, id) });
}

/** Calls `onCreated` whenever any screen creates a record at `path`. */
export function useRecordCreated<Item>(path: RecordPath, onCreated: (record: Item) => void): void {
  const mutationCache = useQueryClient().getMutationCache();
  const reportRecord = useEffectEvent(onCreated);
  useEffect(
    () =>
      mutationCache.subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        if (matchMutation({ mutationKey: [path, 'create'] }, event.mutation)) reportRecord(event.action.data);
      }),
    [mutationCache, path],
  );
}
