import { SSO_APP_REDIRECT_URI } from '@pourpace/shared/schemas/auth';

/** By default, the user closes the browser without signing on. */
export function createFakeAuthBrowser() {
  return {
    redirectUri: SSO_APP_REDIRECT_URI,
    // The example pair of RFC 7636, appendix B.
    createProofKey: async () => ({
      verifier: 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
      challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    }),
    openAuthSession: jest.fn(async () => null),
  };
}
