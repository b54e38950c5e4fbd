import { SSO_APP_REDIRECT_URI } from '@pourpace/shared/schemas/auth';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '../auth-browser';
import { createProofKey } from './proof-key';

export const systemAuthBrowser: AuthBrowser = {
  redirectUri: SSO_APP_REDIRECT_URI,
  createProofKey,
  async openAuthSession(url) {
    const result = await openAuthSessionAsync(url, SSO_APP_REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
