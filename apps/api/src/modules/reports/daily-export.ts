import type { Database } from '../../db/database.ts';
import type { ReportScope } from './report-scope.ts';
import { listDailyTotals } from './reports.service.ts';
import type { CsvTable } from './send-csv.ts';

export async function createDailyTable(db: Database, scope: ReportScope): Promise<CsvTable> {
  return {
    columns: {
      date: 'Date',
      total_volume: `Volume (${scope.volumeUnit})`,
      load_count: 'Loads delivered',
      rejected_count: 'Loads rejected',
      average_cycle_minutes: 'Average cycle (min)',
      arrived_order_count: 'Orders started',
      on_time_order_count: 'Orders on time',
      on_time_pct: 'On time (%)',
    },
    rows: await listDailyTotals(db, scope),
  };
}
