import type { Report, ReportQuery, TodaySummary } from '@pourpace/shared/schemas/reports';
import {
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { downloadExport, fetchReport, fetchTodaySummary, type ReportExport } from '../services/reports.service';
import { useDevice } from './use-runtime';
import { useApi } from './use-session';

export function useReport(query: ReportQuery): UseQueryResult<Report> {
  const api = useApi();
  // A longer range is too costly to refetch after every step of every truck.
  const meta: QueryMeta = query.from === query.to ? { refetchOn: ['load:status'] } : {};
  return useQuery({ queryKey: ['reports', query], queryFn: () => fetchReport(api, query), meta });
}

export function useTodaySummary(): UseQueryResult<TodaySummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', 'today'],
    queryFn: () => fetchTodaySummary(api),
    meta: { refetchOn: ['dispatch:update'] },
  });
}

/** Downloads a CSV file and opens the share sheet. */
export function useShareExport(query: ReportQuery): UseMutationResult<void, Error, ReportExport> {
  const api = useApi();
  const { files } = useDevice();
  return useMutation({
    async mutationFn(name) {
      const bytes = await downloadExport(api, name, query);
      await files.shareFile({ name: `pourpace-${name}-${query.from}-to-${query.to}`, type: 'csv', bytes });
    },
    meta: { skipRefetch: true },
  });
}
