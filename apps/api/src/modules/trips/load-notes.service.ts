import type { TripUpdate } from '@pourpace/shared/schemas/trips';
import type { ServerContext } from '../../context.ts';
import type { LoadRow } from '../../db/tables/orders.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { createFieldError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { changeLoads } from '../loads/load-changes.ts';
import type { LockedLoad } from '../loads/loads.queries.ts';
import { lockLoadForWrite } from './trip-access.ts';
import { notifyDispatchers } from './trip-notifications.ts';
import { findTrip } from './trips.queries.ts';

const MAX_NOTES_LENGTH = 20_000;

/** The load's notes with a line for `text`. An existing line is not added again, which makes a retry harmless. */
export function appendNote({ notes }: LoadRow, author: CurrentUser, text: string): string {
  const lines = notes === '' ? [] : notes.split('\n');
  const line = `${author.name}: ${text}`.replace(/\s+/g, ' ');
  return lines.includes(line) ? notes : [...lines, line].join('\n');
}

export async function storeNote(
  transaction: Transaction,
  author: CurrentUser,
  { order, load }: LockedLoad,
  text: string,
): Promise<void> {
  const notes = appendNote(load, author, text);
  if (notes === load.notes) return;
  if (notes.length > MAX_NOTES_LENGTH) {
    throw createFieldError('text', 'notes_full', `the load's notes would exceed ${MAX_NOTES_LENGTH} characters`);
  }
  await changeLoads(transaction, author, order, [{ load, changes: { notes } }]);
  if (author.role === 'driver') {
    await notifyDispatchers(transaction, load, {
      type: 'load_changed',
      title: `${author.name}, ticket ${load.ticket_no}`,
      body: text,
    });
  }
}

export function addLoadNote(
  context: ServerContext,
  user: CurrentUser,
  loadId: string,
  text: string,
): Promise<TripUpdate> {
  return runTransaction(context, async (transaction) => {
    const lockedLoad = await lockLoadForWrite(transaction.db, user, loadId);
    await storeNote(transaction, user, lockedLoad, text);
    return { trip: await findTrip(transaction.db, user, lockedLoad.load.id) };
  });
}
