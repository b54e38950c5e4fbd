import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { QueryPlaceholder } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';

/** The loading or error state of a form screen that waits for `query`. */
export function PendingScreen({ title, query }: { title: string; query: QueryState<unknown> }): ReactNode {
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
