import { groupDays, selectGrouping } from '@pourpace/shared/rules/report-periods';
import {
  CYCLE_PHASES,
  type CyclePhase,
  type PeriodTotal,
  type Report,
  type ReportFigures,
} from '@pourpace/shared/schemas/reports';
import { Decimal } from 'decimal.js';
import type { Database } from '../../db/database.ts';
import type { ReportScope } from './report-scope.ts';
import {
  countArrivalsByDay,
  sumLoadsByCustomer,
  sumLoadsByDay,
  sumLoadsByTruck,
  sumRejectionsByReason,
  type ArrivalCounts,
  type LoadSums,
} from './reports.queries.ts';

interface DaySums {
  date: string;
  delivered?: LoadSums;
  rejected?: LoadSums;
  arrivals?: ArrivalCounts;
}

async function listDaySums(db: Database, scope: ReportScope): Promise<DaySums[]> {
  const [loadSums, arrivalCounts] = await Promise.all([sumLoadsByDay(db, scope), countArrivalsByDay(db, scope)]);
  return scope.dates.map((date, index) => ({
    date,
    delivered: loadSums.find(({ day_index, state }) => day_index === index && state === 'delivered'),
    rejected: loadSums.find(({ day_index, state }) => day_index === index && state === 'rejected'),
    arrivals: arrivalCounts.find(({ day_index }) => day_index === index),
  }));
}

function sumDays(days: DaySums[], getValue: (day: DaySums) => number | undefined): number {
  return days.reduce((total, day) => total + (getValue(day) ?? 0), 0);
}

/** `total / count` to one decimal, or null for a count of 0. */
function computeAverage(total: number, count: number): number | null {
  return count === 0 ? null : Decimal.div(total, count).toDecimalPlaces(1).toNumber();
}

function computeDuration(
  days: DaySums[],
  phase: CyclePhase | 'cycle',
): { average_minutes: number | null; load_count: number } {
  const load_count = sumDays(days, (day) => day.delivered?.[phase].load_count);
  const seconds = sumDays(days, (day) => day.delivered?.[phase].seconds);
  return { average_minutes: computeAverage(seconds / 60, load_count), load_count };
}

function computeFigures(days: DaySums[]): ReportFigures {
  const cycle = computeDuration(days, 'cycle');
  const on_time_order_count = sumDays(days, (day) => day.arrivals?.on_time_order_count);
  const arrived_order_count = sumDays(days, (day) => day.arrivals?.arrived_order_count);
  return {
    total_volume: Decimal.sum(...days.map((day) => day.delivered?.total_volume ?? 0)).toFixed(2),
    load_count: sumDays(days, (day) => day.delivered?.load_count),
    rejected_count: sumDays(days, (day) => day.rejected?.load_count),
    average_cycle_minutes: cycle.average_minutes,
    cycle_load_count: cycle.load_count,
    on_time_pct: computeAverage(on_time_order_count * 100, arrived_order_count),
    on_time_order_count,
    arrived_order_count,
  };
}

function computePeriodTotal(days: DaySums[]): PeriodTotal {
  return { date: days[0]?.date ?? '', last_date: days.at(-1)?.date ?? '', ...computeFigures(days) };
}

export async function listDailyTotals(db: Database, scope: ReportScope): Promise<PeriodTotal[]> {
  return (await listDaySums(db, scope)).map((day) => computePeriodTotal([day]));
}

export async function getReport(db: Database, scope: ReportScope): Promise<Report> {
  const [days, customer_totals, truck_totals, rejection_reasons] = await Promise.all([
    listDaySums(db, scope),
    sumLoadsByCustomer(db, scope),
    sumLoadsByTruck(db, scope),
    sumRejectionsByReason(db, scope),
  ]);
  const grouping = selectGrouping(days.length);
  return {
    ...computeFigures(days),
    daily_totals: days.map((day) => computePeriodTotal([day])),
    grouping,
    period_totals: groupDays(days, grouping).map(computePeriodTotal),
    cycle_phases: CYCLE_PHASES.map((phase) => ({ phase, ...computeDuration(days, phase) })),
    customer_totals,
    truck_totals,
    rejection_reasons,
  };
}
