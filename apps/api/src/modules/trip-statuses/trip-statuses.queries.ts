import type { StatusKind, TripStatusInput, Workflow } from '@pourpace/shared/schemas/trip-statuses';
import type { Database } from '../../db/database.ts';
import { createFieldError } from '../../http/api-error.ts';

export type StatusDefinition = TripStatusInput & { kind: StatusKind };

/** The status list with `version`, or the company's current list for null. */
export async function getWorkflow(db: Database, companyId: string, version: number | null): Promise<Workflow> {
  const items = await db
    .selectFrom('trip_statuses')
    .select([
      'id',
      'workflow_version',
      'name',
      'position',
      'color',
      'kind',
      'requires_geofence',
      'is_terminal',
      'active',
    ])
    .where('company_id', '=', companyId)
    .where((eb) => (version === null ? eb('active', '=', true) : eb('workflow_version', '=', version)))
    .orderBy('position')
    .execute();
  if (!items[0]) throw createFieldError('workflow_version', 'version_unknown', `version ${version} does not exist`);
  return { workflow_version: items[0].workflow_version, items };
}

export async function insertWorkflow(
  db: Database,
  companyId: string,
  version: number,
  statuses: StatusDefinition[],
): Promise<void> {
  const rows = statuses.map((status, index) => ({
    ...status,
    id: status.id ?? undefined,
    company_id: companyId,
    workflow_version: version,
    position: index + 1,
  }));
  await db.insertInto('trip_statuses').values(rows).execute();
}

/** The number of active loads whose workflow version contains the status. */
export async function countLoadsUsingStatus(db: Database, companyId: string, statusId: string): Promise<number> {
  const { load_count } = await db
    .selectFrom('loads')
    .innerJoin('trip_statuses as statuses', (join) =>
      join
        .onRef('statuses.company_id', '=', 'loads.company_id')
        .onRef('statuses.workflow_version', '=', 'loads.workflow_version'),
    )
    .select((eb) => eb.fn.countAll<string>().as('load_count'))
    .where('loads.company_id', '=', companyId)
    .where('loads.state', '=', 'active')
    .where('statuses.id', '=', statusId)
    .executeTakeFirstOrThrow();
  return Number(load_count);
}

export async function listDriverIdsOfAssignedLoads(db: Database, companyId: string): Promise<string[]> {
  const loads = await db
    .selectFrom('loads')
    .select('driver_id')
    .distinct()
    .where('company_id', '=', companyId)
    .where('state', '=', 'assigned')
    .execute();
  return loads.flatMap((load) => load.driver_id ?? []);
}
