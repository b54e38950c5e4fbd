import type { Site } from '@pourpace/shared/schemas/sites';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSite, fetchSites } from '../services/sites.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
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

/** Requests nothing while `siteId` is empty. */
export function useSite(siteId: string | null | undefined): UseQueryResult<Site> {
  const api = useApi();
  return useQuery({ queryKey: ['sites', siteId], queryFn: siteId ? () => fetchSite(api, siteId) : skipToken });
}
