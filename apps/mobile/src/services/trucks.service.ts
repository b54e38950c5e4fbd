import type { Page } from '@pourpace/shared/schemas/common';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Truck, UnfinishedLoadQuery } from '@pourpace/shared/schemas/trucks';
import type { ApiClient } from './api-client';

export async function fetchTrucks(api: ApiClient): Promise<Truck[]> {
  return (await api.get<Page<Truck>>('/trucks')).items;
}

export async function fetchUnfinishedLoads(api: ApiClient, query: UnfinishedLoadQuery): Promise<Load[]> {
  return (await api.get<Page<Load>>('/unfinished-loads', query)).items;
}
