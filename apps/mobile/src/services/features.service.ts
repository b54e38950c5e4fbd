import type { Features } from '@pourpace/shared/schemas/features';
import type { ApiClient } from './api-client';

export function fetchFeatures(publicApi: ApiClient): Promise<Features> {
  return publicApi.get('/features');
}
