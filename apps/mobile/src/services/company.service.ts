import type { Company, CompanyInput, SetupSummary } from '@pourpace/shared/schemas/company';
import type { ApiClient } from './api-client';

export function createCompany(api: ApiClient, input: CompanyInput): Promise<Company> {
  return api.post('/company', input);
}

export function updateCompany(api: ApiClient, input: CompanyInput): Promise<Company> {
  return api.patch('/company', input);
}

export function fetchSetupSummary(api: ApiClient): Promise<SetupSummary> {
  return api.get('/company/setup');
}
