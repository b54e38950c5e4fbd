import { useState, type ReactNode } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { PendingScreen } from './PendingScreen';

interface RecordLoaderProps<Item> {
  /** The screen's title until the record has loaded. */
  title: string;
  /** Undefined for a new record, which `children` then receives as undefined. */
  id: string | undefined;
  query: QueryState<Item> & { isFetching: boolean };
  children(record: Item | undefined): ReactNode;
}

/** Shows an editor once its record is current, because a form reads its default values only when it mounts. */
export function RecordLoader<Item>({ title, id, query, children }: RecordLoaderProps<Item>): ReactNode {
  // Stays true, so that a later refetch does not unmount the form and lose its input.
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !query.isFetching) setHasSettled(true);

  const record = hasSettled ? query.data : undefined;
  if (!id || record) return children(record);
  return <PendingScreen title={title} query={query} />;
}
