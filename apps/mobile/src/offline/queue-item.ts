import type { ErrorBody } from '@pourpace/shared/schemas/errors';
import type { MessageInput } from '@pourpace/shared/schemas/messages';
import type { SampleInput } from '@pourpace/shared/schemas/samples';
import type { TicketInput } from '@pourpace/shared/schemas/tickets';
import type { RejectionInput, StatusEventInput } from '@pourpace/shared/schemas/trips';

export type QueuedWrite =
  | {
      type: 'step';
      load_id: string;
      body: Omit<StatusEventInput, 'offline'>;
      /** The driver knows that the step is outside its geofence, and has asked the dispatcher to accept it. */
      override_requested: boolean;
    }
  | { type: 'undo'; load_id: string; event_id: string; body: { at: string } }
  | { type: 'rejection'; load_id: string; body: Required<RejectionInput> }
  | { type: 'note'; load_id: string; body: { text: string } }
  | { type: 'ticket'; load_id: string; body: TicketInput }
  | { type: 'sample'; load_id: string; body: Omit<SampleInput, 'offline'> }
  | { type: 'message'; order_id: string; body: MessageInput };

export type QueuedWriteType = QueuedWrite['type'];

/** What the Pending sync screen shows for an item, in the user's words. */
export interface QueueItemLabel {
  title: string;
  subtitle: string;
}

/** The stored form of a queued write. Changing it requires a new `format_version` and a migration on read. */
export type QueueItem<Type extends QueuedWriteType = QueuedWriteType> = Extract<QueuedWrite, { type: Type }> & {
  format_version: 1;
  id: string;
  /** Orders the items; the device's clock cannot, because it can be set back. */
  sequence: number;
  created_at: string;
  label: QueueItemLabel;
  /** Set once the server has refused the item. It is then never sent again, and is kept until it is dismissed. */
  refusal: Pick<ErrorBody, 'code' | 'details'> | null;
};

export function isTripProgressItem(item: QueueItem): item is QueueItem<'step' | 'undo' | 'rejection'> {
  return item.type === 'step' || item.type === 'undo' || item.type === 'rejection';
}

/** Items with the same key must reach the server in order. */
export function getOrderingKey(item: QueueItem): string {
  if (item.type === 'message') return `message:${item.order_id}`;
  return isTripProgressItem(item) ? `progress:${item.load_id}` : `${item.type}:${item.load_id}`;
}
