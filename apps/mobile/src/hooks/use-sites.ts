import type { Site } from '@pourpace/shared/schemas/sites';
import { fetchSites } from '../services/sites.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useApi } from './use-session';

export function useSites(customerId: string, search = ''): PagedQueryResult<Site> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['sites', { customerId, search }],
    fetchPage: (cursor) => fetchSites(api, { customer_id: customerId, search, cursor }),
  });
}
