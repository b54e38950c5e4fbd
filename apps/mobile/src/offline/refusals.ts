import { ApiError } from '../services/api-errors';
import type { QueueItem } from './queue-item';

const RETRYABLE_STATUSES = [401, 408, 429];

/** Whether the server has judged the item itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'no_company_access') return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status);
}

/** The trip already shows these steps as waiting for the dispatcher, so their refusal needs no notice. */
export function isRefusalExpected(item: QueueItem, { details }: ApiError): boolean {
  if (item.type !== 'step') return false;
  return details.reason === 'behind_refused_step' || (details.reason === 'outside_geofence' && item.override_requested);
}
