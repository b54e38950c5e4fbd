import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { getUserRoom } from '../../src/realtime/rooms.ts';

/** The job worker holds one of the pool's connections. */
export const LISTENING_CONNECTION_COUNT = 1;

/** The adapter publishes each event on its own connection, so a later one can overtake an unfinished one. */
export function waitForPublishedEvents({ context: { pool } }) {
  return vi.waitUntil(() => pool.totalCount - pool.idleCount <= LISTENING_CONNECTION_COUNT && pool.waitingCount === 0, {
    timeout: 10_000,
    interval: 5,
  });
}

/** Connects as `user` and records every event until the test ends. */
export async function connectSocket(user) {
  const socket = io(user.url, { transports: ['websocket'], auth: { token: user.access_token }, reconnection: false });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  return {
    socket,
    /** The payload of the first event with `name`. */
    waitForEvent: (name) =>
      vi.waitUntil(() => events.find((event) => event.name === name)?.payload, { timeout: 10_000 }),
    /** Every event published to this socket so far. A sentinel event proves that none is still in transit. */
    async flushEvents(server) {
      await waitForPublishedEvents(server);
      const sentinelReceived = new Promise((resolve) => socket.once('sentinel', resolve));
      server.context.realtime.publishEvent([getUserRoom(user.id)], 'sentinel', {});
      await sentinelReceived;
      return events.filter((event) => event.name !== 'sentinel');
    },
  };
}
