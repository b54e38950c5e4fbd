import { fetchTrip } from '../../api/test/support/order-builders.ts';
import { createTripPhone, deliverPosition, listShownTitles, ROAD } from './support/trip-phone';

describe('the arrival prompt', () => {
  it('is shown once, also across a restart', async () => {
    const { fixture, phone } = await createTripPhone('Departure');

    await deliverPosition(phone, fixture.site);
    phone.killApp();
    await deliverPosition(phone, fixture.site);

    expect(listShownTitles(phone, /reached/)).toEqual(['You have reached Harbor Tower']);
  });

  it('does not advance the status', async () => {
    const { fixture, load, phone } = await createTripPhone('Departure');

    await deliverPosition(phone, fixture.site);

    expect((await fetchTrip(fixture, load)).status_name).toBe('Departure');
  });

  it.each([
    ['outside the geofence', 'Departure', () => ROAD],
    ['for an inaccurate position', 'Departure', ({ site }) => ({ ...site, accuracy_m: 2000 })],
    ['when the next status requires no geofence', 'On site', ({ site }) => site],
  ])('is not shown %s', async (_description, statusName, getPosition) => {
    const { fixture, phone } = await createTripPhone(statusName);

    await deliverPosition(phone, getPosition(fixture));

    expect(listShownTitles(phone, /reached/)).toEqual([]);
  });
});
