import { EVENT_HANDLERS } from './cache-updates';
import { createQueryClient } from './query-client';
import { QUEUES_KEY } from './query-keys';

const FETCHED_QUEUES = [{ stationId: 'madina', level: 'short' }];
const EVENT = { stationId: 'madina', queue: { level: 'long' } };

/** Receives EVENT during the first request of `queryFn`, and resolves to the cached level. */
async function fetchLevelDuringEvent(queryFn) {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  queryClient.prefetchQuery({ queryKey: QUEUES_KEY, queryFn });
  EVENT_HANDLERS['queue:new'](queryClient, EVENT);
  await jest.runAllTimersAsync();
  return queryClient.getQueryData(QUEUES_KEY)[0].level;
}

it('applies an event to a reply that was in transit', async () => {
  expect(await fetchLevelDuringEvent(async () => FETCHED_QUEUES)).toBe('long');
});

it('does not apply an event to the reply of a later retry', async () => {
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce({ isRetryable: true })
    .mockResolvedValue(FETCHED_QUEUES);

  expect(await fetchLevelDuringEvent(queryFn)).toBe('short');
});
