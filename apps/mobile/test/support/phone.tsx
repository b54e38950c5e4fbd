import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createAppRuntime } from '../../src/session/app-runtime';
import { closeDialog } from '../../src/store/dialog.store';
import { api } from './api';
import { createFakeDevice } from './fakes/device';
import { startNetwork } from './network';

configure({ asyncUtilTimeout: 20_000 });

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    phone.killApp();
    phone.network.close();
  }
  await AsyncStorage.clear();
});

/** A phone with fake hardware and its own network. `user`, if given, is signed in. The app is not yet open. */
export async function createPhone(user, { apiUrl = api.url } = {}) {
  const network = await startNetwork(apiUrl);
  const device = createFakeDevice(network.connectivity);
  let renderedApp = null;

  const phone = {
    network,
    device,
    runtime: createAppRuntime(network.url, device),
    getSession: () => phone.runtime.auth.store.getState().session,
    async openApp() {
      renderedApp = render(<App runtime={phone.runtime} />);
      await act(() => phone.runtime.auth.restoreSession());
    },
    /** Discards everything in memory. Only the storage and the keychain remain. */
    killApp() {
      renderedApp?.unmount();
      renderedApp = null;
      closeDialog(false);
      phone.getSession()?.close();
      phone.runtime.queryClient.clear();
      phone.runtime = createAppRuntime(network.url, device);
    },
    async restartApp() {
      phone.killApp();
      await phone.openApp();
    },
  };
  phones.push(phone);
  if (user) await phone.runtime.auth.signIn({ access_token: user.access_token, refresh_token: user.refresh_token });
  return phone;
}

/** Renders the whole app on a new phone, with `user` signed in if given. */
export async function launchApp(user, options) {
  const phone = await createPhone(user, options);
  await phone.openApp();
  return phone;
}
