import type { MixDesign } from '@pourpace/shared/schemas/mix-designs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchMixDesigns } from '../services/mix-designs.service';
import { useRecord } from './use-records';
import { useApi } from './use-session';

/** Includes the deactivated ones. */
export function useMixDesigns(): UseQueryResult<MixDesign[]> {
  const api = useApi();
  return useQuery({ queryKey: ['mix-designs'], queryFn: () => fetchMixDesigns(api) });
}

export function useMixDesign(mixId: string | undefined): UseQueryResult<MixDesign> {
  return useRecord('/mix-designs', mixId);
}
