import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../api/test/support/order-builders.ts';
import { enterText, pressButton } from './support/actions';
import { api } from './support/api';
import { addStatus, openStatusEditor } from './support/trip-statuses';

/** Resolves to the statuses on the server. */
async function saveStatuses(admin) {
  await pressButton('Save');
  await screen.findByText('Trip statuses saved');
  return (await getBody(admin.get('/trip-statuses'))).items;
}

it("saves a status's edited name, color and geofence", async () => {
  const { admin, statuses } = await createCompanyFixture(api);
  await openStatusEditor(admin);

  await pressButton('Edit Loading');
  await enterText('Name', 'Batching');
  await act(async () => void fireEvent.press(screen.getByRole('radio', { name: 'Red' })));
  await pressButton('At the plant');
  await pressButton('Done');

  expect((await saveStatuses(admin))[1]).toMatchObject({
    id: statuses[1].id,
    name: 'Batching',
    color: '#FF6B6B',
    requires_geofence: 'plant',
  });
});

it('saves a new order of the statuses', async () => {
  const { admin } = await createCompanyFixture(api);
  await openStatusEditor(admin);

  await pressButton('Move Loading up');

  expect((await saveStatuses(admin))[0].name).toBe('Loading');
});

it('explains why a list with a status after the terminal one cannot be saved', async () => {
  const { admin } = await createCompanyFixture(api);
  await openStatusEditor(admin);

  await pressButton('Move Pouring down');

  expect(screen.getByText('The status that ends the trip must come last.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('explains why a status that an active load uses cannot be deleted', async () => {
  const fixture = await createCompanyFixture(api);
  await createLoadAtStatus(fixture, 'Loading');
  await openStatusEditor(fixture.admin);

  await pressButton('Edit Loading');
  await pressButton('Delete');
  await pressButton('Save');

  expect(await screen.findByText(/“Loading” cannot be deleted while a load/)).toBeOnTheScreen();
});

it("does not overwrite another admin's newer list", async () => {
  const { admin, statuses } = await createCompanyFixture(api);
  await openStatusEditor(admin);
  await addStatus('Washing');
  await getBody(admin.put('/trip-statuses', { workflow_version: 1, items: statuses }));

  await pressButton('Save');

  expect(await screen.findByText(/Someone else has changed the list/)).toBeOnTheScreen();
});
