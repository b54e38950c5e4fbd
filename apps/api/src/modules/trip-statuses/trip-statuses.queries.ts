import type { Workflow } from '@pourpace/shared/schemas/trip-statuses';
import type { Database } from '../../db/database.ts';
import { createFieldError } from '../../http/api-error.ts';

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
