import type { Site } from '@pourpace/shared/schemas/sites';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchSites } from '../services/sites.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useRecord } from './use-records';
import { useApi } from './use-session';

export function useSites(
  customerId: string,
  search = '',
  { active }: { active?: boolean } = {},
): PagedQueryResult<Site> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['sites', { customerId, search, active }],
    fetchPage: (cursor) => fetchSites(api, { customer_id: customerId, search, active, cursor }),
  });
}

export function useSite(siteId: string | null | undefined): UseQueryResult<Site> {
  return useRecord('/sites', siteId);
}
