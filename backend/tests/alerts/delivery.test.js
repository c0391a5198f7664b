import { jest } from '@jest/globals';
import { enqueueCommuteAlerts } from '../../services/commute-alert.service.js';
import { ALERT_TTL_MS, deliverPushBatch } from '../../services/push.service.js';
import {
  createSubscriber,
  drainJobs,
  listPushedTokens,
  MONDAY_MORNING,
  putPushToken,
  relay,
  sendCommuteAlertsAt,
  setUpAlertServer,
} from '../support/alerts.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import {
  bindToInstance,
  clock,
  createTestUser,
  describeError,
  postQueueReport,
  ROUTE_ID,
  sendRequest,
  startExtraInstance,
  testServer,
  waitUntil,
} from '../support/index.js';

setUpAlertServer();

describe('a push token', () => {
  it('enables push on a server with a relay', async () => {
    const response = await putPushToken(await createTestUser(), 'token');

    expect(response.body).toEqual({ isPushEnabled: true });
  });

  it.each([
    ['is empty', '', 'ios'],
    ['is too long', 'a'.repeat(1025), 'ios'],
    ['holds a control character', 'a\u0000b', 'ios'],
    ['has an unknown platform', 'token', 'web'],
  ])('is rejected when it %s', async (_description, token, platform) => {
    const response = await putPushToken(await createTestUser(), token, platform);

    expect(describeError(response)).toBe('400 invalid_input');
  });

  it('leaves its session when another session registers it', async () => {
    const { pushToken } = await createSubscriber();
    await putPushToken(await createTestUser(), pushToken).expect(200);

    await sendCommuteAlertsAt(MONDAY_MORNING);

    expect(relay.notifications).toEqual([]);
  });

  it('is removed when the relay reports it invalid', async () => {
    const { pushToken } = await createSubscriber();
    relay.errorsByToken[pushToken] = 'Unregistered';
    await sendCommuteAlertsAt(MONDAY_MORNING);

    await sendCommuteAlertsAt('2027-03-16T06:30:00Z');

    expect(relay.requestHeaders).toHaveLength(1);
  });
});

describe('a server without a relay', () => {
  let user;

  beforeEach(async () => {
    const instance = await startExtraInstance({ gateways: { push: null } });
    user = bindToInstance(await createTestUser({ savedRouteId: ROUTE_ID }), instance);
  });

  it('answers that push is disabled', async () => {
    expect((await putPushToken(user, 'token')).body).toEqual({ isPushEnabled: false });
  });

  it('keeps no token for a later relay to use', async () => {
    await putPushToken(user, 'token').expect(200);

    await sendCommuteAlertsAt(MONDAY_MORNING);

    expect(relay.notifications).toEqual([]);
  });

  it('accepts a report that is a spike', async () => {
    expect((await postQueueReport(user, { level: 'very_long' })).status).toBe(201);
  });
});

it('delivers once through a relay that fails twice', async () => {
  const { pushToken } = await createSubscriber();
  relay.failureStatuses = [500, 503];

  await sendCommuteAlertsAt(MONDAY_MORNING);

  expect(listPushedTokens()).toEqual([pushToken]);
});

describe('after one of two pushes failed', () => {
  let failedUser;
  let otherUser;

  async function retryPushes() {
    relay.errorsByToken = {};
    await drainJobs();
  }

  beforeEach(async () => {
    failedUser = await createSubscriber();
    otherUser = await createSubscriber();
    relay.errorsByToken[failedUser.pushToken] = 'ServiceUnavailable';
    clock.setTime(MONDAY_MORNING);
    await enqueueCommuteAlerts(testServer.context);
    await deliverPushBatch(testServer.context);
    await waitUntil(() => relay.notifications.length > 0);
  });

  it('retries only that push', async () => {
    await retryPushes();

    expect(listPushedTokens()).toEqual([otherUser.pushToken, failedUser.pushToken]);
  });

  it('still accepts a report that is a spike', async () => {
    const response = await postQueueReport(otherUser, { level: 'very_long' });
    await retryPushes();

    expect(response.status).toBe(201);
  });

  it.each([
    ['it expires', () => clock.advanceTime(ALERT_TTL_MS)],
    ['the user signs out', () => sendRequest(failedUser, 'POST', '/auth/sign-out')],
    ['the token is deleted', () => sendRequest(failedUser, 'DELETE', '/me/push-token')],
  ])('drops that push when %s', async (_description, runAction) => {
    await runAction();

    await retryPushes();

    expect(listPushedTokens()).toEqual([otherUser.pushToken]);
  });
});

describe('with a failing database connection', () => {
  let proxy;
  let instance;

  beforeEach(async () => {
    // Sequelize warns when it cannot roll back on a lost connection.
    jest.spyOn(console, 'warn').mockImplementation();
    proxy = await startDatabaseProxy();
    instance = await startExtraInstance({
      environment: { DATABASE_URL: proxy.databaseUrl, PUSH_RELAY_URL: relay.url },
    });
    await createSubscriber();
    clock.setTime(MONDAY_MORNING);
  });

  it('releases a claim whose job was not stored', async () => {
    proxy.dropConnectionAt('INSERT INTO pgboss.job');
    await Promise.allSettled([enqueueCommuteAlerts(instance.context)]);
    proxy.clearFaults();

    await sendCommuteAlertsAt(MONDAY_MORNING, instance);

    expect(relay.notifications).toHaveLength(1);
  });

  it('reconnects the job queue', async () => {
    const { jobQueue } = instance.context;
    proxy.dropAllConnections();
    await expect(jobQueue.getQueues()).rejects.toThrow();

    proxy.clearFaults();

    expect(await jobQueue.getQueues()).toHaveLength(2);
  });
});
