import type { Page } from '@pourpace/shared/schemas/common';
import type { Truck } from '@pourpace/shared/schemas/trucks';
import type { ApiClient } from './api-client';

export async function fetchTrucks(api: ApiClient): Promise<Truck[]> {
  return (await api.get<Page<Truck>>('/trucks')).items;
}
