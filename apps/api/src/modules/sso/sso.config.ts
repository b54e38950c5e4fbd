import { SSO_APP_REDIRECT_URI } from '@pourpace/shared/schemas/auth';
import { z } from 'zod';

const issuerSchema = z.union(
  [z.url({ protocol: /^https$/ }), z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1)$/ })],
  'Expected an https:// address, or http:// on loopback',
);

const ssoProviderSchema = z.strictObject({
  domain: z.hostname().toLowerCase(),
  issuer: issuerSchema,
  client_id: z.string().min(1),
  client_secret: z.string().min(1),
  /** The addresses to which the server may return a sign-on's result. */
  app_redirect_uris: z.array(z.url()).default([SSO_APP_REDIRECT_URI]),
});
export type SsoProvider = z.output<typeof ssoProviderSchema>;

function parseJson(json: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The parser's own message quotes the text, which contains client secrets.
    context.addIssue('Expected a JSON array of { domain, issuer, client_id, client_secret }');
    return z.NEVER;
  }
}

export const ssoProvidersSchema = z.string().default('[]').transform(parseJson).pipe(z.array(ssoProviderSchema));
