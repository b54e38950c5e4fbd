import { z } from 'zod';
import { addDays } from '../rules/time.ts';
import { idSchema, localDateSchema } from './common.ts';

export const MAX_REPORT_DAY_COUNT = 731;

export const reportQuerySchema = z
  .object({ from: localDateSchema, to: localDateSchema, plant_id: idSchema.optional() })
  .refine(({ from, to }) => from <= to && to < addDays(from, MAX_REPORT_DAY_COUNT), {
    path: ['to'],
    message: `Expected a range of 1 to ${MAX_REPORT_DAY_COUNT} days that starts at from`,
  });
export type ReportQuery = z.output<typeof reportQuerySchema>;

export const CYCLE_PHASES = ['plant', 'driving', 'waiting', 'pouring'] as const;
export type CyclePhase = (typeof CYCLE_PHASES)[number];

/** An average or rate is null when it covers no load or order. */
export interface ReportFigures {
  /** Of the delivered loads, like `load_count`. */
  total_volume: string;
  load_count: number;
  rejected_count: number;
  average_cycle_minutes: number | null;
  /** The delivered loads that have an arrival at the plant. */
  cycle_load_count: number;
  on_time_pct: number | null;
  on_time_order_count: number;
  /** The orders whose first truck arrived in the period. */
  arrived_order_count: number;
}

export interface PeriodTotal extends ReportFigures {
  /** The period's first and last local date within the report's range. */
  date: string;
  last_date: string;
}

export interface NamedTotal {
  id: string;
  name: string;
  total_volume: string;
  load_count: number;
}

export type ReportGrouping = 'day' | 'week' | 'month';

export interface Report extends ReportFigures {
  /** One per day of the range. */
  daily_totals: PeriodTotal[];
  grouping: ReportGrouping;
  /** One per day, week or month, as `grouping` says. */
  period_totals: PeriodTotal[];
  cycle_phases: { phase: CyclePhase; average_minutes: number | null; load_count: number }[];
  /** Each of these three lists is ordered by volume, largest first. */
  customer_totals: NamedTotal[];
  truck_totals: NamedTotal[];
  rejection_reasons: NamedTotal[];
}

export interface TodaySummary {
  /** The sum of `delivered_volume`, `active_volume` and today's loads that have not started. */
  volume: string;
  delivered_volume: string;
  active_volume: string;
  unassigned_load_count: number;
  /** In status order. */
  trucks_by_status: { name: string; color: string; truck_count: number }[];
  idle_truck_count: number;
}
