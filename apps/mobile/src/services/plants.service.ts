import type { Page } from '@pourpace/shared/schemas/common';
import type { Plant } from '@pourpace/shared/schemas/plants';
import type { ApiClient } from './api-client';

export async function fetchPlants(api: ApiClient): Promise<Plant[]> {
  return (await api.get<Page<Plant>>('/plants')).items;
}
