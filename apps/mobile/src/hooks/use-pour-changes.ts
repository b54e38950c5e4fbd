import type { PourChange, PourChangeResult } from '@pourpace/shared/schemas/pour-changes';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { changePour, previewPourChange } from '../services/orders.service';
import { useApi } from './use-session';

type PourChangeMutation = UseMutationResult<PourChangeResult, Error, PourChange>;

export function useChangePour(orderId: string): PourChangeMutation {
  const api = useApi();
  return useMutation({ mutationFn: (change) => changePour(api, orderId, change) });
}

/** A dry run on request. */
export function useCheckPourChange(orderId: string): PourChangeMutation {
  const api = useApi();
  return useMutation({ mutationFn: (change) => previewPourChange(api, orderId, change), meta: { skipRefetch: true } });
}

/** A dry run that is repeated whenever `change` or the schedule changes. It requests nothing while `change` is null. */
export function usePourChangePreview(orderId: string, change: PourChange | null): UseQueryResult<PourChangeResult> {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', orderId, 'preview', change],
    queryFn: change ? () => previewPourChange(api, orderId, change) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { refetchOn: ['dispatch:update'] },
  });
}
