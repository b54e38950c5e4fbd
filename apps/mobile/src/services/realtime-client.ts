import type { SocketEventName, SocketEventPayloads } from '@pourpace/shared/schemas/socket-events';
import { io } from 'socket.io-client';
import type { AuthorizedClient } from './authorized-client';
import { getBackoffDelay } from './backoff';

type RemoveListener = () => void;

export interface RealtimeClient {
  /** Connects now, without waiting for the backoff. */
  connect(): void;
  disconnect(): void;
  addEventListener<Name extends SocketEventName>(
    name: Name,
    listener: (payload: SocketEventPayloads[Name]) => void,
  ): RemoveListener;
  /** Events are delivered at most once, so a listener should refetch what it may have missed. */
  addConnectListener(listener: () => void): RemoveListener;
}

export function createRealtimeClient(
  apiUrl: string,
  api: Pick<AuthorizedClient, 'getTokens' | 'refreshTokens'>,
): RealtimeClient {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendAuth) => sendAuth({ token: api.getTokens().access_token }),
  });
  let isEnabled = false;
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  /** Socket.IO reconnects by itself after a network failure, but not after the server refuses or closes the socket. */
  async function reconnectAfterRefusal(): Promise<void> {
    if (!isEnabled || socket.active) return;
    refusalCount += 1;
    // If the refresh fails, the next handshake is refused and this runs again.
    await api.refreshTokens().catch(() => undefined);
    if (isEnabled) reconnectTimer = setTimeout(() => socket.connect(), getBackoffDelay(refusalCount));
  }

  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', reconnectAfterRefusal);
  socket.on('disconnect', reconnectAfterRefusal);

  return {
    connect() {
      isEnabled = true;
      clearTimeout(reconnectTimer);
      socket.connect();
    },
    disconnect() {
      isEnabled = false;
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
    addEventListener(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    addConnectListener(listener) {
      socket.on('connect', listener);
      return () => void socket.off('connect', listener);
    },
  };
}
