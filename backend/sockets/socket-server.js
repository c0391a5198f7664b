import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { Server } from 'socket.io';
import { CONNECTION_TIMEOUT_MS } from '../config/database.js';
import { logError } from '../utils/logger.js';

// One connection listens and one publishes, which keeps an instance's events in order.
const ADAPTER_POOL_SIZE = 2;
const MAX_MESSAGE_BYTES = 16 * 1024;
// Each ping costs the user mobile data.
const PING_INTERVAL_MS = 45_000;

function createAdapterPool(databaseUrl, handleError) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: ADAPTER_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', handleError);

  // When its listening connection drops, the adapter neither handles the error nor releases the
  // client. The first would crash the process, and the second would exhaust the pool.
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', handleError);
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}

/** Attaches Socket.IO to `httpServer`. `closeSocketServer` closes both. */
export function createSocketServer({ httpServer, databaseUrl, logger }) {
  const handleError = (error) => logError(logger, 'Socket.IO adapter failed', error);
  const pool = createAdapterPool(databaseUrl, handleError);
  const io = new Server(httpServer, {
    adapter: createAdapter(pool, { errorHandler: handleError }),
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
  });

  async function closeSocketServer() {
    await io.close();
    await pool.end();
  }

  return { io, closeSocketServer };
}
