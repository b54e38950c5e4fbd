import type { Availability, PeriodQuery } from '@pourpace/shared/schemas/dispatch';
import type { Load, LoadAssignment } from '@pourpace/shared/schemas/loads';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { assignLoad, fetchAvailability, unassignLoad } from '../services/dispatch.service';
import { useApi } from './use-session';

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
