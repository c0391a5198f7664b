import { createFakeDevice } from '../../../dev/mobile/fakes/device';
import { createQueryClient, DEVICE_QUERY_OPTIONS } from './query-client';
import { loadQueryCache, persistQueryCache } from './query-persistence';

const THIRD_OF_CAP = 'x'.repeat(500_000);

/** Caches each `[queryKey, data]` in turn, and returns the client that the next launch would load. */
async function storeAndReload(entries) {
  jest.useFakeTimers();
  const services = { device: createFakeDevice(), queryClient: createQueryClient() };
  persistQueryCache(services);
  for (const [queryKey, data] of entries) {
    services.queryClient.setQueryData(queryKey, data);
    await jest.runAllTimersAsync();
  }

  const queryClient = createQueryClient();
  await loadQueryCache({ ...services, queryClient });
  return queryClient;
}

it("drops the oldest detail before a tab's list when over the size cap", async () => {
  const keys = [['routes'], ['route', 'older'], ['route', 'newer']];

  const queryClient = await storeAndReload(keys.map((queryKey) => [queryKey, THIRD_OF_CAP]));

  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([
    ['routes'],
    ['route', 'newer'],
  ]);
});

it('stores the first two pages of a paged list', async () => {
  const queryClient = await storeAndReload([
    [['feed'], { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] }],
  ]);

  expect(queryClient.getQueryData(['feed'])).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});

it('writes nothing when only a volatile query changes', async () => {
  jest.useFakeTimers();
  const services = { device: createFakeDevice(), queryClient: createQueryClient() };
  persistQueryCache(services);

  await services.queryClient.fetchQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['permission'],
    queryFn: () => 'granted',
  });
  await jest.runAllTimersAsync();

  expect(services.device.storage.values.size).toBe(0);
});
