import { QueryObserver } from '@tanstack/react-query';
import { NetworkError } from '../src/services/api-errors';
import { createQueryClient } from '../src/services/query-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('repeats a refetch that failed for lack of network until it succeeds', async () => {
  const queryFn = jest.fn().mockRejectedValueOnce(new NetworkError()).mockResolvedValue('current');
  const options = { queryKey: ['trips'], queryFn, initialData: 'outdated', initialDataUpdatedAt: 0 };
  new QueryObserver(createQueryClient(), options).subscribe(jest.fn());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
