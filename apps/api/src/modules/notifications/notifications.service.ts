import type { Page, PageQuery } from '@pourpace/shared/schemas/common';
import type { Notification, ReadMarker, UnreadCounts } from '@pourpace/shared/schemas/notifications';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { isOrderVisibleTo } from '../orders/order-access.ts';

/** A badge has room for two digits. */
const MAX_UNREAD_COUNT = 99;

/** Newest first. */
export function listNotifications(db: Database, user: CurrentUser, query: PageQuery): Promise<Page<Notification>> {
  const notifications = db
    .selectFrom('notifications')
    .selectAll()
    .where('company_id', '=', user.company_id)
    .where('user_id', '=', user.id);
  return fetchPage(notifications, query, {
    sortExpression: sql.ref('created_at'),
    idColumn: 'id',
    direction: 'desc',
    getSortValue: (notification) => notification.created_at,
  });
}

export async function countUnreadNotifications(db: Database, user: CurrentUser): Promise<UnreadCounts> {
  const unreadNotifications = db
    .selectFrom('notifications')
    .select('notifications.id')
    .where('notifications.company_id', '=', user.company_id)
    .where('user_id', '=', user.id)
    .where('read_at', 'is', null)
    .limit(MAX_UNREAD_COUNT);
  // A driver who has lost the load can no longer open its thread.
  const unreadMessages = unreadNotifications
    .innerJoin('orders', 'orders.id', 'subject_id')
    .where('subject_type', '=', 'thread')
    .where(isOrderVisibleTo(user));
  return {
    notification_count: (await unreadNotifications.execute()).length,
    message_count: (await unreadMessages.execute()).length,
  };
}

export async function markNotificationsRead(
  db: Database,
  user: CurrentUser,
  { until, thread_id, id }: ReadMarker,
  now: string,
): Promise<void> {
  let update = db
    .updateTable('notifications')
    .set({ read_at: now })
    .where('company_id', '=', user.company_id)
    .where('user_id', '=', user.id)
    .where('read_at', 'is', null)
    .where('created_at', '<=', until);
  if (thread_id) update = update.where('subject_type', '=', 'thread').where('subject_id', '=', thread_id);
  if (id) update = update.where('id', '=', id);
  await update.execute();
}

/** A token identifies a phone, so it is taken from any user who signed out there without a signal. */
export async function storePushToken(db: Database, userId: string, pushToken: string | null): Promise<void> {
  if (pushToken)
    await db
      .updateTable('users')
      .set({ push_token: null })
      .where('push_token', '=', pushToken)
      .where('id', '!=', userId)
      .execute();
  await db.updateTable('users').set({ push_token: pushToken }).where('id', '=', userId).execute();
}
