import type { Page } from '@pourpace/shared/schemas/common';
import type { FleetLoad, FleetQuery, RoutePoint } from '@pourpace/shared/schemas/fleet';
import type { ApiClient } from './api-client';

export async function fetchFleet(api: ApiClient, query: FleetQuery): Promise<FleetLoad[]> {
  return (await api.get<Page<FleetLoad>>('/fleet', query)).items;
}

export async function fetchLoadRoute(api: ApiClient, loadId: string): Promise<RoutePoint[]> {
  return (await api.get<Page<RoutePoint>>(`/loads/${loadId}/route`)).items;
}
