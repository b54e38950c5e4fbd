import type http from 'node:http';
import type { SocketEventName, SocketEventPayloads } from '@pourpace/shared/schemas/socket-events';
import { Server } from 'socket.io';
import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { authenticateToken } from '../modules/auth/accounts.ts';
import { createClusterAdapter } from './cluster-adapter.ts';
import { getAccountRooms, getUserRoom } from './rooms.ts';

/** Clients send nothing but the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

export type PublishEvent = <Name extends SocketEventName>(
  rooms: string[],
  name: Name,
  payload: SocketEventPayloads[Name],
) => void;

export interface RealtimeServer {
  attachTo(httpServer: http.Server): void;
  publishEvent: PublishEvent;
  /** Disconnects the user's sockets on every server process. */
  disconnectUser(userId: string): void;
  /** Closes the sockets and the attached HTTP server. */
  close(): Promise<void>;
}

export function createRealtimeServer(
  context: Pick<ServerContext, 'pool' | 'logger' | 'db' | 'accessTokenKey'>,
): RealtimeServer {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createClusterAdapter(context, dropLocalConnections),
  });

  /** Each client reconnects, which authenticates it again and makes it refetch what it may have missed. */
  function dropLocalConnections(): void {
    // The WebSocket closing handshake would wait 30 s for a phone without signal.
    for (const socket of io.sockets.sockets.values()) socket.request.socket.destroy();
  }

  io.use(async (socket, next) => {
    try {
      const account = await authenticateToken(context, String(socket.handshake.auth.token));
      await socket.join(getAccountRooms(account));
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'service_unavailable'));
    }
  });

  return {
    attachTo: (httpServer) => io.attach(httpServer),
    publishEvent(rooms, name, payload) {
      // Socket.IO treats an empty room list as every socket.
      if (rooms.length > 0) io.to(rooms).emit<string>(name, payload);
    },
    disconnectUser: (userId) => io.in(getUserRoom(userId)).disconnectSockets(true),
    close() {
      dropLocalConnections();
      return io.close();
    },
  };
}
