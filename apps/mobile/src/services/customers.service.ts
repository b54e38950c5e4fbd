import type { Page } from '@pourpace/shared/schemas/common';
import type { Customer, CustomerQuery } from '@pourpace/shared/schemas/customers';
import type { ApiClient } from './api-client';

export function fetchCustomers(api: ApiClient, query: Partial<CustomerQuery>): Promise<Page<Customer>> {
  return api.get('/customers', query);
}
