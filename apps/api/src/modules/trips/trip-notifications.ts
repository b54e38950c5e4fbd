import type { NotificationContent } from '@pourpace/shared/schemas/notifications';
import type { LoadRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { notifyUsers } from '../notifications/notify-users.ts';

type NotificationText = Pick<NotificationContent, 'type' | 'title' | 'body'>;

export function notifyDispatchers(transaction: Transaction, load: LoadRow, text: NotificationText): Promise<void> {
  return notifyUsers(
    transaction,
    { companyId: load.company_id, roles: ['admin', 'dispatcher'] },
    { ...text, subject_type: 'load', subject_id: load.id },
  );
}

export function notifyDriver(
  transaction: Transaction,
  load: LoadRow,
  driverId: string,
  text: NotificationText,
): Promise<void> {
  return notifyUsers(
    transaction,
    { companyId: load.company_id, driverIds: [driverId] },
    { ...text, subject_type: 'load', subject_id: load.id },
  );
}

export function notifyOverrideRequested(
  transaction: Transaction,
  driver: CurrentUser,
  load: LoadRow,
  statusName: string,
): Promise<void> {
  return notifyDispatchers(transaction, load, {
    type: 'override_requested',
    title: 'Override request',
    body: `${driver.name} needs your approval for “${statusName}” on ticket ${load.ticket_no}.`,
  });
}
