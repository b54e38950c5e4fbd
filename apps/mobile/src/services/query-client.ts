import type { SocketEventName } from '@pourpace/shared/schemas/socket-events';
import { MutationCache, QueryClient, type QueryState } from '@tanstack/react-query';
import { NetworkError } from './api-errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The socket events after which the query is refetched. */
      refetchOn?: SocketEventName[];
      /** Stores the data on the phone, so that it can be read offline after a restart. */
      persisted?: boolean;
    };
    /** A successful mutation refetches every query, unless it sets `skipRefetch` and updates the cache itself. */
    mutationMeta: { skipRefetch?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const RETRY_INTERVAL_MS = 10_000;

/** A request can fail while the socket stays connected, and then no reconnect replaces the outdated data on screen. */
function getRetryInterval({ state }: { state: QueryState }): number | false {
  return state.data !== undefined && state.error instanceof NetworkError ? RETRY_INTERVAL_MS : false;
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // The phone's connectivity state can be wrong, so it never pauses a request.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, refetchInterval: getRetryInterval },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _result, mutation) {
        if (!mutation.meta?.skipRefetch) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
