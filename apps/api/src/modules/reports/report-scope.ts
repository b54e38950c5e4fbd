import { listDates } from '@pourpace/shared/rules/report-periods';
import { getDayEnd, getDayStart } from '@pourpace/shared/rules/time';
import { VOLUME_UNIT_SYMBOLS } from '@pourpace/shared/schemas/company';
import type { ReportQuery } from '@pourpace/shared/schemas/reports';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database, Tables } from '../../db/database.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getCompany } from '../company/company.queries.ts';

export interface ReportScope {
  companyId: string;
  plantId: string | undefined;
  timezone: string;
  volumeUnit: string;
  dates: string[];
  /** The first instant of each of `dates`. */
  dayStarts: string[];
  startsAt: string;
  /** Exclusive. */
  endsAt: string;
}

export async function resolveReportScope(
  db: Database,
  { company_id, timezone }: CurrentUser,
  { from, to, plant_id }: ReportQuery,
): Promise<ReportScope> {
  if (plant_id) await getCompanyRecord(db, 'plants', { company_id, id: plant_id });
  const dates = listDates(from, to);
  return {
    companyId: company_id,
    plantId: plant_id,
    timezone,
    volumeUnit: VOLUME_UNIT_SYMBOLS[(await getCompany(db, company_id)).volume_unit],
    dates,
    dayStarts: dates.map((date) => getDayStart(date, timezone)),
    startsAt: getDayStart(from, timezone),
    endsAt: getDayEnd(to, timezone),
  };
}

/** The index in `scope.dates` of the local day that contains the timestamp in `column`. */
export function getDayIndex({ dayStarts }: ReportScope, column: string): RawBuilder<number> {
  return sql`width_bucket(${sql.ref(column)}, ${dayStarts}::timestamptz[]) - 1`;
}

/** The delivered and rejected loads that finished within the scope. */
export function selectFinishedLoads(
  db: Database,
  { companyId, plantId, startsAt, endsAt }: ReportScope,
): SelectQueryBuilder<Tables, 'loads', object> {
  const loads = db
    .selectFrom('loads')
    .where('loads.company_id', '=', companyId)
    .where('loads.finished_at', '>=', startsAt)
    .where('loads.finished_at', '<', endsAt)
    .where('loads.state', 'in', ['delivered', 'rejected']);
  return plantId ? loads.where('loads.plant_id', '=', plantId) : loads;
}
