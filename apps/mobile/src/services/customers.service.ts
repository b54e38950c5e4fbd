import type { Page, SearchQuery } from '@pourpace/shared/schemas/common';
import type { Customer } from '@pourpace/shared/schemas/customers';
import type { ApiClient } from './api-client';

export function fetchCustomers(api: ApiClient, query: Partial<SearchQuery>): Promise<Page<Customer>> {
  return api.get('/customers', query);
}
