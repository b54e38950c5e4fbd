import type { Page } from '@pourpace/shared/schemas/common';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { PositionEvent, PositionInput } from '@pourpace/shared/schemas/positions';
import type { StatusEvent } from '@pourpace/shared/schemas/trips';
import type { Test } from 'supertest';
import { getBody, type ApiClient } from './api-client.ts';
import type { CompanyFixture } from './company-fixture.ts';
import { advanceLoad, fetchTrip } from './order-builders.ts';
import { postCancellation, postRevert, reassignLoad } from './trip-builders.ts';

/** Posts one batch. A position is by default dated now, between the fixture's plant and site. */
export function postPositions(
  driver: ApiClient,
  load: Pick<Load, 'id'>,
  positions: Partial<PositionInput>[] = [{}],
): Test {
  const defaults = { lat: 53.5, lng: -2.25, at: new Date().toISOString() };
  return driver.post('/positions', {
    load_id: load.id,
    positions: positions.map((position) => ({ ...defaults, ...position })),
  });
}

export async function fetchMarkers(user: ApiClient): Promise<PositionEvent[]> {
  return (await getBody<Page<PositionEvent>>(user.get('/positions'))).items;
}

/** Reverts the trip's steps and assigns the load to a new truck and driver. Resolves to the fixture with those two. */
export async function reassignStartedLoad(fixture: CompanyFixture, load: Load): Promise<CompanyFixture> {
  const { events } = await fetchTrip(fixture, load);
  await getBody(postRevert(fixture, events[0] as StatusEvent));
  return reassignLoad(fixture, load);
}

/** Each way in which a load stops being its driver's active load. */
export const TRIP_ENDINGS: Record<string, (fixture: CompanyFixture, load: Load) => Promise<unknown>> = {
  delivery: (fixture, load) => advanceLoad(fixture, load, 'Delivered'),
  rejection: ({ dispatcher }, load) => getBody(dispatcher.post(`/loads/${load.id}/reject`, { reason: 'Wrong mix' })),
  cancellation: (fixture, load) => getBody(postCancellation(fixture, load)),
  reassignment: reassignStartedLoad,
};
