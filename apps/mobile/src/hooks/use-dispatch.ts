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
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  applySuggestions,
  assignLoad,
  fetchAttentionItems,
  fetchAvailability,
  fetchBoard,
  fetchSuggestions,
  unassignLoad,
} from '../services/dispatch.service';
import { useApi } from './use-session';

/** A load becomes late, and a position stale, without any event. */
const ATTENTION_POLL_INTERVAL_MS = 15_000;

/** `select` must be a stable function; otherwise it runs on every render. */
export function useBoard<Selection>(date: string, select: (board: Board) => Selection): UseQueryResult<Selection> {
  const api = useApi();
  return useQuery({
    queryKey: ['dispatch', 'board', date],
    queryFn: () => fetchBoard(api, date),
    select,
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useAttentionItems(): UseQueryResult<AttentionItem[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['dispatch', 'attention'],
    queryFn: () => fetchAttentionItems(api),
    refetchInterval: ATTENTION_POLL_INTERVAL_MS,
    meta: { refetchOn: ['dispatch:update'] },
  });
}

/** Events do not refetch it, so that the list does not change while the dispatcher reviews it. */
export function useSuggestions(query: SuggestionQuery): UseQueryResult<SuggestionList> {
  const api = useApi();
  return useQuery({
    queryKey: ['dispatch', 'suggestions', query],
    queryFn: () => fetchSuggestions(api, query),
    gcTime: 0,
  });
}

export function useApplySuggestions(): UseMutationResult<Page<Load>, Error, Suggestion[]> {
  const api = useApi();
  return useMutation({ mutationFn: (suggestions) => applySuggestions(api, suggestions) });
}

export function useAvailability(period: PeriodQuery): UseQueryResult<Availability> {
  const api = useApi();
  return useQuery({
    queryKey: ['dispatch', 'availability', period],
    queryFn: () => fetchAvailability(api, period),
    placeholderData: keepPreviousData,
    // A truck is preselected from the first result, so that result must not come from the cache.
    gcTime: 0,
    meta: { refetchOn: ['dispatch:update'] },
  });
}

export function useAssignLoad(): UseMutationResult<Load, Error, LoadAssignment & { loadId: string }> {
  const api = useApi();
  return useMutation({ mutationFn: ({ loadId, ...assignment }) => assignLoad(api, loadId, assignment) });
}

export function useUnassignLoad(): UseMutationResult<Load, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (loadId) => unassignLoad(api, loadId) });
}
