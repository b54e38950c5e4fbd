import type { Page } from '@pourpace/shared/schemas/common';
import type { MixDesign } from '@pourpace/shared/schemas/mix-designs';
import type { ApiClient } from './api-client';

export async function fetchMixDesigns(api: ApiClient): Promise<MixDesign[]> {
  return (await api.get<Page<MixDesign>>('/mix-designs')).items;
}
