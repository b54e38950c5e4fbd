import type { LoadState } from './loads.ts';
import type { Message } from './messages.ts';
import type { Notification } from './notifications.ts';
import type { PositionEvent } from './positions.ts';

/** The payload of each event that the server emits. */
export interface SocketEventPayloads {
  position: PositionEvent;
  'load:status': { load_id: string; order_id: string; state: LoadState; status_id: string | null; at: string };
  /** The order or one of its loads changed; `order_id` is null for a company-wide change. Clients refetch. */
  'dispatch:update': { order_id: string | null };
  'message:new': Message;
  'notification:new': Notification;
}

export type SocketEventName = keyof SocketEventPayloads;
