import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { Entrance } from './Entrance';
import { Skeleton } from './Skeleton';

/** The part of a TanStack Query result that the loading and error states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with Retry, or the data. Data that has loaded stays visible when a refetch fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return <Entrance style={{ flex: 1 }}>{children(query.data)}</Entrance>;
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}
