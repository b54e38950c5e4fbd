import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { createTrackedLoad, getMinutesAgo } from '../../api/test/support/fleet-builders.ts';
import {
  advanceLoad,
  createConfirmedOrder,
  createLoadAtStatus,
  getTomorrowAt,
} from '../../api/test/support/order-builders.ts';
import { pressButton } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { getMarkerLabels, openCustomerOrder, removeMapsKey } from './support/tracking';

describe("a customer's orders", () => {
  it('lists a running order above an earlier one that has not started', async () => {
    const fixture = await createCompanyFixture(api);
    await createConfirmedOrder(fixture, { requested_at: getTomorrowAt('08:00') });
    await createTrackedLoad(fixture, { order: { requested_at: getTomorrowAt('12:00') } });

    await launchApp(fixture.customerUser);

    const sectionTitles = await screen.findAllByText(/^(Running now|Upcoming)$/);
    expect(sectionTitles.map((title) => title.props.children)).toEqual(['Running now', 'Upcoming']);
  });

  it('lists a completed order under "Past"', async () => {
    const fixture = await createCompanyFixture(api);
    await createLoadAtStatus(fixture, 'Delivered');
    await launchApp(fixture.customerUser);
    await screen.findByText('No upcoming orders');

    await pressButton('Past');

    expect(await screen.findByText(/^8.00 m³ of 8.00 m³ delivered/)).toBeOnTheScreen();
  });
});

describe("a customer's order", () => {
  it('counts down to the next truck, also without a Maps key', async () => {
    const fixture = await createCompanyFixture(api);
    await createTrackedLoad(fixture);

    await openCustomerOrder(fixture, removeMapsKey);

    expect(await screen.findByText(/^\d+ min$/)).toBeOnTheScreen();
  });

  it('labels the estimate of a stale truck', async () => {
    const fixture = await createCompanyFixture(api);
    await createTrackedLoad(fixture, { positions: [{ at: getMinutesAgo(4) }] });

    await openCustomerOrder(fixture);

    expect(await screen.findByText('last estimate · 8.00 m³')).toBeOnTheScreen();
  });

  it('shows the planned time before the first truck leaves', async () => {
    const fixture = await createCompanyFixture(api);
    await createConfirmedOrder(fixture, { requested_at: getTomorrowAt('08:15') });

    await openCustomerOrder(fixture);

    expect(screen.getByText('08:15')).toBeOnTheScreen();
  });

  it('removes a truck from the map when its load ends', async () => {
    const fixture = await createCompanyFixture(api);
    const load = await createTrackedLoad(fixture, { order: { volume: '19' } });
    await openCustomerOrder(fixture);
    await screen.findByLabelText('MX-204 · Departure');

    await advanceLoad(fixture, load, 'Delivered');

    await waitFor(() => expect(getMarkerLabels()).toEqual(['Your site']));
  });

  it('adds a delivered load to the delivered volume', async () => {
    const fixture = await createCompanyFixture(api);
    const load = await createTrackedLoad(fixture, { order: { volume: '19' } });
    await openCustomerOrder(fixture);

    await advanceLoad(fixture, load, 'Delivered');

    expect(await screen.findByLabelText('8.00 m³ of 19.00 m³ delivered')).toBeOnTheScreen();
  });

  it('opens the ticket of a load that has started', async () => {
    const fixture = await createCompanyFixture(api);
    await createTrackedLoad(fixture);
    await openCustomerOrder(fixture);

    await pressButton(/Load 1/);

    expect(await screen.findByRole('heading', { name: 'Delivery ticket' })).toBeOnTheScreen();
  });

  it('shows every load of a large pour on request', async () => {
    const fixture = await createCompanyFixture(api);
    await createConfirmedOrder(fixture, { volume: '96' });
    await openCustomerOrder(fixture);

    await pressButton('Show all 12 loads');

    expect(screen.getByText('Load 12 · 8.00 m³')).toBeOnTheScreen();
  });

  it('stays readable when live tracking fails', async () => {
    const fixture = await createCompanyFixture(api);
    await createTrackedLoad(fixture);

    await openCustomerOrder(fixture, ({ network }) => network.replaceResponses(/GET \/fleet/, 500, 'Server error'));

    expect(await screen.findByText('Live tracking could not be loaded')).toBeOnTheScreen();
  });
});
