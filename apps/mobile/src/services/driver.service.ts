import type { Page } from '@pourpace/shared/schemas/common';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Trip } from '@pourpace/shared/schemas/trips';
import type { ApiClient } from './api-client';

export async function fetchDriverTrips(api: ApiClient): Promise<Trip[]> {
  return (await api.get<Page<Trip>>('/driver/loads')).items;
}

export function fetchDriverHistory(api: ApiClient, cursor?: string): Promise<Page<Load>> {
  return api.get('/driver/history', { cursor });
}
