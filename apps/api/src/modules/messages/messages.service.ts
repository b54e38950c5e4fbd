import { addMinutes } from '@pourpace/shared/rules/time';
import { getEffectiveTime } from '@pourpace/shared/rules/trip-steps';
import type { Message, MessageInput } from '@pourpace/shared/schemas/messages';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { getOrderRooms, getStaffRooms } from '../../realtime/rooms.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { listLoadRows } from '../loads/loads.queries.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { getVisibleOrderRow, lockOrder } from '../orders/order-access.ts';
import { findOwnMessage } from './messages.queries.ts';

/** After this, a driver has moved on to another pour and can read the thread without being notified of it. */
const NOTIFIED_MINUTES_AFTER_TRIP = 60;

/** A driver may write to any order on which they ever had a load, because the message may have been queued offline. */
async function lockOrderForMessage(db: Database, user: CurrentUser, orderId: string): Promise<OrderRow> {
  const order = await lockOrder(db, user.company_id, orderId);
  const assignment = await db
    .selectFrom('load_assignments')
    .innerJoin('loads', 'loads.id', 'load_assignments.load_id')
    .select('load_id')
    .where('loads.company_id', '=', user.company_id)
    .where('loads.order_id', '=', orderId)
    .where('load_assignments.driver_id', '=', user.id)
    .executeTakeFirst();
  return assignment && user.role === 'driver' ? order : getVisibleOrderRow(db, user, orderId);
}

async function storeMessage(
  { db, now }: Transaction,
  sender: CurrentUser,
  order: OrderRow,
  input: MessageInput,
): Promise<Message> {
  const written_at = getEffectiveTime({ at: input.written_at ?? now, received_at: now });
  const message = { ...input, order_id: order.id, sender_id: sender.id, written_at, sent_at: now };
  const lastMessage = { last_message_id: input.id, last_sent_at: now };
  await db
    .insertInto('messages')
    .values({ ...message, company_id: order.company_id })
    .execute();
  await db
    .insertInto('threads')
    .values({ ...lastMessage, company_id: order.company_id, order_id: order.id })
    .onConflict((conflict) => conflict.column('order_id').doUpdateSet(lastMessage))
    .execute();
  return { ...message, sender_name: sender.name, sender_role: sender.role };
}

function isDriverInvolved({ state, finished_at }: LoadRow, now: string): boolean {
  return state !== 'cancelled' && (finished_at === null || now <= addMinutes(finished_at, NOTIFIED_MINUTES_AFTER_TRIP));
}

async function deliverMessage(transaction: Transaction, order: OrderRow, message: Message): Promise<void> {
  const { db, now, publishEvent } = transaction;
  const { company_id } = order;
  const loads = await listLoadRows(db, order);
  const site = await getCompanyRecord(db, 'sites', { company_id, id: order.site_id });
  // An order without loads was never confirmed, so its customer cannot see it.
  const isInternal = loads.length === 0;
  const driverIds = loads.flatMap((load) => load.driver_id ?? []);

  publishEvent(
    isInternal ? getStaffRooms(company_id, 'messages:read') : getOrderRooms(order, 'messages:read', driverIds),
    'message:new',
    message,
  );
  await notifyUsers(
    transaction,
    {
      companyId: company_id,
      roles: ['admin', 'dispatcher'],
      customerId: isInternal ? undefined : order.customer_id,
      driverIds: loads.filter((load) => isDriverInvolved(load, now)).flatMap((load) => load.driver_id ?? []),
      excludedUserId: message.sender_id,
    },
    {
      type: 'message_received',
      title: `${message.sender_name} · ${site.name}`,
      body: message.body,
      subject_type: 'thread',
      subject_id: order.id,
    },
  );
}

/** Repeating an id returns the stored message and delivers nothing. */
export function sendMessage(
  context: ServerContext,
  user: CurrentUser,
  orderId: string,
  input: MessageInput,
): Promise<Message> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrderForMessage(transaction.db, user, orderId);
    const storedMessage = await findOwnMessage(transaction.db, user, orderId, input.id);
    if (storedMessage) return storedMessage;

    const message = await storeMessage(transaction, user, order, input);
    await deliverMessage(transaction, order, message);
    return message;
  });
}
