import * as oidc from 'openid-client';
import type { SsoProvider } from './sso.config.ts';

/** Shorter than the app's request timeout. */
const REQUEST_TIMEOUT_SECONDS = 10;

interface AuthorizationChecks {
  state: string;
  codeVerifier: string;
}

function discoverProvider({ issuer, client_id, client_secret }: SsoProvider): Promise<oidc.Configuration> {
  const issuerUrl = new URL(issuer);
  return oidc.discovery(issuerUrl, client_id, undefined, oidc.ClientSecretBasic(client_secret), {
    timeout: REQUEST_TIMEOUT_SECONDS,
    // The configuration schema accepts http only on loopback.
    execute: issuerUrl.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  });
}

export async function buildAuthorizationUrl(
  provider: SsoProvider,
  { callbackUrl, email, state, codeVerifier }: AuthorizationChecks & { callbackUrl: string; email: string },
): Promise<string> {
  return oidc.buildAuthorizationUrl(await discoverProvider(provider), {
    redirect_uri: callbackUrl,
    scope: 'openid email',
    login_hint: email,
    // Phones are shared, and the browser may still hold the previous user's session at the provider.
    prompt: 'login',
    state,
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  }).href;
}

/** Redeems the authorization code in `responseUrl` and returns the user's claims. */
export async function fetchUserClaims(
  provider: SsoProvider,
  responseUrl: URL,
  { state, codeVerifier }: AuthorizationChecks,
): Promise<oidc.UserInfoResponse> {
  const configuration = await discoverProvider(provider);
  const tokens = await oidc.authorizationCodeGrant(configuration, responseUrl, {
    expectedState: state,
    pkceCodeVerifier: codeVerifier,
  });
  const idTokenClaims = tokens.claims();
  if (!idTokenClaims) throw new Error(`The token response of ${provider.issuer} has no ID token`);
  return oidc.fetchUserInfo(configuration, tokens.access_token, idTokenClaims.sub);
}
