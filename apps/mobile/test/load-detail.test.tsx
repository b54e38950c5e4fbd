import { getMinutesBetween } from '@pourpace/shared/rules/time';
import { screen } from '@testing-library/react-native';
import { createCompanyFixture, createTruck, createUser } from '../../api/test/support/company-fixture.ts';
import { createAssignedLoad, createLoadAtStatus, postStep } from '../../api/test/support/order-builders.ts';
import { postStepOutsideGeofence, reassignLoad, syncOfflineSteps } from '../../api/test/support/trip-builders.ts';
import { enterText, openMenuItem, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { waitForTrip } from './support/trips';

/** Opens the first load of the company's only order. */
async function openLoad(user) {
  await launchApp(user);
  await openMenuItem('Orders');
  await pressButton(/Harbor Tower/);
  await pressButton(/Load 1/);
  await screen.findByRole('heading', { name: 'Steps' });
}

async function openLoadAtStatus(statusName) {
  const fixture = await createCompanyFixture(api);
  const load = await (statusName ? createLoadAtStatus(fixture, statusName) : createAssignedLoad(fixture));
  await openLoad(fixture.dispatcher);
  return { fixture, load };
}

async function confirmWithReason(reason, confirmLabel) {
  await enterText('Reason', reason);
  await pressButton(confirmLabel);
}

it('marks a step that arrives offline and unverified', async () => {
  const { fixture, load } = await openLoadAtStatus('Departure');

  await postStep(fixture, load, 'On site', { offline: true, accuracy_m: 2000 });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Unverified')).toBeOnTheScreen();
});

it('shows "Location off" when the driver\'s phone reports it', async () => {
  const { fixture, load } = await openLoadAtStatus('Departure');

  await fixture.driver.put(`/loads/${load.id}/location-sharing`, { location_off: true });

  expect(await screen.findByText('Location off')).toBeOnTheScreen();
});

it('shows who overrode a refused step and why', async () => {
  const { fixture, load } = await openLoadAtStatus('Departure');
  await postStepOutsideGeofence(fixture, load, 'On site');

  await pressButton('Override');
  await confirmWithReason('The pin is wrong', 'Accept the steps');

  expect(await screen.findByText('Overridden by Dana Dispatch: The pin is wrong')).toBeOnTheScreen();
});

it('shows who declined a refused step and why', async () => {
  const { fixture, load } = await openLoadAtStatus('Departure');
  await postStepOutsideGeofence(fixture, load, 'On site');

  await pressButton('Decline');
  await confirmWithReason('Not there yet', 'Decline the steps');

  expect(await screen.findByText('Declined by Dana Dispatch: Not there yet')).toBeOnTheScreen();
});

it('says that an override returns a reassigned load to its former driver', async () => {
  const { fixture, load } = await openLoadAtStatus();
  await reassignLoad(fixture, load);
  await syncOfflineSteps(fixture, load);

  await pressButton('Override');

  expect(screen.getByText(/The load goes back to Dario Driver/)).toBeOnTheScreen();
});

it('shows who reverted a step and why', async () => {
  await openLoadAtStatus('Departure');

  await pressButton('Revert “Departure”');
  await confirmWithReason('Wrong load', 'Revert step');

  expect(await screen.findByText('Reverted by Dana Dispatch: Wrong load')).toBeOnTheScreen();
});

it('records a step for the driver at an earlier time', async () => {
  const { fixture, load } = await openLoadAtStatus();

  await pressButton('Record “Arrival at plant”');
  await pressButton('15 min ago');
  await confirmWithReason('No signal', 'Record step');

  const { events } = await waitForTrip(fixture, load, { events: [{ state: 'accepted', reason: 'No signal' }] });
  expect(getMinutesBetween(events[0].at, events[0].received_at)).toBeGreaterThanOrEqual(15);
});

it('rejects a load with a reason', async () => {
  const { fixture, load } = await openLoadAtStatus('On site');

  await pressButton('Reject load');
  await confirmWithReason('Wrong mix', 'Reject this load');

  await waitForTrip(fixture, load, { state: 'rejected', rejection_reason: 'Wrong mix' });
});

it('cancels a load with a reason', async () => {
  await openLoadAtStatus();

  await pressButton('Cancel load');
  await confirmWithReason('Bad weather', 'Cancel this load');

  expect(await screen.findByText('Dana Dispatch: Cancelled: Bad weather')).toBeOnTheScreen();
});

it('adds a note', async () => {
  await openLoadAtStatus();

  await pressButton('Add a note');
  await enterText('Note', 'Call ahead');
  await pressButton('Save note');

  expect(await screen.findByText('Dana Dispatch: Call ahead')).toBeOnTheScreen();
});

it('reassigns a load to another truck', async () => {
  const { fixture, load } = await openLoadAtStatus();
  const truck = await createTruck(fixture.admin, { plate: 'MX-310', default_driver_id: fixture.driver.id });

  await pressButton('Change assignment');
  await selectOption('Truck', /MX-310/);
  await pressButton('Assign');

  await waitForTrip(fixture, load, { truck_id: truck.id });
});

it('offers a manager no action', async () => {
  const fixture = await createCompanyFixture(api);
  await postStepOutsideGeofence(fixture, await createLoadAtStatus(fixture, 'Departure'), 'On site');

  await openLoad(await createUser(fixture.admin, 'manager'));

  const actionNames = /^(Override|Decline|Record|Revert|Reject|Cancel|Add a note)/;
  expect(screen.queryByRole('button', { name: actionNames })).not.toBeOnTheScreen();
});
