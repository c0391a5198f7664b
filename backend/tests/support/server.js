import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import winston from 'winston';
import { copyTemporaryDatabase, dropTemporaryDatabase } from '../../../dev/database.js';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeMailGateway } from '../../../dev/fakes/mail-gateway.js';
import { startDevServer } from '../../../dev/server.js';
import { createLogger } from '../../utils/logger.js';
import { resetDatabase } from './database.js';

/** A Wednesday. */
export const START_TIME = '2027-03-10T08:00:00.000Z';

export const clock = createFakeClock(START_TIME);
export const mailGateway = createFakeMailGateway();

/** The test file's instance: `{ baseUrl, context, databaseUrl, mediaDirectory }`. */
export const testServer = {};

const cleanupCallbacks = [];

/** Calls `cleanUp` after the current test. The last one registered runs first. */
export function registerCleanup(cleanUp) {
  cleanupCallbacks.unshift(cleanUp);
}

async function startInstance({ environment, gateways }) {
  const instance = await startDevServer({
    environment: {
      DATABASE_URL: testServer.databaseUrl,
      MEDIA_DIRECTORY: testServer.mediaDirectory,
      ...environment,
    },
    gateways: { mail: mailGateway, ...gateways },
    clock,
    logger: createLogger(new winston.transports.Console({ silent: !process.env.TEST_SERVER_LOG })),
  });
  return { ...instance, baseUrl: `http://127.0.0.1:${instance.port}` };
}

/** Starts another instance on the test file's database, until the current test ends. */
export async function startExtraInstance(options = {}) {
  const instance = await startInstance(options);
  registerCleanup(instance.stopServer);
  return instance;
}

/**
 * Runs the real server on a temporary database for the calling test file. Each test starts at
 * START_TIME with only the test network. `options` is startDevServer's `{ environment, gateways }`.
 * Set TEST_SERVER_LOG=1 to print the server's log.
 */
export function setUpTestServer(options = {}) {
  beforeAll(async () => {
    testServer.databaseUrl = await copyTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
    testServer.mediaDirectory = await mkdtemp(path.join(tmpdir(), 'trofare-media-'));
    Object.assign(testServer, await startInstance(options));
  });

  beforeEach(async () => {
    clock.setTime(START_TIME);
    mailGateway.sentMails.length = 0;
    await resetDatabase(testServer.context);
    await testServer.context.cache.invalidateAll();
  });

  afterEach(async () => {
    for (const cleanUp of cleanupCallbacks.splice(0)) await cleanUp();
  });

  afterAll(async () => {
    await testServer.stopServer?.();
    await dropTemporaryDatabase(testServer.databaseUrl);
    await rm(testServer.mediaDirectory, { recursive: true });
  });
}
