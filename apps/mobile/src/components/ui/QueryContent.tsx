import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { ErrorState } from './EmptyState';
import { Entrance } from './Entrance';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with Retry, or the data. Data that has loaded stays visible when a refetch fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} />;
  return <Entrance style={{ flex: 1 }}>{children(query.data)}</Entrance>;
}

export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!query.error) return <Skeleton />;
  return (
    <ScrollBody>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </ScrollBody>
  );
}
