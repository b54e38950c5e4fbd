import type { ApiClient } from './api-client';

/** The collections that share the same read, create, update and delete endpoints. */
export type RecordPath =
  '/plants' | '/trucks' | '/customers' | '/sites' | '/mix-designs' | '/test-standards' | '/users';

export function fetchRecord<Item>(api: ApiClient, path: RecordPath, id: string): Promise<Item> {
  return api.get(`${path}/${id}`);
}

export function postRecord<Item>(api: ApiClient, path: RecordPath, input: object): Promise<Item> {
  return api.post(path, input);
}

export function patchRecord<Item>(api: ApiClient, path: RecordPath, id: string, changes: object): Promise<Item> {
  return api.patch(`${path}/${id}`, changes);
}

export function deleteRecord(api: ApiClient, path: RecordPath, id: string): Promise<void> {
  return api.delete(`${path}/${id}`);
}
