import { z } from 'zod';
import type { ServerContext } from '../context.ts';

const payloadSchema = z.object({ notification_id: z.uuid() });

export async function sendPush({ db, pushSender }: ServerContext, payload: unknown): Promise<void> {
  if (!pushSender) return;
  const { notification_id } = payloadSchema.parse(payload);
  const notification = await db
    .selectFrom('notifications')
    .selectAll()
    .where('id', '=', notification_id)
    .executeTakeFirst();
  if (!notification) return;
  const { user_id, title, body, type, subject_type, subject_id } = notification;
  await pushSender.send(user_id, title, body, { notification_id, type, subject_type, subject_id });
}
