/** A PKCE pair: `challenge` is the base64url SHA-256 hash of the random `verifier`. */
export interface ProofKey {
  verifier: string;
  challenge: string;
}

/** What single sign-on needs from the phone. */
export interface AuthBrowser {
  /** The address at which the browser returns to the app. */
  redirectUri: string;
  createProofKey(): Promise<ProofKey>;
  /** Resolves to the URL under `redirectUri` that the browser reached, or to null if the user closed it. */
  openAuthSession(url: string): Promise<string | null>;
}
