import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { NetworkError } from '../src/services/api-errors';
import { openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { restartProcess } from './support/headless-driver';
import { createPhone } from './support/phone';
import { openDriverHome } from './support/trips';

/** A signed-in phone whose stored access token the server no longer accepts. */
async function createPhoneWithExpiredToken(credentialChanges = {}) {
  const { driver } = await createCompanyFixture(api);
  const phone = await createPhone(driver);
  const { credentials } = phone.device;
  await credentials.writeCredentials({
    ...(await credentials.readCredentials()),
    access_token: 'expired',
    ...credentialChanges,
  });
  await restartProcess(phone);
  return phone;
}

function getAuthStatus(phone) {
  return phone.runtime.auth.store.getState().status;
}

it('refreshes once when five requests get 401 together', async () => {
  const phone = await createPhoneWithExpiredToken();

  await Promise.all([1, 2, 3, 4, 5].map(() => phone.getSession().api.get('/me')));

  expect(phone.network.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

it('stays signed in when the refresh fails for lack of network', async () => {
  const phone = await createPhoneWithExpiredToken();
  phone.network.dropResponses(/auth\/refresh/);
  await expect(phone.getSession().api.get('/me')).rejects.toBeInstanceOf(NetworkError);

  phone.network.goOnline();

  expect(await phone.getSession().api.get('/me')).toMatchObject({ role: 'driver' });
});

it('signs out when the server refuses the refresh token', async () => {
  const phone = await createPhoneWithExpiredToken({ refresh_token: 'revoked' });

  await expect(phone.getSession().api.get('/me')).rejects.toMatchObject({ code: 'invalid_token' });

  await waitFor(() => expect(getAuthStatus(phone)).toBe('signed_out'));
});

it("reads the API's error from a failed download", async () => {
  const phone = await createPhoneWithExpiredToken();

  await expect(phone.getSession().api.downloadFile('/plants')).rejects.toMatchObject({ code: 'forbidden' });
});

it('opens offline on the cached load, with the queued step applied', async () => {
  const { phone } = await openDriverHome('Loading');
  phone.network.goOffline();
  await pressButton('Departure');
  await screen.findByText('Pending sync (1)');

  await phone.restartApp();

  expect(await screen.findByRole('button', { name: 'On site' })).toBeOnTheScreen();
});

it('asks the driver to open the app again after a trip that ended offline', async () => {
  const { phone } = await openDriverHome('Pouring');
  phone.network.goOffline();

  await pressButton('Delivered');
  await pressButton('Finish trip');

  expect(await screen.findByText('Open Pourpace when you have a signal')).toBeOnTheScreen();
});

it('offers Retry instead of signing out when the keychain cannot be read', async () => {
  const { phone } = await openDriverHome();
  const readCredentials = jest.spyOn(phone.device.credentials, 'readCredentials');
  readCredentials.mockRejectedValue(new Error('User interaction is not allowed'));
  await phone.restartApp();

  readCredentials.mockRestore();
  await pressButton('Retry');

  expect(await screen.findByText('Harbor Tower')).toBeOnTheScreen();
});

it('warns before signing out with unsynced work', async () => {
  const { phone } = await openDriverHome('Loading');
  phone.network.goOffline();
  await pressButton('Departure');
  await screen.findByText('Pending sync (1)');

  await openMenuItem('Sign out');

  expect(await screen.findByText('1 entry has not been sent')).toBeOnTheScreen();
});

it('leaves no token, cached data or downloaded file after sign-out', async () => {
  const { phone } = await openDriverHome();

  await openMenuItem('Sign out');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(await phone.device.credentials.readCredentials()).toBeNull();
  expect(phone.device.files.deleteSharedFiles).toHaveBeenCalled();
});
