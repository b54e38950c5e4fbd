import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture, createTruck, createUser } from '../../api/test/support/company-fixture.ts';
import { getMinutesAgo } from '../../api/test/support/fleet-builders.ts';
import {
  createAssignedLoad,
  createLoadAtStatus,
  createPlannedLoad,
  getTomorrowAt,
  postStep,
} from '../../api/test/support/order-builders.ts';
import { createPour, startAndRejectLoad } from '../../api/test/support/pour-builders.ts';
import { postStepOutsideGeofence } from '../../api/test/support/trip-builders.ts';
import { openMenuItem, pressButton, selectOption, selectTimestamp } from './support/actions';
import { api } from './support/api';
import { openTomorrowsBoard } from './support/board';
import { launchApp } from './support/phone';
import { waitForTrip } from './support/trips';

const AT_NINE = { requested_at: getTomorrowAt('09:00') };

function findBlock(name) {
  return screen.findByRole('button', { name });
}

describe('the assignment sheet', () => {
  it('starts with a free truck and its default driver', async () => {
    const fixture = await createCompanyFixture(api);
    const load = await createPlannedLoad(fixture, AT_NINE);
    await openTomorrowsBoard(fixture.dispatcher);

    await pressButton(/09:00.*To assign/);
    await pressButton('Assign');

    expect(await findBlock('Harbor Tower, 09:00, 8.00 m³, Assigned, MX-204')).toBeOnTheScreen();
    await waitForTrip(fixture, load, { driver_id: fixture.driver.id });
  });

  it('saves another driver than the default one', async () => {
    const fixture = await createCompanyFixture(api);
    const reliefDriver = await createUser(fixture.admin, 'driver', { name: 'Robin Relief' });
    const load = await createPlannedLoad(fixture, AT_NINE);
    await openTomorrowsBoard(fixture.dispatcher);

    await pressButton('To assign');
    await pressButton('09:00 · Harbor Tower');
    await selectOption('Driver', 'Robin Relief');
    await pressButton('Assign');

    await waitForTrip(fixture, load, { driver_id: reliefDriver.id });
  });

  it('resolves a conflict with a later arrival time', async () => {
    const fixture = await createCompanyFixture(api);
    await createAssignedLoad(fixture, AT_NINE);
    await createPlannedLoad(fixture, { requested_at: getTomorrowAt('10:00') });
    await openTomorrowsBoard(fixture.dispatcher);

    await pressButton(/10:00.*To assign/);
    await selectOption('Truck', 'MX-204');
    await selectTimestamp('Arrival on site', getTomorrowAt('11:00'));
    await pressButton('Assign');

    expect(await findBlock(/11:00.*Assigned/)).toBeOnTheScreen();
  });

  it('blocks a truck that is too small', async () => {
    const fixture = await createCompanyFixture(api);
    await createPlannedLoad(fixture, AT_NINE);
    await createTruck(fixture.admin, { plate: 'MX-215', capacity: '6' });
    await openTomorrowsBoard(fixture.dispatcher);

    await pressButton(/09:00.*To assign/);
    await selectOption('Truck', 'MX-215');

    expect(await screen.findByText('MX-215 carries only 6 m³')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
  });

  it('unassigns a load', async () => {
    const fixture = await createCompanyFixture(api);
    await createAssignedLoad(fixture, AT_NINE);
    await openTomorrowsBoard(fixture.dispatcher);

    await pressButton(/09:00.*Assigned/);
    await pressButton('Unassign');

    expect(await findBlock(/09:00.*To assign/)).toBeOnTheScreen();
  });

  it('opens its load from the list of unassigned loads', async () => {
    const fixture = await createCompanyFixture(api);
    await createPlannedLoad(fixture, AT_NINE);
    await openTomorrowsBoard(fixture.dispatcher);
    await pressButton('To assign');
    await pressButton('09:00 · Harbor Tower');

    await pressButton('Open load');

    expect(await screen.findByRole('button', { name: 'Cancel load' })).toBeOnTheScreen();
  });

  it('stays open with the error when saving fails', async () => {
    const fixture = await createCompanyFixture(api);
    await createPlannedLoad(fixture, AT_NINE);
    const { network } = await openTomorrowsBoard(fixture.dispatcher);
    network.replaceResponses(/^PUT \/loads/, 502, 'Bad Gateway');

    await pressButton(/09:00.*To assign/);
    await pressButton('Assign');

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByText(fixture.driver.name)).toBeOnTheScreen();
  });
});

