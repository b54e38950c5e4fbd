import { SSO_APP_REDIRECT_URI } from '@pourpace/shared/schemas/auth';
import { startIdentityProvider } from '../../apps/api/test/support/identity-provider.ts';
import { PREVIEW_PORT } from './addresses.ts';

/** Starts the provider for the seeded company's domain and returns the value for SSO_PROVIDERS. */
export async function startDevSsoProvider(publicUrl: string): Promise<string> {
  // The preview shows the provider in a frame, which gets its cookies only under the preview's own host name.
  const { settings } = await startIdentityProvider(publicUrl, 'localhost');
  const app_redirect_uris = [SSO_APP_REDIRECT_URI, `http://localhost:${PREVIEW_PORT}/sign-on.html`];
  return JSON.stringify([{ domain: 'northgate.test', ...settings, app_redirect_uris }]);
}
