import type { MixStrength } from '@pourpace/shared/schemas/mix-strength';
import type { Sample, SampleQuery, SampleSummary } from '@pourpace/shared/schemas/samples';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchMixStrength, fetchSample, fetchSamples } from '../services/samples.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { usePendingItems, useSyncedWrite } from './use-queue';
import { useApi } from './use-session';

export function useSamples(filter: Partial<SampleQuery>): PagedQueryResult<SampleSummary> {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: ['samples', filter],
    fetchPage: (cursor) => fetchSamples(api, { ...filter, cursor }),
    meta: { refetchOn: ['dispatch:update'], persisted: !filter.search && !filter.order_id },
  });
  useSyncedWrite('sample', () => void query.refetch());
  return query;
}

/** It has no data while the sample is still in the offline queue. */
export function useSample(sampleId: string): UseQueryResult<Sample> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isQueued = usePendingItems('sample').some((item) => item.body.id === sampleId);
  useSyncedWrite<Sample>('sample', (sample) => queryClient.setQueryData(['samples', sample.id], sample));
  return useQuery({
    queryKey: ['samples', sampleId],
    queryFn: () => fetchSample(api, sampleId),
    enabled: !isQueued,
    meta: { refetchOn: ['dispatch:update'], persisted: true },
  });
}

export function useMixStrength(mixId: string): UseQueryResult<MixStrength> {
  const api = useApi();
  return useQuery({ queryKey: ['mix-strength', mixId], queryFn: () => fetchMixStrength(api, mixId) });
}
