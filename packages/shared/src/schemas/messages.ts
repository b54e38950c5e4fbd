import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './common.ts';
import type { Role } from './users.ts';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageInputSchema = z.object({
  id: idSchema,
  body: createTextSchema(MAX_MESSAGE_LENGTH).min(1),
  /** The device's time, for a message that may have waited in the offline queue. */
  written_at: timestampSchema.optional(),
});
export type MessageInput = z.output<typeof messageInputSchema>;

export interface Message extends Required<MessageInput> {
  order_id: string;
  sender_id: string;
  sender_name: string;
  sender_role: Role;
  /** When the server received it, which is also the order of the thread. */
  sent_at: string;
}

/** A thread's id is its order's id. */
export interface Thread {
  id: string;
  order_number: string;
  site_name: string;
  customer_name: string;
}

export interface InboxThread extends Thread {
  last_body: string;
  last_sender_id: string;
  last_sender_name: string;
  last_sent_at: string;
  unread_count: number;
}
