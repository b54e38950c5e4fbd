import type { StatusEvent } from '@pourpace/shared/schemas/trips';
import type { Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { StatusEventsTable } from '../../db/tables/trips.ts';

/** The events of `loadIds`, which must not be empty, in the order that the server received them. */
export function listStatusEvents(db: Database, companyId: string, loadIds: string[]): Promise<StatusEvent[]> {
  return db
    .selectFrom('status_events as events')
    .innerJoin('trip_statuses as statuses', (join) =>
      join
        .onRef('statuses.company_id', '=', 'events.company_id')
        .onRef('statuses.workflow_version', '=', 'events.workflow_version')
        .onRef('statuses.id', '=', 'events.status_id'),
    )
    .innerJoin('users as author', 'author.id', 'events.by')
    .leftJoin('users as overrider', 'overrider.id', 'events.overridden_by')
    .leftJoin('users as reverter', 'reverter.id', 'events.reverted_by')
    .selectAll('events')
    .select(['statuses.name as status_name', 'position as status_position', 'kind as status_kind', 'is_terminal'])
    .select(['author.name as by_name', 'overrider.name as overridden_by_name', 'reverter.name as reverted_by_name'])
    .where('events.company_id', '=', companyId)
    .where('events.load_id', 'in', loadIds)
    .orderBy('events.sequence')
    .execute();
}

export async function updateStatusEvents(
  db: Database,
  companyId: string,
  events: StatusEvent[],
  changes: Updateable<StatusEventsTable>,
): Promise<void> {
  if (events.length === 0) return;
  const eventIds = events.map((event) => event.id);
  await db
    .updateTable('status_events')
    .set(changes)
    .where('company_id', '=', companyId)
    .where('id', 'in', eventIds)
    .execute();
}
