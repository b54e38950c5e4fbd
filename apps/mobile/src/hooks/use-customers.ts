import type { Customer } from '@pourpace/shared/schemas/customers';
import { fetchCustomers } from '../services/customers.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useApi } from './use-session';

export function useCustomers(search: string): PagedQueryResult<Customer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['customers', { search }],
    fetchPage: (cursor) => fetchCustomers(api, { search, cursor }),
  });
}
