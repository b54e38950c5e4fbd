import type { SetupSummary } from '@pourpace/shared/schemas/company';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSetupSummary } from '../services/company.service';
import { useApi, usePermission } from './use-session';

/** Has no data for a role that cannot change the setup. */
export function useSetupSummary(): UseQueryResult<SetupSummary> {
  const api = useApi();
  const enabled = usePermission('settings:write');
  return useQuery({ queryKey: ['setup-summary'], queryFn: () => fetchSetupSummary(api), enabled });
}
