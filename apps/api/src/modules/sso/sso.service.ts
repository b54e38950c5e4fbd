import { addMinutes } from '@pourpace/shared/rules/time';
import type { SsoAuthorization, SsoRequest } from '@pourpace/shared/schemas/auth';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { SsoRequestsTable } from '../../db/tables/accounts.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { joinUrl } from '../auth/public-pages.ts';
import { generateSecret, hashSecret } from '../auth/secrets.ts';
import { buildAuthorizationUrl, fetchUserClaims } from './oidc-client.ts';
import { createSsoCode } from './sso-codes.service.ts';
import type { SsoProvider } from './sso.config.ts';

export const SSO_CALLBACK_PATH = '/auth/sso/callback';
const REQUEST_LIFETIME_MINUTES = 10;

const verifiedClaimsSchema = z.object({ email: z.email().toLowerCase(), email_verified: z.literal(true) });

/** The query parameters of the redirect to the app. */
type SignOnResult = { code: string } | { error: 'sso_failed' | 'sso_email_unverified' };

function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

function getCallbackUrl({ config }: ServerContext): string {
  if (!config.PUBLIC_URL) throw new Error('Single sign-on requires PUBLIC_URL');
  return joinUrl(config.PUBLIC_URL, SSO_CALLBACK_PATH);
}

function getProvider({ config }: ServerContext, domain: string): SsoProvider {
  const provider = config.SSO_PROVIDERS.find((candidate) => candidate.domain === domain);
  if (!provider) throw createFieldError('email', 'sso_domain_unknown', `no sign-on provider for domain ${domain}`);
  return provider;
}

/** Logs the message alone, because the error's other properties can hold codes and tokens. */
function logProviderError({ logger }: ServerContext, { issuer }: SsoProvider, error: Error): void {
  logger.warn(`Single sign-on at ${issuer} failed: ${error.message}`);
}

export async function startSignOn(
  context: ServerContext,
  { email, code_challenge, redirect_uri }: SsoRequest,
): Promise<SsoAuthorization> {
  const provider = getProvider(context, getEmailDomain(email));
  if (!provider.app_redirect_uris.includes(redirect_uri))
    throw createFieldError('redirect_uri', 'sso_failed', `${redirect_uri} is not in the provider's app_redirect_uris`);

  const state = generateSecret();
  const codeVerifier = generateSecret();
  const callbackUrl = getCallbackUrl(context);
  const authorization_url = await buildAuthorizationUrl(provider, { callbackUrl, email, state, codeVerifier }).catch(
    (error: Error) => {
      logProviderError(context, provider, error);
      throw new ApiError('service_unavailable', `Discovery at ${provider.issuer} failed`, {
        reason: 'sso_unavailable',
      });
    },
  );

  const now = context.clock.getNow();
  await context.db.deleteFrom('sso_requests').where('expires_at', '<=', now).execute();
  await context.db
    .insertInto('sso_requests')
    .values({
      state_hash: hashSecret(state),
      domain: provider.domain,
      provider_code_verifier: codeVerifier,
      app_code_challenge: code_challenge,
      app_redirect_uri: redirect_uri,
      expires_at: addMinutes(now, REQUEST_LIFETIME_MINUTES),
    })
    .execute();
  return { authorization_url };
}

async function verifyProviderResponse(
  context: ServerContext,
  request: SsoRequestsTable,
  responseUrl: URL,
  state: string,
): Promise<SignOnResult> {
  const provider = getProvider(context, request.domain);
  const checks = { state, codeVerifier: request.provider_code_verifier };
  const claims = await fetchUserClaims(provider, responseUrl, checks).catch((error: Error) =>
    logProviderError(context, provider, error),
  );
  if (!claims) return { error: 'sso_failed' };

  const email = verifiedClaimsSchema.safeParse(claims).data?.email;
  if (!email || getEmailDomain(email) !== provider.domain) return { error: 'sso_email_unverified' };
  return { code: await createSsoCode(context, { email, subject: claims.sub }, request.app_code_challenge) };
}

/** Returns the URL that passes the result to the app, or null if the `state` parameter is unknown, used or expired. */
export async function finishSignOn(context: ServerContext, parameters: URLSearchParams): Promise<string | null> {
  const state = parameters.get('state') ?? '';
  const request = await context.db
    .deleteFrom('sso_requests')
    .where('state_hash', '=', hashSecret(state))
    .where('expires_at', '>', context.clock.getNow())
    .returningAll()
    .executeTakeFirst();
  if (!request) return null;

  const responseUrl = new URL(`${getCallbackUrl(context)}?${parameters}`);
  const result = await verifyProviderResponse(context, request, responseUrl, state);
  return `${request.app_redirect_uri}?${new URLSearchParams(result)}`;
}
