import type { ServerContext } from '../context.ts';
import type { PublishEvent } from '../realtime/realtime-server.ts';
import type { Database } from './database.ts';

export interface Transaction {
  db: Database;
  /** The clock's time when the transaction started. */
  now: string;
  /** Emits the event after the commit. A rollback discards it. */
  publishEvent: PublishEvent;
}

export async function runTransaction<Result>(
  context: ServerContext,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const pendingEvents: Parameters<PublishEvent>[] = [];
  const publishEvent: PublishEvent = (...event) => pendingEvents.push(event);

  const result = await context.db
    .transaction()
    .execute((db) => runStatements({ db, now: context.clock.getNow(), publishEvent }));

  for (const event of pendingEvents) context.realtime.publishEvent(...event);
  return result;
}
