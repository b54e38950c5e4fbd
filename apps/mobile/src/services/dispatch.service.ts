import type { Availability, PeriodQuery } from '@pourpace/shared/schemas/dispatch';
import type { Load, LoadAssignment } from '@pourpace/shared/schemas/loads';
import type { ApiClient } from './api-client';

export function fetchAvailability(api: ApiClient, period: PeriodQuery): Promise<Availability> {
  return api.get('/dispatch/availability', period);
}

export function assignLoad(api: ApiClient, loadId: string, assignment: LoadAssignment): Promise<Load> {
  return api.put(`/loads/${loadId}/assignment`, assignment);
}

export function unassignLoad(api: ApiClient, loadId: string): Promise<Load> {
  return api.delete(`/loads/${loadId}/assignment`);
}
