import { addMinutes } from '@pourpace/shared/rules/time';
import { getBody } from './api-client.ts';
import { createTruck, createUser } from './company-fixture.ts';
import { createAssignedLoad, postStep } from './order-builders.ts';
import { postPositions } from './position-builders.ts';

export function getMinutesAgo(minutes) {
  return addMinutes(new Date().toISOString(), -minutes);
}

/** A copy of `fixture` with a new truck and its own driver. */
export async function addTruckAndDriver(fixture, plate) {
  const truck = await createTruck(fixture.admin, { plate });
  return { ...fixture, truck, driver: await createUser(fixture.admin, 'driver') };
}

/** A load that reached `statusName` an hour ago and has since sent `positions`. */
export async function createTrackedLoad(fixture, { statusName = 'Departure', positions = [{}], order = {} } = {}) {
  const load = await createAssignedLoad(fixture, order);
  const stepCount = fixture.statuses.findIndex(({ name }) => name === statusName) + 1;
  for (const { name } of fixture.statuses.slice(0, stepCount)) {
    await getBody(postStep(fixture, load, name, { at: getMinutesAgo(60) }));
  }
  if (positions.length > 0) await getBody(postPositions(fixture.driver, load, positions));
  return load;
}

export async function fetchFleet(user, query = {}) {
  return (await getBody(user.get('/fleet').query(query))).items;
}
