import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../api/test/support/order-builders.ts';
import { postRevert, putTicket, reassignLoad } from '../../api/test/support/trip-builders.ts';
import { enterText, pressButton } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { openDriverHome, waitForTrip } from './support/trips';

async function openTicketForm() {
  await pressButton(/Delivery ticket/);
  await pressButton('Complete ticket');
}

async function signTicket() {
  await enterText('Received by', 'Sam Site');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 10, y: 20 },
      { x: 90, y: 60 },
    ]),
  );
}

it('syncs a ticket that was signed offline before a restart', async () => {
  const { fixture, load, phone } = await openDriverHome('Pouring');
  phone.network.goOffline();
  await openTicketForm();
  await enterText('Water added', '15');
  await enterText('Returned', '0,5');
  await signTicket();
  await pressButton('Save ticket');
  await screen.findByText('Ticket saved');

  await phone.restartApp();
  phone.network.goOnline();

  await waitForTrip(fixture, load, {
    ticket: { water_added: '15.0', returned_volume: '0.50', signature_path: 'M10 20L10 20L90 60' },
  });
});

it('shows the reason of an unsigned ticket before it has synced', async () => {
  const { phone } = await openDriverHome('Pouring');
  phone.network.goOffline();
  await openTicketForm();

  await act(async () => void fireEvent.press(screen.getByRole('checkbox', { name: 'No signature' })));
  await pressButton('Nobody on site');
  await pressButton('Save ticket');

  expect(await screen.findByText('Not signed: Nobody on site')).toBeOnTheScreen();
});

it('requires a new signature after it was cleared', async () => {
  await openDriverHome('Pouring');
  await openTicketForm();
  await signTicket();

  await pressButton('Clear signature');
  await pressButton('Save ticket');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

it("refuses a returned volume above the load's", async () => {
  await openDriverHome('Pouring');
  await openTicketForm();
  await signTicket();

  await enterText('Returned', '9');
  await pressButton('Save ticket');

  expect(await screen.findByText('Enter at most 8')).toBeOnTheScreen();
});

it('keeps the ticket of a load that is reassigned while the form is open', async () => {
  const { fixture, load } = await openDriverHome('Pouring');
  await openTicketForm();
  await signTicket();
  await postRevert(fixture, load.events[0]);
  await reassignLoad(fixture, load);
  await screen.findByText('No loads yet', { includeHiddenElements: true });

  await pressButton('Save ticket');

  await waitForTrip(fixture, load, { former_driver_tickets: [{ receiver_name: 'Sam Site' }] });
});

it("shares the ticket as a PDF from the customer's order", async () => {
  const fixture = await createCompanyFixture(api);
  const load = await createLoadAtStatus(fixture, 'Pouring');
  await putTicket(fixture, load);
  const { device } = await launchApp(fixture.customerUser);
  await pressButton(/Harbor Tower/);
  await pressButton(/Load 1/);

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(device.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: `Delivery ticket ${load.ticket_no}`, type: 'pdf' }),
    ),
  );
});
