import type { NotificationContent } from '@pourpace/shared/schemas/notifications';
import type { CompanyTable } from './common.ts';

interface NotificationsTable extends CompanyTable, NotificationContent {
  user_id: string;
  created_at: string;
  read_at: string | null;
}

interface MessagesTable extends CompanyTable {
  order_id: string;
  sender_id: string;
  body: string;
  written_at: string;
  sent_at: string;
}

interface ThreadsTable {
  company_id: string;
  order_id: string;
  last_message_id: string;
  last_sent_at: string;
}

export interface MessagingTables {
  messages: MessagesTable;
  threads: ThreadsTable;
  notifications: NotificationsTable;
}
