import type { Page } from '@pourpace/shared/schemas/common';
import type {
  AttentionItem,
  Availability,
  Board,
  PeriodQuery,
  Suggestion,
  SuggestionList,
  SuggestionQuery,
} from '@pourpace/shared/schemas/dispatch';
import type { Load, LoadAssignment } from '@pourpace/shared/schemas/loads';
import type { ApiClient } from './api-client';

export function fetchBoard(api: ApiClient, date: string): Promise<Board> {
  return api.get('/dispatch/board', { date });
}

export async function fetchAttentionItems(api: ApiClient): Promise<AttentionItem[]> {
  return (await api.get<Page<AttentionItem>>('/dispatch/attention')).items;
}

export function fetchSuggestions(api: ApiClient, query: SuggestionQuery): Promise<SuggestionList> {
  return api.get('/dispatch/suggestions', query);
}

export function applySuggestions(api: ApiClient, suggestions: Suggestion[]): Promise<Page<Load>> {
  const items = suggestions.map(({ load_id, truck_id, driver_id }) => ({ load_id, truck_id, driver_id }));
  return api.post('/dispatch/assignments', { items });
}

export function fetchAvailability(api: ApiClient, period: PeriodQuery): Promise<Availability> {
  return api.get('/dispatch/availability', period);
}

export function assignLoad(api: ApiClient, loadId: string, assignment: LoadAssignment): Promise<Load> {
  return api.put(`/loads/${loadId}/assignment`, assignment);
}

export function unassignLoad(api: ApiClient, loadId: string): Promise<Load> {
  return api.delete(`/loads/${loadId}/assignment`);
}
