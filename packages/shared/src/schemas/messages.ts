// TODO
export type MessageInput = { id: string; body: string };

export interface Message {
  id: string;
  order_id: string;
  sender_id: string;
  body: string;
  sent_at: string;
}
