import AsyncLock from 'async-lock';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { ACQUIRE_TIMEOUT_MS, connectDatabase, SERVER_TIMEOUT_OPTIONS } from './config/database.js';
import { startJobQueue } from './config/job-queue.js';
import { assertDatabaseMigrated } from './config/migrator.js';
import { startPushWorker } from './jobs/push-worker.js';
import { startScheduledJobs } from './jobs/scheduler.js';
import { verifyAuthSecret } from './services/auth-secret.service.js';
import { createRateLimiters } from './services/rate-limit.service.js';
import { createSocketServer } from './sockets/socket-server.js';
import { acceptSubscriptions } from './sockets/subscriptions.js';
import { createCache } from './utils/cache.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/**
 * Starts one instance with the dependencies that its entry point supplies. Resolves to
 * `{ port, context, stopServer }`, where `context` is the first parameter of every service.
 * Without `gateways.push`, `context.jobQueue` is null and no alert is sent.
 */
export async function startServer({ settings, clock, logger, gateways }) {
  const { sequelize, models } = connectDatabase(settings.DATABASE_URL, SERVER_TIMEOUT_OPTIONS);
  await assertDatabaseMigrated(sequelize);
  await verifyAuthSecret({ settings, models });
  const jobQueue = gateways.push ? await startJobQueue({ settings, logger }) : null;

  const httpServer = createServer((req, res) => app(req, res));
  const socketServer = createSocketServer({
    httpServer,
    databaseUrl: settings.DATABASE_URL,
    logger,
  });
  const context = {
    settings,
    clock,
    logger,
    gateways,
    sequelize,
    models,
    io: socketServer.io,
    jobQueue,
    cache: createCache(socketServer, clock),
    locks: new AsyncLock({ maxPending: Infinity, timeout: ACQUIRE_TIMEOUT_MS }),
    rateLimiters: createRateLimiters({ settings, sequelize }),
  };
  const app = createApp(context);
  acceptSubscriptions(context);
  const stopScheduledJobs = startScheduledJobs(context);
  const stopPushWorker = jobQueue && startPushWorker(context);

  httpServer.listen(settings.PORT, settings.HOST);
  await once(httpServer, 'listening');

  /** Lets requests in progress finish for up to SHUTDOWN_TIMEOUT_MS, then closes every connection. */
  async function stopServer() {
    const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await stopScheduledJobs();
    await Promise.all([socketServer.closeSocketServer(), stopPushWorker?.()]);
    clearTimeout(shutdownTimer);
    await jobQueue?.stop();
    await sequelize.close();
  }

  return { port: httpServer.address().port, context, stopServer };
}
