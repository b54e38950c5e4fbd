import { randomUUID } from 'node:crypto';
import { addMinutes, getLocalDate } from '@pourpace/shared/rules/time';
import type { Company } from '@pourpace/shared/schemas/company';
import type { StatusKind, Workflow } from '@pourpace/shared/schemas/trip-statuses';
import { allocateNumber } from '../../../apps/api/src/db/number-sequences.ts';
import { runTransaction, type Transaction } from '../../../apps/api/src/db/transaction.ts';
import { getBody } from '../../../apps/api/test/support/api-client.ts';
import { DEV_LOGINS } from './dev-logins.ts';
import { fetchItems, signInDevUser, type DevServer } from './dev-server.ts';
import { planHistory, type HistoryRecords, type PastLoad, type PastOrder } from './history-plan.ts';

interface HistoryOwner {
  company: Company;
  dispatcherId: string;
  workflow: Workflow;
}

/** The statuses that the load reached, with their times. */
function listSteps(load: PastLoad, { items }: Workflow): { status_id: string; at: string }[] {
  const timesByKind: Record<StatusKind, string | null> = {
    plant_arrival: load.plant_arrived_at,
    loading: load.loading_started_at,
    departure: load.departed_at,
    site_arrival: load.site_arrived_at,
    pour_start: load.pour_started_at,
    custom: load.state === 'delivered' ? load.finished_at : null,
  };
  return items.flatMap(({ id, kind }) => (timesByKind[kind] ? { status_id: id, at: timesByKind[kind] } : []));
}

async function insertOrder(
  transaction: Transaction,
  { company, dispatcherId, workflow }: HistoryOwner,
  { order, loads }: PastOrder,
): Promise<void> {
  const { db } = transaction;
  const { id: company_id, timezone, conflict_window_minutes, workflow_version } = company;
  const number = await allocateNumber(transaction, { company_id, timezone }, 'order');
  const { id: order_id } = await db
    .insertInto('orders')
    .values({
      ...order,
      company_id,
      number,
      conflict_window_minutes,
      state: 'completed',
      created_by: dispatcherId,
      created_at: addMinutes(order.requested_at, -1440),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  for (const load of loads) {
    const steps = listSteps(load, workflow);
    await db
      .insertInto('loads')
      .values({
        ...load,
        company_id,
        order_id,
        workflow_version,
        plant_id: order.plant_id,
        ticket_no: await allocateNumber(transaction, { company_id, timezone }, 'ticket'),
        window_ends_at: addMinutes(load.scheduled_at, conflict_window_minutes),
        started_at: load.plant_arrived_at,
        status_id: steps.at(-1)?.status_id,
      })
      .execute();
    const event = {
      company_id,
      workflow_version,
      load_id: load.id,
      by: load.driver_id ?? dispatcherId,
      state: 'accepted',
      offline: false,
      unverified: false,
      awaiting_review: false,
    } as const;
    await db
      .insertInto('status_events')
      .values(steps.map((step) => ({ ...event, ...step, id: randomUUID(), received_at: step.at })))
      .execute();
  }
}

/** Inserts finished orders directly, because posting each of their steps would take a minute. */
export async function seedHistory(server: DevServer): Promise<void> {
  const dispatcher = await signInDevUser(server, DEV_LOGINS.dispatcher.email);
  const { id: dispatcherId, company } = await getBody<{ id: string; company: Company }>(dispatcher.get('/me'));
  const workflow = await getBody<Workflow>(dispatcher.get('/trip-statuses'));
  const records: HistoryRecords = {
    timezone: company.timezone,
    plants: await fetchItems(dispatcher, '/plants'),
    sites: await fetchItems(dispatcher, '/sites'),
    mixes: await fetchItems(dispatcher, '/mix-designs'),
    trucks: await fetchItems(dispatcher, '/trucks'),
  };
  await runTransaction(server.context, async (transaction) => {
    for (const pastOrder of planHistory(records, getLocalDate(transaction.now, company.timezone))) {
      await insertOrder(
        { ...transaction, now: pastOrder.order.requested_at },
        { company, dispatcherId, workflow },
        pastOrder,
      );
    }
  });
}
