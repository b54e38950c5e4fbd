import type { NotificationContent } from '@pourpace/shared/schemas/notifications';
import type { CompanyTable } from './common.ts';

interface NotificationsTable extends CompanyTable, NotificationContent {
  user_id: string;
  created_at: string;
  read_at: string | null;
}

export interface MessagingTables {
  notifications: NotificationsTable;
}
