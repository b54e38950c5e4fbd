import type { PushSender } from '../../apps/api/src/adapters/push-sender.ts';

interface PushMessage {
  userId: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export function createRecordingPushSender(): PushSender & { messages: PushMessage[] } {
  const messages: PushMessage[] = [];
  return {
    messages,
    async send(userId, title, body, data) {
      messages.push({ userId, title, body, data });
    },
  };
}
