import pg from 'pg';
import { CONNECTION_OPTIONS, SERVER_TIMEOUT_OPTIONS } from '../config/database.js';

// The listening connection sends no queries, so only TCP keep-alive detects that its peer is gone.
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * Returns the part of pg.Pool that the Socket.IO adapter uses: `query` to publish and `connect` to
 * listen. A plain pool is unsafe here. When the listening connection fails, the adapter neither
 * handles its error nor releases it, can reconnect twice, and keeps reconnecting after it is closed.
 */
export function createAdapterPool(databaseUrl, handleError) {
  const clientOptions = {
    ...CONNECTION_OPTIONS,
    ...SERVER_TIMEOUT_OPTIONS,
    connectionString: databaseUrl,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
  // One connection keeps an instance's events in order.
  const publisherPool = new pg.Pool({ ...clientOptions, max: 1 }).on('error', handleError);
  let listenerClient;
  let isEnded = false;

  function closeListenerClient() {
    // The adapter reconnects on `end`.
    listenerClient?.removeAllListeners('end').end();
    listenerClient = undefined;
  }

  return {
    query: (sql, values) => publisherPool.query(sql, values),

    async connect() {
      // A rejection would schedule another attempt, which keeps the process alive.
      if (isEnded) return new Promise(() => {});

      closeListenerClient();
      const client = new pg.Client(clientOptions).on('error', handleError);
      listenerClient = client;
      await client.connect();
      return Object.assign(client, { release: closeListenerClient });
    },

    end() {
      isEnded = true;
      closeListenerClient();
      return publisherPool.end();
    },
  };
}
