import type { TokenPair } from '@pourpace/shared/schemas/auth';
import type { CredentialStorage } from '../device/credentials';
import { createOfflineQueue, type OfflineQueue } from '../offline/offline-queue';
import { openQueueStore } from '../offline/queue-store';
import { openTripCache, type TripCache } from '../offline/trip-cache';
import { openUserStorage } from '../offline/user-storage';
import type { ApiClient } from '../services/api-client';
import { createAuthorizedClient, type AccessLoss, type AuthorizedClient } from '../services/authorized-client';
import { createRealtimeClient, type RealtimeClient } from '../services/realtime-client';

/** Everything that belongs to one signed-in user. Its client holds only that user's tokens. */
export interface UserSession {
  userId: string;
  api: AuthorizedClient;
  realtime: RealtimeClient;
  queue: OfflineQueue;
  tripCache: TripCache;
  close(): void;
}

interface UserSessionOptions {
  userId: string;
  tokens: TokenPair;
  apiUrl: string;
  publicApi: ApiClient;
  credentials: CredentialStorage;
  onAccessLost(cause: AccessLoss): void;
}

/** Reads the user's queue and trips from the phone. It needs no network. */
export async function openUserSession({
  userId,
  tokens,
  apiUrl,
  publicApi,
  credentials,
  onAccessLost,
}: UserSessionOptions): Promise<UserSession> {
  // A request can be answered after sign-out; it must not affect the next user's session.
  let isClosed = false;
  const api = createAuthorizedClient({
    publicApi,
    initialTokens: tokens,
    async saveTokens(newTokens) {
      if (!isClosed) await credentials.writeCredentials({ user_id: userId, ...newTokens });
    },
    onAccessLost(cause) {
      if (!isClosed) onAccessLost(cause);
    },
  });
  const queue = createOfflineQueue(await openQueueStore(openUserStorage(userId, 'queue')), api);
  const tripCache = await openTripCache(openUserStorage(userId, 'cache'), api, queue);
  const realtime = createRealtimeClient(apiUrl, api);

  return {
    userId,
    api,
    realtime,
    queue,
    tripCache,
    close() {
      isClosed = true;
      queue.close();
      realtime.disconnect();
    },
  };
}
