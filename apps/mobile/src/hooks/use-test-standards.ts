import type { TestStandard } from '@pourpace/shared/schemas/test-standards';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTestStandards } from '../services/test-standards.service';
import { useRecord } from './use-records';
import { useApi } from './use-session';

/** Includes the deactivated ones. Stored on the phone, because a sample can be entered offline. */
export function useTestStandards(): UseQueryResult<TestStandard[]> {
  const api = useApi();
  return useQuery({ queryKey: ['test-standards'], queryFn: () => fetchTestStandards(api), meta: { persisted: true } });
}

export function useTestStandard(standardId: string | undefined): UseQueryResult<TestStandard> {
  return useRecord('/test-standards', standardId);
}
