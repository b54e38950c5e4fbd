import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../src/services/query-client';
import { createRealtimeClient } from '../src/services/realtime-client';
import { refetchOnSocketEvents } from '../src/services/realtime-refetch';
import { startSocketServer } from './support/socket-server';

let server;
let stopClient;

beforeEach(async () => {
  server = await startSocketServer('valid');
});

afterEach(async () => {
  stopClient();
  await server.io.close();
});

/** Connects with `initialToken`, and observes one query that is refetched on `dispatch:update`. */
function startClient(initialToken = 'valid') {
  let access_token = initialToken;
  const realtime = createRealtimeClient(`http://127.0.0.1:${server.port}`, {
    getTokens: () => ({ access_token }),
    async refreshTokens() {
      access_token = 'valid';
    },
  });
  const queryClient = createQueryClient();
  const queryFn = jest.fn(async () => []);
  const options = { queryKey: ['orders'], queryFn, initialData: [], meta: { refetchOn: ['dispatch:update'] } };
  const stopObserving = new QueryObserver(queryClient, options).subscribe(() => undefined);
  const stopRefetching = refetchOnSocketEvents(realtime, queryClient);
  realtime.connect();
  stopClient = () => {
    stopRefetching();
    stopObserving();
    realtime.disconnect();
    queryClient.clear();
  };
  return queryFn;
}

function expectFetchCount(queryFn, expectedCount) {
  return waitFor(() => expect(queryFn).toHaveBeenCalledTimes(expectedCount), { timeout: 20_000 });
}

it('refreshes an expired token, connects and refetches', async () => {
  const queryFn = startClient('expired');

  await expectFetchCount(queryFn, 1);
});

it('reconnects and refetches after a server restart', async () => {
  const queryFn = startClient();
  await expectFetchCount(queryFn, 1);

  await server.io.close();
  server = await startSocketServer('valid', server.port);

  await expectFetchCount(queryFn, 2);
});

it('reconnects and refetches after the server closes the socket', async () => {
  const queryFn = startClient();
  await expectFetchCount(queryFn, 1);

  server.io.disconnectSockets(true);

  await expectFetchCount(queryFn, 2);
});

it('refetches once for a burst of events', async () => {
  const queryFn = startClient();
  await expectFetchCount(queryFn, 1);

  for (let count = 0; count < 50; count += 1) server.io.emit('dispatch:update', { order_id: null });

  await expectFetchCount(queryFn, 2);
});
