import { ssoProvidersSchema } from '../../src/modules/sso/sso.config.ts';
import { startIdentityProvider } from './identity-provider.ts';

/** Starts a provider for example.test. `server` is configured while it runs, because each needs the other's port. */
export async function enableSingleSignOn(server, settings = {}) {
  const provider = await startIdentityProvider(server.url);
  const providersJson = JSON.stringify([{ domain: 'example.test', ...provider.settings, ...settings }]);
  server.context.config.PUBLIC_URL = server.url;
  server.context.config.SSO_PROVIDERS = ssoProvidersSchema.parse(providersJson);
  return provider;
}
