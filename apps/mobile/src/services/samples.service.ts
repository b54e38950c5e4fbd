import type { Page } from '@pourpace/shared/schemas/common';
import type { MixStrength } from '@pourpace/shared/schemas/mix-strength';
import type { Sample, SampleQuery, SampleSummary, SamplingLoad } from '@pourpace/shared/schemas/samples';
import type { ApiClient } from './api-client';

export function fetchSamples(api: ApiClient, query: Partial<SampleQuery>): Promise<Page<SampleSummary>> {
  return api.get('/samples', query);
}

export function fetchSample(api: ApiClient, sampleId: string): Promise<Sample> {
  return api.get(`/samples/${sampleId}`);
}

export async function fetchSamplingLoads(api: ApiClient): Promise<SamplingLoad[]> {
  return (await api.get<Page<SamplingLoad>>('/sampling-loads')).items;
}

export function fetchMixStrength(api: ApiClient, mixId: string): Promise<MixStrength> {
  return api.get(`/mix-designs/${mixId}/strength`);
}
