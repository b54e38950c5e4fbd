import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { getMissingVolume } from '@pourpace/shared/rules/order-volume';
import { formatTimestamp } from '@pourpace/shared/rules/time';
import { VOLUME_UNIT_SYMBOLS } from '@pourpace/shared/schemas/company';
import type { NotificationContent } from '@pourpace/shared/schemas/notifications';
import type { Database } from '../../db/database.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { notifyUsers, type Recipients } from './notify-users.ts';

interface LoadTransition {
  order: OrderRow;
  previous: LoadRow;
  current: LoadRow;
}

/** The notification's body is the load's description, followed by `detail`. */
interface LoadNotice extends Pick<NotificationContent, 'type' | 'title'> {
  recipients: Omit<Recipients, 'companyId'>;
  detail?: string | null;
}

/** The driver who still has to run the load. */
function getWorkingDriverId(load: LoadRow): string | null {
  return isLoadFinished(load.state) ? null : load.driver_id;
}

function checkAssignment({ previous, current }: LoadTransition): LoadNotice | null {
  const driverId = getWorkingDriverId(current);
  if (!driverId) return null;
  const recipients = { driverIds: [driverId] };
  if (driverId !== previous.driver_id) return { type: 'load_assigned', title: 'New load', recipients };
  const isChanged = (['scheduled_at', 'truck_id', 'plant_id', 'volume'] as const).some(
    (field) => previous[field] !== current[field],
  );
  return isChanged ? { type: 'load_changed', title: 'Your load has changed', recipients } : null;
}

function checkRemoval({ previous, current }: LoadTransition): LoadNotice | null {
  const driverId = getWorkingDriverId(previous);
  if (!driverId) return null;
  const recipients = { driverIds: [driverId] };
  if (current.state === 'cancelled') return { type: 'load_removed', title: 'Your load is cancelled', recipients };
  return current.driver_id === driverId
    ? null
    : { type: 'load_removed', title: 'Load taken off your list', recipients };
}

function checkRejection({ previous, current }: LoadTransition): LoadNotice | null {
  if (current.state !== 'rejected' || previous.state === 'rejected') return null;
  const driverIds = current.driver_id ? [current.driver_id] : [];
  return {
    type: 'load_rejected',
    title: 'Load rejected',
    detail: current.rejection_reason,
    recipients: { roles: ['admin', 'dispatcher'], driverIds },
  };
}

function checkDeparture({ order, previous, current }: LoadTransition): LoadNotice | null {
  const hasJustDeparted =
    current.state === 'active' && current.departed_at && !previous.departed_at && !current.site_arrived_at;
  return hasJustDeparted
    ? { type: 'truck_departed', title: 'A truck is on its way', recipients: { customerId: order.customer_id } }
    : null;
}

async function getOrderLabels(db: Database, order: OrderRow): Promise<{ siteName: string; volumeUnit: string }> {
  const { name, volume_unit } = await db
    .selectFrom('sites')
    .innerJoin('companies', 'companies.id', 'sites.company_id')
    .select(['sites.name', 'volume_unit'])
    .where('company_id', '=', order.company_id)
    .where('sites.id', '=', order.site_id)
    .executeTakeFirstOrThrow();
  return { siteName: name, volumeUnit: VOLUME_UNIT_SYMBOLS[volume_unit] };
}

/** Notifies the drivers, dispatchers or customer whom the change concerns, except `user`, who made it. */
export async function notifyLoadChange(
  transaction: Transaction,
  user: CurrentUser,
  transition: LoadTransition,
): Promise<void> {
  const { order, previous, current } = transition;
  const notices = [checkAssignment, checkRemoval, checkRejection, checkDeparture].flatMap(
    (check) => check(transition) ?? [],
  );
  for (const { type, title, detail, recipients } of notices) {
    const { siteName, volumeUnit } = await getOrderLabels(transaction.db, order);
    const { volume, scheduled_at } = type === 'load_removed' ? previous : current;
    const description = `${siteName}, ${volume} ${volumeUnit}, due ${formatTimestamp(scheduled_at, user.timezone, 'EEE HH:mm')}`;
    const subject = recipients.customerId
      ? ({ subject_type: 'order', subject_id: order.id } as const)
      : ({ subject_type: 'load', subject_id: current.id } as const);
    await notifyUsers(
      transaction,
      { ...recipients, companyId: order.company_id, excludedUserId: user.id },
      { ...subject, type, title, body: detail ? `${description}: ${detail}` : description },
    );
  }
}

/** Alerts the dispatchers if a rejection has left the completed order short. */
export async function notifyOrderCompleted(
  transaction: Transaction,
  user: CurrentUser,
  order: OrderRow,
  loads: LoadRow[],
): Promise<void> {
  const missingVolume = getMissingVolume(order, loads);
  if (!missingVolume.greaterThan(0) || !loads.some((load) => load.state === 'rejected')) return;
  const { siteName, volumeUnit } = await getOrderLabels(transaction.db, order);
  await notifyUsers(
    transaction,
    { companyId: user.company_id, roles: ['admin', 'dispatcher'] },
    {
      type: 'order_short',
      title: `Order ${order.number} is short`,
      body: `${siteName} is missing ${missingVolume.toFixed(2)} ${volumeUnit} after a rejection.`,
      subject_type: 'order',
      subject_id: order.id,
    },
  );
}
