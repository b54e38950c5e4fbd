import { listChangedFields } from '@pourpace/shared/rules/order-changes';
import { listRemainingLoads } from '@pourpace/shared/rules/reschedule';
import { formatTimestamp } from '@pourpace/shared/rules/time';
import { VOLUME_UNIT_SYMBOLS } from '@pourpace/shared/schemas/company';
import type { OrderField } from '@pourpace/shared/schemas/orders';
import type { PourChange } from '@pourpace/shared/schemas/pour-changes';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { getCompany } from '../company/company.queries.ts';
import { listLoadRows } from '../loads/loads.queries.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { notifyDriver } from '../trips/trip-notifications.ts';

const TITLES: Record<PourChange['type'], string> = {
  edit: 'Order changed',
  move: 'Delivery time changed',
  hold: 'Pour on hold',
  resume: 'Pour resumed',
  finish_early: 'Pour finished early',
  replace: 'Replacement planned',
};

/** An edit of only these fields does not concern the customer. */
const INTERNAL_FIELDS: OrderField[] = ['plant_id', 'conflict_window_minutes', 'notes'];
/** These fields change a driver's trip without changing the load's row. */
const TRIP_FIELDS: OrderField[] = ['site_id', 'mix_id'];

function formatArrival(load: LoadRow, timezone: string): string {
  return formatTimestamp(load.scheduled_at, timezone, "EEE d MMM 'at' HH:mm");
}

/** "Order 2027-0132, 19.00 m³ for Harbor Tower." */
async function describeOrder(db: Database, { company_id, site_id, number, volume }: OrderRow): Promise<string> {
  const site = await getCompanyRecord(db, 'sites', { company_id, id: site_id });
  const { volume_unit } = await getCompany(db, company_id);
  return `Order ${number}, ${volume} ${VOLUME_UNIT_SYMBOLS[volume_unit]} for ${site.name}.`;
}

function describeNextLoad(order: OrderRow, nextLoad: LoadRow | undefined, timezone: string): string {
  if (order.on_hold) return 'No further load starts until the pour resumes.';
  return nextLoad ? `The next load is due ${formatArrival(nextLoad, timezone)}.` : 'No further load is planned.';
}

function notifyCustomer(transaction: Transaction, order: OrderRow, title: string, body: string): Promise<void> {
  return notifyUsers(
    transaction,
    { companyId: order.company_id, customerId: order.customer_id },
    { type: 'order_changed', title, body, subject_type: 'order', subject_id: order.id },
  );
}

/** The first of `loads` for each driver. */
function listDriversNextLoads(loads: LoadRow[]): { driverId: string; load: LoadRow }[] {
  return loads.flatMap((load) => {
    const isFirst = load === loads.find((other) => other.driver_id === load.driver_id);
    return load.driver_id && isFirst ? { driverId: load.driver_id, load } : [];
  });
}

/** Tells the customer about the change, and the drivers about what `notifyLoadChange` cannot see in their loads. */
export async function notifyPourChange(
  transaction: Transaction,
  { timezone }: CurrentUser,
  { type, previous, current: order }: { type: PourChange['type']; previous: OrderRow; current: OrderRow },
): Promise<void> {
  const changedFields = listChangedFields(previous, order);
  if (type === 'edit' && changedFields.every((field) => INTERNAL_FIELDS.includes(field))) return;
  const title = TITLES[type];
  const orderText = await describeOrder(transaction.db, order);
  const loads = listRemainingLoads(await listLoadRows(transaction.db, order));
  await notifyCustomer(transaction, order, title, `${orderText} ${describeNextLoad(order, loads[0], timezone)}`);

  const concernsDrivers =
    type === 'hold' || type === 'resume' || changedFields.some((field) => TRIP_FIELDS.includes(field));
  if (!concernsDrivers) return;
  for (const { driverId, load } of listDriversNextLoads(loads)) {
    const instruction = order.on_hold
      ? 'Do not start your next load yet.'
      : `Your next load is due ${formatArrival(load, timezone)}.`;
    await notifyDriver(transaction, load, driverId, {
      type: 'order_changed',
      title,
      body: `${orderText} ${instruction}`,
    });
  }
}

export async function notifyOrderCancelled(transaction: Transaction, order: OrderRow): Promise<void> {
  await notifyCustomer(transaction, order, 'Order cancelled', await describeOrder(transaction.db, order));
}
