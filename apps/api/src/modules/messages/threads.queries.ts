import type { Page, PageQuery } from '@pourpace/shared/schemas/common';
import type { InboxThread, Thread } from '@pourpace/shared/schemas/messages';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { isOrderVisibleTo } from '../orders/order-access.ts';

function selectThreads(
  db: Database,
  user: CurrentUser,
): SelectQueryBuilder<Tables, 'orders' | 'sites' | 'customers', Thread> {
  return db
    .selectFrom('orders')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .select([
      'orders.id',
      'orders.number as order_number',
      'sites.name as site_name',
      'customers.name as customer_name',
    ])
    .where(isOrderVisibleTo(user));
}

export function getThread(db: Database, user: CurrentUser, orderId: string): Promise<Thread> {
  return selectThreads(db, user)
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow(() => createNotFoundError('orders', orderId));
}

/** The threads that have a message, latest first. A message is unread while its notification is. */
export function listInboxThreads(db: Database, user: CurrentUser, query: PageQuery): Promise<Page<InboxThread>> {
  const unreadCount = sql<number>`(
    select count(*)::integer from notifications
    where user_id = ${user.id} and subject_type = 'thread' and subject_id = orders.id and read_at is null)`;
  const threads = selectThreads(db, user)
    .innerJoin('threads', 'threads.order_id', 'orders.id')
    .innerJoin('messages', 'messages.id', 'threads.last_message_id')
    .innerJoin('users', 'users.id', 'messages.sender_id')
    .select(['last_sent_at', 'body as last_body', 'users.id as last_sender_id', 'users.name as last_sender_name'])
    .select(unreadCount.as('unread_count'))
    .where('threads.company_id', '=', user.company_id);
  return fetchPage(threads, query, {
    sortExpression: sql.ref('last_sent_at'),
    idColumn: 'threads.order_id',
    direction: 'desc',
    getSortValue: (thread) => thread.last_sent_at,
  });
}
