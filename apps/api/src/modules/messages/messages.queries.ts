import type { Page, PageQuery } from '@pourpace/shared/schemas/common';
import type { Message } from '@pourpace/shared/schemas/messages';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getVisibleOrderRow } from '../orders/order-access.ts';

function selectMessages(
  db: Database,
  companyId: string,
  orderId: string,
): SelectQueryBuilder<Tables, 'messages' | 'users', Message> {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.sender_id')
    .select(['messages.id', 'order_id', 'sender_id', 'body', 'written_at', 'sent_at'])
    .select(['users.name as sender_name', 'users.role as sender_role'])
    .where('messages.company_id', '=', companyId)
    .where('order_id', '=', orderId);
}

export function findOwnMessage(
  db: Database,
  user: CurrentUser,
  orderId: string,
  id: string,
): Promise<Message | undefined> {
  return selectMessages(db, user.company_id, orderId)
    .where('messages.id', '=', id)
    .where('sender_id', '=', user.id)
    .executeTakeFirst();
}

/** Newest first. */
export async function listMessages(
  db: Database,
  user: CurrentUser,
  orderId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const order = await getVisibleOrderRow(db, user, orderId);
  return fetchPage(selectMessages(db, order.company_id, order.id), query, {
    sortExpression: sql.ref('sent_at'),
    idColumn: 'messages.id',
    direction: 'desc',
    getSortValue: (message) => message.sent_at,
  });
}
