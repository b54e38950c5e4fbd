import { act, screen, waitFor } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { postMessage } from '../../api/test/support/message-builders.ts';
import { createAssignedLoad } from '../../api/test/support/order-builders.ts';
import { enterText, openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { createPhone, launchApp } from './support/phone';
import { openDriverHome } from './support/trips';

async function openDriverThread() {
  const trip = await openDriverHome();
  await pressButton('Chat');
  await screen.findByText('No messages on this order');
  return trip;
}

function expectServerMessages({ dispatcher }, { order_id }, expectedBodies) {
  return waitFor(async () => {
    const { items } = await getBody(dispatcher.get(`/orders/${order_id}/messages`));
    expect(items.map((message) => message.body)).toEqual(expectedBodies);
  });
}

it("shows a new message live, with its sender's name and role", async () => {
  const { fixture, load } = await openDriverThread();

  await postMessage(fixture.customerUser, load.order_id, 'Use gate B');

  expect(await screen.findByText('Use gate B')).toBeOnTheScreen();
  expect(screen.getByText('Casey Customer · Customer')).toBeOnTheScreen();
});

it('sends a quick reply with one tap', async () => {
  const { fixture, load } = await openDriverThread();

  await pressButton('At the gate');

  await expectServerMessages(fixture, load, ['At the gate']);
});

it('shows a message as waiting in a thread that is first opened offline', async () => {
  const { phone } = await openDriverHome();
  phone.network.goOffline();

  await pressButton('Chat');
  await pressButton('Held up in traffic');

  expect(await screen.findByText('Waiting for signal')).toBeOnTheScreen();
});

it('sends a message that was typed offline, after a restart', async () => {
  const { fixture, load, phone } = await openDriverThread();
  phone.network.goOffline();
  await enterText('Message', 'Flat tyre on the ring road');
  await pressButton('Send');
  await screen.findByText('Waiting for signal');

  await phone.restartApp();
  phone.network.goOnline();

  await expectServerMessages(fixture, load, ['Flat tyre on the ring road']);
});

it('keeps a message over 2,000 characters in the field and says how much too long it is', async () => {
  await openDriverThread();

  await enterText('Message', 'x'.repeat(2003));

  expect(screen.getByText('3 over the limit of 2,000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('clears the unread count when the thread is opened', async () => {
  const fixture = await createCompanyFixture(api);
  await postMessage(fixture.driver, (await createAssignedLoad(fixture)).order_id, 'At the gate');
  await launchApp(fixture.customerUser);
  await openMenuItem('Messages');

  await pressButton('1 new');
  await screen.findByText('At the gate');
  await pressButton('Back');

  await waitFor(() => expect(screen.queryByText('1 new')).not.toBeOnTheScreen());
});

it("opens a notification's subject from the bell", async () => {
  await openDriverHome();

  await pressButton('Notifications, 1 unread');
  await pressButton('New load');

  expect(await screen.findByRole('heading', { name: 'Load' })).toBeOnTheScreen();
});

it('opens the thread when its system notification is tapped', async () => {
  const { phone, load } = await openDriverHome();

  act(() => phone.device.notifications.tapNotification({ subject_type: 'thread', subject_id: load.order_id }));

  expect(await screen.findByText('No messages on this order')).toBeOnTheScreen();
});

it('opens the thread whose system notification launched the app', async () => {
  const fixture = await createCompanyFixture(api);
  const { order_id } = await createAssignedLoad(fixture);
  const phone = await createPhone(fixture.driver);
  jest
    .spyOn(phone.device.notifications, 'addTapListener')
    .mockImplementationOnce((listener) => listener({ subject_type: 'thread', subject_id: order_id }));

  await phone.restartApp();

  expect(await screen.findByText('No messages on this order')).toBeOnTheScreen();
});

it("registers the phone's push token", async () => {
  const phone = await createPhone((await createCompanyFixture(api)).driver);
  phone.device.notifications.requestPushToken.mockResolvedValue('device-token');

  await phone.openApp();

  await waitFor(() => expect(phone.network.requests).toContain('PUT /me/push-token'));
});
