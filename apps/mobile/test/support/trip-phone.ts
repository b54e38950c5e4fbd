import { createCompanyFixture } from '../../../api/test/support/company-fixture.ts';
import { createTrackedLoad } from '../../../api/test/support/fleet-builders.ts';
import { createAssignedLoad } from '../../../api/test/support/order-builders.ts';
import { api } from './api';
import { buildDevicePosition } from './fakes/location';
import { createDriverPhone } from './headless-driver';

export const ROAD = { lat: 53.49, lng: -2.26 };

/** A signed-in driver whose load started an hour ago and is at `statusName`, or has not started without one. */
export async function createTripPhone(statusName) {
  const fixture = await createCompanyFixture(api);
  const load = await (statusName
    ? createTrackedLoad(fixture, { statusName, positions: [] })
    : createAssignedLoad(fixture));
  const phone = await createDriverPhone(fixture.driver);
  await phone.runtime.tracker.syncSharing();
  return { fixture, load, phone, location: phone.device.location };
}

export function deliverPosition(phone, values = {}) {
  return phone.runtime.tracker.handlePositions([buildDevicePosition({ ...ROAD, ...values })]);
}

export function listShownTitles(phone, pattern) {
  const { calls } = phone.device.notifications.showNotification.mock;
  return calls.map(([{ title }]) => title).filter((title) => pattern.test(title));
}
