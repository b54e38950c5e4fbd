import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture } from '../../../api/test/support/company-fixture.ts';
import { createAssignedLoad, createLoadAtStatus, fetchTrip } from '../../../api/test/support/order-builders.ts';
import { api } from './api';
import { launchApp } from './phone';

/** Opens Driver home in a new company, on a load at `statusName` or, without one, on a load that has not started. */
export async function openDriverHome(statusName) {
  const fixture = await createCompanyFixture(api);
  const load = await (statusName ? createLoadAtStatus(fixture, statusName) : createAssignedLoad(fixture));
  const phone = await launchApp(fixture.driver);
  await screen.findByText(fixture.site.name);
  return { fixture, load, phone };
}

/** Waits until the dispatcher's view of the load matches `expectedValues`, and resolves to it. */
export function waitForTrip(fixture, load, expectedValues) {
  return waitFor(async () => {
    const trip = await fetchTrip(fixture, load);
    expect(trip).toMatchObject(expectedValues);
    return trip;
  });
}
