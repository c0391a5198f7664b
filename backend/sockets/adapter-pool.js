import { EventEmitter } from 'node:events';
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
  const listenerEvents = new EventEmitter();
  let publisherClient;
  let lastPublishPromise;
  let listenerClient;
  let isEnded = false;

  function createClient(options) {
    return new pg.Client({
      ...CONNECTION_OPTIONS,
      ...SERVER_TIMEOUT_OPTIONS,
      ...options,
      connectionString: databaseUrl,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    }).on('error', handleError);
  }

  /** One connection keeps events in order. Pipelining sends each without waiting for the last. */
  function connectPublisherClient() {
    const client = createClient({ pipeline: true });
    function discardClient() {
      if (publisherClient === client) publisherClient = undefined;
    }

    client.on('error', discardClient).on('end', discardClient);
    client.connect().catch(handleError);
    return client;
  }

  function closeListenerClient() {
    // The adapter reconnects on `end`.
    listenerClient?.removeAllListeners('end').end();
    listenerClient = undefined;
    listenerEvents.emit('disconnect');
  }

  return {
    /** Emits `connect` once other instances' messages arrive, and `disconnect` when they stop. */
    listenerEvents,

    async query(sql, values) {
      if (isEnded) throw new Error('the adapter pool has ended');

      publisherClient ??= connectPublisherClient();
      lastPublishPromise = publisherClient.query(sql, values);
      return lastPublishPromise;
    },

    /** Resolves once each earlier `query` has succeeded or failed. The adapter logs a failure. */
    waitForPublishes: () => Promise.allSettled([lastPublishPromise]),

    async connect() {
      // A rejection would schedule another attempt, which keeps the process alive.
      if (isEnded) return new Promise(() => {});

      closeListenerClient();
      const client = createClient()
        // The only query on this connection is the adapter's LISTEN.
        .once('drain', () => listenerEvents.emit('connect'))
        .once('end', () => listenerEvents.emit('disconnect'));
      listenerClient = client;
      await client.connect();
      return Object.assign(client, { release: closeListenerClient });
    },

    /** Sends the pending publishes, then closes both connections. */
    async end() {
      isEnded = true;
      closeListenerClient();
      await publisherClient?.end();
    },
  };
}
