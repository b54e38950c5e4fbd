import type { Features } from '@pourpace/shared/schemas/features';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchFeatures } from '../services/features.service';
import { useRuntime } from './use-runtime';

/** The optional services that the server has. It needs no session. */
export function useFeatures(): UseQueryResult<Features> {
  const { publicApi } = useRuntime();
  return useQuery({ queryKey: ['features'], queryFn: () => fetchFeatures(publicApi) });
}
