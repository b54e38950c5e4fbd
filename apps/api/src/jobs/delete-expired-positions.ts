import { addMinutes } from '@pourpace/shared/rules/time';
import type { ServerContext } from '../context.ts';
import type { Database } from '../db/database.ts';

const MINUTES_PER_DAY = 24 * 60;
/** Keeps each transaction short when retention is first set on a long history. */
const ROWS_PER_DELETE = 10_000;

/** Resolves to the number of deleted rows. */
async function deletePositionsReceivedBefore(db: Database, cutoff: string): Promise<number> {
  const expiredKeys = db
    .selectFrom('positions')
    .select(['load_id', 'at'])
    .where('received_at', '<', cutoff)
    .orderBy('received_at')
    .limit(ROWS_PER_DELETE)
    .$asTuple('load_id', 'at');
  const { numDeletedRows } = await db
    .deleteFrom('positions')
    .where((eb) => eb(eb.refTuple('load_id', 'at'), 'in', expiredKeys))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** Deletes every company's positions older than POSITION_RETENTION_DAYS. Without that setting it deletes none. */
export async function deleteExpiredPositions({ config, clock, db }: ServerContext): Promise<void> {
  if (config.POSITION_RETENTION_DAYS === undefined) return;
  const cutoff = addMinutes(clock.getNow(), -config.POSITION_RETENTION_DAYS * MINUTES_PER_DAY);

  let deletedRowCount = ROWS_PER_DELETE;
  while (deletedRowCount === ROWS_PER_DELETE) deletedRowCount = await deletePositionsReceivedBefore(db, cutoff);
  await db.deleteFrom('latest_positions').where('at', '<', cutoff).execute();
}
