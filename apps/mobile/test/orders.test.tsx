import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture, createUser } from '../../api/test/support/company-fixture.ts';
import {
  createAssignedLoad,
  createDraftOrder,
  getTomorrowAt,
  putAssignment,
} from '../../api/test/support/order-builders.ts';
import {
  createPour,
  fetchSchedule,
  postPourChange,
  startAndRejectLoad,
  startLoad,
} from '../../api/test/support/pour-builders.ts';
import { enterText, pressButton, selectOption, selectTimestamp } from './support/actions';
import { api } from './support/api';
import { openOrder, openOrders } from './support/orders';

describe('the list', () => {
  const draftTime = '2150-03-01T09:00:00.000Z';

  it('prompts for the first order', async () => {
    await openOrders((await createCompanyFixture(api)).dispatcher);

    expect(await screen.findByText('No orders yet — create the first order')).toBeOnTheScreen();
  });

  it.each([
    { name: 'state', applyFilter: () => selectOption('All states', 'Draft') },
    { name: 'date', applyFilter: () => selectTimestamp('Date', draftTime) },
    { name: 'search text', applyFilter: () => enterText('Number, customer or site', 'hb-30') },
  ])('is filtered by $name', async ({ applyFilter }) => {
    const pour = await createPour(api);
    await openOrders(pour.dispatcher);
    await screen.findByText(pour.order.number);

    await applyFilter();
    await screen.findByText('No orders match');
    const draft = await createDraftOrder(pour, { requested_at: draftTime, purchase_order: 'HB-3021' });

    expect(await screen.findByText(draft.number)).toBeOnTheScreen();
  });
});

describe('an order', () => {
  it('assigns a truck to a load that has none', async () => {
    const pour = await createPour(api);
    await openOrder(pour.dispatcher, pour.order);

    await pressButton('Load 2 · 8.00 m³');
    await screen.findByLabelText('Truck');
    await pressButton('Assign');

    expect(await screen.findByText('Due 09:20 · MX-204')).toBeOnTheScreen();
  });

  it('opens a load that has no truck', async () => {
    const pour = await createPour(api);
    await openOrder(pour.dispatcher, pour.order);
    await pressButton('Load 2 · 8.00 m³');

    await pressButton('Open load');

    expect(await screen.findByRole('button', { name: 'Cancel load' })).toBeOnTheScreen();
  });

  it('offers a manager no change', async () => {
    const pour = await createPour(api);

    await openOrder(await createUser(pour.admin, 'manager'), pour.order);

    expect(screen.queryAllByText(/^(Edit order|Move|Hold|Assign|Repeat order|Cancel order)$/).length).toBe(0);
  });

  it('names the conflict that a move would cause', async () => {
    const pour = await createPour(api);
    await putAssignment(pour, pour.loads[0]);
    const { order_number } = await createAssignedLoad(pour, { requested_at: getTomorrowAt('11:20') });
    await openOrder(pour.dispatcher, pour.order);

    await pressButton('Move');
    await pressButton('+30');

    expect(await screen.findByText(`MX-204 is on order ${order_number} until 13:20`)).toBeOnTheScreen();
  });

  it('moves its loads by the typed minutes', async () => {
    const pour = await createPour(api);
    await openOrder(pour.dispatcher, pour.order);
    await pressButton('Move');
    await enterText('Move by', '25');

    await pressButton('Move loads');

    expect(await screen.findByText('Due 10:05 · No truck yet')).toBeOnTheScreen();
  });

  it('is not moved a second time when another dispatcher has just moved it', async () => {
    const pour = await createPour(api, { volume: '8' });
    await openOrder(pour.dispatcher, pour.order);
    await pressButton('Move');
    await postPourChange(pour, { type: 'move', minutes: 15 });
    await screen.findByText('09:15 → 09:30');

    await pressButton('Move loads');

    expect(await screen.findByText(/^Someone else has just changed this/)).toBeOnTheScreen();
    expect(await fetchSchedule(pour)).toEqual(['09:15 8.00 planned']);
  });

  it('is held, then resumed at the chosen time', async () => {
    const pour = await createPour(api, { volume: '16' });
    await openOrder(pour.dispatcher, pour.order);
    await pressButton('Hold');
    await pressButton('Put on hold');

    await pressButton('Resume');
    await selectTimestamp('Next arrival on site', getTomorrowAt('14:00'));
    await pressButton('Resume pour');

    await waitFor(async () => expect(await fetchSchedule(pour)).toEqual(['14:00 8.00 planned', '14:20 8.00 planned']));
  });

  it('is finished early', async () => {
    const pour = await createPour(api);
    await startLoad(pour, pour.loads[0], 'Delivered');
    await openOrder(pour.dispatcher, pour.order);

    await pressButton('Finish early');
    await pressButton('Finish pour');

    expect(await screen.findByText('The site did not need the last 11.00 m³.')).toBeOnTheScreen();
  });

  it('gets a replacement for a rejected load', async () => {
    const pour = await createPour(api);
    await startAndRejectLoad(pour, pour.loads[0]);
    await openOrder(pour.dispatcher, pour.order);

    await pressButton('Replace load');
    await pressButton('Add to the order');

    expect(await screen.findByText('Load 4 · 8.00 m³')).toBeOnTheScreen();
  });
});
