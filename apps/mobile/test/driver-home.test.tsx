import { addMinutes } from '@pourpace/shared/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { createAssignedLoad, createLoadAtStatus, fetchTrip, postStep } from '../../api/test/support/order-builders.ts';
import { enterText, openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { openDriverHome, waitForTrip } from './support/trips';

function getMinutesAgo(minutes) {
  return addMinutes(new Date().toISOString(), -minutes);
}

it('shows a newly assigned load without a refresh', async () => {
  const fixture = await createCompanyFixture(api);
  await launchApp(fixture.driver);
  await screen.findByText('No loads yet');

  await createAssignedLoad(fixture);

  expect(await screen.findByRole('button', { name: 'Arrival at plant' })).toBeOnTheScreen();
});

it('advances once on a double tap', async () => {
  const { phone } = await openDriverHome('Arrival at plant');
  phone.network.goOffline();

  await pressButton('Loading');
  await act(async () => void fireEvent.press(await screen.findByRole('button', { name: 'Departure' })));

  await screen.findByRole('button', { name: 'Departure', disabled: false });
  expect(phone.getSession().queue.store.getState().pendingItems).toHaveLength(1);
});

it('gives haptic feedback when a step is stored', async () => {
  const { phone } = await openDriverHome('Arrival at plant');

  await pressButton('Loading');

  await waitFor(() => expect(phone.device.haptics.playFeedback).toHaveBeenCalledWith('success'));
});

it('stays on the step and says so when the phone cannot store the tap', async () => {
  const { phone } = await openDriverHome('Arrival at plant');
  phone.network.goOffline();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton('Loading');

  expect(await screen.findByText(/The step was not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Loading' })).toBeEnabled();
});

it('undoes the last step', async () => {
  const { fixture, load } = await openDriverHome('Loading');

  await pressButton('Undo “Loading”');

  await waitForTrip(fixture, load, { status_name: 'Arrival at plant' });
});

it('offers no undo after 2 minutes', async () => {
  const fixture = await createCompanyFixture(api);
  await postStep(fixture, await createAssignedLoad(fixture), 'Arrival at plant', { at: getMinutesAgo(2.1) });

  await launchApp(fixture.driver);

  await screen.findByRole('button', { name: 'Loading' });
  expect(screen.queryByRole('button', { name: /Undo/ })).toBeNull();
});

it('delivers the load once the terminal step is confirmed', async () => {
  const { fixture, load } = await openDriverHome('Pouring');

  await pressButton('Delivered');
  await pressButton('Finish trip');

  await waitForTrip(fixture, load, { state: 'delivered' });
});

it('stores nothing when the terminal step is cancelled', async () => {
  const { fixture, load } = await openDriverHome('Pouring');

  await pressButton('Delivered');
  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Delivered', disabled: false });
  expect((await fetchTrip(fixture, load)).state).toBe('active');
});

it('rejects a load with a common reason', async () => {
  const { fixture, load } = await openDriverHome('On site');

  await pressButton('Reject load');
  await pressButton('Slump out of range');
  await pressButton('Reject this load');

  await waitForTrip(fixture, load, { state: 'rejected', rejection_reason: 'Slump out of range' });
});

it('requires a reason to reject a load', async () => {
  await openDriverHome('On site');

  await pressButton('Reject load');
  await pressButton('Reject this load');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

it('syncs a note that was added offline', async () => {
  const { fixture, load, phone } = await openDriverHome('On site');
  phone.network.goOffline();

  await pressButton('Add a note to this load');
  await enterText('Note', 'Pump is late');
  await pressButton('Save note');
  await screen.findByText('Dario Driver: Pump is late');
  phone.network.goOnline();

  await waitForTrip(fixture, load, { notes: 'Dario Driver: Pump is late' });
});

it('asks before discarding a typed note', async () => {
  await openDriverHome('On site');
  await pressButton('Add a note to this load');
  await enterText('Note', 'Pump is late');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pump is late');
});

it('counts down the discharge limit from Loading', async () => {
  const fixture = await createCompanyFixture(api);
  await postStep(fixture, await createLoadAtStatus(fixture, 'Arrival at plant'), 'Loading', { at: getMinutesAgo(26) });

  await launchApp(fixture.driver);

  expect(await screen.findByText('64 min')).toBeOnTheScreen();
});

it('lists a finished load in History with its step times', async () => {
  const fixture = await createCompanyFixture(api);
  const { departed_at } = await createLoadAtStatus(fixture, 'Delivered');
  await launchApp(fixture.driver);

  await openMenuItem('History');

  expect(await screen.findByRole('button', { name: 'Left' })).toHaveTextContent(`Left${departed_at.slice(11, 16)}`, {
    exact: false,
  });
});

it('shows History offline after a restart', async () => {
  const fixture = await createCompanyFixture(api);
  await createLoadAtStatus(fixture, 'Delivered');
  const phone = await launchApp(fixture.driver);
  await openMenuItem('History');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`pourpace:${fixture.driver.id}:cache:queries`)).toContain('history'),
  );
  phone.network.goOffline();

  await phone.restartApp();
  await openMenuItem('History');

  expect(await screen.findByText('Arrived')).toBeOnTheScreen();
});
