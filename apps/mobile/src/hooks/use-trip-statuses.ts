import type { Workflow, WorkflowInput } from '@pourpace/shared/schemas/trip-statuses';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchWorkflow, saveWorkflow } from '../services/trip-statuses.service';
import { useApi } from './use-session';

const QUERY_KEY = ['trip-statuses'];

export function useWorkflow(): UseQueryResult<Workflow> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => fetchWorkflow(api), meta: { refetchOn: ['dispatch:update'] } });
}

export function useSaveWorkflow(): UseMutationResult<Workflow, Error, WorkflowInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => saveWorkflow(api, input),
    onSuccess: (workflow) => queryClient.setQueryData(QUERY_KEY, workflow),
  });
}
