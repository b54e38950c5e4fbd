import type { PositionBatch, PositionReceipt } from '@pourpace/shared/schemas/positions';
import type { ApiClient } from './api-client';

/** These requests run in the location task, which Android ends after 15 s. */
const TASK_REQUEST_TIMEOUT_MS = 5000;

export function sendPositions(api: ApiClient, { load_id, positions }: PositionBatch): Promise<PositionReceipt> {
  const data = { load_id, positions };
  return api.sendRequest({ method: 'post', url: '/positions', data, timeout: TASK_REQUEST_TIMEOUT_MS });
}

export async function sendLocationOff(api: ApiClient, loadId: string, location_off: boolean): Promise<void> {
  const url = `/loads/${loadId}/location-sharing`;
  await api.sendRequest({ method: 'put', url, data: { location_off }, timeout: TASK_REQUEST_TIMEOUT_MS });
}
