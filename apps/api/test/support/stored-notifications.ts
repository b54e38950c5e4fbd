import type { NotificationType } from '@pourpace/shared/schemas/notifications';
import type { TestUser } from './company-fixture.ts';
import type { TestServer } from './test-server.ts';

export function listStoredNotifications({ context }: TestServer, user: TestUser, type: NotificationType) {
  return context.db
    .selectFrom('notifications')
    .selectAll()
    .where('user_id', '=', user.id)
    .where('type', '=', type)
    .execute();
}
