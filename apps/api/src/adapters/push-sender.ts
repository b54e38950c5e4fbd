import type { Database } from '../db/database.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export interface PushSender {
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

/** Posts each notification, with the user's push token, to the operator's gateway. */
export function createWebhookPushSender(webhookUrl: string, db: Database): PushSender {
  return {
    async send(userId, title, body, data) {
      const user = await db.selectFrom('users').select('push_token').where('id', '=', userId).executeTakeFirst();
      if (!user?.push_token) return;
      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ user_id: userId, push_token: user.push_token, title, body, data }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`PUSH_WEBHOOK_URL responded with status ${response.status}`);
    },
  };
}
