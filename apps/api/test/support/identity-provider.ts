import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import Provider, { type ClientMetadata } from 'oidc-provider';
import { joinUrl, renderPage } from '../../src/modules/auth/public-pages.ts';
import type { SsoProvider } from '../../src/modules/sso/sso.config.ts';
import { SSO_CALLBACK_PATH } from '../../src/modules/sso/sso.service.ts';

const LIFETIME_SECONDS = 600;
const LOGIN_PAGE = renderPage(
  'Test identity provider',
  `<p>It accepts any email address, without a password.</p>
<form method="post" style="display: grid; gap: 12px">
  <input name="email" type="email" aria-label="Work email" placeholder="Work email" required style="font: inherit; padding: 12px">
  <button style="font: inherit; padding: 12px">Continue</button>
</form>`,
);

export interface IdentityProvider {
  /** The provider's part of an entry in SSO_PROVIDERS. */
  settings: Pick<SsoProvider, 'issuer' | 'client_id' | 'client_secret'>;
  close(): void;
}

function createProvider(issuer: string, client: ClientMetadata): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    clients: [client],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [name, LIFETIME_SECONDS]),
    ),
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified') }),
    }),
  });
}

/**
 * Starts oidc-provider on a free loopback port, for the API at `publicUrl`.
 * It reports every email as verified, unless the email starts with "unverified".
 */
export async function startIdentityProvider(publicUrl: string, hostname = '127.0.0.1'): Promise<IdentityProvider> {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://${hostname}:${(server.address() as AddressInfo).port}`;
  const client = { client_id: 'pourpace', client_secret: randomUUID() };
  const provider = createProvider(issuer, { ...client, redirect_uris: [joinUrl(publicUrl, SSO_CALLBACK_PATH)] });

  app.get('/interaction/:uid', (_request, response) => void response.send(LOGIN_PAGE));
  app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const accountId = request.body.email;
    const grant = new provider.Grant({ accountId, clientId: client.client_id });
    grant.addOIDCScope('openid email');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(provider.callback());

  return { settings: { issuer, ...client }, close: () => server.close().closeAllConnections() };
}
