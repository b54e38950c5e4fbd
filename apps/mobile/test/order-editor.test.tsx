import { act, screen, waitFor } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { createDraftOrder } from '../../api/test/support/order-builders.ts';
import { createPour, fetchOrder, patchOrder, startLoad } from '../../api/test/support/pour-builders.ts';
import { enterText, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { enterNewOrder, openOrder, openOrders } from './support/orders';
import { saveRecord } from './support/records';

async function fetchOrders({ dispatcher }) {
  return (await getBody(dispatcher.get('/orders'))).items;
}

async function openEditor({ dispatcher, order }) {
  await openOrder(dispatcher, order);
  await pressButton('Edit order');
}

describe('a new order', () => {
  it('previews the split', async () => {
    await enterNewOrder(await createCompanyFixture(api));

    expect(screen.getByText('3 loads: 8, 8, 3, every 20 min')).toBeOnTheScreen();
  });

  it('is saved as a draft', async () => {
    const fixture = await createCompanyFixture(api);
    await enterNewOrder(fixture);
    await enterText('Volume', '7,5');

    await pressButton('Save draft');

    await screen.findByText('Review and confirm');
    expect(await fetchOrders(fixture)).toMatchObject([{ state: 'draft', volume: '7.50' }]);
  });

  it("takes the values of the site's latest order, except those that the user has typed", async () => {
    const fixture = await createCompanyFixture(api);
    const mix = await getBody(fixture.admin.post('/mix-designs', { ...fixture.mix, id: undefined, code: 'C40/50' }));
    await createDraftOrder({ ...fixture, mix }, { pour_rate: '12' });
    await openOrders(fixture.dispatcher);
    await pressButton('New order');
    await enterText('Pour rate', '40');

    await selectOption('Customer', 'Harbor Builders');

    await waitFor(() => expect(screen.getByLabelText('Mix')).toHaveAccessibilityValue({ text: 'C40/50' }));
    expect(screen.getByLabelText('Pour rate')).toHaveDisplayValue('40');
  });

  it.each([
    { fault: 'the response to creating it is lost', injectFault: (network) => network.dropResponses(/POST \/orders$/) },
    { fault: 'confirming it fails', injectFault: (network) => network.replaceResponses(/confirm/, 502, 'Bad gateway') },
    { fault: 'the response to confirming it is lost', injectFault: (network) => network.dropResponses(/confirm/) },
  ])('exists once when $fault and Confirm is pressed again', async ({ injectFault }) => {
    const fixture = await createCompanyFixture(api);
    const { network } = await enterNewOrder(fixture);
    injectFault(network);
    await pressButton('Confirm');
    await screen.findByText(/^The server cannot be reached/);
    network.goOnline();

    await pressButton('Confirm');

    await screen.findByText('Load 3 · 3.00 m³');
    expect(await fetchOrders(fixture)).toMatchObject([{ state: 'confirmed' }]);
  });

  it('takes its load size from a truck that changed while the editor was closed', async () => {
    const { admin, dispatcher, truck } = await createCompanyFixture(api);
    const { runtime } = await openOrders(dispatcher);
    await pressButton('New order');
    await screen.findByLabelText('Load size');
    await pressButton('Back');
    await admin.patch(`/trucks/${truck.id}`, { capacity: '10' });
    await act(() => runtime.queryClient.invalidateQueries());

    await pressButton('New order');

    await waitFor(() => expect(screen.getByLabelText('Load size')).toHaveDisplayValue('10'));
  });

  it('selects no site before its customer is chosen', async () => {
    const { dispatcher, customer } = await createCompanyFixture(api);
    await dispatcher.patch(`/customers/${customer.id}`, { active: false });
    await openOrders(dispatcher);
    await pressButton('New order');
    await pressButton('Add a customer');
    await saveRecord({ 'Customer name': 'Elm Homes' });

    await pressButton('Add site');
    await saveRecord({ 'Site name': 'Elm School', Coordinates: '53.4706, -2.2962' });
    await pressButton('Back');

    expect(await screen.findByText('Choose a customer first')).toBeOnTheScreen();
  });

  it('names the record that the company lacks', async () => {
    const { dispatcher, mix } = await createCompanyFixture(api);
    await dispatcher.delete(`/mix-designs/${mix.id}`);
    await openOrders(dispatcher);

    await pressButton('New order');

    expect(await screen.findByText(/^Add a \w+$/)).toHaveTextContent('Add a mix');
  });
});

describe('a stored order', () => {
  it('shows the effect of a new volume before it is saved', async () => {
    const pour = await createPour(api);
    await openEditor(pour);
    await enterText('Volume', '21');

    await pressButton('Save changes');

    expect(await screen.findByText('3.00 → 5.00 m³')).toBeOnTheScreen();
    expect((await fetchOrder(pour)).volume).toBe('19.00');
  });

  it("shows the server's refusal of a field", async () => {
    const pour = await createPour(api);
    await startLoad(pour, pour.loads[0]);
    await openEditor(pour);
    await enterText('Volume', '5');

    await pressButton('Save changes');

    expect(await screen.findByText('More than this is already delivered or on its way.')).toBeOnTheScreen();
  });

  it('tells the second of two dispatchers, and overwrites nothing', async () => {
    const pour = await createPour(api);
    await openEditor(pour);
    await enterText('Volume', '21');
    await patchOrder(pour, { volume: '30' });

    await pressButton('Save changes');

    expect(await screen.findByText('Someone else changed this order')).toBeOnTheScreen();
    expect((await fetchOrder(pour)).volume).toBe('30.00');
  });

  it("keeps both dispatchers' changes when the second saves again", async () => {
    const pour = await createPour(api);
    await openEditor(pour);
    await enterText('Volume', '21');
    await patchOrder(pour, { purchase_order: 'HB-3021' });
    await pressButton('Save changes');
    await pressButton('Back to the form');

    await pressButton('Save changes');
    await pressButton('Apply changes');

    await screen.findByText('Load 3 · 5.00 m³');
    expect(await fetchOrder(pour)).toMatchObject({ volume: '21.00', purchase_order: 'HB-3021' });
  });

  it('opens with the values that changed while its editor was closed', async () => {
    const pour = await createPour(api);
    await openEditor(pour);
    await screen.findByLabelText('Volume');
    await pressButton('Back');
    await patchOrder(pour, { volume: '30' });
    await screen.findByText('30.00 m³');

    await pressButton('Edit order');

    expect(await screen.findByLabelText('Volume')).toHaveDisplayValue('30');
  });

  it('is cancelled without a question about unsaved input', async () => {
    const pour = await createPour(api);
    await openEditor(pour);
    await enterText('Volume', '21');

    await pressButton('Cancel order');
    await pressButton('Cancel order');

    await screen.findByText('Repeat order');
    expect((await fetchOrder(pour)).state).toBe('cancelled');
  });

  it('is repeated as a draft that needs a date before it is confirmed', async () => {
    const pour = await createPour(api);
    await openOrder(pour.dispatcher, pour.order);

    await pressButton('Repeat order');
    await pressButton('Confirm');

    expect(await screen.findByText('Required')).toBeOnTheScreen();
    expect(await fetchOrders(pour)).toMatchObject([{ state: 'confirmed' }, { state: 'draft', requested_at: null }]);
  });
});
