import { createAdapterPool } from '../../sockets/adapter-pool.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { registerCleanup, setUpTestServer, testServer, waitUntil } from '../support/index.js';

setUpTestServer();

function createPool(databaseUrl = testServer.databaseUrl) {
  const pool = createAdapterPool(databaseUrl, () => {});
  registerCleanup(pool.end);
  return pool;
}

function publishMessage(pool, payload) {
  return pool.query('SELECT pg_notify($1, $2)', ['channel', payload]);
}

it('completes the pending publishes when it ends', async () => {
  const pool = createPool();
  const publishes = ['first', 'second', 'third'].map((payload) => publishMessage(pool, payload));

  await pool.end();

  expect(await Promise.all(publishes)).toHaveLength(3);
});

it('sends a publish while an earlier one is unanswered', async () => {
  const proxy = await startDatabaseProxy();
  const pool = createPool(proxy.databaseUrl);
  proxy.stallConnectionAt('first');

  const publishes = ['first', 'second'].map((payload) => publishMessage(pool, payload));
  await waitUntil(() => proxy.hasReceived('second'));
  proxy.clearFaults();

  expect(await Promise.all(publishes)).toHaveLength(2);
});

it('publishes again after its connection was dropped', async () => {
  const proxy = await startDatabaseProxy();
  const pool = createPool(proxy.databaseUrl);
  proxy.dropConnectionAt('first');
  await Promise.allSettled([publishMessage(pool, 'first')]);

  expect((await publishMessage(pool, 'second')).rowCount).toBe(1);
});
