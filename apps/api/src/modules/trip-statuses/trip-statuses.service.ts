import { findStatusListViolation, type StatusListViolation } from '@pourpace/shared/rules/status-list';
import type { TripStatus, TripStatusInput, Workflow, WorkflowInput } from '@pourpace/shared/schemas/trip-statuses';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { getStaffRooms, getUserRoom } from '../../realtime/rooms.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { lockCompany } from '../company/company.queries.ts';
import {
  countLoadsUsingStatus,
  getWorkflow,
  insertWorkflow,
  listDriverIdsOfAssignedLoads,
  type StatusDefinition,
} from './trip-statuses.queries.ts';

const MESSAGES_BY_VIOLATION: Record<StatusListViolation, string> = {
  terminal_missing: 'no status has is_terminal',
  terminal_repeated: 'more than one status has is_terminal',
  terminal_not_last: 'the status with is_terminal is not the last one',
  terminal_only: 'no status precedes the status with is_terminal',
  status_id_repeated: 'two statuses have the same id',
  status_name_repeated: 'two statuses have the same name',
  status_kind_repeated: 'two statuses have the same kind, and it is not custom',
};

function resolveKind(input: TripStatusInput, currentStatuses: TripStatus[]): StatusDefinition {
  const currentStatus = currentStatuses.find(({ id }) => id === input.id);
  if (input.id && !currentStatus) throw createNotFoundError('trip_statuses', input.id);
  return { ...input, kind: input.kind ?? currentStatus?.kind ?? 'custom' };
}

async function assertStatusUnused(db: Database, companyId: string, status: TripStatus): Promise<void> {
  const loadCount = await countLoadsUsingStatus(db, companyId, status.id);
  if (loadCount === 0) return;
  throw new ApiError('record_in_use', `Status ${status.id} is in the workflow of ${loadCount} active loads`, {
    reason: 'status_in_use',
    status_name: status.name,
    load_count: loadCount,
  });
}

/** A load that has not started follows the current list, so its driver's phone must fetch that list. */
async function publishWorkflowUpdate({ db, publishEvent }: Transaction, companyId: string): Promise<void> {
  const driverIds = await listDriverIdsOfAssignedLoads(db, companyId);
  const rooms = [...getStaffRooms(companyId, 'trips:read'), ...driverIds.map(getUserRoom)];
  publishEvent(rooms, 'dispatch:update', { order_id: null });
}

/** Stores the list as a new workflow version. Earlier versions remain for the loads that started on them. */
export function saveWorkflow(
  context: ServerContext,
  { company_id }: CurrentUser,
  input: WorkflowInput,
): Promise<Workflow> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const { workflow_version: currentVersion } = await lockCompany(db, company_id);
    if (input.workflow_version !== currentVersion) {
      const message = `workflow_version is ${input.workflow_version}; the current version is ${currentVersion}`;
      throw new ApiError('version_conflict', message, { reason: 'workflow_changed' });
    }

    const { items: currentStatuses } = await getWorkflow(db, company_id, currentVersion);
    const statuses = input.items.map((item) => resolveKind(item, currentStatuses));
    const violation = findStatusListViolation(statuses);
    if (violation) throw createFieldError('items', violation, MESSAGES_BY_VIOLATION[violation]);
    const deletedStatuses = currentStatuses.filter(({ id }) => !statuses.some((status) => status.id === id));
    for (const status of deletedStatuses) await assertStatusUnused(db, company_id, status);

    const newVersion = currentVersion + 1;
    await db
      .updateTable('trip_statuses')
      .set({ active: false })
      .where('company_id', '=', company_id)
      .where('workflow_version', '=', currentVersion)
      .execute();
    await insertWorkflow(db, company_id, newVersion, statuses);
    await db.updateTable('companies').set({ workflow_version: newVersion }).where('id', '=', company_id).execute();
    await publishWorkflowUpdate(transaction, company_id);
    return getWorkflow(db, company_id, newVersion);
  });
}