describe('the board', () => {
  it('shows a synced step with its device time, without a refresh', async () => {
    const fixture = await createCompanyFixture(api);
    const load = await createAssignedLoad(fixture, AT_NINE);
    await openTomorrowsBoard(fixture.dispatcher);
    await findBlock(/09:00.*Assigned/);
    const at = getMinutesAgo(20);

    await postStep(fixture, load, 'Arrival at plant', { at, offline: true });

    expect(await screen.findByText(`Arrival at plant · ${at.slice(11, 16)}`)).toBeOnTheScreen();
  });

  it('opens the details of a started load', async () => {
    const fixture = await createCompanyFixture(api);
    const load = await createLoadAtStatus(fixture, 'Departure', AT_NINE);
    await openTomorrowsBoard(fixture.dispatcher);

    await pressButton(/09:00.*Departure/);

    expect(await screen.findAllByText(new RegExp(load.ticket_no))).not.toHaveLength(0);
  });

  it('gives a manager no way to assign', async () => {
    const fixture = await createCompanyFixture(api);
    const load = await createPlannedLoad(fixture, AT_NINE);
    const { network } = await launchApp(await createUser(fixture.admin, 'manager'));
    await openMenuItem('Board');
    await pressButton('Next day');

    await pressButton(/09:00.*To assign/);

    await waitFor(() => expect(network.requests).toContain(`GET /loads/${load.id}`));
    expect(screen.queryByText(/^(Suggest trucks|Assign)/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('assigns the suggestions that remain checked', async () => {
    const pour = await createPour(api, { volume: '16', pour_rate: '4' });
    await openTomorrowsBoard(pour.dispatcher);
    await pressButton('Suggest trucks for 2 loads');

    fireEvent.press(await screen.findByRole('checkbox', { name: /11:00/ }));
    await pressButton('Assign 1 load');

    expect(await findBlock(/09:00.*Assigned/)).toBeOnTheScreen();
    expect(await findBlock(/11:00.*To assign/)).toBeOnTheScreen();
  });

  it('leads back to the board when every load is left out', async () => {
    const pour = await createPour(api, { volume: '8' });
    await pour.admin.patch(`/trucks/${pour.truck.id}`, { default_driver_id: null });
    await openTomorrowsBoard(pour.dispatcher);
    await pressButton('Suggest trucks for 1 load');

    await pressButton('Back to the board');

    expect(await findBlock(/09:00.*To assign/)).toBeOnTheScreen();
  });

  it('replaces an outdated list and says why its load is now left out', async () => {
    const pour = await createPour(api, { volume: '8' });
    await openTomorrowsBoard(pour.dispatcher);
    await pressButton('Suggest trucks for 1 load');
    await screen.findByRole('checkbox');
    const applyButton = screen.getByRole('button', { name: 'Assign 1 load' });
    await createAssignedLoad(pour, AT_NINE);

    fireEvent.press(applyButton);

    expect(await screen.findByText(/nothing was assigned/)).toBeOnTheScreen();
    expect(await screen.findByText('Every truck that fits is busy at this time')).toBeOnTheScreen();
  });
});

describe('"Need attention"', () => {
  it('announces an override request as it arrives, and opens its load', async () => {
    const fixture = await createCompanyFixture(api);
    const load = await createLoadAtStatus(fixture, 'Departure', AT_NINE);
    await launchApp(fixture.dispatcher);
    await screen.findByText('No loads on this day');

    await postStepOutsideGeofence(fixture, load, 'On site');
    await pressButton('1 needs attention');
    await pressButton(/Dario Driver needs approval for “On site”/);

    expect(await screen.findAllByText(new RegExp(load.ticket_no))).not.toHaveLength(0);
  });

  it('opens the order that is short', async () => {
    const pour = await createPour(api);
    await startAndRejectLoad(pour, pour.loads[0]);
    await launchApp(pour.dispatcher);

    await pressButton('1 needs attention');
    await pressButton(/8.00 m³ short after a rejection/);

    expect(await screen.findByRole('button', { name: /^Replace/ })).toBeOnTheScreen();
  });
});
