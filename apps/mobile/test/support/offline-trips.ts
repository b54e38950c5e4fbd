import { createCompanyFixture } from '../../../api/test/support/company-fixture.ts';
import { createAssignedLoad } from '../../../api/test/support/order-builders.ts';
import { api } from './api';
import { createDriverPhone, syncQueue, tapNextStep } from './headless-driver';

/** A driver's phone that has cached one assigned load. */
export async function startTrip() {
  const fixture = await createCompanyFixture(api);
  const load = await createAssignedLoad(fixture);
  return { fixture, load, phone: await createDriverPhone(fixture.driver) };
}

export async function startOfflineTrip() {
  const trip = await startTrip();
  trip.phone.network.goOffline();
  return trip;
}

export async function reconnectPhone(phone) {
  phone.network.goOnline();
  await syncQueue(phone);
}

export async function tapSteps(phone, stepCount, options) {
  const steps = [];
  while (steps.length < stepCount) steps.push(await tapNextStep(phone, options));
  return steps;
}
