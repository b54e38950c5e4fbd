import type { SocketEventName, SocketEventPayloads } from '@pourpace/shared/schemas/socket-events';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from './use-session';

/** For using an event's payload. To refetch a query after an event, set its `meta.refetchOn` instead. */
export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  listener: (payload: SocketEventPayloads[Name]) => void,
): void {
  const { realtime } = useSession();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => realtime.addEventListener(name, (payload) => handleEvent(payload)), [realtime, name]);
}
