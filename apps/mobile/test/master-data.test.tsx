import { act, screen, waitFor } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture, createUser } from '../../api/test/support/company-fixture.ts';
import { createAssignedLoad, createDraftOrder } from '../../api/test/support/order-builders.ts';
import { enterText, openMenuItem, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { saveRecord } from './support/records';

async function openRecord(admin, listName, recordName) {
  const phone = await launchApp(admin);
  await openMenuItem('Setup');
  await pressButton(new RegExp(`^${listName}`));
  await pressButton(new RegExp(recordName));
  return phone;
}

it('shows an edit in the list', async () => {
  const { admin } = await createCompanyFixture(api);
  await openRecord(admin, 'Trucks', 'MX-204');

  await saveRecord({ 'Drum capacity': '7,5' });

  expect(await screen.findByText('7.50 m³')).toBeOnTheScreen();
});

it("clears a truck's default driver", async () => {
  const { admin, truck } = await createCompanyFixture(api);
  await openRecord(admin, 'Trucks', 'MX-204');

  await selectOption('Default driver', 'No default driver');
  await saveRecord();

  expect(await getBody(admin.get(`/trucks/${truck.id}`))).toEqual({ ...truck, default_driver_id: null });
});

it('keeps the input when saving fails', async () => {
  const { admin } = await createCompanyFixture(api);
  await openRecord(admin, 'Test standards', 'ASTM C39');

  await enterText('Standard code', 'EN 12390-3');
  await pressButton('Save');

  expect(await screen.findByText('Another record already has this value.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Standard code')).toHaveDisplayValue('EN 12390-3');
});

it('stores one record, with the latest input, when saving is repeated after a lost response', async () => {
  const { admin } = await createCompanyFixture(api);
  const { network } = await openRecord(admin, 'Plants', 'Add plant');
  network.dropResponses(/^POST \/plants/);
  await enterText('Plant name', 'West');
  await enterText('Coordinates', '53.5, -2.3');
  await pressButton('Save');
  await screen.findByText(/^The server cannot be reached/);
  network.goOnline();

  await saveRecord({ 'Plant name': 'West Plant' });

  const { items } = await getBody(admin.get('/plants'));
  expect(items.map(({ name }) => name)).toEqual(['North Plant', 'West Plant']);
});

it('reads test ages from a typed list', async () => {
  const { admin } = await createCompanyFixture(api);
  await openRecord(admin, 'Test standards', 'ASTM C39');

  await saveRecord({ 'Test ages': '56, 7 28' });

  expect(await screen.findByText(/Tested on day 7, 28, 56/)).toBeOnTheScreen();
});

it('deletes a record without asking about unsaved input', async () => {
  const { admin } = await createCompanyFixture(api);
  await openRecord(admin, 'Trucks', 'MX-204');
  await enterText('Plate', 'MX-9');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No trucks yet')).toBeOnTheScreen();
});

it('offers to deactivate a record that cannot be deleted', async () => {
  const fixture = await createCompanyFixture(api);
  await createDraftOrder(fixture);
  await openRecord(fixture.admin, 'Mixes', 'C30/37');

  await pressButton('Delete');
  await pressButton('Delete');
  await screen.findByText('C30/37 cannot be deleted');
  await pressButton('Deactivate');

  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
});

it('reactivates a record', async () => {
  const { admin, plant } = await createCompanyFixture(api);
  await admin.patch(`/plants/${plant.id}`, { active: false });
  await openRecord(admin, 'Plants', 'North Plant');

  await pressButton('Reactivate');
  await screen.findByText('Deactivate');
  await saveRecord();

  expect(await getBody(admin.get(`/plants/${plant.id}`))).toEqual(plant);
});

it('lists the unfinished loads of a truck before deactivating it', async () => {
  const fixture = await createCompanyFixture(api);
  const load = await createAssignedLoad(fixture);
  await openRecord(fixture.admin, 'Trucks', 'MX-204');

  await pressButton('Deactivate');

  expect(await screen.findByText(/MX-204 has 1 unfinished load/)).toHaveTextContent(
    `Harbor Tower · ${load.order_number}`,
    { exact: false },
  );
});

it('returns to the list after deleting a customer', async () => {
  const { admin } = await createCompanyFixture(api);
  await admin.post('/customers', { name: 'Elm Homes' });
  await openRecord(admin, 'Customers', 'Elm Homes');
  await pressButton('Edit');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('Harbor Builders')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Elm Homes')).not.toBeOnTheScreen());
});

it('says when a search has no match', async () => {
  const { admin } = await createCompanyFixture(api);
  await launchApp(await createUser(admin, 'quality'));
  await openMenuItem('Mixes');

  await enterText('Search mixes', 'C99');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('keeps typed input when the record is refetched', async () => {
  const { admin } = await createCompanyFixture(api);
  const { runtime } = await openRecord(admin, 'Customers', 'Harbor Builders');
  await pressButton('Edit');
  await enterText('Tax ID', 'GB 123');

  await act(() => runtime.queryClient.invalidateQueries());

  expect(await screen.findByLabelText('Tax ID')).toHaveDisplayValue('GB 123');
});

it('shows a record read-only to a role without the write permission', async () => {
  const { admin } = await createCompanyFixture(api);
  await launchApp(await createUser(admin, 'manager'));
  await openMenuItem('Customers');
  await pressButton(/Harbor Builders/);

  await pressButton(/Harbor Tower/);

  expect(await screen.findByLabelText('Site name')).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: /Save|Delete|Deactivate|My location/ })).not.toBeOnTheScreen();
});

it('selects a customer that is added from the picker', async () => {
  const { dispatcher } = await createCompanyFixture(api);
  await launchApp(dispatcher);
  await openMenuItem('Orders');
  await pressButton('New order');

  await selectOption('Customer', 'Add customer');
  await saveRecord({ 'Customer name': 'Elm Homes' });

  expect(screen.getByRole('button', { name: 'Customer' })).toHaveTextContent(/Elm Homes/);
});
