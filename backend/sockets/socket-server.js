import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { logError } from '../utils/logger.js';
import { createAdapterPool } from './adapter-pool.js';

const MAX_MESSAGE_BYTES = 16 * 1024;
// Each ping costs the user mobile data.
const PING_INTERVAL_MS = 45_000;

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

  const { listenerEvents, waitForPublishes } = pool;
  return { io, listenerEvents, waitForPublishes, closeSocketServer };
}
