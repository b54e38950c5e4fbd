import type { Trip } from '@pourpace/shared/schemas/trips';
import type { ApiClient } from './api-client';

export function fetchTrip(api: ApiClient, loadId: string): Promise<Trip> {
  return api.get(`/loads/${loadId}`);
}
