import { randomUUID } from 'node:crypto';
import { startMockPushRelay } from '../../../dev/fakes/push-relay.js';
import { enqueueCommuteAlerts } from '../../services/commute-alert.service.js';
import { deliverPushBatch } from '../../services/push.service.js';
import { fanOutNextSpike } from '../../services/spike-alert.service.js';
import { ROUTE_ID } from './database.js';
import { createTestUser } from './fixtures.js';
import { sendRequest } from './requests.js';
import { clock, setUpTestServer, testServer } from './server.js';
import { waitUntil } from './wait.js';

/** The first default morning time of the week after START_TIME. */
export const MONDAY_MORNING = '2027-03-15T06:30:00Z';

/** The test file's mock relay. */
export let relay;

/** Like setUpTestServer, with the real push gateway and a mock relay. */
export function setUpAlertServer() {
  const environment = {};
  beforeAll(async () => {
    relay = await startMockPushRelay();
    environment.PUSH_RELAY_URL = relay.url;
  });
  setUpTestServer({ environment });
  beforeEach(async () => {
    await testServer.context.sequelize.query('DELETE FROM pgboss.job');
    Object.assign(relay, {
      requestHeaders: [],
      notifications: [],
      failureStatuses: [],
      errorsByToken: {},
    });
  });
  afterAll(() => relay.stopRelay());
}

export function putPushToken(user, token, platform = 'android') {
  return sendRequest(user, 'PUT', '/me/push-token', { token, platform });
}

/** Creates a user who has saved ROUTE_ID and registered `pushToken`. */
export async function createSubscriber(attributes) {
  const user = await createTestUser({ savedRouteId: ROUTE_ID, ...attributes });
  const pushToken = randomUUID();
  await putPushToken(user, pushToken).expect(200);
  return { ...user, pushToken };
}

export function listPushedTokens() {
  return relay.notifications.flatMap(({ tokens }) => tokens);
}

/** Runs jobs until none is left. It skips retry delays, which follow the database's clock. */
export function drainJobs() {
  const { context } = testServer;
  return waitUntil(async () => {
    await context.sequelize.query(
      `UPDATE pgboss.job SET start_after = created_on WHERE state = 'retry'`,
    );
    await fanOutNextSpike(context);
    await deliverPushBatch(context);
    const [jobs] = await context.sequelize.query('SELECT id FROM pgboss.job LIMIT 1');
    return jobs.length === 0;
  });
}

export async function sendCommuteAlertsAt(timestamp, { context } = testServer) {
  clock.setTime(timestamp);
  await enqueueCommuteAlerts(context);
  await drainJobs();
}
