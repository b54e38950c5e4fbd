import { useEffect, useState, type ReactNode } from 'react';
import { LivePositionsContext } from '../../hooks/use-live-positions';
import { useNow } from '../../hooks/use-now';
import { useSocketEvent } from '../../hooks/use-socket-event';
import { createLivePositionsStore, storePositionEvent } from '../../store/live-positions.store';

const STALENESS_CHECK_INTERVAL_MS = 2000;

/** Feeds `position` events and the current time to the hooks in use-live-positions.ts. */
export function LivePositionsProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createLivePositionsStore);
  const now = useNow(STALENESS_CHECK_INTERVAL_MS);
  useEffect(() => store.setState({ now }), [store, now]);
  useSocketEvent('position', (event) => storePositionEvent(store, event));
  return <LivePositionsContext value={store}>{children}</LivePositionsContext>;
}
