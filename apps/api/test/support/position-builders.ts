import type { Page } from '@pourpace/shared/schemas/common';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { PositionEvent, PositionInput } from '@pourpace/shared/schemas/positions';
import type { Test } from 'supertest';
import { getBody, type ApiClient } from './api-client.ts';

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
