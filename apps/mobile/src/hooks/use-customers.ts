import type { Customer } from '@pourpace/shared/schemas/customers';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCustomer, fetchCustomers } from '../services/customers.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useApi } from './use-session';

export function useCustomers(search: string, { active }: { active?: boolean } = {}): PagedQueryResult<Customer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['customers', { search, active }],
    fetchPage: (cursor) => fetchCustomers(api, { search, active, cursor }),
  });
}

/** Requests nothing while `customerId` is empty. */
export function useCustomer(customerId: string | null | undefined): UseQueryResult<Customer> {
  const api = useApi();
  return useQuery({
    queryKey: ['customers', customerId],
    queryFn: customerId ? () => fetchCustomer(api, customerId) : skipToken,
  });
}
