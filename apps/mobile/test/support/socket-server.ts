import { once } from 'node:events';
import http from 'node:http';
import { Server } from 'socket.io';

/** An in-process Socket.IO server that accepts only `validToken`. Port 0 selects a free one. */
export async function startSocketServer(validToken, port = 0) {
  const httpServer = http.createServer();
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  io.use((socket, next) => next(socket.handshake.auth.token === validToken ? undefined : new Error('invalid_token')));
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return { io, port: httpServer.address().port };
}
