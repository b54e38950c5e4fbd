import type { CredentialStorage } from '@pourpace/mobile/src/device/credentials';

const STORAGE_KEY = 'credentials';

/** Stored per browser tab, so that several roles can be signed in side by side. */
export const tabCredentials: CredentialStorage = {
  readCredentials: async () => JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null'),
  writeCredentials: async (credentials) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => sessionStorage.removeItem(STORAGE_KEY),
};
