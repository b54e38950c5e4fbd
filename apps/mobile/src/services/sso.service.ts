import type { SsoAuthorization, TokenPair } from '@pourpace/shared/schemas/auth';
import type { AuthBrowser } from '../device/auth-browser';
import type { ApiClient } from './api-client';
import { ApiError } from './api-errors';

/** Signs on at the provider of the email's domain. Resolves to null if the user closes the browser. */
export async function requestSsoTokens(
  publicApi: ApiClient,
  browser: AuthBrowser,
  email: string,
): Promise<TokenPair | null> {
  const { verifier, challenge } = await browser.createProofKey();
  const { authorization_url } = await publicApi.post<SsoAuthorization>('/auth/sso/start', {
    email,
    code_challenge: challenge,
    redirect_uri: browser.redirectUri,
  });

  const resultUrl = await browser.openAuthSession(authorization_url);
  if (!resultUrl) return null;

  const { searchParams } = new URL(resultUrl);
  const reason = searchParams.get('error');
  if (reason)
    throw new ApiError(401, { code: 'invalid_credentials', message: `Sign-on failed: ${reason}`, details: { reason } });
  return publicApi.post('/auth/sso/token', { code: searchParams.get('code'), code_verifier: verifier });
}
