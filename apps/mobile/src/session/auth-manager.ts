import type { TokenPair } from '@pourpace/shared/schemas/auth';
import type { Profile } from '@pourpace/shared/schemas/users';
import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/device-services';
import { enableQueryPersistence } from '../offline/query-persister';
import { openUserStorage } from '../offline/user-storage';
import type { ApiClient } from '../services/api-client';
import { fetchProfile, fetchProfileWithTokens, revokeTokens } from '../services/auth.service';
import type { AccessLoss } from '../services/authorized-client';
import { openUserSession, type UserSession } from './user-session';

const PROFILE_KEY = 'profile';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'restore_failed' }
  | { status: 'signed_out'; cause: AccessLoss | null }
  | { status: 'signed_in'; profile: Profile; session: UserSession };

export interface AuthManager {
  store: StoreApi<AuthState>;
  /** Opens the stored session without the network, unless that has already succeeded. */
  restoreSession(): Promise<void>;
  /** Starts a session with the tokens from a password, an invitation, a password reset or single sign-on. */
  signIn(tokens: TokenPair): Promise<void>;
  /** Clears the user's tokens and cached data. The offline queue stays on the phone. */
  signOut(): Promise<void>;
  reloadProfile(): Promise<void>;
}

interface AuthManagerOptions {
  apiUrl: string;
  publicApi: ApiClient;
  device: DeviceServices;
  queryClient: QueryClient;
}

export function createAuthManager({ apiUrl, publicApi, device, queryClient }: AuthManagerOptions): AuthManager {
  const { credentials } = device;
  const store = createStore<AuthState>(() => ({ status: 'restoring' }));
  const mutex = new Mutex();

  function findSession(): UserSession | undefined {
    const state = store.getState();
    return state.status === 'signed_in' ? state.session : undefined;
  }

  async function startSession(profile: Profile, tokens: TokenPair): Promise<void> {
    const onAccessLost = (cause: AccessLoss): void => void mutex.runExclusive(() => endSession(cause));
    findSession()?.close();
    const session = await openUserSession({ userId: profile.id, tokens, apiUrl, publicApi, credentials, onAccessLost });
    enableQueryPersistence(queryClient, profile.id);
    store.setState({ status: 'signed_in', profile, session }, true);
  }

  async function endSession(cause: AccessLoss | null): Promise<void> {
    const session = findSession();
    if (!session) return;
    session.close();
    store.setState({ status: 'signed_out', cause }, true);
    queryClient.clear();
    // Without a network the server keeps the refresh token until it expires; the phone has no copy left.
    revokeTokens(publicApi, session.api.getTokens()).catch(() => undefined);
    await Promise.all([
      credentials.clearCredentials(),
      openUserStorage(session.userId, 'cache').removeAllValues(),
      device.files.deleteSharedFiles(),
      device.notifications.dismissNotifications(),
    ]);
  }

  async function restoreSession(): Promise<void> {
    const { status } = store.getState();
    if (status === 'signed_in' || status === 'signed_out') return;
    try {
      const tokens = await credentials.readCredentials();
      // The iOS keychain survives reinstalling, so tokens without a cached profile count as signed out.
      const profile = tokens && (await openUserStorage<Profile>(tokens.user_id, 'cache').readValue(PROFILE_KEY));
      if (tokens && profile) await startSession(profile, tokens);
      else store.setState({ status: 'signed_out', cause: null }, true);
    } catch {
      store.setState({ status: 'restore_failed' }, true);
    }
  }

  async function signIn(tokens: TokenPair): Promise<void> {
    const profile = await fetchProfileWithTokens(publicApi, tokens);
    await openUserStorage<Profile>(profile.id, 'cache').writeValue(PROFILE_KEY, profile);
    await credentials.writeCredentials({ user_id: profile.id, ...tokens });
    await startSession(profile, tokens);
  }

  async function reloadProfile(): Promise<void> {
    const session = findSession();
    if (!session) return;
    const profile = await fetchProfile(session.api);
    const state = store.getState();
    if (state.status !== 'signed_in' || state.session !== session) return;
    // Every screen renders again when the profile's identity changes.
    if (JSON.stringify(profile) === JSON.stringify(state.profile)) return;
    store.setState({ profile });
    await openUserStorage<Profile>(profile.id, 'cache').writeValue(PROFILE_KEY, profile);
  }

  return {
    store,
    restoreSession: () => mutex.runExclusive(restoreSession),
    signIn: (tokens) => mutex.runExclusive(() => signIn(tokens)),
    signOut: () => mutex.runExclusive(() => endSession(null)),
    reloadProfile,
  };
}
