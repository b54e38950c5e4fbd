import type { Report, ReportQuery, TodaySummary } from '@pourpace/shared/schemas/reports';
import type { ApiClient } from './api-client';

export type ReportExport = 'daily' | 'tickets';

/** A year of a large producer's tickets is tens of megabytes. */
const EXPORT_TIMEOUT_MS = 180_000;

export function fetchReport(api: ApiClient, query: ReportQuery): Promise<Report> {
  return api.get('/reports', query);
}

export function fetchTodaySummary(api: ApiClient): Promise<TodaySummary> {
  return api.get('/reports/today');
}

export function downloadExport(
  api: ApiClient,
  name: ReportExport,
  query: ReportQuery,
): Promise<Uint8Array<ArrayBuffer>> {
  return api.downloadFile(`/reports/${name}.csv`, { params: query, timeout: EXPORT_TIMEOUT_MS });
}
