import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { ErrorState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

/** The loading or error state of a form screen that waits for `query`. */
export function PendingScreen({ title, query }: { title: string; query: QueryState<unknown> }): ReactNode {
  return (
    <Screen title={title}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}
    </Screen>
  );
}
