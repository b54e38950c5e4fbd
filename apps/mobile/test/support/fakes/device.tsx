import { TextInput } from 'react-native';
import { createFakeAuthBrowser } from './auth-browser';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNotifications } from './notifications';

function createFakeCredentials() {
  let credentials = null;
  return {
    readCredentials: async () => credentials,
    async writeCredentials(newCredentials) {
      credentials = newCredentials;
    },
    async clearCredentials() {
      credentials = null;
    },
  };
}

/** Entering a timestamp as text selects it. */
function FakeDateTimePicker({ value, onSelect, onClose }) {
  const selectTimestamp = (timestamp) => {
    onClose();
    onSelect(timestamp);
  };
  return <TextInput aria-label="Date picker" value={value} onChangeText={selectTimestamp} />;
}

export function createFakeDevice(connectivity) {
  return {
    authBrowser: createFakeAuthBrowser(),
    connectivity,
    credentials: createFakeCredentials(),
    DateTimePicker: FakeDateTimePicker,
    files: {
      shareFile: jest.fn(async () => undefined),
      renderPdf: jest.fn(async (html) => new TextEncoder().encode(html)),
      pickFile: jest.fn(async () => null),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    haptics: { playFeedback: jest.fn() },
    location: createFakeLocation(),
    map: createFakeMap(),
    notifications: createFakeNotifications(),
  };
}
