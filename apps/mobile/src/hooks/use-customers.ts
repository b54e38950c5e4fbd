import type { Customer } from '@pourpace/shared/schemas/customers';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchCustomers } from '../services/customers.service';
import { usePagedQuery, type PagedQueryResult } from './use-paged-query';
import { useRecord } from './use-records';
import { useApi } from './use-session';

export function useCustomers(search: string, { active }: { active?: boolean } = {}): PagedQueryResult<Customer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['customers', { search, active }],
    fetchPage: (cursor) => fetchCustomers(api, { search, active, cursor }),
  });
}

export function useCustomer(customerId: string | null | undefined): UseQueryResult<Customer> {
  return useRecord('/customers', customerId);
}
