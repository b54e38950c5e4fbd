import type { ImportQuery, ImportResult } from '@pourpace/shared/schemas/imports';
import type { ApiClient } from './api-client';

/** The largest file takes longer than the default timeout to upload over a mobile network. */
const IMPORT_TIMEOUT_MS = 60_000;

export function postCustomerFile(api: ApiClient, bytes: Uint8Array, query: ImportQuery): Promise<ImportResult> {
  return api.sendRequest({
    method: 'post',
    url: '/imports/customers',
    params: query,
    // axios sends a typed array's whole buffer, so the bytes are copied into one of their own.
    data: new Uint8Array(bytes),
    headers: { 'Content-Type': 'text/csv' },
    timeout: IMPORT_TIMEOUT_MS,
  });
}
