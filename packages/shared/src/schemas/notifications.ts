import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './common.ts';

export type NotificationType =
  | 'load_assigned'
  | 'load_changed'
  | 'load_removed'
  | 'load_rejected'
  | 'order_changed'
  | 'order_short'
  | 'truck_departed'
  | 'override_requested'
  | 'override_decided'
  | 'message_received'
  | 'strength_warning'
  | 'certificate_issued'
  | 'certificate_non_conforming'
  | 'certificate_voided';

/** The record that a tap on the notification opens. The id of a `thread` is its order's id. */
export type NotificationSubjectType = 'load' | 'order' | 'thread' | 'sample' | 'certificate';

export interface NotificationContent {
  type: NotificationType;
  title: string;
  body: string;
  subject_type: NotificationSubjectType;
  subject_id: string;
}

export interface Notification extends NotificationContent {
  id: string;
  created_at: string;
  read_at: string | null;
}

export interface UnreadCounts {
  notification_count: number;
  /** The unread notifications that announce a message. */
  message_count: number;
}

/** Selects the caller's notifications up to and including `until`, optionally only one thread's or only one by `id`. */
export const readMarkerSchema = z.object({
  until: timestampSchema,
  thread_id: idSchema.optional(),
  id: idSchema.optional(),
});
export type ReadMarker = z.output<typeof readMarkerSchema>;

export const pushTokenInputSchema = z.object({ push_token: createTextSchema(2000).min(1).nullable() });
