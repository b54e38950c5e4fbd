import { getBody } from './api-client.ts';
import { createCompanyFixture } from './company-fixture.ts';
import { advanceLoad, createConfirmedOrder, getTomorrowAt, putAssignment } from './order-builders.ts';

/** A new company with a confirmed order. By default its loads are 8, 8 and 3 m³, tomorrow at 09:00, 09:20 and 09:40. */
export async function createPour(target, values = {}) {
  const fixture = await createCompanyFixture(target);
  const orderValues = { volume: '19', requested_at: getTomorrowAt('09:00'), ...values };
  return { ...fixture, ...(await createConfirmedOrder(fixture, orderValues)) };
}

export function fetchOrder({ dispatcher, order }) {
  return getBody(dispatcher.get(`/orders/${order.id}`));
}

export async function fetchOrderLoads({ dispatcher, order }) {
  return (await getBody(dispatcher.get(`/orders/${order.id}/loads`))).items;
}

/** Each of the order's loads as "09:20 8.00 planned", in UTC. */
export async function fetchSchedule(pour) {
  return (await fetchOrderLoads(pour)).map((load) => `${load.scheduled_at.slice(11, 16)} ${load.volume} ${load.state}`);
}

export function patchOrder({ dispatcher, order }, changes) {
  return dispatcher.patch(`/orders/${order.id}`, changes);
}

export function postPourChange({ dispatcher, order }, change) {
  return dispatcher.post(`/orders/${order.id}/reschedule`, change);
}

/** Assigns a planned load to the fixture's truck and driver, and advances it to `statusName`. */
export async function startLoad(fixture, load, statusName = 'Loading') {
  await getBody(putAssignment(fixture, load));
  return advanceLoad(fixture, load, statusName);
}

export async function startAndRejectLoad(fixture, load) {
  await startLoad(fixture, load);
  await getBody(fixture.dispatcher.post(`/loads/${load.id}/reject`, { reason: 'Slump too high' }));
}
