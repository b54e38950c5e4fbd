import type { TokenPair } from '@pourpace/shared/schemas/auth';

interface Credentials extends TokenPair {
  user_id: string;
}

export interface CredentialStorage {
  /** Null if none are stored. Rejects if the storage cannot be read, which is not a sign-out. */
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}
