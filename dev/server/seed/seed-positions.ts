import { addMinutes, getMinutesBetween } from '@pourpace/shared/rules/time';
import { MAX_POSITIONS_PER_BATCH, type PositionInput } from '@pourpace/shared/schemas/positions';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { getBody } from '../../../apps/api/test/support/api-client.ts';
import { createDriverClients } from '../simulator/simulated-drivers.ts';
import { getSimulatedPosition } from '../simulator/simulated-route.ts';
import { fetchItems, type DevServer } from './dev-server.ts';

const POSITIONS_PER_MINUTE = 4;

function buildRoute(trip: Trip, now: string): PositionInput[] {
  const positionCount = Math.floor(getMinutesBetween(trip.started_at ?? now, now) * POSITIONS_PER_MINUTE) + 1;
  return Array.from({ length: Math.min(positionCount, MAX_POSITIONS_PER_BATCH) }, (_, index) =>
    getSimulatedPosition(trip, addMinutes(now, -index / POSITIONS_PER_MINUTE)),
  );
}

/** Gives each active load its route so far. */
export async function seedPositions(server: DevServer): Promise<void> {
  for (const driver of await createDriverClients(server)) {
    const trips = await fetchItems<Trip>(driver, '/driver/loads');
    for (const trip of trips.filter(({ state }) => state === 'active')) {
      const positions = buildRoute(trip, server.clock.getNow());
      await getBody(driver.post('/positions', { load_id: trip.id, positions }));
    }
  }
}
