import { randomUUID } from 'node:crypto';
import { addDays, addMinutes } from '@pourpace/shared/rules/time';
import type { Page } from '@pourpace/shared/schemas/common';
import type { Load, LoadAssignment } from '@pourpace/shared/schemas/loads';
import type { Order, OrderInput } from '@pourpace/shared/schemas/orders';
import type { StatusEventInput, Trip } from '@pourpace/shared/schemas/trips';
import type { Test } from 'supertest';
import { getBody } from './api-client.ts';
import type { CompanyFixture } from './company-fixture.ts';

// Each builder uses the fixture's customer, truck and driver. To use another, pass `{ ...fixture, truck: otherTruck }`.

/** Tomorrow at `time` (HH:mm) in UTC. */
export function getTomorrowAt(time: string): string {
  return `${addDays(new Date().toISOString().slice(0, 10), 1)}T${time}:00.000Z`;
}

/** By default, one 8 m³ load in 30 minutes. */
export function buildOrderInput(
  { customer, site, plant, mix }: CompanyFixture,
  values: Partial<OrderInput> = {},
): OrderInput {
  const requested_at = addMinutes(new Date().toISOString(), 30);
  return {
    customer_id: customer.id,
    site_id: site.id,
    plant_id: plant.id,
    mix_id: mix.id,
    volume: '8',
    pour_rate: '24',
    requested_at,
    ...values,
  };
}

export function createDraftOrder(fixture: CompanyFixture, values?: Partial<OrderInput>): Promise<Order> {
  return getBody(fixture.dispatcher.post('/orders', buildOrderInput(fixture, values)));
}

export async function createConfirmedOrder(
  fixture: CompanyFixture,
  values?: Partial<OrderInput>,
): Promise<{ order: Order; loads: Load[] }> {
  const draft = await createDraftOrder(fixture, values);
  const order = await getBody<Order>(fixture.dispatcher.post(`/orders/${draft.id}/confirm`));
  const { items } = await getBody<Page<Load>>(fixture.dispatcher.get(`/orders/${order.id}/loads`));
  return { order, loads: items };
}

export async function createPlannedLoad(fixture: CompanyFixture, values?: Partial<OrderInput>): Promise<Load> {
  const { loads } = await createConfirmedOrder(fixture, values);
  return loads[0] as Load;
}

export function putAssignment(
  { dispatcher, truck, driver }: CompanyFixture,
  load: Load,
  values: Partial<LoadAssignment> = {},
): Test {
  return dispatcher.put(`/loads/${load.id}/assignment`, { truck_id: truck.id, driver_id: driver.id, ...values });
}

export async function createAssignedLoad(fixture: CompanyFixture, values?: Partial<OrderInput>): Promise<Load> {
  return getBody(putAssignment(fixture, await createPlannedLoad(fixture, values)));
}

export function fetchTrip({ dispatcher }: CompanyFixture, load: Pick<Load, 'id'>): Promise<Trip> {
  return getBody(dispatcher.get(`/loads/${load.id}`));
}

/** Posts the driver's step, by default now and from inside the geofence that it requires. */
export function postStep(
  fixture: CompanyFixture,
  load: Load,
  statusName: string,
  values: Partial<StatusEventInput> = {},
): Test {
  const status = fixture.statuses.find(({ name }) => name === statusName);
  const { lat, lng } = status?.requires_geofence === 'plant' ? fixture.plant : fixture.site;
  const event = {
    id: randomUUID(),
    status_id: status?.id,
    at: new Date().toISOString(),
    offline: false,
    lat,
    lng,
    ...values,
  };
  return fixture.driver.post(`/loads/${load.id}/status-events`, event);
}

/** Posts each remaining step up to and including `statusName`. */
export async function advanceLoad(fixture: CompanyFixture, load: Load, statusName: string): Promise<Trip> {
  const names = fixture.statuses.map((status) => status.name);
  const { status_name } = await fetchTrip(fixture, load);
  for (const name of names.slice(names.indexOf(status_name ?? '') + 1, names.indexOf(statusName) + 1)) {
    await getBody(postStep(fixture, load, name));
  }
  return fetchTrip(fixture, load);
}

export async function createLoadAtStatus(
  fixture: CompanyFixture,
  statusName: string,
  values?: Partial<OrderInput>,
): Promise<Trip> {
  return advanceLoad(fixture, await createAssignedLoad(fixture, values), statusName);
}
