import type { Trip } from '@pourpace/shared/schemas/trips';
import { getBody, type ApiClient } from '../../../apps/api/test/support/api-client.ts';
import { DEV_LOGINS } from '../seed/dev-logins.ts';
import { fetchItems, type DevServer } from '../seed/dev-server.ts';
import { postPlannedSteps } from '../seed/trip-schedule.ts';
import { createDriverClients } from './simulated-drivers.ts';
import { getSimulatedPosition } from './simulated-route.ts';

const TICK_INTERVAL_MS = 5000;

/** Posts the due steps and the position of the driver's current trip. It keeps no state, so any change is followed. */
async function advanceDriver(driver: ApiClient, now: string): Promise<void> {
  const trips = await fetchItems<Trip>(driver, '/driver/loads');
  const currentTrip =
    trips.find(({ state }) => state === 'active') ??
    trips.find(({ state, order }) => state === 'assigned' && !order.on_hold);
  if (!currentTrip) return;

  const trip = await postPlannedSteps(driver, currentTrip, now);
  if (trip.state !== 'active') return;
  await getBody(driver.post('/positions', { load_id: trip.id, positions: [getSimulatedPosition(trip, now)] }));
}

/** Advances every seeded driver except the test driver, whose loads are left for a person to drive. */
export async function advanceSimulatedDrivers(server: DevServer): Promise<void> {
  const drivers = (await createDriverClients(server)).filter(({ email }) => email !== DEV_LOGINS.driver.email);
  await Promise.all(drivers.map((driver) => advanceDriver(driver, server.clock.getNow())));
}

/** Runs until the process exits. A step can fail when a developer changes its load meanwhile; the next tick recovers. */
export async function startSimulator(server: DevServer): Promise<void> {
  try {
    await advanceSimulatedDrivers(server);
  } catch (error) {
    server.context.logger.warn(`Simulator tick failed: ${String(error)}`);
  }
  setTimeout(startSimulator, TICK_INTERVAL_MS, server).unref();
}
