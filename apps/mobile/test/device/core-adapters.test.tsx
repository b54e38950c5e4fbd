import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { createNetInfoConnectivity } from '../../src/device/native/connectivity';
import { keychainCredentials } from '../../src/device/native/credentials';
import { NativeDateTimePicker } from '../../src/device/native/date-time-picker';
import { expoFiles } from '../../src/device/native/files';
import { expoNotifications } from '../../src/device/native/notifications';
import '../../src/i18n/i18n';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-authentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf' })) }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create = jest.fn();
    write = jest.fn();
    bytes = jest.fn();
    delete = jest.fn();
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

describe('keychain', () => {
  it('stores the tokens so that a locked phone can read them', async () => {
    await keychainCredentials.writeCredentials({ user_id: 'user', access_token: 'a', refresh_token: 'r' });

    expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessible: 'after-first-unlock',
      storage: 'no-authentication',
    });
  });

  it('reads a missing item as null', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);

    expect(await keychainCredentials.readCredentials()).toBeNull();
  });
});

describe('connectivity', () => {
  it("probes the API's /health", () => {
    createNetInfoConnectivity('https://api.example.test');

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.test/health');
  });

  it('reports only the change from offline to online', () => {
    const listener = jest.fn();
    createNetInfoConnectivity('https://api.example.test').addReconnectListener(listener);
    const [reportState] = NetInfo.addEventListener.mock.lastCall;

    [true, false, true, true].forEach((isConnected) => reportState({ isConnected, isInternetReachable: null }));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('files', () => {
  it('shares a file URI with a safe name and its MIME type', async () => {
    await expoFiles.shareFile({ name: 'Ticket C30/37', type: 'pdf', bytes: new Uint8Array() });

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/shared/Ticket-C30-37.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  it('prints on A4', async () => {
    await expoFiles.renderPdf('<p>Certificate</p>');

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });
});

describe('notifications', () => {
  it('has no push token in a build without push credentials', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

    expect(await expoNotifications.requestPushToken()).toBeNull();
  });

  it('reports the tap that launched the app', () => {
    const data = { subject_type: 'thread', subject_id: 'order' };
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
    const listener = jest.fn();

    expoNotifications.addTapListener(listener);

    expect(listener).toHaveBeenCalledWith(data);
  });
});

it('the date picker selects the picked minute, without seconds', async () => {
  const pickedDate = new Date('2027-03-02T09:30:41.500Z');
  DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange }) =>
    onValueChange({}, mode === 'time' ? pickedDate : value),
  );
  const onSelect = jest.fn();

  render(
    <NativeDateTimePicker
      title="Time"
      mode="datetime"
      timezone="Europe/Istanbul"
      value="2027-03-01T08:00:41.500Z"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, pickedDate);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith('2027-03-02T09:30:00.000Z'));
});
