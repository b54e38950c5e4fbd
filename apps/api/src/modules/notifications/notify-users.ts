import type { NotificationContent } from '@pourpace/shared/schemas/notifications';
import type { Role } from '@pourpace/shared/schemas/users';
import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import type { Tables } from '../../db/database.ts';
import type { Transaction } from '../../db/transaction.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { getUserRoom } from '../../realtime/rooms.ts';

/** The company's active users who match any of `driverIds`, `roles` and `customerId`. */
export interface Recipients {
  companyId: string;
  /** A user whose role has changed since the assignment does not match. */
  driverIds?: string[];
  roles?: Role[];
  customerId?: string;
  /** Usually the user whose action causes the notification. */
  excludedUserId?: string;
}

function matchRecipients(
  eb: ExpressionBuilder<Tables, 'users'>,
  { driverIds = [], roles = [], customerId }: Recipients,
): Expression<SqlBool> {
  return eb.or([
    ...driverIds.map((id) => eb.and({ id, role: 'driver' })),
    ...roles.map((role) => eb('role', '=', role)),
    ...(customerId ? [eb('customer_id', '=', customerId)] : []),
  ]);
}

/** Stores a notification per recipient, emits it after the commit and enqueues its push. */
export async function notifyUsers(
  { db, now, publishEvent }: Transaction,
  recipients: Recipients,
  content: NotificationContent,
): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('company_id', '=', recipients.companyId)
    .where('active', '=', true)
    .where('id', 'is distinct from', recipients.excludedUserId ?? null)
    .where((eb) => matchRecipients(eb, recipients))
    // Otherwise a concurrent deletion of a recipient would fail the whole transaction.
    .forKeyShare()
    .execute();
  if (users.length === 0) return;

  const rows = users.map((user) => ({
    ...content,
    company_id: recipients.companyId,
    user_id: user.id,
    created_at: now,
  }));
  for (const notification of await db.insertInto('notifications').values(rows).returningAll().execute()) {
    publishEvent([getUserRoom(notification.user_id)], 'notification:new', notification);
    await enqueueJob(db, 'send_push', { notification_id: notification.id });
  }
}
