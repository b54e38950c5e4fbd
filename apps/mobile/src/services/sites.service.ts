import type { Page } from '@pourpace/shared/schemas/common';
import type { Site, SiteQuery } from '@pourpace/shared/schemas/sites';
import type { ApiClient } from './api-client';

export function fetchSites(api: ApiClient, query: Partial<SiteQuery>): Promise<Page<Site>> {
  return api.get('/sites', query);
}
