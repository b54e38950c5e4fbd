import type { Load } from '@pourpace/shared/schemas/loads';
import type { StatusEvent } from '@pourpace/shared/schemas/trips';
import type { Test } from 'supertest';
import { getBody } from './api-client.ts';
import { createTruck, createUser, type CompanyFixture } from './company-fixture.ts';
import { fetchTrip, postStep, putAssignment } from './order-builders.ts';

export const SIGNATURE_PATH =
  'M190 80L140 70L105 95L125 135L175 165L170 210L110 220M215 100L235 215L270 140L300 210L335 95' +
  'M345 200L370 160L380 200L410 160L420 200L455 165L500 185M120 250L490 225';

/** Posts `statusName` from 3,006 m north of its geofence's pin, and resolves to the refused event. */
export async function postStepOutsideGeofence(
  fixture: CompanyFixture,
  load: Load,
  statusName: 'Arrival at plant' | 'On site',
): Promise<StatusEvent> {
  const { lat } = statusName === 'On site' ? fixture.site : fixture.plant;
  await postStep(fixture, load, statusName, { lat: lat + 0.027 }).expect(422);
  return (await fetchTrip(fixture, load)).events.at(-1) as StatusEvent;
}

/** Posts the steps as a phone does after it was offline, and resolves to their events, accepted or refused. */
export async function syncOfflineSteps(
  fixture: CompanyFixture,
  load: Load,
  statusNames = fixture.statuses.map((status) => status.name),
): Promise<StatusEvent[]> {
  for (const statusName of statusNames) await postStep(fixture, load, statusName, { offline: true });
  return (await fetchTrip(fixture, load)).events.slice(-statusNames.length);
}

/** Assigns the load to a new truck and driver, and resolves to a fixture with them. */
export async function reassignLoad(fixture: CompanyFixture, load: Load): Promise<CompanyFixture> {
  const driver = await createUser(fixture.admin, 'driver', { name: 'Robin Relief' });
  const otherFixture = { ...fixture, driver, truck: await createTruck(fixture.admin, { plate: 'MX-310' }) };
  await getBody(putAssignment(otherFixture, load));
  return otherFixture;
}

export function postOverride({ dispatcher }: CompanyFixture, event: StatusEvent): Test {
  return dispatcher.post(`/status-events/${event.id}/override`, { reason: 'Confirmed by phone' });
}

export function postRevert({ dispatcher }: CompanyFixture, event: StatusEvent): Test {
  return dispatcher.post(`/status-events/${event.id}/revert`, { reason: 'Tapped by mistake' });
}

export function postCancellation({ dispatcher }: CompanyFixture, load: Load): Test {
  return dispatcher.post(`/loads/${load.id}/cancel`, { reason: 'No longer needed' });
}

/** Puts the driver's ticket, by default a signed one. */
export function putTicket({ driver }: CompanyFixture, load: Load, values: object = {}): Test {
  return driver.put(`/loads/${load.id}/ticket`, {
    water_added: '20',
    returned_volume: '0.5',
    unsigned: false,
    receiver_name: 'Sam Site',
    signature_path: SIGNATURE_PATH,
    ...values,
  });
}
