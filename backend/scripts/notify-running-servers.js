import { once } from 'node:events';
import { createServer } from 'node:http';
import { publishChangedNetwork } from '../services/event.service.js';
import { createSocketServer } from '../sockets/socket-server.js';
import { createCache } from '../utils/cache.js';
import { createLogger } from '../utils/logger.js';

/** Publishes a command's change to the network, as an instance that listens on no port. */
export async function notifyRunningServers(databaseUrl) {
  const socketServer = createSocketServer({
    httpServer: createServer(),
    databaseUrl,
    logger: createLogger(),
  });
  // Closing the adapter while it connects would start a reconnection timer.
  await once(socketServer.listenerEvents, 'connect');

  await publishChangedNetwork({ io: socketServer.io, cache: createCache(socketServer, Date) });
  await socketServer.closeSocketServer();
}
