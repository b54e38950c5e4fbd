import type { SocketEventName } from '@pourpace/shared/schemas/socket-events';
import { MutationCache, QueryClient } from '@tanstack/react-query';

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

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // The phone's connectivity state can be wrong, so it never pauses a request.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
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
